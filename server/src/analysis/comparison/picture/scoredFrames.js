import {getMean} from '../../statistics.js';
import {findNearestFrame} from '../selection.js';
import {averageVectors, computeDotProduct, normalizeVector} from '../../vectors.js';
import {centerFrames} from './scene.js';

/**
 * @typedef {object} ScoredFrame A frame of the attempt, compared with each step of the expert's video.
 * @property {number} timeSec
 * @property {Float32Array} vector
 * @property {number[]} similarities Per step, the cosine similarity with the step's mean frame.
 * @property {number[]} stepScores Per step, the log odds that the frame shows that step rather than none.
 */

// Frames of one step resemble each other, so a step twice as long is less than twice the evidence.
const SCORE_PER_ROOT_SEC = 4.5;
// Narration names a step, where the picture only resembles it. With both at hand, the picture counts for less.
const NARRATED_WEIGHT = 0.7;
const BASE_SIMILARITY = 0.03;
const BALANCE_EXPONENT = 0.75;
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
    return stepFrames.length > 0 ? stepFrames : [findNearestFrame(frames, middleSec)];
  });
}

/** A step that looks a little like everything must not attract all frames, so each step gets a similar spread. */
function computeStepScales(similaritiesByStep) {
  const spreads = similaritiesByStep.map((similarities) =>
    Math.max(MIN_SPREAD, Math.sqrt(getMean(similarities.map((similarity) => similarity ** 2)))),
  );
  return spreads.map((spread) => (getMean(spreads) / spread) ** BALANCE_EXPONENT);
}

/** @returns {ScoredFrame[]} */
export function scoreFrames({attempt: {frames: attemptFrames, durationSec}, framesByStep, meanStepSec, usesNarration}) {
  const scorePerSec = (SCORE_PER_ROOT_SEC / Math.sqrt(meanStepSec)) * (usesNarration ? NARRATED_WEIGHT : 1);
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
      (similarity, stepIndex) => scorePerSec * (endSec - startSec) * (similarity * scales[stepIndex] + BASE_SIMILARITY),
    );
    return {timeSec, vector, similarities, stepScores};
  });
}
