// Names of the files that ingestion writes, relative to the directory of one video.
export const VIDEO_FILE = 'video.mp4';
export const THUMBNAIL_FILE = 'thumbnail.jpg';
export const RECORDING_FILE = 'recording.json';
export const FRAME_DIRECTORY = 'frames';

export function getFrameFile(timeSec) {
  return `${FRAME_DIRECTORY}/${String(Math.round(timeSec * 1000)).padStart(8, '0')}.jpg`;
}

/** Returns the element of `frameSecs` that is nearest to `timeSec`, or null if there is no time or no frame. */
export function findNearestFrameSec(frameSecs, timeSec) {
  if (typeof timeSec !== 'number' || frameSecs.length === 0) {
    return null;
  }
  return frameSecs.reduce((nearestSec, frameSec) =>
    Math.abs(frameSec - timeSec) < Math.abs(nearestSec - timeSec) ? frameSec : nearestSec,
  );
}
