import {bindActions} from './dom.js';
import {formatDuration} from './duration.js';
import {initializePage} from './page.js';
import {bindPlaybackControls} from './playbackControls.js';
import {createVideoController, readClip} from './videoController.js';

function formatClip({startSec, endSec}) {
  return [startSec, endSec].filter(Number.isFinite).map(formatDuration).join(' – ');
}

/** Plays the expert's and the trainee's clips of one step together in `dialog`. */
function initializeComparison(dialog, renewUrl) {
  const traineeVideo = createVideoController(document.getElementById('trainee-video'), renewUrl);
  const pauseButton = dialog.querySelector('[data-action="toggle-pause"]');
  const videos = [...dialog.querySelectorAll('video')];
  const panes = videos.map((video) => ({
    element: video.closest('[data-performer]'),
    controller: createVideoController(video, renewUrl),
    clip: null,
  }));
  const isPaused = () => videos.every((video) => video.paused);
  const playClips = () => panes.forEach(({controller, clip}) => clip && controller.play());
  const pauseClips = () => panes.forEach(({controller}) => controller.pause());

  function replayClips() {
    panes.forEach(({controller, clip}) => controller.setClip(clip));
    playClips();
  }

  function openComparison(button) {
    traineeVideo.pause();
    dialog.querySelector('h2').textContent = button.dataset.title;
    dialog.showModal();
    for (const pane of panes) {
      const {element} = pane;
      pane.clip = readClip(button.querySelector(`[data-performer="${element.dataset.performer}"]`));
      element.querySelector('.no-clip').hidden = pane.clip !== null;
      element.querySelector('.clip-time').textContent = pane.clip ? formatClip(pane.clip) : '';
    }
    replayClips();
  }

  bindActions(document, {
    compare: openComparison,
    close: () => dialog.close(),
    replay: replayClips,
    'toggle-pause': () => (isPaused() ? playClips() : pauseClips()),
  });
  bindPlaybackControls(dialog, dialog.querySelector('[data-performer="trainee"] video'));
  for (const video of videos) {
    for (const eventName of ['play', 'pause']) {
      video.addEventListener(eventName, () => pauseButton.setAttribute('aria-pressed', isPaused()));
    }
    video.addEventListener('loadedmetadata', () =>
      video.classList.toggle('wide', video.videoWidth > video.videoHeight),
    );
  }
  dialog.addEventListener('close', pauseClips);
}

const {renewUrl} = initializePage();
const comparisonDialog = document.getElementById('comparison');
if (comparisonDialog) {
  initializeComparison(comparisonDialog, renewUrl);
}
