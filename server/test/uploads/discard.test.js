import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assertError} from '../support/assertions.js';
import {
  createAssessedSop,
  createAttempt,
  createProcessingSop,
  createReadySop,
  createSop,
  createUpload,
  createUser,
  fetchAttempt,
  fetchSop,
  uploadVideo,
} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

const discardUpload = (api, kind, {id}) => api.post('/uploads/discard').send({kind, parentId: id});

for (const [description, createParent] of [
  ['has no upload', createSop],
  ['has a received video that is not stored yet', createProcessingSop],
]) {
  test(`deletes an SOP that ${description}`, async () => {
    const user = await createUser(server);
    const sop = await createParent(user);

    await discardUpload(user.api, 'sop', sop).expect(204);

    await user.api.get(`/sops/${sop.id}`).expect(404);
  });
}

test('keeps a finished SOP', async () => {
  const user = await createUser(server);
  const sop = await createReadySop(server, user);

  assertError(await discardUpload(user.api, 'sop', sop), 409, 'video_exists');

  assert.equal((await fetchSop(user, sop)).status, 'ready');
});

test('ends an attempt that is still uploading', async () => {
  const {manager, assessment} = await createAssessedSop(server);
  const attempt = await createAttempt(server, assessment);
  await createUpload(attempt.uploader, {kind: 'attempt', parentId: attempt.id, sizeBytes: 8});

  await discardUpload(attempt.uploader, 'attempt', attempt).expect(204);

  assert.equal((await fetchAttempt(manager, attempt)).errorCode, 'upload_expired');
});

test('keeps an attempt whose video has been received', async () => {
  const {manager, assessment} = await createAssessedSop(server);
  const attempt = await createAttempt(server, assessment);
  await uploadVideo(attempt.uploader, {kind: 'attempt', parentId: attempt.id});

  assertError(await discardUpload(attempt.uploader, 'attempt', attempt), 409, 'video_exists');

  assert.equal((await fetchAttempt(manager, attempt)).status, 'processing');
});
