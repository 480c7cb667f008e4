import {createStopwatch} from './createStopwatch';
import {MAX_DURATION_SEC} from '../../base/limits';

const MIN_FREE_BYTES = 100 * 1024 * 1024;
const INITIAL_STATE = {status: 'idle', markerSecs: [], errorCode: null, draftId: null};

/**
 * The state machine of the phone's recorder: idle, starting, recording or paused, stopping, then finished with a
 * `draftId`. It returns to idle, with an `errorCode` if there is one, when no draft results.
 */
export function createRecorder({target, uploadQueue, platform: {files, crashReports}}) {
  const listeners = new Set();
  const stopwatch = createStopwatch();
  let state = INITIAL_STATE;
  let recording = null;
  /** Why the app asked for the end: stopped, interrupted or discarded. */
  let requestedEnd = null;
  let completion = Promise.resolve();

  function setState(changes) {
    state = {...state, ...changes};
    listeners.forEach((listener) => listener());
  }

  function resetState(errorCode) {
    stopwatch.reset();
    setState({...INITIAL_STATE, errorCode});
  }

  async function startCamera(camera) {
    const {id, fileName} = await uploadQueue.createDraft({target});
    try {
      recording = await camera.startRecording({name: fileName, maxDurationSec: MAX_DURATION_SEC});
    } catch (error) {
      await uploadQueue.removeUpload(id);
      throw error;
    }
    stopwatch.resume();
    setState({status: 'recording', draftId: id});
    if (requestedEnd) {
      requestEnd(requestedEnd);
    }
  }

  async function finishRecording(cameraReason) {
    stopwatch.pause();
    setState({status: 'stopping'});
    if (requestedEnd === 'discarded') {
      await uploadQueue.removeUpload(state.draftId);
      return resetState(null);
    }
    // Android reports a recording that the system ended as stopped.
    const endReason = cameraReason === 'stopped' ? (requestedEnd ?? 'interrupted') : cameraReason;
    const isKept = await uploadQueue
      .finishDraft(state.draftId, {endReason, elapsedSec: stopwatch.getElapsedSec()})
      .catch((error) => {
        // A full disk fails the write to storage, but the video and the draft in memory are intact.
        crashReports.recordError(error);
        return true;
      });
    return isKept ? setState({status: 'finished'}) : resetState('too_short');
  }

  async function recordVideo(camera) {
    if ((await files.getFreeBytes()) < MIN_FREE_BYTES) {
      return resetState('storage_full');
    }
    await startCamera(camera);
    return finishRecording(await recording.finished);
  }

  /** @param {import('../../base/platform/camera').CameraController} camera */
  function start(camera) {
    if (state.status === 'idle') {
      requestedEnd = null;
      setState({status: 'starting', errorCode: null});
      completion = recordVideo(camera).catch((error) => {
        crashReports.recordError(error);
        resetState('start_failed');
      });
    }
  }

  const isStarted = () => state.status === 'recording' || state.status === 'paused';

  function requestEnd(reason) {
    if (state.status === 'starting' || isStarted()) {
      requestedEnd = reason;
    }
    if (isStarted()) {
      stopwatch.pause();
      setState({status: 'stopping'});
      recording.stop();
    }
    return completion;
  }

  async function setPaused(isPaused) {
    try {
      await (isPaused ? recording.pause() : recording.resume());
    } catch (error) {
      crashReports.recordError(error);
      setState({errorCode: 'pause_failed'});
      return;
    }
    if (isStarted()) {
      (isPaused ? stopwatch.pause : stopwatch.resume)();
      setState({status: isPaused ? 'paused' : 'recording', errorCode: null});
    }
  }

  function setMarkers(markerSecs) {
    if (isStarted()) {
      setState({markerSecs});
      uploadQueue.updateDraft(state.draftId, {markerSecs}).catch(crashReports.recordError);
    }
  }

  return {
    start,
    stop: () => requestEnd('stopped'),
    interrupt: () => requestEnd('interrupted'),
    discard: () => requestEnd('discarded'),
    pause: () => setPaused(true),
    resume: () => setPaused(false),
    addMarker: () => setMarkers([...state.markerSecs, Math.round(stopwatch.getElapsedSec() * 10) / 10]),
    removeLastMarker: () => setMarkers(state.markerSecs.slice(0, -1)),
    getElapsedSec: stopwatch.getElapsedSec,
    getState: () => state,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
