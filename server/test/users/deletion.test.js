import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {afterEach, test} from 'node:test';
import {assertError, fetchStatus} from '../support/assertions.js';
import {
  createAssessedSop,
  createAttempt,
  createProcessingSop,
  createScoredAttempt,
  createSop,
  createUpload,
  createUser,
  sendChunk,
  uploadVideo,
} from '../support/factories.js';
import {skipJobDelays} from '../support/jobs.js';
import {createStandInAnalysis} from '../support/standInAnalysis.js';
import {useTestServer} from '../support/testServer.js';

const CONTENT_TABLES = [
  ...['sops', 'sopRevisions', 'sopSteps', 'assessments', 'attempts', 'stepVerdicts'],
  ...['uploads', 'uploadChunks', 'videos'],
];

const server = useTestServer();

afterEach(async () => {
  await server.knex('workspaces').delete();
  await server.knex('users').delete();
  await drainAllJobs();
});

async function drainAllJobs() {
  await server.drainJobs();
  await skipJobDelays(server.knex);
  await server.drainJobs();
}

async function assertNothingRemains(tables = CONTENT_TABLES) {
  await drainAllJobs();
  for (const table of [...tables, 'graphile_worker.jobs']) {
    assert.deepEqual(await server.knex(table), [], table);
  }
  assert.deepEqual(await server.listFiles(), []);
}

/** Makes the analysis call `deleteResource` before it runs `methodName`. */
function deleteDuring(context, methodName, deleteResource) {
  context.mock.method(server.dependencies.analysis, methodName, async (request) => {
    await deleteResource();
    return createStandInAnalysis()[methodName](request);
  });
}

test('deleting an SOP removes its assessments, attempts and files', async () => {
  const {manager, sop, assessment} = await createAssessedSop(server);
  await createScoredAttempt(server, assessment);

  await manager.api.delete(`/sops/${sop.id}`).expect(204);

  assert.deepEqual((await manager.api.get('/assessments')).body.items, []);
  await assertNothingRemains();
});

test('deleting an SOP ends its media URLs before the files are removed', async () => {
  const {manager, sop} = await createAssessedSop(server);

  await manager.api.delete(`/sops/${sop.id}`).expect(204);

  assert.equal(await fetchStatus(sop.videoUrl), 404);
});

test('deleting an account removes its rows, sessions and files', async () => {
  const {manager, assessment} = await createAssessedSop(server);
  await createScoredAttempt(server, assessment);

  await manager.api.delete('/me').expect(204);

  await assertNothingRemains([...CONTENT_TABLES, 'users', 'sessions', 'workspaces', 'members']);
});

test("deleting an assessment removes its attempts' files and keeps the SOP's", async () => {
  const {manager, assessment} = await createAssessedSop(server);
  const sopFiles = await server.listFiles();
  await createScoredAttempt(server, assessment);

  await manager.api.delete(`/assessments/${assessment.id}`).expect(204);
  await server.drainJobs();

  assert.deepEqual(await server.listFiles(), sopFiles);
});

test('deleting an SOP during its upload removes the chunks and refuses further ones', async () => {
  const user = await createUser(server);
  const sop = await createSop(user);
  const upload = await createUpload(user.api, {parentId: sop.id, sizeBytes: 8});
  await sendChunk(user.api, upload, {offset: 0, body: Buffer.from('abcd')}).expect(200);

  await user.api.delete(`/sops/${sop.id}`).expect(204);

  assertError(await sendChunk(user.api, upload, {offset: 4, body: Buffer.from('efgh')}), 404, 'not_found');
  await assertNothingRemains();
});

test('deleting an SOP cancels its waiting job', async (context) => {
  const ingestVideo = context.mock.method(server.dependencies.analysis, 'ingestVideo');
  const user = await createUser(server);
  const sop = await createProcessingSop(user);

  await user.api.delete(`/sops/${sop.id}`).expect(204);

  await assertNothingRemains();
  assert.equal(ingestVideo.mock.callCount(), 0);
});

for (const methodName of ['ingestVideo', 'generateSop']) {
  test(`deleting an SOP during ${methodName} leaves nothing`, async (context) => {
    const user = await createUser(server);
    const sop = await createProcessingSop(user);
    deleteDuring(context, methodName, () => user.api.delete(`/sops/${sop.id}`).expect(204));

    await assertNothingRemains();
  });
}

test('deleting an account during scoring leaves nothing', async (context) => {
  const {manager, assessment} = await createAssessedSop(server);
  const attempt = await createAttempt(server, assessment);
  await uploadVideo(attempt.uploader, {kind: 'attempt', parentId: attempt.id});
  deleteDuring(context, 'compareAttempt', () => manager.api.delete('/me').expect(204));

  await assertNothingRemains();
});

test('the delayed deletion spares a new video whose SOP and upload reuse the deleted ids', async () => {
  const user = await createUser(server);
  const [id, uploadId] = [randomUUID(), randomUUID()];
  async function createWithSameIds() {
    await createSop(user, {id});
    await user.api.post('/uploads').send({id: uploadId, kind: 'sop', parentId: id, sizeBytes: 4}).expect(201);
    await sendChunk(user.api, {id: uploadId}, {offset: 0, body: Buffer.from('abcd')}).expect(200);
  }
  await createWithSameIds();
  await user.api.delete(`/sops/${id}`).expect(204);
  await createWithSameIds();

  await drainAllJobs();

  assert.equal(await fetchStatus((await user.api.get(`/sops/${id}`)).body.videoUrl), 200);
});
