import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {beforeEach, test} from 'node:test';
import {assertError, assertFields} from '../support/assertions.js';
import {createAssessedSop, createScoredAttempt} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();
let manager;
let assessment;
let attempt;

beforeEach(async () => {
  ({manager, assessment} = await createAssessedSop(server));
  attempt = await createScoredAttempt(server, assessment, {
    verdicts: ['done', 'done', 'partly', 'missed'],
    needsReview: true,
  });
});

const patchAttempt = (body) => manager.api.patch(`/attempts/${attempt.id}`).send(body);
const createVerdictInputs = (verdicts) =>
  verdicts.map((verdict, index) => ({stepId: attempt.steps[index].id, verdict}));
const postManualScore = ({id}, verdicts) =>
  manager.api.post(`/attempts/${id}/manual-score`).send({verdicts: createVerdictInputs(verdicts)});
const createFailedAttempt = () => createScoredAttempt(server, assessment, {analysisError: 'video_too_dark'});

async function changeLastVerdict(fields) {
  return (await patchAttempt({verdicts: [{stepId: attempt.steps[3].id, ...fields}]}).expect(200)).body;
}

test('score, outcome and summary follow a changed verdict', async () => {
  const result = await changeLastVerdict({verdict: 'done'});

  assertFields(result, {score: 88, passed: true, originalScore: 63, reviewedAt: null});
  assert.match(attempt.summary, /Missed/);
  assert.doesNotMatch(result.summary, /Missed/);
});

test("keeps the analyzer's verdict and comment beside the manager's", async () => {
  const {verdicts} = await changeLastVerdict({verdict: 'done', comment: 'Done off camera.'});

  assertFields(verdicts[3], {
    verdict: 'done',
    comment: 'Done off camera.',
    originalVerdict: 'missed',
    originalComment: 'Step 4 was missed.',
    needsReview: false,
  });
});

test("shows the analyzer's comment only with the analyzer's verdict", async () => {
  assert.equal((await changeLastVerdict({verdict: 'done'})).verdicts[3].comment, '');
  assert.equal((await changeLastVerdict({verdict: 'missed'})).verdicts[3].comment, 'Step 4 was missed.');
});

test('keeps both of two concurrent verdict changes in the score', async () => {
  await Promise.all(
    [2, 3].map((index) => patchAttempt({verdicts: [{stepId: attempt.steps[index].id, verdict: 'done'}]})),
  );

  assert.equal((await manager.api.get(`/attempts/${attempt.id}`)).body.score, 100);
});

test('refuses a verdict for an unknown step', async () => {
  assertError(await patchAttempt({verdicts: [{stepId: randomUUID(), verdict: 'done'}]}), 400, 'invalid_request');
});

test('sets and clears the note', async () => {
  assert.equal((await patchAttempt({managerNote: 'Practise step 4.'})).body.managerNote, 'Practise step 4.');
  assert.equal((await patchAttempt({managerNote: ''})).body.managerNote, null);
});

test('confirming records the reviewer and clears the review flags', async () => {
  assert.equal(attempt.needsReview, true);

  const {body} = await manager.api.post(`/attempts/${attempt.id}/confirm`).expect(200);

  assertFields(body, {score: 63, needsReview: false, toReview: false, reviewedBy: manager.displayName});
  assert.ok(body.reviewedAt && body.verdicts.every((verdict) => !verdict.needsReview));
});

test('refuses to confirm an attempt without a score', async () => {
  const {id} = await createFailedAttempt();

  assertError(await manager.api.post(`/attempts/${id}/confirm`), 409, 'attempt_not_scored');
});

test('scores a failed attempt by hand', async () => {
  const {body} = await postManualScore(await createFailedAttempt(), ['done', 'out_of_order', 'done', 'done']).expect(
    200,
  );

  assertFields(body, {status: 'scored', score: 94, errorCode: null, isScoredManually: true, toReview: false});
});

test('refuses a manual score that leaves out a step', async () => {
  assertError(await postManualScore(await createFailedAttempt(), ['done']), 400, 'invalid_request');
});

test('refuses a manual score for an attempt that has a score', async () => {
  assertError(await postManualScore(attempt, Array(4).fill('done')), 409, 'attempt_not_failed');
});

test('deletes an attempt', async () => {
  await manager.api.delete(`/attempts/${attempt.id}`).expect(204);

  assert.deepEqual((await manager.api.get(`/assessments/${assessment.id}`)).body.attempts, []);
});

test('a failed attempt with a video is to be reviewed', async () => {
  const {assessment: failedAssessment} = await createAssessedSop(server);

  const {toReview} = await createScoredAttempt(server, failedAssessment, {analysisError: 'video_too_dark'});

  assert.equal(toReview, true);
});

test('a refused file is not to be reviewed', async () => {
  const {assessment: failedAssessment} = await createAssessedSop(server);

  const {toReview} = await createScoredAttempt(server, failedAssessment, {ingestionError: 'not_a_video'});

  assert.equal(toReview, false);
});

test('a failed attempt is no longer to be reviewed once a retake is scored', async () => {
  const {assessment: failedAssessment} = await createAssessedSop(server);
  const {id} = await createScoredAttempt(server, failedAssessment, {analysisError: 'video_too_dark'});

  await createScoredAttempt(server, failedAssessment);

  assert.equal((await failedAssessment.manager.api.get(`/attempts/${id}`)).body.toReview, false);
});
