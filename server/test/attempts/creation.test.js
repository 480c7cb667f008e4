import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {beforeEach, test} from 'node:test';
import {assertError, assertFields} from '../support/assertions.js';
import {
  createAssessedSop,
  createAttempt,
  createScoredAttempt,
  createUser,
  fetchAttempt,
  postAttempt,
} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();
let manager;
let assessment;

beforeEach(async () => {
  ({manager, assessment} = await createAssessedSop(server));
});

const post = (fields) => postAttempt(server.request(), assessment, fields);

test('answers a repeated creation with the same attempt and upload token', async () => {
  const id = randomUUID();
  const {body} = await post({id}).expect(201);

  await post({id}).expect(201, body);
  assertFields(body, {id, number: 1, status: 'uploading'});
});

test('takes the revision and markers of a repeated creation until the video is received', async () => {
  const {id} = await createAttempt(server, assessment);
  await manager.api.patch(`/sops/${assessment.sopId}`).send({title: 'New title'}).expect(200);

  await post({id, revision: 2, markerSecs: [4]}).expect(201);

  assertFields(await server.knex('attempts').where({id}).first(), {revision: 2, markerSecs: [4]});
});

test('keeps the revision of a scored attempt when its creation is repeated', async () => {
  const {id} = await createScoredAttempt(server, assessment);
  await manager.api.patch(`/sops/${assessment.sopId}`).send({title: 'New title'}).expect(200);

  assert.equal((await post({id, revision: 2}).expect(201)).body.revision, 1);
});

async function createScoredAttempts(count) {
  for (let index = 0; index < count; index++) {
    await createScoredAttempt(server, assessment);
  }
}

test('keeps the newest five of ten concurrent attempts open', async () => {
  await Promise.all(Array.from({length: 10}, () => post().expect(201)));

  const openAttempts = server.knex('attempts').where({assessmentId: assessment.id, status: 'uploading'});
  assert.deepEqual(await openAttempts.orderBy('number').pluck('number'), [6, 7, 8, 9, 10]);
});

test('refuses an attempt after five scored ones', async () => {
  await createScoredAttempts(5);

  assertError(await post(), 409, 'attempt_limit_reached');
});

test('does not count an unfinished upload against the limit', async () => {
  await createAttempt(server, assessment);

  const {body} = await server.request().get(`/invites/${assessment.inviteToken}`);

  assert.equal(body.remainingAttemptCount, 5);
});

test('gives the last slot of an unfinished upload to a new attempt', async () => {
  await createScoredAttempts(4);
  const abandonedAttempt = await createAttempt(server, assessment);

  await post().expect(201);

  assertFields(await fetchAttempt(manager, abandonedAttempt), {status: 'failed', errorCode: 'upload_expired'});
});

test('does not count a failed attempt against the limit', async () => {
  await createScoredAttempt(server, assessment, {analysisError: 'video_too_dark'});

  const {body} = await server.request().get(`/invites/${assessment.inviteToken}`);

  assert.equal(body.remainingAttemptCount, 5);
});

test("requires the pro plan of the assessment's creator", async () => {
  await server.knex('workspaces').where({id: manager.id}).update({plan: 'free'});

  assertError(await post(), 402, 'pro_plan_required');
});

for (const revision of [0, 2]) {
  test(`refuses revision ${revision} of an SOP at revision 1`, async () => {
    assertError(await post({revision}), 400, 'invalid_request');
  });
}

test('answers 401 when the trainee sends an expired session token', async () => {
  assertError(await postAttempt(server.request('expired'), assessment), 401, 'unauthenticated');
});

test('lists only the own attempts of a signed-in trainee on the free plan', async () => {
  const trainee = await createUser(server);
  const {id} = await createScoredAttempt(server, assessment, {trainee});
  await createAttempt(server, assessment);

  const {body} = await trainee.api.get('/attempts').expect(200);

  assert.equal(body.items.length, 1);
  assertFields(body.items[0], {id, score: 100, sopTitle: assessment.sopTitle, inviteToken: assessment.inviteToken});
});

test("shows the trainee their result without the manager's link or unconfirmed note", async () => {
  const trainee = await createUser(server);
  const attempt = await createScoredAttempt(server, assessment, {trainee});
  await manager.api.post(`/attempts/${attempt.id}/share`).expect(200);
  await manager.api.patch(`/attempts/${attempt.id}`).send({managerNote: 'Draft'}).expect(200);

  const result = await fetchAttempt(trainee, attempt);

  assertFields(result, {viewerRole: 'trainee', score: 100, shareUrl: null, shareToken: null, managerNote: null});
});

test("withholds the new invite and the expert's media from a trainee whose invite was replaced", async () => {
  const trainee = await createUser(server);
  const attempt = await createScoredAttempt(server, assessment, {trainee});

  await manager.api.post(`/assessments/${assessment.id}/invite`).expect(200);

  assert.equal((await trainee.api.get('/attempts')).body.items[0].inviteToken, null);
  assert.equal((await fetchAttempt(trainee, attempt)).referenceVideoUrl, null);
});
