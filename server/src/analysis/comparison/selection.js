/** Returns the value below which `fraction` of `values` lie. */
export function computeQuantile(values, fraction) {
  return values.toSorted((first, second) => first - second)[Math.floor(fraction * (values.length - 1))];
}

/** Returns the item with the highest `getScore(item, index)`, or undefined for an empty array. */
export function findBest(items, getScore) {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

export function findNearestFrame(frames, timeSec) {
  return findBest(frames, (frame) => -Math.abs(frame.timeSec - timeSec));
}

/** Returns at most `maxCount` items, at equal distances. */
export function pickEvenly(items, maxCount) {
  const stride = Math.ceil(items.length / maxCount);
  return items.filter((_, index) => index % stride === 0);
}
