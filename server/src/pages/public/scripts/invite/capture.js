import {MAX_DURATION_SEC} from './limits.js';

// MP4 comes first because Safari 18.4 and 18.5 record WebM without its rotation (WebKit bug 290223).
// The server remuxes H.264 and must transcode anything else.
const MIME_TYPES = ['video/mp4', 'video/webm;codecs=h264,opus', 'video/webm;codecs=vp8,opus'];
// 20 minutes at these rates take about 315 MB.
const VIDEO_BITS_PER_SECOND = 2_000_000;
const AUDIO_BITS_PER_SECOND = 96_000;
const CHUNK_DURATION_MS = 1000;
const TICK_INTERVAL_MS = 250;

export function isCaptureSupported() {
  return Boolean(navigator.mediaDevices?.getUserMedia && window.MediaRecorder);
}

/** @param {'environment' | 'user'} facingMode */
export function openCamera(facingMode) {
  return navigator.mediaDevices.getUserMedia({
    audio: true,
    video: {facingMode, width: {ideal: 1280}, height: {ideal: 720}, frameRate: {ideal: 30}},
  });
}

/**
 * Records `stream` into a new draft until `stop()`, the duration limit, or the end of a track.
 *
 * @param {(elapsedSec: number) => void} onTick
 * @param {(draft: import('./draftStore.js').Draft) => void} onStop Called after the last chunk.
 */
export function startCapture({stream, draftStore, onTick, onStop}) {
  const mediaRecorder = new MediaRecorder(stream, {
    mimeType: MIME_TYPES.find((mimeType) => MediaRecorder.isTypeSupported(mimeType)),
    videoBitsPerSecond: VIDEO_BITS_PER_SECOND,
    audioBitsPerSecond: AUDIO_BITS_PER_SECOND,
    videoKeyFrameIntervalDuration: CHUNK_DURATION_MS,
  });
  const draft = draftStore.create({status: 'recording'});
  let accumulatedMs = 0;
  let resumedAtMs = performance.now();

  function getElapsedSec() {
    return (accumulatedMs + (resumedAtMs === null ? 0 : performance.now() - resumedAtMs)) / 1000;
  }

  function pauseClock() {
    accumulatedMs = getElapsedSec() * 1000;
    resumedAtMs = null;
  }

  /** A draft that is stopped without `isComplete` keeps the status 'recording', which marks it as interrupted. */
  function stop({isComplete}) {
    if (mediaRecorder.state !== 'inactive') {
      draft.status = isComplete ? 'recorded' : 'recording';
      pauseClock();
      mediaRecorder.stop();
    }
  }

  mediaRecorder.start(CHUNK_DURATION_MS);
  const intervalId = setInterval(() => {
    onTick(getElapsedSec());
    if (getElapsedSec() >= MAX_DURATION_SEC) {
      stop({isComplete: true});
    }
  }, TICK_INTERVAL_MS);

  mediaRecorder.addEventListener('dataavailable', ({data}) => {
    if (data.size > 0) {
      draft.durationSec = getElapsedSec();
      draftStore.appendChunk(draft, data);
    }
  });
  mediaRecorder.addEventListener('stop', () => {
    clearInterval(intervalId);
    draftStore.update(draft, {durationSec: getElapsedSec()});
    onStop(draft);
  });
  for (const track of stream.getTracks()) {
    track.addEventListener('ended', () => stop({isComplete: false}));
  }

  return {
    stop,
    pause() {
      mediaRecorder.pause();
      pauseClock();
    },
    resume() {
      mediaRecorder.resume();
      resumedAtMs = performance.now();
    },
    addMarker: () => draft.markerSecs.push(getElapsedSec()),
    removeLastMarker: () => draft.markerSecs.pop(),
  };
}
