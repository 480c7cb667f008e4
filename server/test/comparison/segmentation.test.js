import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  computePrefixScores,
  computeSuffixScores,
  findBestPath,
  getSegmentIndex,
} from '../../src/analysis/comparison/alignment/segmentation.js';

const OBSERVATION_COUNT = 5;
const MAX_LENGTH = 3;
const ORDER = [2, 0, 1];

const stepScores = fc.array(fc.integer({min: -6, max: 6}), {
  minLength: OBSERVATION_COUNT * MAX_LENGTH,
  maxLength: OBSERVATION_COUNT * MAX_LENGTH,
});
const tables = fc
  .tuple(stepScores, stepScores, stepScores)
  .map((scores) => ({observationCount: OBSERVATION_COUNT, maxLength: MAX_LENGTH, skipCost: 2, scores}));

const getSegmentScore = (table, stepIndex, {start, end}) =>
  table.scores[stepIndex][getSegmentIndex(MAX_LENGTH, start, end)];

function searchExhaustively(table, [stepIndex, ...laterSteps], firstStart = 0) {
  if (stepIndex === undefined) {
    return 0;
  }
  const scores = [searchExhaustively(table, laterSteps, firstStart) - table.skipCost];
  for (let start = firstStart; start < OBSERVATION_COUNT; start += 1) {
    for (let end = start + 1; end <= Math.min(OBSERVATION_COUNT, start + MAX_LENGTH); end += 1) {
      scores.push(getSegmentScore(table, stepIndex, {start, end}) + searchExhaustively(table, laterSteps, end));
    }
  }
  return Math.max(...scores);
}

function assertOptimal(computeScore) {
  fc.assert(
    fc.property(tables, (table) => assert.ok(computeScore(table) === searchExhaustively(table, ORDER))),
    {seed: 1, numRuns: 200},
  );
}

test('computes the best score from the front as an exhaustive search does', () => {
  assertOptimal((table) => computePrefixScores(table, ORDER).at(-1).at(-1));
});

test('computes the best score from the back as an exhaustive search does', () => {
  assertOptimal((table) => computeSuffixScores(table, ORDER)[0][0]);
});

test('returns a path with the best score', () => {
  assertOptimal((table) => {
    const segments = findBestPath(table, ORDER);
    return ORDER.map((stepIndex) =>
      segments.has(stepIndex) ? getSegmentScore(table, stepIndex, segments.get(stepIndex)) : -table.skipCost,
    ).reduce((total, score) => total + score);
  });
});
