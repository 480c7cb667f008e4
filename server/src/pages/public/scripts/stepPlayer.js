import {bindActions, showOnlyIndex} from './dom.js';
import {bindPlaybackControls} from './playbackControls.js';
import {createVideoController, readClip} from './videoController.js';
import {createWakeLock} from './wakeLock.js';

/**
 * Shows one step at a time in `dialog`, with its clip looping. The open player has a history entry of its own, and
 * `history.state` holds the step, so Back closes the player and a reload keeps the step.
 */
export function createStepPlayer(dialog, renewUrl) {
  const video = dialog.querySelector('video');
  const steps = dialog.querySelectorAll('.player-step');
  const controller = createVideoController(video, renewUrl);
  const wakeLock = createWakeLock();
  // A newer revision can have fewer steps than the one that stored the state.
  let stepIndex = Math.min(history.state?.stepIndex ?? 0, steps.length - 1);
  let isPaused = matchMedia('(prefers-reduced-motion: reduce)').matches;

  function updatePlayback() {
    const hasClip = readClip(steps[stepIndex]) !== null;
    dialog.querySelector('[data-action="toggle-pause"]').setAttribute('aria-pressed', isPaused);
    if (hasClip && !isPaused) {
      controller.play();
    } else {
      controller.pause();
    }
  }

  function showStep(index) {
    stepIndex = index;
    history.replaceState({stepIndex, isPlayerOpen: true}, '');
    const isLastStep = index === steps.length - 1;
    showOnlyIndex(steps, index);
    dialog.querySelector('.player-position').textContent = steps[index].dataset.position;
    dialog.querySelectorAll('.player-progress span').forEach((segment, segmentIndex) => {
      segment.classList.toggle('reached', segmentIndex <= index);
    });
    dialog.querySelector('[data-label="next"]').hidden = isLastStep;
    dialog.querySelector('[data-label="finish"]').hidden = !isLastStep;
    dialog.querySelector('.player-steps').scrollTop = 0;
    for (const button of dialog.querySelectorAll('[data-action="previous-step"]')) {
      button.disabled = index === 0;
    }
    controller.setClip(readClip(steps[index]));
    updatePlayback();
  }

  function moveBy(offset) {
    if (steps[stepIndex + offset]) {
      showStep(stepIndex + offset);
    }
  }

  function advance() {
    if (stepIndex < steps.length - 1) {
      moveBy(1);
    } else {
      stepIndex = 0;
      dialog.close('finished');
    }
  }

  function showPlayer() {
    video.preload = 'auto';
    showStep(stepIndex);
    dialog.showModal();
    wakeLock.acquire();
  }

  function followHistory() {
    if (history.state?.isPlayerOpen) {
      showPlayer();
    } else {
      history.replaceState({stepIndex}, '');
      dialog.close();
    }
  }

  bindActions(dialog, {
    close: () => dialog.close(),
    'previous-step': () => moveBy(-1),
    'next-step': advance,
    'toggle-pause'() {
      isPaused = !isPaused;
      updatePlayback();
    },
  });
  bindPlaybackControls(dialog, video);
  document.addEventListener('keydown', ({key}) => {
    const offset = {ArrowLeft: -1, ArrowRight: 1}[key];
    if (dialog.open && offset) {
      moveBy(offset);
    }
  });
  dialog.addEventListener('close', () => {
    controller.pause();
    wakeLock.release();
    if (history.state?.isPlayerOpen) {
      history.back();
    }
  });
  window.addEventListener('popstate', followHistory);
  followHistory();

  return {
    /** Opens at the step where the player was last closed. */
    open() {
      history.pushState(null, '');
      showPlayer();
    },
  };
}
