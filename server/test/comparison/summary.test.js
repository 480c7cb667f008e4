import assert from 'node:assert/strict';
import {test} from 'node:test';
import {writeSummary} from '../../src/analysis/comparison/summary.js';

const STEPS = ['Unplug', 'Open', 'Clean', 'Dry', 'Close'].map((title) => ({title, isCritical: title === 'Unplug'}));
const summarizeValues = (values) =>
  writeSummary(
    STEPS,
    values.map((verdict) => ({verdict})),
  );

test('says so when every step is done', () => {
  assert.equal(summarizeValues(Array(5).fill('done')), 'All 5 steps were done, in the right order.');
});

test('names the steps that went well and each kind of problem', () => {
  assert.equal(
    summarizeValues(['done', 'missed', 'partly', 'out_of_order', 'done']),
    'Done well: 2 of 5 steps (“Unplug” and “Close”). Missed: “Open”. Only partly done: “Clean”. Out of order: “Dry”.',
  );
});

test('names a critical step that is not done', () => {
  assert.match(summarizeValues(['partly', 'done', 'done', 'done', 'done']), /A critical step needs work: “Unplug”\.$/);
});

test('shortens a list of more than three steps', () => {
  assert.match(summarizeValues(Array(5).fill('missed')), /Missed: “Unplug”, “Open”, “Clean” and 2 more\./);
});

test('does not praise a step that was said but not seen', () => {
  const verdicts = [{verdict: 'done'}, {verdict: 'done', needsReview: true, evidence: {basis: 'said_only'}}];

  assert.equal(
    writeSummary(STEPS.slice(0, 2), verdicts),
    'Done well: 1 of 2 steps (“Unplug”). Said but not seen: “Open”.',
  );
});
