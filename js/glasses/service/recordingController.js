import uuid from 'react-native-uuid';
import {ignoreError} from '../async';
import {glassesActions, isInProgress, isRecordingOwnedBy, selectGlasses} from '../glassesSlice';

// The glasses send a stop notification once, so a button press without one is followed by a status query.
const BUTTON_QUERY_DELAY_MS = 3_000;
// A running recording that started this much later than the known one is another recording.
const START_TIME_TOLERANCE_MS = 10_000;

/** Keeps the store's `recording` equal to what the glasses are doing, whichever side starts or stops it. */
export function createRecordingController({driver, connections, store}) {
  /** `{target, userId}` of the open recorder screen, which adopts a recording that the button starts. */
  let owner = null;
  let buttonQueryTimer = null;

  const getRecording = () => selectGlasses(store.getState()).recording;
  const updateRecording = (changes) => store.dispatch(glassesActions.recordingUpdated(changes));
  const dismissRecording = () => store.dispatch(glassesActions.recordingCleared());

  function adoptRecording({recordingId, startedAtMs}) {
    if (owner && !isRecordingOwnedBy(getRecording(), owner)) {
      store.dispatch(glassesActions.recordingCreated({...owner, recordingId, startedAtMs, status: 'recording'}));
    }
  }

  function finishRecording(status, recordingId) {
    const recording = getRecording();
    const areBothIdsKnown = recordingId && recording?.recordingId;
    const isSameRecording = areBothIdsKnown ? recordingId === recording.recordingId : isInProgress(recording);
    // A start that is still pending reports its own failure.
    if (isSameRecording && recording.status !== 'starting') {
      updateRecording({status, recordingId: recording.recordingId ?? recordingId});
    }
  }

  async function queryRecordingStatus() {
    const recording = getRecording();
    const {isRecording, elapsedMs} = await connections.getConnection().fetchRecordingStatus();
    const startedAtMs = Date.now() - elapsedMs;
    if (getRecording()?.status !== recording?.status) {
      return;
    }
    if (recording?.status === 'recording') {
      const isSameRecording = isRecording && startedAtMs < recording.startedAtMs + START_TIME_TOLERANCE_MS;
      updateRecording(isSameRecording ? {startedAtMs, wasInterrupted: false} : {status: 'stopped'});
    }
    if (isRecording) {
      adoptRecording({recordingId: null, startedAtMs});
    }
  }

  /** Asks the glasses for their state. A failure is ignored, because the next connection asks again. */
  function synchronizeRecording() {
    return queryRecordingStatus().catch(ignoreError);
  }

  /** Returns a function that detaches the recorder. */
  function attachRecorder(recorderOwner) {
    owner = recorderOwner;
    synchronizeRecording();
    return () => {
      owner = owner === recorderOwner ? null : owner;
    };
  }

  async function startRecording() {
    const connection = connections.getConnection();
    const recordingId = uuid.v4();
    // Stored before the command, so that the recording is found even if the app ends before the reply.
    store.dispatch(
      glassesActions.recordingCreated({...owner, recordingId, startedAtMs: Date.now(), status: 'starting'}),
    );
    try {
      await connection.startRecording(recordingId);
      updateRecording({status: 'recording', startedAtMs: Date.now()});
    } catch (error) {
      if (!getRecording()?.wasInterrupted) {
        dismissRecording();
        synchronizeRecording();
        throw error;
      }
    }
  }

  async function stopRecording() {
    const connection = connections.getConnection();
    updateRecording({status: 'stopping'});
    try {
      await connection.stopRecording();
      finishRecording('stopped', null);
    } catch (error) {
      // In any other status, a disconnection or a failure event has already described the outcome.
      if (getRecording()?.status === 'stopping') {
        updateRecording({status: 'recording'});
        synchronizeRecording();
        throw error;
      }
    }
  }

  function addMarker() {
    const {markerSecs, startedAtMs} = getRecording();
    updateRecording({markerSecs: [...markerSecs, (Date.now() - startedAtMs) / 1000]});
  }

  function removeLastMarker() {
    updateRecording({markerSecs: getRecording().markerSecs.slice(0, -1)});
  }

  driver.events.on('recordingStarted', ({recordingId}) => adoptRecording({recordingId, startedAtMs: Date.now()}));
  driver.events.on('recordingStopped', ({recordingId}) => finishRecording('stopped', recordingId));
  driver.events.on('recordingFailed', ({recordingId}) => finishRecording('failed', recordingId));
  driver.events.on('buttonPressed', () => {
    clearTimeout(buttonQueryTimer);
    buttonQueryTimer = setTimeout(synchronizeRecording, BUTTON_QUERY_DELAY_MS);
  });

  return {
    attachRecorder,
    startRecording,
    stopRecording,
    addMarker,
    removeLastMarker,
    dismissRecording,
    synchronizeRecording,
    stop: () => clearTimeout(buttonQueryTimer),
  };
}
