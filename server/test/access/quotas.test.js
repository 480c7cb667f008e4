import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {ATTEMPT_LIMIT} from '../../src/features/videos/uploads/attemptLimits.js';
import {RATE_LIMITS} from '../../src/base/http/rateLimiter.js';
import {MAX_OPEN_SOP_UPLOADS} from '../../src/features/videos/uploads/uploads.js';
import {assertError} from '../support/assertions.js';
import {
  createAssessedSop,
  createAttempt,
  createProcessingSop,
  createSop,
  createUpload,
  createUser,
  postAttempt,
  uploadVideo,
} from '../support/factories.js';
import {holdLock, waitForBlockedQueries} from '../support/locks.js';
import {createScriptedVideo} from '../support/standInAnalysis.js';
import {useTestServer} from '../support/testServer.js';

const ATTEMPT_LIMIT_WITH_FAILED = 20;

const server = useTestServer();

const postUpload = (api, kind, {id}) =>
  api.post('/uploads').send({id: randomUUID(), kind, parentId: id, sizeBytes: 10});
const repeatAsync = (count, create) => Promise.all(Array.from({length: count}, create));

/** Sends the requests while `table` is locked against writes, so that their transactions overlap. */
async function sendConcurrently(table, requests) {
  const lock = await holdLock(server.knex, `lock table ${table} in share mode`);
  const replies = Promise.all(requests);
  await waitForBlockedQueries(server.knex, requests.length).finally(lock.release);
  return (await replies).map((response) => response.status).sort();
}

async function createRefusedAttempt(assessment) {
  const attempt = await createAttempt(server, assessment);
  const video = createScriptedVideo({ingestionError: 'not_a_video'});
  await uploadVideo(attempt.uploader, {kind: 'attempt', parentId: attempt.id, video});
  await server.drainJobs();
  return attempt;
}

test('concurrent requests cannot exceed the limit on open uploads', async () => {
  const user = await createUser(server, {plan: 'pro'});
  const sops = await repeatAsync(MAX_OPEN_SOP_UPLOADS + 2, () => createSop(user));
  await Promise.all(sops.slice(3).map(({id}) => createUpload(user.api, {parentId: id, sizeBytes: 10})));

  const statuses = await sendConcurrently(
    'sops',
    sops.slice(0, 3).map((sop) => postUpload(user.api, 'sop', sop)),
  );

  assert.deepEqual(statuses, [201, 429, 429]);
});

test('limits the new uploads for one SOP in an hour', async () => {
  const user = await createUser(server);
  const sop = await createSop(user);
  await repeatAsync(RATE_LIMITS.uploadsPerParent.points, () => postUpload(user.api, 'sop', sop).expect(201));

  assertError(await postUpload(user.api, 'sop', {id: sop.id.toUpperCase()}), 429, 'rate_limited');
});

test('a new video for a failed attempt cannot exceed the attempt limit', async () => {
  const {assessment} = await createAssessedSop(server);
  const refusedAttempt = await createRefusedAttempt(assessment);
  await repeatAsync(ATTEMPT_LIMIT, () => createAttempt(server, assessment));

  assertError(await postUpload(refusedAttempt.uploader, 'attempt', refusedAttempt), 409, 'attempt_limit_reached');
});

test('a failed attempt takes a new video as the last allowed one', async () => {
  const {assessment} = await createAssessedSop(server);
  const refusedAttempt = await createRefusedAttempt(assessment);
  await repeatAsync(ATTEMPT_LIMIT - 1, () => createAttempt(server, assessment));

  await postUpload(refusedAttempt.uploader, 'attempt', refusedAttempt).expect(201);
});

test('limits the failed attempts of an assessment', async () => {
  const {assessment} = await createAssessedSop(server);
  for (let attemptCount = 0; attemptCount < ATTEMPT_LIMIT_WITH_FAILED; attemptCount++) {
    const {id} = await createAttempt(server, assessment);
    await server.knex('attempts').where({id}).update({status: 'failed', errorCode: 'upload_expired'});
  }

  assertError(await postAttempt(server.request(), assessment), 409, 'attempt_limit_reached');
});

test("a backlog that is enqueued all at once delays another account's video by two jobs", async (context) => {
  const busyUser = await createUser(server);
  const sops = await repeatAsync(4, () => createProcessingSop(busyUser, {title: 'Backlog'}));
  await server.drainJobs();
  const regenerations = sops.map(({id}) => busyUser.api.post(`/sops/${id}/regenerate`));
  await sendConcurrently('graphile_worker._private_jobs', regenerations);
  await createProcessingSop(await createUser(server), {title: 'Other account'});
  const generateSop = context.mock.method(server.dependencies.analysis, 'generateSop');

  await server.drainJobs();

  const titles = generateSop.mock.calls.map((call) => call.arguments[0].title);
  assert.deepEqual(titles, ['Backlog', 'Backlog', 'Other account', 'Backlog', 'Backlog']);
});
