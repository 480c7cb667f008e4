import uuid from 'react-native-uuid';
import {ignoreError} from '../async';
import {GlassesError} from '../GlassesError';
import {glassesActions, isInProgress, selectGlasses, selectRecordings} from '../glassesSlice';
import {inferEndReason} from './endReasons';

// The glasses send a stop notification once, so each button press is followed by a status query.
const BUTTON_QUERY_DELAY_MS = 3_000;
// A running recording that started this much later than the known one is another recording.
const START_TIME_TOLERANCE_MS = 10_000;

/** Keeps the store's `recordings` equal to what the glasses are doing, whichever side starts or stops them. */
export function createRecordingController({driver, connections, store}) {
  /** `{target, userId}` of the open recorder screen, which adopts a recording that the button starts. */
  let owner = null;
  let buttonQueryTimer = null;
  /** The recording during which the camera button was last pressed. */
  let pressedLocalId = null;

  const findRecording = (isMatch) => selectRecordings(store.getState()).find(isMatch);
  const getActiveRecording = () => findRecording(isInProgress);
  const reloadRecording = ({localId}) => findRecording((recording) => recording.localId === localId);
  const updateRecording = ({localId}, changes) => store.dispatch(glassesActions.recordingUpdated({localId, changes}));
  const dismissRecording = ({localId}) => store.dispatch(glassesActions.recordingRemoved(localId));

  function createRecording(fields) {
    const recording = {...fields, localId: uuid.v4()};
    store.dispatch(glassesActions.recordingCreated(recording));
    return recording;
  }

  function handleRunningRecording({recordingId, startedAtMs}) {
    const active = getActiveRecording();
    // A pending start reports its own result.
    if (active?.status === 'starting') {
      return;
    }
    if (active && isSameRecording(active, {recordingId, startedAtMs})) {
      updateRecording(active, {recordingId: active.recordingId ?? recordingId, startedAtMs, wasInterrupted: false});
      return;
    }
    if (active) {
      updateRecording(active, {status: 'stopped'});
    }
    if (owner) {
      createRecording({...owner, recordingId, startedAtMs, status: 'recording'});
    }
  }

  function handleEndedRecording({recordingId}, status) {
    const recording =
      findRecording((known) => recordingId && known.recordingId === recordingId) ??
      findRecording((known) => isInProgress(known) && !(recordingId && known.recordingId));
    if (recording && recording.status !== 'starting') {
      const isRequested = recording.status === 'stopping' || recording.localId === pressedLocalId;
      const endReason = isRequested
        ? 'stopped'
        : inferEndReason(recording, selectGlasses(store.getState()).deviceStatus);
      updateRecording(recording, {
        status,
        recordingId: recording.recordingId ?? recordingId,
        endReason: recording.endReason ?? endReason,
      });
    }
  }

  async function queryRecordingStatus() {
    const previous = getActiveRecording();
    const {isRecording, elapsedMs} = await connections.getConnection().fetchRecordingStatus();
    const active = getActiveRecording();
    const isReplyStale = active?.localId !== previous?.localId || active?.status !== previous?.status;
    if (isReplyStale) {
      return;
    }
    if (isRecording) {
      handleRunningRecording({recordingId: null, startedAtMs: Date.now() - elapsedMs});
    } else if (active?.status === 'recording') {
      updateRecording(active, {status: 'stopped'});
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
    if (getActiveRecording()) {
      synchronizeRecording();
      throw new GlassesError('camera_busy', `recordingId ${getActiveRecording().recordingId} is in progress`);
    }
    // Stored before the command, so that the recording is found even if the app ends before the reply.
    const recording = createRecording({...owner, recordingId: uuid.v4(), startedAtMs: Date.now(), status: 'starting'});
    try {
      const {elapsedMs} = await connection.startRecording(recording.recordingId);
      updateRecording(recording, {status: 'recording', startedAtMs: Date.now() - elapsedMs});
    } catch (error) {
      if (!reloadRecording(recording)?.wasInterrupted) {
        dismissRecording(recording);
        synchronizeRecording();
        throw error;
      }
    }
  }

  async function stopRecording() {
    const connection = connections.getConnection();
    const recording = getActiveRecording();
    // In any other status, an event or a disconnection has already described the outcome.
    const isStopping = () => reloadRecording(recording)?.status === 'stopping';
    updateRecording(recording, {status: 'stopping'});
    try {
      await connection.stopRecording();
      if (isStopping()) {
        updateRecording(recording, {status: 'stopped', endReason: 'stopped'});
      }
    } catch (error) {
      if (isStopping()) {
        updateRecording(recording, {status: 'recording'});
        synchronizeRecording();
        throw error;
      }
    }
  }

  // The button does not stop a recording after another app has turned the glasses' gallery mode off.
  async function completeButtonPress(recordingAtPress) {
    await queryRecordingStatus();
    if (recordingAtPress?.status === 'recording' && reloadRecording(recordingAtPress)?.status === 'recording') {
      await stopRecording();
    }
  }

  function addMarker() {
    const recording = getActiveRecording();
    updateRecording(recording, {markerSecs: [...recording.markerSecs, (Date.now() - recording.startedAtMs) / 1000]});
  }

  function removeLastMarker() {
    const recording = getActiveRecording();
    updateRecording(recording, {markerSecs: recording.markerSecs.slice(0, -1)});
  }

  driver.events.on('recordingStarted', (event) => handleRunningRecording({...event, startedAtMs: Date.now()}));
  driver.events.on('recordingStopped', (event) => handleEndedRecording(event, 'stopped'));
  driver.events.on('recordingFailed', (event) => handleEndedRecording(event, 'failed'));
  driver.events.on('buttonPressed', () => {
    const recording = getActiveRecording();
    pressedLocalId = recording?.localId;
    clearTimeout(buttonQueryTimer);
    buttonQueryTimer = setTimeout(() => completeButtonPress(recording).catch(ignoreError), BUTTON_QUERY_DELAY_MS);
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

// A status reply does not name its recording, so the start time identifies it.
function isSameRecording(known, running) {
  return known.recordingId && running.recordingId
    ? known.recordingId === running.recordingId
    : running.startedAtMs < known.startedAtMs + START_TIME_TOLERANCE_MS;
}
