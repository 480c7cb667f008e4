import {getSum} from '../../src/analysis/statistics.js';

const EPOCH_COUNT = 150;
const LEARNING_RATE = 0.5;
const MOMENTUM = 0.9;
const VARIANCE_MOMENTUM = 0.99;
const MIN_WEIGHT = 0.03;

/**
 * @typedef {object} Example
 * @property {object[]} choices The features of each alternative. A yes-or-no question has `[{}, features]`.
 * @property {number} answer The index of the right one.
 * @property {string} source Such as the procedure that it comes from.
 */

/** A feature that few sources have would only memorize them. */
function listFeatureNames(examples, minSourceCount) {
  const sourcesByName = new Map();
  for (const {choices, source} of examples) {
    for (const name of choices.flatMap(Object.keys)) {
      sourcesByName.set(name, (sourcesByName.get(name) ?? new Set()).add(source));
    }
  }
  return [...sourcesByName.keys()].filter((name) => sourcesByName.get(name).size >= minSourceCount).sort();
}

function addGradient(gradient, weights, {rows, answer}) {
  const logits = rows.map((row) => row.reduce((sum, {column, value}) => sum + weights[column] * value, 0));
  const maxLogit = Math.max(...logits);
  const odds = logits.map((logit) => Math.exp(logit - maxLogit));
  const totalOdds = getSum(odds);
  rows.forEach((row, index) => {
    const error = odds[index] / totalOdds - Number(index === answer);
    for (const {column, value} of row) {
      gradient[column] += error * value;
    }
  });
}

/**
 * Fits a conditional logit model by full-batch Adam, with a Gaussian prior on each weight.
 * @param {Example[]} examples
 * @param {{getPrecision: (name: string) => number, minSourceCount?: number}} options
 * @returns {Object<string, number>} Weights by feature name.
 */
export function fitChoiceModel(examples, {getPrecision, minSourceCount = 1}) {
  const names = listFeatureNames(examples, minSourceCount);
  const columns = new Map(names.map((name, column) => [name, column]));
  const createRow = (features) =>
    Object.entries(features)
      .filter(([name, value]) => value && columns.has(name))
      .map(([name, value]) => ({column: columns.get(name), value: Number(value)}));
  const inputs = examples.map(({choices, answer}) => ({rows: choices.map(createRow), answer}));
  const precisions = names.map(getPrecision);
  const [weights, means, variances] = [0, 1, 2].map(() => new Float64Array(names.length));
  for (let epoch = 1; epoch <= EPOCH_COUNT; epoch += 1) {
    const gradient = weights.map((weight, column) => precisions[column] * weight);
    inputs.forEach((input) => addGradient(gradient, weights, input));
    const rate = LEARNING_RATE * (1 - epoch / EPOCH_COUNT);
    gradient.forEach((value, column) => {
      means[column] += (1 - MOMENTUM) * (value - means[column]);
      variances[column] += (1 - VARIANCE_MOMENTUM) * (value ** 2 - variances[column]);
      const deviation = Math.sqrt(variances[column] / (1 - VARIANCE_MOMENTUM ** epoch)) + Number.EPSILON;
      weights[column] -= (rate * means[column]) / (1 - MOMENTUM ** epoch) / deviation;
    });
  }
  const entries = names.map((name, column) => [name, Number(weights[column].toFixed(2))]);
  return Object.fromEntries(entries.filter(([, weight]) => Math.abs(weight) >= MIN_WEIGHT));
}
