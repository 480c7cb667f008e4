import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import {createTimeline, getOutcome, groupByVerdict} from '../../src/pages/results.js';

function createStepResults(overrides) {
  const defaults = {verdict: 'done', startSec: 0, endSec: 10, traineeSec: 0, traineeEndSec: null};
  return overrides.map((fields, index) => ({...defaults, index, stepId: index, ...fields}));
}

const listNumbers = (segments) => segments.map(({number}) => number);

test('the trainee row follows the order of work', () => {
  const timeline = createTimeline(createStepResults([{}, {}, {}]), [1, 0]);

  assert.deepEqual(listNumbers(timeline.expert), [1, 2, 3]);
  assert.deepEqual(listNumbers(timeline.trainee), [2, 1]);
});

test('segment weights are integers from 1 to 4 for any times', () => {
  const timeSec = fc.option(fc.double({min: 0, max: 1200, noNaN: true}));
  const times = fc.record({startSec: timeSec, endSec: timeSec, traineeSec: timeSec, traineeEndSec: timeSec});

  fc.assert(
    fc.property(fc.array(times, {minLength: 1, maxLength: 60}), (stepTimes) => {
      const {expert, trainee} = createTimeline(createStepResults(stepTimes), [...stepTimes.keys()]);
      return [...expert, ...trainee].every(({weight}) => [1, 2, 3, 4].includes(weight));
    }),
    {seed: 1},
  );
});

test('a group without steps is omitted', () => {
  const groups = groupByVerdict(createStepResults([{verdict: 'done'}]));

  assert.deepEqual(
    groups.map(({messageKey}) => messageKey),
    ['result.doneWell'],
  );
});

test('a pass that needs review is not shown as a plain pass', () => {
  const {tone, messageKey} = getOutcome({outcome: 'needs_review'});

  assert.deepEqual({tone, messageKey}, {tone: 'warning', messageKey: 'outcome.needs_review'});
});

test('a doubtful step does not get the color of a done one', () => {
  const {expert} = createTimeline(createStepResults([{needsReview: true}]), []);

  assert.equal(expert[0].tone, 'neutral');
});
