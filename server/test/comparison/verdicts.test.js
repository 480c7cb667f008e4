import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {createVerdicts} from '../../src/analysis/comparison/verdicts.js';

const createFinding = (traineeSec, completeness = 'done') => ({
  completeness,
  traineeSec,
  facts: [{code: 'free_text', text: 'Evidence.'}],
  needsReview: false,
});
const createSteps = (count) => Array.from({length: count}, (_, index) => ({title: `Task ${index + 1}`}));
const judgeFindings = (findings) => createVerdicts(findings, createSteps(findings.length));
const judgeTimes = (times) => judgeFindings(times.map((time) => createFinding(time)));
const getValues = (verdicts) => verdicts.map(({verdict}) => verdict);
const getReviewFlags = (verdicts) => verdicts.map(({needsReview}) => needsReview);

const isSorted = (values) => values.every((value, index) => index === 0 || values[index - 1] <= value);

function countLongestSortedSubset(values) {
  const subsets = Array.from({length: 2 ** values.length}, (_, subsetNumber) =>
    values.filter((__, index) => Math.floor(subsetNumber / 2 ** index) % 2 === 1),
  );
  return Math.max(...subsets.filter(isSorted).map(({length}) => length));
}

test('marks only the moved step as out of order', () => {
  assert.deepEqual(getValues(judgeTimes([35, 10, 20, 30, 40])), ['out_of_order', 'done', 'done', 'done', 'done']);
});

test('names the step that a late step belongs before', () => {
  assert.equal(
    judgeTimes([35, 10, 20, 30, 40])[0].comment,
    'This came too late. Do it before step 2, “Task 2”. Evidence.',
  );
});

test('names the step that an early step belongs after', () => {
  assert.equal(judgeTimes([10, 20, 30, 5])[3].comment, 'This came too early. Do it after step 3, “Task 3”. Evidence.');
});

test('keeps partly for a partial step that is also out of order', () => {
  const findings = [createFinding(35, 'partly'), createFinding(10), createFinding(20)];

  assert.deepEqual(getValues(judgeFindings(findings)), ['partly', 'done', 'done']);
});

test('keeps a complete step in order when it was swapped with a partial step', () => {
  assert.deepEqual(getValues(judgeFindings([createFinding(20, 'partly'), createFinding(10)])), ['partly', 'done']);
});

test('ignores the time of a missed step', () => {
  const findings = [createFinding(20), createFinding(5, 'missed'), createFinding(6, 'missed')];

  assert.deepEqual(getValues(judgeFindings(findings)), ['done', 'missed', 'missed']);
});

test('requests review of both steps of an adjacent swap', () => {
  assert.deepEqual(getReviewFlags(judgeTimes([10, 30, 20, 40])), [false, true, true, false]);
});

test('requests no review when one order explains the times', () => {
  assert.deepEqual(getReviewFlags(judgeTimes([35, 10, 20, 30])), [false, false, false, false]);
});

test('requests review of a critical step only when it is not done', () => {
  const steps = createSteps(2).map((step) => ({...step, isCritical: true}));

  const verdicts = createVerdicts([createFinding(10), createFinding(null, 'missed')], steps);

  assert.deepEqual(getReviewFlags(verdicts), [false, true]);
});

test('leaves a largest sorted subset of the steps as done', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(12), {minLength: 1, maxLength: 8}), (times) => {
      const doneTimes = judgeTimes(times)
        .filter(({verdict}) => verdict === 'done')
        .map(({traineeSec}) => traineeSec);
      return isSorted(doneTimes) && doneTimes.length === countLongestSortedSubset(times);
    }),
    {seed: 1, numRuns: 300},
  );
});
