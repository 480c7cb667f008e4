/** For each item, the longest non-decreasing subsequence of `values` that ends at it, as an array of indexes. */
function findSubsequencesByEnd(values, isBetter) {
  const subsequences = [];
  values.forEach((value, index) => {
    let prefix = [];
    for (let previousIndex = 0; previousIndex < index; previousIndex += 1) {
      if (values[previousIndex] <= value && isBetter(subsequences[previousIndex], prefix)) {
        prefix = subsequences[previousIndex];
      }
    }
    subsequences.push([...prefix, index]);
  });
  return subsequences;
}

/**
 * Returns the indexes of a longest non-decreasing subsequence of `values`. Among those of equal length, the one with
 * the highest total of `priorities` wins.
 */
export function findLongestIncreasingSubsequence(values, priorities = values.map(() => 0)) {
  const sumPriorities = (indexes) => indexes.reduce((total, index) => total + priorities[index], 0);
  const isBetter = (first, second) =>
    first.length === second.length ? sumPriorities(first) > sumPriorities(second) : first.length > second.length;
  return findSubsequencesByEnd(values, isBetter).reduce(
    (best, subsequence) => (isBetter(subsequence, best) ? subsequence : best),
    [],
  );
}

/** Returns the indexes that belong to some longest non-decreasing subsequences of `values` but not to all of them. */
export function findAmbiguousIndexes(values) {
  const getLengths = (items) =>
    findSubsequencesByEnd(items, (first, second) => first.length > second.length).map(({length}) => length);
  const lengthsToIndex = getLengths(values);
  const lengthsFromIndex = getLengths(values.map((value) => -value).reverse()).reverse();
  const maximumLength = Math.max(...lengthsToIndex);
  const members = [...values.keys()].filter(
    (index) => lengthsToIndex[index] + lengthsFromIndex[index] - 1 === maximumLength,
  );
  // Two members at the same position of a longest subsequence are alternatives to each other.
  return members.filter((index) =>
    members.some((other) => other !== index && lengthsToIndex[other] === lengthsToIndex[index]),
  );
}
