/** Returns the value below which `fraction` of `values` lie. */
export function computeQuantile(values, fraction) {
  return values.toSorted((first, second) => first - second)[Math.floor(fraction * (values.length - 1))];
}

/** Returns the item with the highest `getScore(item)`, or undefined for an empty array. */
export function findBest(items, getScore) {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}
