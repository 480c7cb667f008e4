import assert from 'node:assert/strict';
import {test} from 'node:test';
import {computeOutcome} from '../../src/features/assessments/attempts/outcome.js';
import {listWorkOrder} from '../../src/features/assessments/attempts/verdicts.js';

const DONE_STEP = {verdict: 'done', isCritical: false, needsReview: false};

for (const [description, steps, expectedOutcome] of [
  ['every step is done', [], 'passed'],
  ['the score equals the pass mark', [{verdict: 'missed'}], 'passed'],
  ['the score is below the pass mark', [{verdict: 'missed', isCritical: true}, {verdict: 'partly'}], 'not_passed'],
  ['a critical step is out of order', [{verdict: 'out_of_order', isCritical: true}], 'critical_step_missed'],
  ['a critical step is doubtful', [{needsReview: true, isCritical: true}], 'needs_review'],
  ['the pass depends on doubtful steps', [{needsReview: true}, {needsReview: true}], 'needs_review'],
  ['the pass holds without its doubtful step', [{needsReview: true}], 'passed'],
]) {
  test(`the outcome is ${expectedOutcome} when ${description}`, () => {
    const stepResults = [0, 1, 2, 3].map((index) => ({...DONE_STEP, ...steps[index]}));

    assert.equal(computeOutcome(stepResults, 75), expectedOutcome);
  });
}

const createVerdict = (traineeSec, originalVerdict = 'done', verdict = originalVerdict) => ({
  traineeSec,
  originalVerdict,
  verdict,
});

for (const [description, verdicts, expectedOrder] of [
  ['follows the times', [createVerdict(20, 'out_of_order'), createVerdict(5), createVerdict(9)], [2, 3, 1]],
  ['omits a step that was changed to missed', [createVerdict(1), createVerdict(5, 'done', 'missed')], [1]],
  ['moves a step that was changed to done', [createVerdict(20, 'out_of_order', 'done'), createVerdict(5)], [1, 2]],
  [
    'adds a step that was not found',
    [createVerdict(1), createVerdict(null, 'missed', 'done'), createVerdict(9)],
    [1, 2, 3],
  ],
  ['is empty for a score by hand', [createVerdict(null, null, 'done')], []],
]) {
  test(`the order of work ${description}`, () => {
    assert.deepEqual(listWorkOrder(verdicts.map((verdict, index) => ({...verdict, stepId: index + 1}))), expectedOrder);
  });
}
