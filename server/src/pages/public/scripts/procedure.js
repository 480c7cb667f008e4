import {bindActions} from './dom.js';
import {createStepPlayer} from './stepPlayer.js';
import {createVideoController, readClip} from './videoController.js';

// A seek can land slightly before the requested time.
const SEEK_TOLERANCE_SEC = 0.05;

function markCurrentStep(steps, timeSec) {
  const currentStep = steps.find((step) => {
    const clip = readClip(step);
    return clip && timeSec >= clip.startSec && timeSec < clip.endSec;
  });
  for (const step of steps) {
    if (step === currentStep) {
      step.setAttribute('aria-current', 'step');
    } else {
      step.removeAttribute('aria-current');
    }
  }
}

/** Connects the expert's video, the step list and the step player of an SOP or invite page. */
export function initializeProcedure(renewUrl) {
  const video = document.getElementById('sop-video');
  const steps = [...document.querySelectorAll('.step')];
  const controller = createVideoController(video, renewUrl);
  const stepPlayer = createStepPlayer(document.getElementById('player'), renewUrl);

  for (const step of steps) {
    step.querySelector('a')?.addEventListener('click', (event) => {
      event.preventDefault();
      controller.seek(readClip(step).startSec);
      controller.play();
      video.scrollIntoView({block: 'nearest'});
    });
  }
  video.addEventListener('timeupdate', () => markCurrentStep(steps, video.currentTime + SEEK_TOLERANCE_SEC));
  bindActions(document, {
    'open-player'() {
      controller.pause();
      stepPlayer.open();
    },
  });

  return {pauseVideo: controller.pause};
}
