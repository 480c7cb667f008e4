import {DURATION_TOLERANCE_SEC, MAX_DURATION_SEC, MAX_SIZE_BYTES} from './limits.js';

const METADATA_TIMEOUT_MS = 3000;

/** Resolves to NaN or Infinity when the browser cannot tell. */
async function readDurationSec(file) {
  const video = document.createElement('video');
  video.preload = 'metadata';
  video.src = URL.createObjectURL(file);
  await new Promise((resolve) => {
    video.addEventListener('loadedmetadata', resolve);
    video.addEventListener('error', resolve);
    setTimeout(resolve, METADATA_TIMEOUT_MS);
  });
  URL.revokeObjectURL(video.src);
  return video.duration;
}

/**
 * Resolves to the failure code of a file that the server would reject after a long upload, or to null.
 * The server decides the rest: it reads formats that the browser cannot.
 */
export async function findFileFailure(file) {
  if (file.size === 0 || file.type.startsWith('image/')) {
    return 'not_a_video';
  }
  if (file.size > MAX_SIZE_BYTES) {
    return 'video_too_large';
  }
  const durationSec = await readDurationSec(file);
  return Number.isFinite(durationSec) && durationSec > MAX_DURATION_SEC + DURATION_TOLERANCE_SEC
    ? 'video_too_long'
    : null;
}
