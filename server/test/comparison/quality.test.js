// Fails when a change to the parser, the word lists or the weights makes verdicts worse. The weights were fitted on
// these scripts, so the limits guard against regressions and are no measure of accuracy.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  formatMetrics,
  runAttempts,
  runVariations,
  summarizeAttempts,
  summarizeVariations,
} from '../../benchmark/comparison/measurement.js';
import {readProcedures, readVariations} from '../../benchmark/comparison/scripts.js';

test('scripted attempts keep their accuracy', async () => {
  const procedures = readProcedures('tuning').filter((_, index) => index % 4 === 0);

  const metrics = summarizeAttempts(await runAttempts(procedures, {attemptCount: 6}));

  const {macroF1, unflaggedErrorRate, reviewRate, refusedRate, unrelatedScoredRate} = metrics;
  assert.ok(macroF1 >= 0.72 && unflaggedErrorRate <= 0.025 && reviewRate <= 0.38, formatMetrics(metrics));
  assert.ok(refusedRate <= 0.08 && unrelatedScoredRate <= 0.05, formatMetrics(metrics));
});

test('minimal pairs keep their accuracy', async () => {
  const metrics = summarizeVariations(await runVariations(readVariations('variations')));

  const {accuracy, unflaggedErrorCount, doneReviewRate} = metrics;
  assert.ok(accuracy >= 0.92 && unflaggedErrorCount <= 1 && doneReviewRate <= 0.25, formatMetrics(metrics));
});
