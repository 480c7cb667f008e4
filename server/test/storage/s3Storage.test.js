import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {after, before, describe, test} from 'node:test';
import {createS3Storage} from '../../src/base/storage/s3Storage.js';
import {createReadySop, createSop, createUpload, createUser, fetchSop, sendChunk} from '../support/factories.js';
import {startTestServer} from '../support/testServer.js';
import {defineStorageContract} from './storageContract.js';
import {requireSeaweedFs, startSeaweedFs} from './support/seaweedFs.js';

const MEBIBYTE = 1024 * 1024;

describe('S3 storage on SeaweedFS', requireSeaweedFs(), () => {
  let store;

  before(async () => {
    store = await startSeaweedFs();
  });

  after(() => store?.close());

  describe('storage contract', () => defineStorageContract(() => store.storage));

  test('rejects, instead of reporting a missing key, when the secret is wrong', async () => {
    const storage = createS3Storage({...store.settings, secretAccessKey: 'wrong'});

    await assert.rejects(storage.getSize('file.bin'), (error) => error.$metadata.httpStatusCode === 403);
  });

  describe('the API', () => {
    let server;
    let user;
    const listAssetKeys = async ({videoAssetId}) =>
      (await store.listKeys()).filter((key) => key.includes(videoAssetId));

    before(async () => {
      server = await startTestServer({environment: store.environment});
      user = await createUser(server, {plan: 'pro'});
    });

    after(() => server?.close());

    test('takes a video from upload through ranged playback to deletion', async () => {
      const video = randomBytes(12 * MEBIBYTE);
      const draft = await createSop(user);
      const upload = await createUpload(user.api, {parentId: draft.id, sizeBytes: video.length});
      await sendChunk(user.api, upload, {offset: 0, body: video.subarray(0, MEBIBYTE)}).expect(200);
      await sendChunk(user.api, upload, {offset: MEBIBYTE, body: video.subarray(MEBIBYTE)}).expect(200);
      await server.drainJobs();
      const sop = await fetchSop(user, draft);
      assert.equal(sop.status, 'ready');
      assert.ok((await listAssetKeys(sop)).includes(`assets/${sop.videoAssetId}/video.mp4`));
      assert.deepEqual(await server.listFiles(), []);

      const response = await fetch(sop.videoUrl, {headers: {Range: `bytes=1000-${6 * MEBIBYTE - 1}`}});
      assert.equal(response.status, 206);
      assert.ok(video.subarray(1000, 6 * MEBIBYTE).equals(Buffer.from(await response.arrayBuffer())));

      await user.api.delete(`/sops/${sop.id}`).expect(204);
      await server.drainJobs();
      assert.deepEqual(await listAssetKeys(sop), []);
    });

    test('deletes the chunks of a stored upload', async () => {
      const keys = await listAssetKeys(await createReadySop(server, user));

      assert.notEqual(keys.length, 0);
      assert.ok(!keys.some((key) => key.includes('/chunks/')));
    });

    test('returns 413 for a chunk that overruns the upload', async () => {
      const upload = await createUpload(user.api, {parentId: (await createSop(user)).id, sizeBytes: MEBIBYTE});

      const response = await sendChunk(user.api, upload, {offset: 0, body: Buffer.alloc(2 * MEBIBYTE)});

      assert.equal(response.status, 413);
    });
  });
});
