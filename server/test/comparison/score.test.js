import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {computeScore} from '../../src/analysis/comparison/score.js';

const FRACTIONS = {done: [1n, 1n], partly: [1n, 2n], missed: [0n, 1n], out_of_order: [3n, 4n]};

/** round(100 × Σ value / N) in BigInt fractions, with halves rounded up. */
function computeExactScore(verdictValues) {
  const stepCount = BigInt(verdictValues.length);
  const [numerator, denominator] = verdictValues
    .map((value) => [100n * FRACTIONS[value][0], FRACTIONS[value][1] * stepCount])
    .reduce((sum, term) => [sum[0] * term[1] + term[0] * sum[1], sum[1] * term[1]]);
  return Number((2n * numerator + denominator) / (2n * denominator));
}

test('scores done, done, partly, missed as 63', () => {
  assert.equal(computeScore(['done', 'done', 'partly', 'missed']), 63);
});

test('rounds exactly 57.5 up', () => {
  assert.equal(computeScore([...Array(5).fill('done'), 'out_of_order', ...Array(4).fill('missed')]), 58);
});

test('equals the score in exact rational arithmetic for 1 to 60 steps', () => {
  const verdictLists = fc.array(fc.constantFrom(...Object.keys(FRACTIONS)), {minLength: 1, maxLength: 60, size: 'max'});

  fc.assert(
    fc.property(verdictLists, (values) => computeScore(values) === computeExactScore(values)),
    {seed: 1, numRuns: 3000},
  );
});

test('rejects an unknown verdict', () => {
  assert.throws(() => computeScore(['done', 'skipped']), /verdict "skipped"/);
});

test('rejects an empty list', () => {
  assert.throws(() => computeScore([]), /empty/);
});
