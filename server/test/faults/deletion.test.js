import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, describe, test} from 'node:test';
import {dumpTables} from '../support/database.js';
import {createDeployment, listFiles} from '../support/deployment.js';
import {
  createAssessedSop,
  createAttempt,
  createProcessingSop,
  createUpload,
  createUser,
  postAttempt,
  sendChunk,
} from '../support/factories.js';
import {holdLock, waitForBlockedQueries} from '../support/locks.js';
import {createVideoBytes, openPartialChunk, waitForPartialFile} from '../support/partialChunk.js';
import {waitUntil} from '../support/waitUntil.js';
import {createProcessingAttempt} from './support.js';

const VIDEO = createVideoBytes(100_000);
const TABLES_WITHOUT_SOP_DATA = [
  'users',
  'sessions',
  'workspaces',
  'members',
  'trainees',
  'rate_limits',
  'worker_heartbeats',
];

const DELETIONS = {
  'the SOP': (user, sop) => user.api.delete(`/sops/${sop.id}`).expect(204),
  'the account': (user) => user.api.delete('/me').expect(204),
};

// Each pauses a job just before a step that writes a file or a row.
const INGESTION_BREAKPOINTS = {
  'before the first file is stored': ['storage.write', 'video.mp4'],
  'before the last file is stored': ['storage.write', 'frames/00021000.jpg'],
};

describe('a deletion', () => {
  let deployment;
  let api;
  let worker;

  before(async () => {
    deployment = await createDeployment();
    [api, worker] = await Promise.all([deployment.startApi(), deployment.startWorker()]);
  });
  after(() => deployment.close());

  /** Does not run the deletion jobs that are delayed by hours. */
  async function assertNothingRemains() {
    await deployment.drainJobs();
    const tables = await dumpTables(deployment.knex, TABLES_WITHOUT_SOP_DATA);
    assert.deepEqual(Object.values(tables).flat(), []);
    await waitUntil(async () => (await deployment.listFiles()).length === 0, {timeoutMs: 30_000});
    assert.deepEqual(await listFiles(deployment.temporaryDirectory), []);
  }

  /** Runs `deleteResource` and its file deletion while the job that `createJob` starts is paused. */
  async function deleteAtBreakpoint(breakpointArguments, createJob, deleteResource) {
    const breakpoint = await worker.setBreakpoint(...breakpointArguments);
    const resource = await createJob();
    await breakpoint.waitUntilPaused();
    await deleteResource(resource);
    await waitUntil(async () => {
      const dueJobs = deployment.knex('graphileWorker.jobs').whereRaw('run_at <= now()');
      return !(await dueJobs.where({taskIdentifier: 'deleteFiles'}).first());
    });
    breakpoint.resume();
  }

  for (const [target, deleteResource] of Object.entries(DELETIONS)) {
    test(`of ${target} while a trainee's chunk arrives leaves nothing`, async () => {
      const {manager, sop, assessment} = await createAssessedSop(deployment);
      const {id, uploader, uploadToken} = await createAttempt(deployment, assessment);
      const upload = await createUpload(uploader, {kind: 'attempt', parentId: id, sizeBytes: VIDEO.length});
      await sendChunk(uploader, upload, {offset: 0, body: VIDEO.subarray(0, 1000)}).expect(200);
      const chunk = {offset: 1000, body: VIDEO.subarray(1000), sentByteCount: 4321};
      const partialChunk = await openPartialChunk(api, {token: uploadToken}, upload, chunk);
      await waitForPartialFile(deployment, chunk.sentByteCount);

      await deleteResource(manager, sop);
      await deployment.drainJobs();

      assert.equal(await partialChunk.finish(), 404);
      await assertNothingRemains();
    });

    for (const [moment, breakpointArguments] of Object.entries(INGESTION_BREAKPOINTS)) {
      test(`of ${target} during generation, ${moment}, leaves nothing`, async () => {
        const user = await createUser(deployment);

        await deleteAtBreakpoint(
          breakpointArguments,
          () => createProcessingSop(user),
          (sop) => deleteResource(user, sop),
        );

        await assertNothingRemains();
      });
    }

    for (const [moment, breakpointArguments] of Object.entries({
      ...INGESTION_BREAKPOINTS,
      "before the expert's video is read": ['storage.read', 'video.mp4'],
    })) {
      test(`of ${target} during scoring, ${moment}, leaves nothing`, async () => {
        const {manager, sop, assessment} = await createAssessedSop(deployment);

        await deleteAtBreakpoint(
          breakpointArguments,
          () => createProcessingAttempt(deployment, assessment),
          () => deleteResource(manager, sop),
        );

        await assertNothingRemains();
        assert.deepEqual(deployment.mails, []);
      });
    }

    test(`of ${target} does not deadlock with an upload that is being created`, async () => {
      const {manager, sop, assessment} = await createAssessedSop(deployment);
      const {id: parentId, uploader} = await createAttempt(deployment, assessment);
      // Pauses the creation after it has locked the attempt.
      const lock = await holdLock(deployment.knex, 'lock table uploads in exclusive mode');
      const body = {id: randomUUID(), kind: 'attempt', parentId, sizeBytes: 1000};
      const creation = uploader.post('/uploads').send(body).then();
      await waitForBlockedQueries(deployment.knex, 1);
      const deletion = deleteResource(manager, sop).then();
      await waitForBlockedQueries(deployment.knex, 2);

      await lock.release();

      await deletion;
      assert.equal((await creation).status, 201);
      await assertNothingRemains();
    });

    test(`of ${target} does not deadlock with an attempt that is being created`, async () => {
      const {manager, sop, assessment} = await createAssessedSop(deployment);
      const lock = await holdLock(deployment.knex, 'lock table attempts in exclusive mode');
      const creation = postAttempt(api.request(), assessment).then();
      await waitForBlockedQueries(deployment.knex, 1);
      const deletion = deleteResource(manager, sop).then();
      await waitForBlockedQueries(deployment.knex, 2);

      await lock.release();

      await deletion;
      assert.equal((await creation).status, 201);
      await assertNothingRemains();
    });
  }
});
