import {bindActions, showOnlyIndex, showState} from '../dom.js';
import {formatDuration} from '../duration.js';
import {createWakeLock} from '../wakeLock.js';
import {isCaptureSupported, openCamera, startCapture} from './capture.js';

const DOUBLE_TAP_MS = 700;

/** Returns a handler that calls `handleTap` for the first tap of a double tap only. */
function ignoreDoubleTaps(handleTap) {
  let lastTapMs = -Infinity;
  return () => {
    if (performance.now() - lastTapMs >= DOUBLE_TAP_MS) {
      lastTapMs = performance.now();
      handleTap();
    }
  };
}

function stopTracks(stream) {
  stream?.getTracks().forEach((track) => track.stop());
}

/**
 * The full-screen recorder in `dialog`. Its states are connecting, ready, recording and paused.
 *
 * @param {(draft: import('./draftStore.js').Draft) => void} onFinish
 * @param {(failureCode: string) => void} onFailure
 */
export function createRecorder(dialog, {draftStore, onFinish, onFailure}) {
  const preview = dialog.querySelector('video');
  const steps = dialog.querySelectorAll('.recorder-step');
  const getButton = (action) => dialog.querySelector(`[data-action="${action}"]`);
  const wakeLock = createWakeLock();
  let facingMode = 'environment';
  let capture = null;
  let stepIndex = 0;

  function setState(state, focusedAction) {
    showState(dialog.querySelectorAll('[data-states]'), state);
    getButton(focusedAction).focus();
  }

  function showStep(index) {
    stepIndex = index;
    showOnlyIndex(steps, index);
    steps[index].parentElement.scrollTop = 0;
    getButton('previous-step').disabled = index === 0;
    getButton('next-step').disabled = index === steps.length - 1;
  }

  function showElapsedTime(elapsedSec) {
    dialog.querySelector('.recorder-timer strong').textContent = formatDuration(elapsedSec);
  }

  function releaseCamera() {
    stopTracks(preview.srcObject);
    preview.srcObject = null;
  }

  function reportFailure(failureCode) {
    dialog.close();
    onFailure(failureCode);
  }

  async function connectCamera() {
    releaseCamera();
    setState('connecting', 'close');
    try {
      const stream = await openCamera(facingMode);
      // The dialog can be closed, or closed and reopened, while the permission prompt is pending.
      if (!dialog.open || preview.srcObject) {
        stopTracks(stream);
        return;
      }
      preview.srcObject = stream;
      setState('ready', 'start');
    } catch (error) {
      reportFailure(error.name === 'NotAllowedError' ? 'camera_denied' : 'camera_unavailable');
    }
  }

  function handleStop(draft) {
    capture = null;
    dialog.close();
    onFinish(draft);
  }

  function start() {
    try {
      capture = startCapture({stream: preview.srcObject, draftStore, onTick: showElapsedTime, onStop: handleStop});
      setState('recording', 'stop');
    } catch {
      reportFailure('recording_unsupported');
    }
  }

  bindActions(dialog, {
    start,
    stop: () => capture.stop({isComplete: true}),
    close: () => dialog.close(),
    pause() {
      capture.pause();
      setState('paused', 'resume');
    },
    resume() {
      capture.resume();
      setState('recording', 'pause');
    },
    'next-step': ignoreDoubleTaps(() => {
      capture.addMarker();
      showStep(stepIndex + 1);
    }),
    'previous-step': ignoreDoubleTaps(() => {
      capture.removeLastMarker();
      showStep(stepIndex - 1);
    }),
    'switch-camera'() {
      facingMode = facingMode === 'user' ? 'environment' : 'user';
      connectCamera();
    },
  });
  dialog.addEventListener('close', () => {
    capture?.stop({isComplete: true});
    releaseCamera();
    wakeLock.release();
  });
  // Phones freeze the camera of a hidden tab while the microphone keeps recording.
  document.addEventListener('visibilitychange', () => {
    if (document.hidden) {
      capture?.stop({isComplete: false});
    }
  });

  return {
    isRecording: () => capture !== null,
    open() {
      if (!isCaptureSupported()) {
        onFailure('recording_unsupported');
        return;
      }
      showStep(0);
      showElapsedTime(0);
      dialog.showModal();
      wakeLock.acquire();
      connectCamera();
    },
  };
}
