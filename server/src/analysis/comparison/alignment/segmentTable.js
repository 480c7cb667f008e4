import {getSegmentIndex} from './segmentation.js';

// Scores and costs are natural logarithms of odds.
const DURATION_WEIGHT = 1.5;
const MAX_DURATION_COST = 4;
const MARKER_TOLERANCE_SEC = 3;
const UNMARKED_START_COST = 1;

// A segment may be this many times as long as the mean step. The limit bounds the running time.
const MAX_LENGTH_FACTOR = 4;
const MIN_MAX_LENGTH = 40;

function computeDurationCost(durationSec, expectedSec) {
  if (expectedSec === null) {
    return 0;
  }
  return Math.min(MAX_DURATION_COST, DURATION_WEIGHT * Math.log(durationSec / expectedSec) ** 2);
}

/** A marker adds no score. It only adds a cost to a start at another time, so it is never evidence of a step. */
function computeMarkerCost(startSec, markerSecs) {
  const isMarked = [0, ...markerSecs].some((markerSec) => Math.abs(markerSec - startSec) <= MARKER_TOLERANCE_SEC);
  return markerSecs.length === 0 || isMarked ? 0 : UNMARKED_START_COST;
}

/**
 * Scores every run of consecutive observations as the performance of every step.
 *
 * @param {object} input
 * @param {{startSec: number, endSec: number, stepScores: number[], startCost: number}[]} input.observations
 *   Statements and frames in time order. `stepScores` compares each step with "no step", and `startCost` says how
 *   unlikely any step is to start there.
 * @param {(?number)[]} input.expectedSecs Per step, its expected duration, or null to accept any.
 * @param {number[]} input.markerSecs
 * @param {number} input.skipCost
 * @returns {import('./segmentation.js').SegmentTable}
 */
export function createSegmentTable({observations, expectedSecs, markerSecs, skipCost}) {
  const observationCount = observations.length;
  const meanLength = Math.ceil(observationCount / expectedSecs.length);
  const maxLength = Math.min(observationCount, Math.max(MIN_MAX_LENGTH, MAX_LENGTH_FACTOR * meanLength));
  const startCosts = observations.map(({startSec, startCost}) => startCost + computeMarkerCost(startSec, markerSecs));
  const scores = expectedSecs.map((expectedSec, stepIndex) => {
    const stepScores = new Float32Array(observationCount * maxLength);
    observations.forEach(({startSec}, start) => {
      let total = -startCosts[start];
      for (let end = start + 1; end <= Math.min(observationCount, start + maxLength); end += 1) {
        const {endSec, stepScores: observationScores} = observations[end - 1];
        total += observationScores[stepIndex];
        stepScores[getSegmentIndex(maxLength, start, end)] =
          total - computeDurationCost(endSec - startSec, expectedSec);
      }
    });
    return stepScores;
  });
  return {observationCount, maxLength, skipCost, scores};
}
