import {bindActions} from './dom.js';

const PLAYBACK_RATES = [1, 0.5, 0.25];

/** Makes the speed button of `dialog` cycle all its videos through PLAYBACK_RATES. */
function bindSpeedButton(dialog) {
  const numberFormat = new Intl.NumberFormat(document.documentElement.lang);
  let rateIndex = 0;
  bindActions(dialog, {
    'change-speed'(button) {
      rateIndex = (rateIndex + 1) % PLAYBACK_RATES.length;
      const rate = PLAYBACK_RATES[rateIndex];
      for (const video of dialog.querySelectorAll('video')) {
        // A video that reloads returns to its default rate.
        video.defaultPlaybackRate = rate;
        video.playbackRate = rate;
      }
      button.querySelector('.speed-value').textContent = `${numberFormat.format(rate)}×`;
      button.classList.toggle('slow', rate < 1);
    },
  });
}

/**
 * The full screen button gives the dialog the class `expanded`, and asks the browser to hide its bars. Safari on
 * iPhone has no such request for anything but a bare video, so there the class alone applies.
 */
function bindFullScreenButton(dialog) {
  // A dialog element cannot enter full screen itself.
  const content = dialog.firstElementChild;
  const button = dialog.querySelector('[data-action="toggle-full-screen"]');

  async function enterFullScreen() {
    await content.requestFullscreen();
    if ([...dialog.querySelectorAll('video')].some((video) => video.videoWidth > video.videoHeight)) {
      await screen.orientation.lock('landscape');
    }
  }

  function setExpanded(isExpanded) {
    dialog.classList.toggle('expanded', isExpanded);
    button.setAttribute('aria-pressed', isExpanded);
    if (isExpanded) {
      // The promise rejects in a browser without full screen or without an orientation lock.
      enterFullScreen().catch(() => {});
    } else if (document.fullscreenElement === content) {
      document.exitFullscreen();
    }
  }

  button.addEventListener('click', () => setExpanded(!dialog.classList.contains('expanded')));
  content.addEventListener('fullscreenchange', () => !document.fullscreenElement && setExpanded(false));
  dialog.addEventListener('close', () => setExpanded(false));
}

/** Connects the speed, sound and full screen buttons of `dialog`. The sound is that of `audibleVideo`. */
export function bindPlaybackControls(dialog, audibleVideo) {
  const soundButton = dialog.querySelector('[data-action="toggle-sound"]');
  soundButton.addEventListener('click', () => (audibleVideo.muted = !audibleVideo.muted));
  audibleVideo.addEventListener('volumechange', () => soundButton.setAttribute('aria-pressed', !audibleVideo.muted));
  bindSpeedButton(dialog);
  bindFullScreenButton(dialog);
}
