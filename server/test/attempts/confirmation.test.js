import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';
import {assertError, assertFields} from '../support/assertions.js';
import {createAssessedSop, createScoredAttempt, fetchAttempt} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';
import {fetchPageText} from '../pages/support.js';

const server = useTestServer();
let manager;
let assessment;

beforeEach(async () => {
  ({manager, assessment} = await createAssessedSop(server));
});

const postAction = async ({id}, action) => (await manager.api.post(`/attempts/${id}/${action}`).expect(200)).body;
const patchAttempt = async ({id}, body) => (await manager.api.patch(`/attempts/${id}`).send(body).expect(200)).body;
const setVerdict = (attempt, index, verdict) =>
  patchAttempt(attempt, {verdicts: [{stepId: attempt.steps[index].id, verdict}]});

test('refuses to confirm a pass that depends on unchecked verdicts', async () => {
  const {id} = await createScoredAttempt(server, assessment, {needsReview: true});

  assertError(await manager.api.post(`/attempts/${id}/confirm`), 409, 'verdicts_need_review');
});

test('confirms a doubtful pass once its verdicts are checked', async () => {
  const attempt = await createScoredAttempt(server, assessment, {needsReview: true});
  await patchAttempt(attempt, {verdicts: attempt.verdicts.map(({stepId, verdict}) => ({stepId, verdict}))});

  const {outcome, history} = await postAction(attempt, 'confirm');

  assert.equal(outcome, 'passed');
  assert.deepEqual(
    history.map(({type}) => type),
    ['confirmed', ...Array(4).fill('verdict_checked')],
  );
});

test('reopening restores the doubts and puts the result back to review', async () => {
  const attempt = await createScoredAttempt(server, assessment, {verdicts: ['missed', 'missed'], needsReview: true});
  await postAction(attempt, 'confirm');

  const result = await postAction(attempt, 'reopen');

  assertFields(result, {reviewedAt: null, reviewedBy: null, toReview: true, needsReview: true});
  assert.ok(result.verdicts.every(({needsReview}) => needsReview));
});

test('the history names who changed, confirmed and reopened, as they were named then', async () => {
  const attempt = await createScoredAttempt(server, assessment);
  await setVerdict(attempt, 2, 'partly');
  await postAction(attempt, 'confirm');
  await manager.api.patch('/me').send({displayName: 'New Name'}).expect(200);

  const {history} = await postAction(attempt, 'reopen');

  assert.deepEqual(
    history.map(({type, userId, userName}) => [type, userId, userName]),
    [
      ['reopened', manager.id, 'New Name'],
      ['confirmed', manager.id, manager.displayName],
      ['verdict_changed', manager.id, manager.displayName],
    ],
  );
  assertFields(history[2], {stepId: attempt.steps[2].id, previousVerdict: 'done', verdict: 'partly'});
});

test('a repeated confirmation keeps the first', async () => {
  const attempt = await createScoredAttempt(server, assessment);
  const {reviewedAt, history} = await postAction(attempt, 'confirm');

  assertFields(await postAction(attempt, 'confirm'), {reviewedAt, history});
});

test('a confirmed retake takes an older attempt out of review', async () => {
  const older = await createScoredAttempt(server, assessment);

  await postAction(await createScoredAttempt(server, assessment), 'confirm');

  assert.equal((await fetchAttempt(manager, older)).toReview, false);
});

test('deleting a confirmed retake makes the older attempt current and to review', async () => {
  const older = await createScoredAttempt(server, assessment);
  const retake = await postAction(await createScoredAttempt(server, assessment), 'confirm');

  await manager.api.delete(`/attempts/${retake.id}`).expect(204);

  assertFields(await fetchAttempt(manager, older), {isCurrent: true, toReview: true});
});

test('refuses to score an upload without a video by hand', async () => {
  const {id, steps} = await createScoredAttempt(server, assessment, {ingestionError: 'not_a_video'});
  const verdicts = steps.map((step) => ({stepId: step.id, verdict: 'done'}));

  assertError(await manager.api.post(`/attempts/${id}/manual-score`).send({verdicts}), 409, 'video_missing');
});

test('the result link shows the note only once the result is confirmed', async () => {
  const attempt = await createScoredAttempt(server, assessment);
  await patchAttempt(attempt, {managerNote: 'A draft remark'});
  const {pathname} = new URL((await postAction(attempt, 'share')).url);
  assert.doesNotMatch(await fetchPageText(server, pathname), /A draft remark/);

  await postAction(attempt, 'confirm');

  assert.match(await fetchPageText(server, pathname), /A draft remark/);
});
