import assert from 'node:assert/strict';
import {test} from 'node:test';
import {composeSummary} from '../../src/features/assessments/attempts/summary.js';
import {createAssessedSop, createScoredAttempt} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

function summarizeVerdicts(verdicts, fields) {
  const stepResults = verdicts.map((verdict, index) => ({title: `Step ${index + 1}`, verdict, ...fields}));
  return composeSummary(stepResults, 'en');
}

test('a faultless attempt gets one sentence', () => {
  assert.equal(summarizeVerdicts(['done', 'done']), 'All 2 steps were done, in the right order.');
});

test('each kind of verdict gets a line that names its steps', () => {
  assert.deepEqual(summarizeVerdicts(['done', 'missed', 'partly', 'out_of_order']).split('\n'), [
    'Done well: 1 of 4 steps (“Step 1”).',
    'Missed: “Step 2”.',
    'Only partly done: “Step 3”.',
    'Out of order: “Step 4”.',
  ]);
});

test('a doubtful step is not called done well', () => {
  assert.equal(summarizeVerdicts(['done'], {needsReview: true}), 'Not yet certain: “Step 1”.');
});

test('a long list names three steps and counts the rest', () => {
  assert.match(summarizeVerdicts(Array(5).fill('missed')), /“Step 3”, and 2 more\.$/);
});

test("an attempt's summary follows Accept-Language", async () => {
  const {manager, assessment} = await createAssessedSop(server);
  const {id} = await createScoredAttempt(server, assessment, {verdicts: ['missed']});

  const {body} = await manager.api.get(`/attempts/${id}`).set('Accept-Language', 'es-MX');

  assert.match(body.summary, /Omitido: «Close the valve»/);
});

test("an invite's summary follows Accept-Language", async () => {
  const {assessment} = await createAssessedSop(server);
  await createScoredAttempt(server, assessment, {verdicts: ['missed']});

  const {body} = await server.request().get(`/invites/${assessment.inviteToken}`).set('Accept-Language', 'es');

  assert.match(body.attempts[0].summary, /Omitido/);
});
