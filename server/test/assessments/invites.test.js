import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {beforeEach, test} from 'node:test';
import {assertError, assertFields, fetchStatus} from '../support/assertions.js';
import {
  createAssessedSop,
  createAssessment,
  createAttempt,
  createScoredAttempt,
  createUpload,
  postAttempt,
} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();
let manager;
let sop;
let assessment;

beforeEach(async () => {
  ({manager, sop, assessment} = await createAssessedSop(server));
});

const getInvite = ({inviteToken} = assessment) => server.request().get(`/invites/${inviteToken}`);
const fetchInvite = async () => (await getInvite().expect(200)).body;

test("shows the steps and the manager's name to a signed-out trainee, but no e-mail", async () => {
  const invite = await fetchInvite();

  assertFields(invite, {title: sop.title, revision: 1, managerName: manager.displayName, remainingAttemptCount: 5});
  assert.equal(await fetchStatus(invite.steps[0].imageUrl), 200);
  assert.ok(!JSON.stringify(invite).includes(manager.email));
});

test('shows the outcome and the feedback for each step', async () => {
  await createScoredAttempt(server, assessment, {verdicts: ['done', 'done', 'partly', 'missed']});

  const [attempt] = (await fetchInvite()).attempts;

  assertFields(attempt, {status: 'scored', score: 63, passed: false, reviewedAt: null});
  assertFields(attempt.feedback[3], {title: sop.steps[3].title, verdict: 'missed', comment: 'Step 4 was missed.'});
});

test("shows the manager's note only after confirmation", async () => {
  const {id} = await createScoredAttempt(server, assessment);
  await manager.api.patch(`/attempts/${id}`).send({managerNote: 'Good work'}).expect(200);
  assert.equal((await fetchInvite()).attempts[0].managerNote, null);

  await manager.api.post(`/attempts/${id}/confirm`).expect(200);

  assert.equal((await fetchInvite()).attempts[0].managerNote, 'Good work');
});

test('shows no attempt of another assessment of the same SOP', async () => {
  await createScoredAttempt(server, await createAssessment(server, manager, sop, {traineeName: 'Trainee 08'}));

  assert.deepEqual((await fetchInvite()).attempts, []);
});

test("gives no upload token for another assessment's attempt", async () => {
  const {id} = await createAttempt(server, await createAssessment(server, manager, sop));

  assertError(await postAttempt(server.request(), assessment, {id}), 409, 'id_conflict');
});

test("an upload token reaches neither another attempt's upload nor the SOP's", async () => {
  const [ownAttempt, otherAttempt] = [await createAttempt(server, assessment), await createAttempt(server, assessment)];
  const otherUpload = await createUpload(otherAttempt.uploader, {
    kind: 'attempt',
    parentId: otherAttempt.id,
    sizeBytes: 8,
  });
  const postUpload = (kind, parentId) =>
    ownAttempt.uploader.post('/uploads').send({id: randomUUID(), kind, parentId, sizeBytes: 8});

  assertError(await ownAttempt.uploader.get(`/uploads/${otherUpload.id}`), 404, 'not_found');
  assertError(await postUpload('attempt', otherAttempt.id), 404, 'not_found');
  assertError(await postUpload('sop', sop.id), 404, 'not_found');
});

for (const [action, method] of [
  ['revoking', 'delete'],
  ['renewing', 'post'],
]) {
  test(`${action} the invite ends its page, attempts, uploads and media URLs with 404`, async () => {
    const {videoUrl} = await fetchInvite();
    const {id, uploader} = await createAttempt(server, assessment);
    const upload = await createUpload(uploader, {kind: 'attempt', parentId: id, sizeBytes: 8});

    await manager.api[method](`/assessments/${assessment.id}/invite`);

    assertError(await getInvite(), 404, 'not_found');
    assertError(await postAttempt(server.request(), assessment), 404, 'not_found');
    assertError(await uploader.get(`/uploads/${upload.id}`), 404, 'not_found');
    assert.equal(await fetchStatus(videoUrl), 404);
  });
}

test('a renewed invite keeps the earlier attempts', async () => {
  await createScoredAttempt(server, assessment);

  const {body} = await manager.api.post(`/assessments/${assessment.id}/invite`).expect(200);

  assert.equal((await getInvite(body).expect(200)).body.attempts.length, 1);
});

test('answers 404 for a malformed token', async () => {
  assertError(await getInvite({inviteToken: 'a%00b'}), 404, 'not_found');
});
