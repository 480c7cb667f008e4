import {computeMean, findBest} from '../statistics.js';
import {averageVectors, computeDotProduct, normalizeVector} from '../vectors.js';
import {centerFrames} from './scene.js';

/**
 * @typedef {object} View A frame of the attempt, compared with each step of the expert's video.
 * @property {number} timeSec
 * @property {number} startSec The frame stands for the time from `startSec` to `endSec`.
 * @property {number} endSec
 * @property {Float32Array} vector
 * @property {number[]} similarities Per step, the cosine similarity with the step's mean frame.
 * @property {number[]} stepScores Per step, the log odds that the frame shows that step rather than none.
 */

const SCORE_PER_SEC = 1;
const BASE_SIMILARITY = 0.03;
const BALANCE_EXPONENT = 0.75;
// Scores are scaled to this spread, because a second take in another room resembles every step less.
const SIMILARITY_SPREAD = 0.15;
const MIN_SPREAD = 0.05;

export const hasTimes = (step) => typeof step.startSec === 'number' && step.endSec > step.startSec;

/** Returns, per step, its centered frames in the expert's video: none for a step without times. */
export function listStepFrames(steps, referenceFrames) {
  const frames = referenceFrames.length > 0 ? centerFrames(referenceFrames) : [];
  return steps.map((step) => {
    if (!hasTimes(step) || frames.length === 0) {
      return [];
    }
    const stepFrames = frames.filter(({timeSec}) => timeSec >= step.startSec && timeSec < step.endSec);
    const middleSec = (step.startSec + step.endSec) / 2;
    return stepFrames.length > 0 ? stepFrames : [findBest(frames, ({timeSec}) => -Math.abs(timeSec - middleSec))];
  });
}

/** A step that looks a little like everything must not attract all frames, so each step gets a similar spread. */
function computeStepScales(similaritiesByStep) {
  const spreads = similaritiesByStep.map((similarities) =>
    Math.max(MIN_SPREAD, Math.sqrt(computeMean(similarities.map((similarity) => similarity ** 2)))),
  );
  return spreads.map((spread) => (SIMILARITY_SPREAD / spread) ** BALANCE_EXPONENT);
}

/** @returns {View[]} */
export function createViews({frames: attemptFrames, durationSec}, framesByStep) {
  const frames = centerFrames(attemptFrames);
  const similaritiesByStep = framesByStep.map((stepFrames) => {
    const prototype = stepFrames.length > 0 && normalizeVector(averageVectors(stepFrames.map(({vector}) => vector)));
    return frames.map(({vector}) => (prototype ? computeDotProduct(vector, prototype) : 0));
  });
  const scales = computeStepScales(similaritiesByStep);
  const getMidpoint = (index) => (frames[index].timeSec + frames[index + 1].timeSec) / 2;
  return frames.map(({timeSec, vector}, index) => {
    const startSec = index === 0 ? 0 : getMidpoint(index - 1);
    const endSec = index === frames.length - 1 ? durationSec : getMidpoint(index);
    const similarities = similaritiesByStep.map((stepSimilarities) => stepSimilarities[index]);
    const stepScores = similarities.map(
      (similarity, stepIndex) =>
        SCORE_PER_SEC * (endSec - startSec) * (similarity * scales[stepIndex] + BASE_SIMILARITY),
    );
    return {timeSec, startSec, endSec, vector, similarities, stepScores};
  });
}
