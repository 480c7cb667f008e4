export function computeSum(values) {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns 0 for an empty array. */
export function computeMean(values) {
  return values.length === 0 ? 0 : computeSum(values) / values.length;
}

/** Returns the value below which `fraction` of `values` lie. */
export function computeQuantile(values, fraction) {
  return values.toSorted((first, second) => first - second)[Math.floor(fraction * (values.length - 1))];
}

/** Returns the item with the highest `getScore(item)`, or undefined for an empty array. */
export function findBest(items, getScore) {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}
