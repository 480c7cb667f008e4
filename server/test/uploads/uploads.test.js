import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {beforeEach, test} from 'node:test';
import {MAX_OPEN_SOP_UPLOADS, MAX_VIDEO_BYTES} from '../../src/features/videos/uploads/uploads.js';
import {assertError} from '../support/assertions.js';
import {createProcessingSop, createSop, createUpload, createUser, sendChunk} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();
let user;
let sop;

beforeEach(async () => {
  user = await createUser(server, {plan: 'pro'});
  sop = await createSop(user);
});

const postUpload = (fields) =>
  user.api.post('/uploads').send({id: randomUUID(), kind: 'sop', parentId: sop.id, sizeBytes: 8, ...fields});

test('answers a repeated creation with the stored offset', async () => {
  const {body: upload} = await postUpload().expect(201);
  await sendChunk(user.api, upload, {offset: 0, body: Buffer.from('abcd')}).expect(200);

  await postUpload({id: upload.id}).expect(201, {id: upload.id, offset: 4, status: 'receiving'});
});

test('reports "stored" only after the job, and then keeps no original bytes', async () => {
  const {upload} = await createProcessingSop(user);
  assert.equal(upload.status, 'received');

  await server.drainJobs();

  const {assetId} = await server.knex('uploads').where({id: upload.id}).first();
  assert.equal((await user.api.get(`/uploads/${upload.id}`)).body.status, 'stored');
  assert.ok(!(await server.listFiles()).some((key) => key.includes(`${assetId}/chunks`)));
});

test('accepts 500 MB and refuses one byte more', async () => {
  await postUpload({sizeBytes: MAX_VIDEO_BYTES}).expect(201);
  assertError(await postUpload({sizeBytes: MAX_VIDEO_BYTES + 1}), 413, 'video_too_large');
});

test('refuses a size beyond the range of an integer column', async () => {
  assertError(await postUpload({sizeBytes: 2 ** 40}), 413, 'video_too_large');
});

test('replaces an unfinished upload of the same SOP', async () => {
  const {body: firstUpload} = await postUpload().expect(201);

  await postUpload().expect(201);

  assertError(await user.api.get(`/uploads/${firstUpload.id}`), 404, 'not_found');
});

test('refuses a second video once the first has been received', async () => {
  const {id} = await createProcessingSop(user);

  assertError(await postUpload({parentId: id}), 409, 'video_exists');
});

test("refuses the id of another SOP's upload", async () => {
  const {id} = await createUpload(user.api, {parentId: (await createSop(user)).id, sizeBytes: 8});

  assertError(await postUpload({id}), 409, 'id_conflict');
});

test('limits the open uploads of an account', async () => {
  for (let count = 0; count < MAX_OPEN_SOP_UPLOADS; count++) {
    await postUpload({parentId: (await createSop(user)).id}).expect(201);
  }

  assertError(await postUpload(), 429, 'too_many_uploads');
});
