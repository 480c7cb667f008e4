import {getSum} from './statistics.js';

/**
 * @typedef {Record<string, number>} Features Values by feature name. An absent feature is 0.
 * @typedef {{labels: string[], weights: Record<string, number[]>}} LinearModel For each feature, a weight per label.
 */

/** Returns features of value 1 for the names that are not false. */
export function createIndicators(names) {
  return Object.fromEntries(names.filter(Boolean).map((name) => [name, 1]));
}

export function computeSoftmax(logits) {
  const maxLogit = Math.max(...logits);
  const exponentials = logits.map((logit) => Math.exp(logit - maxLogit));
  const total = getSum(exponentials);
  return exponentials.map((value) => value / total);
}

/**
 * Applies a multinomial logistic regression.
 * @param {LinearModel} model
 * @param {Features} features
 * @returns {Record<string, number>} The probability of each label.
 */
export function predictLabels({labels, weights}, features) {
  const logits = labels.map(() => 0);
  for (const [name, value] of Object.entries(features)) {
    weights[name]?.forEach((weight, index) => {
      logits[index] += weight * value;
    });
  }
  return Object.fromEntries(computeSoftmax(logits).map((probability, index) => [labels[index], probability]));
}
