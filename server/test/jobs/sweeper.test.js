import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sweepExpiredData} from '../../src/worker/sweeper.js';
import {assertError, assertFields} from '../support/assertions.js';
import {
  createAssessedSop,
  createAttempt,
  createEmail,
  createProcessingSop,
  createSop,
  createUpload,
  createUser,
  fetchAttempt,
  fetchSop,
  sendChunk,
  uploadVideo,
} from '../support/factories.js';
import {requestSignInMail} from '../support/signIn.js';
import {useTestServer} from '../support/testServer.js';

const LONG_AGO = new Date('2020-01-01');

const server = useTestServer();

const sweep = () => sweepExpiredData(server.dependencies);
const backdateRow = (table, {id}) => server.knex(table).where({id}).update({updatedAt: LONG_AGO});

async function createOldPartialUpload() {
  const user = await createUser(server);
  const sop = await createSop(user);
  const upload = await createUpload(user.api, {parentId: sop.id, sizeBytes: 8});
  await sendChunk(user.api, upload, {offset: 0, body: Buffer.from('abcd')}).expect(200);
  await backdateRow('sops', sop);
  return {user, sop, upload};
}

test('deletes an abandoned upload with its chunks, and fails its SOP', async () => {
  const {user, sop, upload} = await createOldPartialUpload();
  await backdateRow('uploads', upload);

  await sweep();
  await server.drainJobs();

  assertError(await user.api.get(`/uploads/${upload.id}`), 404, 'not_found');
  assertFields(await fetchSop(user, sop), {status: 'failed', errorCode: 'upload_expired', canRetry: false});
  assert.ok(!(await server.listFiles()).some((key) => key.includes('/chunks/')));
});

test('lets a phone that comes back start the upload again', async () => {
  const {user, sop, upload} = await createOldPartialUpload();
  await backdateRow('uploads', upload);
  await sweep();

  await uploadVideo(user.api, {parentId: sop.id});
  await server.drainJobs();

  assert.equal((await fetchSop(user, sop)).status, 'ready');
});

test('keeps an old upload that still receives chunks', async () => {
  const {user, upload} = await createOldPartialUpload();

  await sweep();

  await user.api.get(`/uploads/${upload.id}`).expect(200);
});

test('fails an attempt whose upload never began', async () => {
  const {manager, assessment} = await createAssessedSop(server);
  const attempt = await createAttempt(server, assessment);
  await backdateRow('attempts', attempt);

  await sweep();

  assert.equal((await fetchAttempt(manager, attempt)).errorCode, 'upload_expired');
});

test('leaves an SOP whose job is waiting', async () => {
  const user = await createUser(server);
  const sop = await createProcessingSop(user);

  await sweep();

  assert.equal((await fetchSop(user, sop)).status, 'processing');
});

test('fails an SOP whose job has used all its attempts', async () => {
  const user = await createUser(server);
  const sop = await createProcessingSop(user);
  await server.knex.raw(
    'select from graphile_worker.permanently_fail_jobs(array(select id from graphile_worker.jobs))',
  );

  await sweep();

  assertFields(await fetchSop(user, sop), {status: 'failed', errorCode: 'processing_failed', canRetry: true});
});

for (const [table, expiredColumns] of [
  ['signInCodes', {expiresAt: LONG_AGO}],
  ['sessions', {lastUsedAt: LONG_AGO}],
  ['rateLimits', {expire: LONG_AGO.getTime()}],
]) {
  test(`deletes expired ${table} and keeps the others`, async () => {
    const createRows = () => Promise.all([createUser(server), requestSignInMail(server, createEmail())]);
    await createRows();
    await server.knex(table).update(expiredColumns);
    await createRows();

    await sweep();

    assert.deepEqual(await server.knex(table).where(expiredColumns), []);
    assert.notDeepEqual(await server.knex(table), []);
  });
}
