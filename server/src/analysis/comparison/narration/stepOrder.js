// A hidden Markov model whose states are the steps. Its transitions favour the order of the SOP.
import {getMean, getSum} from '../../statistics.js';

// Weights relative to moving on to the next step.
const STAY_WEIGHT = 0.25;
const SKIP_WEIGHT = 0.3;
const RETURN_WEIGHT = 0.02;

function getTransitionWeight(fromIndex, toIndex) {
  if (toIndex === fromIndex) {
    return STAY_WEIGHT;
  }
  return toIndex > fromIndex ? SKIP_WEIGHT ** (toIndex - fromIndex - 1) : RETURN_WEIGHT;
}

/** The forward algorithm. `likelihoodRows` has, per statement, one likelihood per step. */
function computeLogLikelihood(likelihoodRows) {
  const stepCount = likelihoodRows[0].length;
  const computeInflow = (states, toIndex) =>
    getSum(states.map(({stepIndex, weight}) => weight * getTransitionWeight(stepIndex, toIndex)));
  let states = [{stepIndex: -1, weight: 1}];
  let logLikelihood = 0;
  for (const likelihoods of likelihoodRows) {
    const weights = likelihoods.map((likelihood, stepIndex) => likelihood * computeInflow(states, stepIndex));
    const totalWeight = getSum(weights);
    states = weights.map((weight, stepIndex) => ({stepIndex, weight: weight / totalWeight}));
    logLikelihood += Math.log(totalWeight);
  }
  return logLikelihood + Math.log(computeInflow(states, stepCount));
}

function listRelativeLikelihoods({stepScores}) {
  const likelihoods = stepScores.map(Math.exp);
  const meanLikelihood = getMean(likelihoods);
  return likelihoods.map((likelihood) => likelihood / meanLikelihood);
}

/**
 * Measures whether the steps that the statements resemble come in the order of the SOP. Returns about 0 or less for
 * chance resemblances, and 0.5 or more for a narration that follows the steps.
 *
 * @param {{stepScores: number[]}[]} statements At least 1, in time order.
 */
export function measureStepOrder(statements) {
  const likelihoodRows = statements.map(listRelativeLikelihoods);
  const neutralRows = likelihoodRows.map((likelihoods) => likelihoods.map(() => 1));
  return (computeLogLikelihood(likelihoodRows) - computeLogLikelihood(neutralRows)) / Math.sqrt(statements.length);
}
