import {getMean, getMedian} from '../../statistics.js';

const WINDOW_FRAME_COUNTS = [1, 4];
const MIN_STEP_SEC = 4;
// Distance between unit-length embeddings that sensor noise and compression stay below.
const MIN_CHANGE = 0.04;
const DARK_BRIGHTNESS = 0.08;

function getMeanEmbedding(frames) {
  const mean = new Float32Array(frames[0].embedding.length);
  for (const {embedding} of frames) {
    embedding.forEach((value, index) => {
      mean[index] += value / frames.length;
    });
  }
  return mean;
}

/** Measures how much the frames from `index` on differ from those before, close up and over a wider window. */
function measureChange(frames, index) {
  const distances = WINDOW_FRAME_COUNTS.map((frameCount) => {
    const before = getMeanEmbedding(frames.slice(Math.max(0, index - frameCount), index));
    const after = getMeanEmbedding(frames.slice(index, index + frameCount));
    return Math.sqrt(before.reduce((sum, value, dimension) => sum + (value - after[dimension]) ** 2, 0));
  });
  return getMean(distances);
}

function listFramesIn(frames, {startSec, endSec}) {
  return frames.filter(({timeSec}) => timeSec >= startSec && timeSec < endSec);
}

/** Returns the times within an interval at which the picture changes most, in order and at least `minGapSec` apart. */
export function findPictureChanges(allFrames, interval, minGapSec) {
  const {startSec, endSec} = interval;
  // Steps grow with the square root of the interval, so that a 20-minute video does not become a hundred of them.
  const gapSec = minGapSec ?? Math.max(MIN_STEP_SEC, Math.sqrt(endSec - startSec));
  const frames = listFramesIn(allFrames, interval);
  const changes = frames.slice(1).map((frame, index) => ({
    timeSec: (frames[index].timeSec + frame.timeSec) / 2,
    size: measureChange(frames, index + 1),
  }));
  const minSize = Math.max(MIN_CHANGE, getMedian(changes.map(({size}) => size)));
  const peaks = changes.filter(
    ({size}, index) =>
      size >= minSize && [index - 1, index + 1].every((other) => size >= 0.9 * (changes[other]?.size ?? 0)),
  );
  const changeSecs = [];
  for (const {timeSec} of peaks.toSorted((first, second) => second.size - first.size)) {
    const isInside = Math.min(timeSec - startSec, endSec - timeSec) >= 0.7 * gapSec;
    if (isInside && changeSecs.every((otherSec) => Math.abs(otherSec - timeSec) >= gapSec)) {
      changeSecs.push(timeSec);
    }
  }
  return changeSecs.toSorted((first, second) => first - second);
}

/** Returns the time of a sharp, lit frame near the middle of an interval. */
export function selectImageSec(frames, interval) {
  const {startSec, endSec} = interval;
  const middleSec = (startSec + endSec) / 2;
  const scoreFrame = ({timeSec, sharpness, brightness}) =>
    Math.log1p(sharpness) -
    (3 * Math.abs(timeSec - middleSec)) / (endSec - startSec) -
    (brightness < DARK_BRIGHTNESS ? 10 : 0);
  return (
    listFramesIn(frames, interval).toSorted((first, second) => scoreFrame(second) - scoreFrame(first))[0]?.timeSec ??
    middleSec
  );
}
