import {createCaptureId} from './captures';

const START_DELAY_MS = 900;
const STOP_DELAY_MS = 300;
const LIMIT_CHECK_INTERVAL_MS = 1_000;
const MIN_BATTERY_PERCENT = 15;
const MINUTE_MS = 60_000;

/** The glasses' recorder and camera button. It is independent of the BLE link, so it records through a disconnection. */
export function createCamera({device, sendMessage, sendGalleryStatus}) {
  const {getState, setState} = device;
  let limitTimer = null;
  let buttonMaxMinutes = 10;

  function sendStatus(status, {requestId, success = false, ...fields}) {
    sendMessage({type: 'video_recording_status', requestId, success, status, ...fields, timestamp: Date.now()});
  }

  function setActiveRecording(activeRecording) {
    setState({activeRecording, isRecording: activeRecording?.status === 'recording'});
  }

  function getStartFailure(requestId) {
    const {activeRecording, batteryPercent, isStorageFull} = getState();
    if (!requestId) {
      return {status: 'missing_request_id'};
    }
    if (activeRecording) {
      return {status: 'already_recording', details: 'Already recording video'};
    }
    if (batteryPercent < MIN_BATTERY_PERCENT) {
      return {status: 'battery_low', details: `Battery level too low (${batteryPercent}%) - minimum 15% required`};
    }
    const details = 'Failed to set up video recorder: Insufficient storage space for video recording';
    return isStorageFull ? {status: 'storage_unavailable', details} : null;
  }

  function checkLimits() {
    const {activeRecording, batteryPercent, isStorageFull} = getState();
    const hasTimedOut = Date.now() - activeRecording.startedAtMs >= activeRecording.maxDurationMs;
    if (hasTimedOut || batteryPercent < MIN_BATTERY_PERCENT || isStorageFull) {
      finalizeRecording();
    }
  }

  function runRecorder(recording) {
    setActiveRecording({...recording, status: 'recording'});
    limitTimer = setInterval(checkLimits, LIMIT_CHECK_INTERVAL_MS);
  }

  function beginRecording({requestId, captureId, maxMinutes}) {
    const failure = getStartFailure(requestId);
    if (failure) {
      sendStatus(failure.status, {requestId, details: failure.details});
      return;
    }
    const recording = {requestId, captureId, maxDurationMs: Math.min(maxMinutes || 30, 30) * MINUTE_MS};
    setActiveRecording({...recording, status: 'starting'});
    setTimeout(() => {
      runRecorder({...recording, startedAtMs: Date.now()});
      sendStatus('recording_started', {requestId, success: true});
    }, START_DELAY_MS);
  }

  function addCapture(capture) {
    setState({captures: [...getState().captures, {...capture, sampleIndex: 0, timestamp: Date.now()}]});
  }

  function finalizeRecording({isCorrupt = false} = {}) {
    const {activeRecording} = getState();
    const {requestId, captureId, startedAtMs} = activeRecording;
    const durationMs = Date.now() - startedAtMs;
    clearInterval(limitTimer);
    setActiveRecording({...activeRecording, status: 'stopping'});
    setTimeout(() => {
      setActiveRecording(null);
      if (!isCorrupt) {
        const isFromButton = requestId.startsWith('local_video_');
        addCapture({captureId, requestId: isFromButton ? undefined : requestId, isVideo: true, durationMs});
      }
      sendStatus(isCorrupt ? 'integrity_failed' : 'recording_stopped', {requestId, success: !isCorrupt});
      sendGalleryStatus();
    }, STOP_DELAY_MS);
  }

  function handleStart({requestId, maxRecordingTimeMinutes}) {
    const captureId = createCaptureId('VID', Date.now(), requestId);
    beginRecording({requestId, captureId, maxMinutes: maxRecordingTimeMinutes});
  }

  function handleStop({requestId}) {
    const {activeRecording} = getState();
    if (!activeRecording || activeRecording.status === 'starting') {
      sendStatus('not_recording', {requestId});
    } else if (requestId && requestId !== activeRecording.requestId) {
      sendStatus('request_id_mismatch', {requestId, details: 'Request ID mismatch'});
    } else if (activeRecording.status === 'recording') {
      finalizeRecording();
    }
  }

  function handleStatusQuery({requestId}) {
    const {isRecording, activeRecording} = getState();
    const duration_ms = isRecording ? Date.now() - activeRecording.startedAtMs : undefined;
    const data = {status: 'recording_status', recording: isRecording, duration_ms};
    sendStatus('recording_status', {requestId, success: true, data});
  }

  function pressButton(pressType = 'short') {
    const {isConnected, isGalleryModeOn, isRecording, activeRecording, batteryPercent} = getState();
    sendMessage({type: 'button_press', buttonId: 'camera', pressType, timestamp: Date.now()});
    if (isConnected && !isGalleryModeOn) {
      return;
    }
    if (isRecording) {
      finalizeRecording();
    } else if (!activeRecording && pressType === 'short') {
      addCapture({captureId: createCaptureId('IMG', Date.now()), isVideo: false});
    } else if (!activeRecording && batteryPercent >= MIN_BATTERY_PERCENT) {
      const captureId = createCaptureId('VID', Date.now());
      beginRecording({requestId: captureId.replace('VID_', 'local_video_'), captureId, maxMinutes: buttonMaxMinutes});
    }
  }

  // A saved state can hold a running recording. One that was starting or stopping has lost its timer.
  if (getState().isRecording) {
    runRecorder(getState().activeRecording);
  } else {
    setActiveRecording(null);
  }

  return {
    pressButton,
    corruptRecording: () => finalizeRecording({isCorrupt: true}),
    dispose: () => clearInterval(limitTimer),
    handlers: {
      start_video_recording: handleStart,
      stop_video_recording: handleStop,
      get_video_recording_status: handleStatusQuery,
      button_max_recording_time: ({minutes}) => {
        buttonMaxMinutes = [3, 5, 10, 15, 20].includes(minutes) ? minutes : 10;
      },
      save_in_gallery_mode: ({active}) => setState({isGalleryModeOn: active}),
    },
  };
}
