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

export function computeSigmoid(logit) {
  return 1 / (1 + Math.exp(-logit));
}
