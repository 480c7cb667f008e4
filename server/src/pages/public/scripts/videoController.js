const CONVERTING_STATUS = 409;
const CONVERSION_POLL_INTERVAL_MS = 3000;

/** Reads `data-start-sec` and `data-end-sec`. Returns null for a step that has no time in the video. */
export function readClip({dataset}) {
  if (dataset.startSec === '') {
    return null;
  }
  const startSec = Number(dataset.startSec);
  const endSec = Number(dataset.endSec);
  return {startSec, endSec: endSec > startSec ? endSec : Infinity};
}

async function fetchIsConverting(url) {
  const {pathname, search} = new URL(url);
  const response = await fetch(pathname + search, {method: 'HEAD'}).catch(() => null);
  return response?.status === CONVERTING_STATUS;
}

/**
 * Seeks and loops `video`. When its URL expires, playback continues from the same position with a renewed URL.
 * While the server converts it, the `.video-converting` element shows.
 * Any other failure shows the `.video-error` element beside the video.
 */
export function createVideoController(video, renewUrl) {
  const errorPanel = video.parentElement.querySelector('.video-error');
  const conversionPanel = video.parentElement.querySelector('.video-converting');
  let loopedClip = null;
  let frameRequestId = null;
  // Some browsers drop a seek that is made before the metadata has loaded.
  let pendingSeekSec = null;
  // `video.paused` does not tell whether playback was requested while the source was failing.
  let isPlaybackRequested = false;

  function play() {
    isPlaybackRequested = true;
    // The promise rejects when playback is superseded or blocked, or with the failure that `recover` handles.
    video.play().catch(() => {});
  }

  function pause() {
    isPlaybackRequested = false;
    video.pause();
  }

  function setPosition(timeSec) {
    pendingSeekSec = video.readyState === HTMLMediaElement.HAVE_NOTHING ? timeSec : null;
    video.currentTime = timeSec;
  }

  function reload(url) {
    const positionSec = pendingSeekSec ?? video.currentTime;
    errorPanel.hidden = true;
    video.src = url;
    video.load();
    setPosition(positionSec);
    if (isPlaybackRequested) {
      play();
    }
  }

  async function reloadAfterConversion() {
    conversionPanel.hidden = false;
    do {
      await new Promise((resolve) => setTimeout(resolve, CONVERSION_POLL_INTERVAL_MS));
    } while (await fetchIsConverting(video.src));
    conversionPanel.hidden = true;
    reload(video.src);
  }

  async function recover() {
    if (await fetchIsConverting(video.src)) {
      await reloadAfterConversion();
      return;
    }
    const url = await renewUrl(video.src);
    if (url === video.src) {
      errorPanel.hidden = false;
    } else {
      reload(url);
    }
  }

  function retry() {
    if (!errorPanel.hidden) {
      reload(video.src);
    }
  }

  function restartFinishedClip() {
    if (loopedClip && (video.ended || video.currentTime >= loopedClip.endSec)) {
      video.currentTime = loopedClip.startSec;
    }
  }

  // `timeupdate` fires about four times a second, which would show the start of the next step.
  function checkEachFrame() {
    cancelAnimationFrame(frameRequestId);
    if (loopedClip && !video.paused) {
      restartFinishedClip();
      frameRequestId = requestAnimationFrame(checkEachFrame);
    }
  }

  video.addEventListener('loadedmetadata', () => {
    if (pendingSeekSec !== null) {
      setPosition(pendingSeekSec);
    }
  });
  video.addEventListener('play', () => {
    isPlaybackRequested = true;
    checkEachFrame();
  });
  video.addEventListener('pause', () => {
    isPlaybackRequested &&= Boolean(video.error);
  });
  video.addEventListener('timeupdate', () => {
    // Animation frames stop while the tab is hidden.
    if (document.hidden) {
      restartFinishedClip();
    }
  });
  video.addEventListener('ended', () => {
    if (loopedClip && loopedClip.startSec < video.duration) {
      restartFinishedClip();
      play();
    }
  });
  video.addEventListener('error', recover);
  errorPanel.querySelector('button').addEventListener('click', retry);
  window.addEventListener('online', retry);
  if (video.error) {
    recover();
  }

  function seek(timeSec) {
    setPosition(timeSec);
    retry();
  }

  return {
    play,
    pause,
    seek,
    /** Seeks to `clip` and repeats it during playback. A null `clip` pauses and hides the video. */
    setClip(clip) {
      loopedClip = clip;
      video.parentElement.hidden = !clip;
      if (clip) {
        seek(clip.startSec);
      } else {
        pause();
      }
    },
  };
}
