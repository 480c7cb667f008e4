import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {assertError} from '../support/assertions.js';
import {createDeployment} from '../support/deployment.js';
import {createProcessingSop, createUser, fetchSop, sendChunk} from '../support/factories.js';
import {createVideoBytes} from '../support/partialChunk.js';
import {getSmallDiskPrefix, requireSmallDisk} from '../support/smallDisk.js';
import {assertServedVideo, createOpenUpload, fetchOffset, retryJobsUntil} from './support.js';

const DISK_BYTES = 10_000_000;
const VIDEO = createVideoBytes(0.3 * DISK_BYTES);

describe('a full media disk', requireSmallDisk(), () => {
  let deployment;
  let serverProcess;

  before(async () => {
    deployment = await createDeployment();
    const commandPrefix = getSmallDiskPrefix(deployment.mediaDirectory, DISK_BYTES);
    serverProcess = await deployment.startProcess({hasStandInAnalysis: true, commandPrefix});
  });
  after(() => deployment.close());

  /** A user whose account, and so whose files, are deleted when the test of `context` ends. */
  async function createTemporaryUser(context) {
    const user = await createUser(deployment);
    context.after(async () => {
      await user.api.delete('/me');
      await deployment.drainJobs();
    });
    return user;
  }

  /** Occupies `sizeBytes` with an unfinished upload. Returns a function that frees them. */
  async function occupyDisk(user, sizeBytes) {
    const {sop, upload} = await createOpenUpload(user, {length: sizeBytes + 1});
    await sendChunk(user.api, upload, {offset: 0, body: Buffer.alloc(sizeBytes)}).expect(200);
    return async () => {
      await user.api.delete(`/sops/${sop.id}`).expect(204);
      await deployment.drainJobs({allowsFailures: true});
    };
  }

  test('refuses a chunk with 507, and takes it once a deletion has made room', async (context) => {
    const user = await createTemporaryUser(context);
    const freeDisk = await occupyDisk(user, 0.8 * DISK_BYTES);
    const {sop, upload} = await createOpenUpload(user, VIDEO);

    assertError(await sendChunk(user.api, upload, {offset: 0, body: VIDEO}), 507, 'storage_full');

    assert.equal(await fetchOffset(user, upload), 0);
    await freeDisk();
    await sendChunk(user.api, upload, {offset: 0, body: VIDEO}).expect(200);
    await assertServedVideo(user, sop, VIDEO);
  });

  test('keeps a received video that cannot be stored, and stores it once there is room', async (context) => {
    const user = await createTemporaryUser(context);
    const freeDisk = await occupyDisk(user, 0.5 * DISK_BYTES);
    const sop = await createProcessingSop(user, {video: VIDEO});

    await serverProcess.waitForOutput('attempt 1 of');

    assert.equal((await user.api.get(`/uploads/${sop.upload.id}`)).body.status, 'received');
    await freeDisk();
    await retryJobsUntil(deployment.knex, async () => (await fetchSop(user, sop)).status !== 'processing');
    await assertServedVideo(user, sop, VIDEO);
  });

  test('fails the SOP with Retry when it stays full, and loses no byte', async (context) => {
    const user = await createTemporaryUser(context);
    const freeDisk = await occupyDisk(user, 0.5 * DISK_BYTES);
    const sop = await createProcessingSop(user, {video: VIDEO});

    await retryJobsUntil(deployment.knex, async () => (await fetchSop(user, sop)).canRetry);

    await freeDisk();
    await user.api.post(`/sops/${sop.id}/regenerate`).expect(202);
    await assertServedVideo(user, sop, VIDEO);
  });
});
