// Divides a video into a given number of parts, each of which looks as uniform as possible.
import {computeDotProduct} from '../../vectors.js';
import {computePrefixScores, findBestPath, getSegmentIndex} from '../alignment/segmentation.js';
import {centerFrames, hasActivity} from './scene.js';

const MARKER_TOLERANCE_SEC = 1.5;
// Larger than any score or difference of scores from the frames.
const DECISIVE_SCORE = 1000;
// One more part than steps is an introduction if its cut is this many times as clear as the next best cut.
const MIN_INTRODUCTION_CONTRAST = 2;

/** Scores each run of frames by how much of their variance its mean explains. */
function scoreSegments(frames, startSecs, markerSecs) {
  const scores = new Float32Array(frames.length ** 2);
  frames.forEach((_, start) => {
    const sum = new Float32Array(frames[0].vector.length);
    const isMarked = markerSecs.some((markerSec) => Math.abs(markerSec - startSecs[start]) <= MARKER_TOLERANCE_SEC);
    for (let end = start + 1; end <= frames.length; end += 1) {
      frames[end - 1].vector.forEach((value, index) => {
        sum[index] += value;
      });
      const score = computeDotProduct(sum, sum) / (end - start);
      scores[getSegmentIndex(frames.length, start, end)] = score + (isMarked ? 1 : 0);
    }
  });
  return scores;
}

function divideFrames({frames, markerSecs}, count) {
  const startSecs = frames.map(({timeSec}, index) => (index === 0 ? 0 : (frames[index - 1].timeSec + timeSec) / 2));
  const scores = scoreSegments(centerFrames(frames), startSecs, markerSecs);
  const order = [...Array(count + 2).keys()];
  const table = {
    observationCount: frames.length,
    maxLength: frames.length,
    skipCost: DECISIVE_SCORE,
    scores: order.map(() => scores),
  };
  const [total, totalWithOneMore, totalWithTwoMore] = computePrefixScores(table, order)
    .slice(-3)
    .map((row) => row.at(-1));
  const hasIntroduction =
    totalWithOneMore - total > MIN_INTRODUCTION_CONTRAST * Math.abs(totalWithTwoMore - totalWithOneMore);
  const parts = order.slice(0, count + Number(hasIntroduction));
  const segments = findBestPath(table, parts);
  return parts.slice(-count).map((part) => startSecs[segments.get(part).start]);
}

/**
 * @param {import('../../recording.js').Recording} recording
 * @returns {number[]} The start of each of `count` parts. Markers decide if there is one for each part or each cut.
 */
export function dividePicture(recording, count) {
  const {durationSec, frames, markerSecs} = recording;
  const markedSecs = [...new Set([0, ...markerSecs])]
    .filter((timeSec) => timeSec < durationSec)
    .sort((first, second) => first - second);
  if (markedSecs.length === count || markedSecs.length === count + 1) {
    return markedSecs.slice(-count);
  }
  const canDivide = frames.length >= count && hasActivity(frames);
  return canDivide
    ? divideFrames(recording, count)
    : Array.from({length: count}, (_, index) => (durationSec * index) / count);
}
