export function getSum(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns 0 for no values. */
export function getMean(values) {
  return getSum(values) / Math.max(1, values.length);
}

/** Returns 0 for no values. */
export function getMedian(values) {
  return values.toSorted((first, second) => first - second)[Math.floor(values.length / 2)] ?? 0;
}

/** Adds up the weights of the `[isPresent, weight]` pairs that are present. */
export function sumWeights(indicators) {
  return getSum(indicators.map(([isPresent, weight]) => (isPresent ? weight : 0)));
}

export function computeSigmoid(logit) {
  return 1 / (1 + Math.exp(-logit));
}

/** Applies a linear model whose last weight is the bias. */
export function computeLogit(weights, features) {
  return features.reduce((sum, value, index) => sum + weights[index] * value, weights.at(-1));
}
