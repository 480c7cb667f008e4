// Dynamic programming that divides a sequence of observations among steps that follow a given order.
// A path's score is the sum of its segment scores. A skipped step costs `skipCost`; an unused observation scores 0.

/**
 * @typedef {object} SegmentTable
 * @property {number} observationCount
 * @property {number} maxLength The most observations that one segment can hold.
 * @property {number} skipCost
 * @property {Float32Array[]} scores Per step, the score of observations [start, end) at `getSegmentIndex`.
 */

export function getSegmentIndex(maxLength, start, end) {
  return start * maxLength + (end - start - 1);
}

/** Returns rows where `rows[position][end]` is the best score of `order[0..position)` on observations [0, end). */
export function computePrefixScores({observationCount, maxLength, skipCost, scores}, order) {
  const rows = [new Float64Array(observationCount + 1)];
  for (const stepIndex of order) {
    const previousRow = rows.at(-1);
    const stepScores = scores[stepIndex];
    const row = previousRow.map((score) => score - skipCost);
    for (let start = 0; start < observationCount; start += 1) {
      row[start + 1] = Math.max(row[start + 1], row[start]);
      for (let end = start + 1; end <= Math.min(observationCount, start + maxLength); end += 1) {
        const score = previousRow[start] + stepScores[getSegmentIndex(maxLength, start, end)];
        if (score > row[end]) {
          row[end] = score;
        }
      }
    }
    rows.push(row);
  }
  return rows;
}

/** Returns rows where `rows[position][start]` is the best score of `order[position..]` on the observations from start. */
export function computeSuffixScores({observationCount, maxLength, skipCost, scores}, order) {
  const rows = [new Float64Array(observationCount + 1)];
  for (const stepIndex of order.toReversed()) {
    const [nextRow] = rows;
    const stepScores = scores[stepIndex];
    const row = nextRow.map((score) => score - skipCost);
    for (let start = observationCount - 1; start >= 0; start -= 1) {
      row[start] = Math.max(row[start], row[start + 1]);
      for (let end = start + 1; end <= Math.min(observationCount, start + maxLength); end += 1) {
        const score = stepScores[getSegmentIndex(maxLength, start, end)] + nextRow[end];
        if (score > row[start]) {
          row[start] = score;
        }
      }
    }
    rows.unshift(row);
  }
  return rows;
}

/** Returns the `{start, end, score}` of the segment of `stepIndex` that best joins a prefix row to a suffix row. */
export function findBestSegment({observationCount, maxLength, scores}, stepIndex, prefixRow, suffixRow) {
  const stepScores = scores[stepIndex];
  let best = {start: 0, end: 0, score: -Infinity};
  for (let start = 0; start < observationCount; start += 1) {
    for (let end = start + 1; end <= Math.min(observationCount, start + maxLength); end += 1) {
      const score = prefixRow[start] + stepScores[getSegmentIndex(maxLength, start, end)] + suffixRow[end];
      if (score > best.score) {
        best = {start, end, score};
      }
    }
  }
  return best;
}

/** Returns the segments of the best path as a Map from step index to `{start, end}`, without the skipped steps. */
export function findBestPath(table, order) {
  const prefixRows = computePrefixScores(table, order);
  const segments = new Map();
  let remainingCount = table.observationCount;
  for (const [position, stepIndex] of [...order.entries()].reverse()) {
    const prefixRow = prefixRows[position];
    const limitRow = prefixRow.map((_, end) => (end <= remainingCount ? 0 : -Infinity));
    const {start, end, score} = findBestSegment(table, stepIndex, prefixRow, limitRow);
    if (score > prefixRow[remainingCount] - table.skipCost) {
      segments.set(stepIndex, {start, end});
      remainingCount = start;
    }
  }
  return segments;
}
