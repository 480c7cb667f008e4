import {bindActions} from './dom.js';
import {initializePage} from './page.js';
import {createVideoController, readClip} from './videoController.js';

/** Plays the expert's and the trainee's clips of one step together in `dialog`. */
function initializeComparison(dialog, renewUrl) {
  const traineeVideo = createVideoController(document.getElementById('trainee-video'), renewUrl);
  const panes = [...dialog.querySelectorAll('[data-performer]')].map((element) => ({
    element,
    controller: createVideoController(element.querySelector('video'), renewUrl),
  }));

  function openComparison(button) {
    traineeVideo.pause();
    dialog.querySelector('h2').textContent = button.dataset.title;
    dialog.showModal();
    for (const {element, controller} of panes) {
      const clip = readClip(button.querySelector(`[data-performer="${element.dataset.performer}"]`));
      element.querySelector('.empty').hidden = clip !== null;
      controller.setClip(clip);
      if (clip) {
        controller.play();
      }
    }
  }

  bindActions(document, {compare: openComparison, close: () => dialog.close()});
  dialog.addEventListener('close', () => panes.forEach(({controller}) => controller.pause()));
}

const {renewUrl} = initializePage();
const comparisonDialog = document.getElementById('comparison');
if (comparisonDialog) {
  initializeComparison(comparisonDialog, renewUrl);
}
