import {getMean, getMedian, getSum} from '../statistics.js';

const WINDOW_FRAME_COUNT = 3;
const MIN_STEP_SEC = 5;
// A long interval gets longer steps, so that a 20-minute video does not become a hundred of them.
const MAX_STEP_COUNT = 20;
// Distance between unit-length embeddings that noise and compression stay below.
const MIN_CHANGE = 0.12;
const DARK_BRIGHTNESS = 0.08;

function getMeanEmbedding(frames) {
  return frames[0].embedding.map((_, index) => getMean(frames.map((frame) => frame.embedding[index])));
}

/** Measures how much the frames from `index` on differ from those before, close up and over a wider window. */
function measureChange(frames, index) {
  const distances = [1, WINDOW_FRAME_COUNT].map((frameCount) => {
    const before = getMeanEmbedding(frames.slice(Math.max(0, index - frameCount), index));
    const after = getMeanEmbedding(frames.slice(index, index + frameCount));
    return Math.sqrt(getSum(before.map((value, dimension) => (value - after[dimension]) ** 2)));
  });
  return getMean(distances);
}

/** Returns the times within an interval at which the picture changes most, in order. */
export function findPictureChanges(allFrames, {startSec, endSec}, minStepSec = MIN_STEP_SEC) {
  const frames = allFrames.filter(({timeSec}) => timeSec >= startSec && timeSec < endSec);
  const changes = frames
    .slice(1)
    .map((frame, index) => ({
      timeSec: (frames[index].timeSec + frame.timeSec) / 2,
      size: measureChange(frames, index + 1),
    }));
  const minSize = Math.max(MIN_CHANGE, getMedian(changes.map(({size}) => size)));
  const minGapSec = Math.max(minStepSec, (endSec - startSec) / (1.5 * MAX_STEP_COUNT));
  const peaks = changes.filter(
    ({size}, index) =>
      size >= minSize && [index - 1, index + 1].every((other) => size >= 0.9 * (changes[other]?.size ?? 0)),
  );
  const changeSecs = [];
  for (const {timeSec} of peaks.toSorted((first, second) => second.size - first.size)) {
    const isClear =
      changeSecs.every((otherSec) => Math.abs(otherSec - timeSec) >= minGapSec) &&
      Math.min(timeSec - startSec, endSec - timeSec) >= minGapSec / 2;
    if (isClear && changeSecs.length < MAX_STEP_COUNT - 1) {
      changeSecs.push(timeSec);
    }
  }
  return changeSecs.toSorted((first, second) => first - second);
}

/** Returns the time of a sharp, lit frame near the middle of an interval. */
export function selectImageSec(allFrames, {startSec, endSec}) {
  const middleSec = (startSec + endSec) / 2;
  const scoreFrame = ({timeSec, sharpness, brightness}) =>
    Math.log1p(sharpness) -
    (2 * Math.abs(timeSec - middleSec)) / (endSec - startSec) -
    (brightness < DARK_BRIGHTNESS ? 10 : 0);
  const frames = allFrames.filter(({timeSec}) => timeSec >= startSec && timeSec < endSec);
  return frames.toSorted((first, second) => scoreFrame(second) - scoreFrame(first))[0]?.timeSec ?? middleSec;
}
