import {computeQuantile, findBest} from '../selection.js';
import {computeDotProduct} from '../../vectors.js';

const MIN_SEEN_SIMILARITY = 0.15;
const MIN_CLEAR_SIMILARITY = 0.4;
// A frame shows a step only if it resembles that step nearly as much as the step that it resembles most.
const MIN_SHARE_OF_BEST = 0.7;

/**
 * @typedef {object} VisualMatch What the frames of a step's segment show.
 * @property {boolean} isSeen
 * @property {boolean} isClear Strong enough to stand against the narration.
 * @property {number} traineeFrameSec The best matching pair of frames.
 * @property {number} referenceFrameSec
 */

/** @returns {?VisualMatch} Null if either video has no frame for the step. */
export function assessVisualMatch(scoredFrames, stepIndex, stepFrames) {
  if (scoredFrames.length === 0 || stepFrames.length === 0) {
    return null;
  }
  const getSupport = ({similarities}) =>
    similarities[stepIndex] >= MIN_SHARE_OF_BEST * Math.max(...similarities) ? similarities[stepIndex] : 0;
  const supports = scoredFrames.map(getSupport);
  const bestFrame = findBest(scoredFrames, ({similarities}) => similarities[stepIndex]);
  return {
    isSeen: computeQuantile(supports, 0.75) >= MIN_SEEN_SIMILARITY || Math.max(...supports) >= MIN_CLEAR_SIMILARITY,
    isClear: computeQuantile(supports, 0.5) >= MIN_CLEAR_SIMILARITY,
    traineeFrameSec: bestFrame.timeSec,
    referenceFrameSec: findBest(stepFrames, ({vector}) => computeDotProduct(vector, bestFrame.vector)).timeSec,
  };
}
