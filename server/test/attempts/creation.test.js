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

test('accepts exactly five of ten concurrent attempts', async () => {
  const responses = await Promise.all(Array.from({length: 10}, () => post()));

  const outcomes = responses.map(({body}) => body.number ?? body.code);
  assert.deepEqual(outcomes.sort(), [1, 2, 3, 4, 5, ...Array(5).fill('attempt_limit_reached')]);
});

test('does not count a failed attempt against the limit', async () => {
  await createScoredAttempt(server, assessment, {analysisError: 'video_too_dark'});

  const {body} = await server.request().get(`/invites/${assessment.inviteToken}`);

  assert.equal(body.remainingAttemptCount, 5);
});

test("requires the pro plan of the assessment's creator", async () => {
  await server.knex('users').where({id: manager.id}).update({plan: 'free'});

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
