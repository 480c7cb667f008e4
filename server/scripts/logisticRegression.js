import {computeLogit, computeSigmoid, getMean} from '../src/analysis/statistics.js';

const UPDATE_COUNT = 500_000;
const LEARNING_RATE = 0.002;
// A prime stride visits the examples in a scattered but repeatable order.
const EXAMPLE_STRIDE = 104_729;
const SIGNIFICANT_DIGIT_COUNT = 4;

/**
 * Fits a logistic regression to `targets` between 0 and 1, by stochastic gradient descent on standardized features.
 * `weightDecay` applies to the weights of the raw features, so it holds back features of small variance most.
 * @returns {number[]} Weights for the raw features, followed by the bias.
 */
export function fitLogisticRegression(rows, targets, weightDecay) {
  const means = rows[0].map((_, column) => getMean(rows.map((row) => row[column])));
  const deviations = means.map((mean, column) => Math.sqrt(getMean(rows.map((row) => (row[column] - mean) ** 2))) || 1);
  const inputs = rows.map((row) => row.map((value, column) => (value - means[column]) / deviations[column]));
  const decays = deviations.map((deviation) => weightDecay / deviation ** 2);
  const weights = [...means.map(() => 0), 0];
  for (let update = 0; update < UPDATE_COUNT; update += 1) {
    const index = (update * EXAMPLE_STRIDE) % rows.length;
    const rate = LEARNING_RATE * (1 - update / UPDATE_COUNT);
    const error = computeSigmoid(computeLogit(weights, inputs[index])) - targets[index];
    for (let column = 0; column < means.length; column += 1) {
      weights[column] -= rate * (error * inputs[index][column] + decays[column] * weights[column]);
    }
    weights[means.length] -= rate * error;
  }
  const rawWeights = deviations.map((deviation, column) => weights[column] / deviation);
  const bias = weights.at(-1) - computeLogit([...rawWeights, 0], means);
  return [...rawWeights, bias].map((weight) => Number(weight.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
}
