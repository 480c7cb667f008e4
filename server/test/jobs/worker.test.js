import assert from 'node:assert/strict';
import {once} from 'node:events';
import {test} from 'node:test';
import {recordHeartbeats, releaseOrphanedJobs} from '../../src/base/jobs/heartbeats.js';
import {startWorker} from '../../src/worker/worker.js';
import {createProcessingSop, createUser, fetchSop} from '../support/factories.js';
import {listJobs, skipJobDelays, waitForJobs} from '../support/jobs.js';
import {useTestServer} from '../support/testServer.js';
import {waitUntil} from '../support/waitUntil.js';

const server = useTestServer();

const waitUntilReady = (user, sop) => waitUntil(async () => (await fetchSop(user, sop)).status === 'ready');

function startTestWorker(context) {
  const worker = startWorker(server.dependencies);
  context.after(() => worker.stop());
}

/** Leaves the waiting jobs as a worker does that took them a minute ago. */
function lockJobs(poolId) {
  return server.knex.raw(
    "update graphile_worker._private_jobs set attempts = 1, locked_by = ?, locked_at = now() - interval '1 minute'",
    [poolId],
  );
}

test('resumes the job of a worker that has no heartbeat', async (context) => {
  const user = await createUser(server);
  const sop = await createProcessingSop(user);
  await lockJobs('crashed-pool');

  startTestWorker(context);

  await waitUntilReady(user, sop);
  assert.equal((await fetchSop(user, sop)).revision, 1);
});

test('continues after all database connections are cut', async (context) => {
  const user = await createUser(server);
  startTestWorker(context);
  await waitUntilReady(user, await createProcessingSop(user));

  await server.knex.raw(`select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`);
  await waitUntil(async () => (await server.request().get('/health')).status === 200);

  await waitUntilReady(user, await createProcessingSop(user));
});

test('returns a running job to the queue when it stops', async (context) => {
  const user = await createUser(server);
  const sop = await createProcessingSop(user);
  async function waitForAbort({signal}) {
    await once(signal, 'abort');
    signal.throwIfAborted();
  }
  const ingestVideo = context.mock.method(server.dependencies.analysis, 'ingestVideo', waitForAbort, {times: 1});
  const worker = startWorker(server.dependencies);
  await waitUntil(async () => (await fetchSop(user, sop)).phase === 'converting');

  await worker.stop();
  await skipJobDelays(server.knex);
  await server.drainJobs();

  assert.equal(ingestVideo.mock.callCount(), 1);
  assert.equal((await fetchSop(user, sop)).status, 'ready');
});

test('leaves the job of a worker that has a heartbeat', async () => {
  await createProcessingSop(await createUser(server));
  await lockJobs('live-pool');
  await recordHeartbeats(server.knex, ['live-pool']);

  await releaseOrphanedJobs(server.knex);

  assert.equal((await listJobs(server.knex, 'generateSop')).at(-1).lockedBy, 'live-pool');
});

test('waitForJobs reports a job that awaits its retry', async (context) => {
  const {knex} = server;
  await knex('graphileWorker._privateJobs').delete();
  await knex.raw("select graphile_worker.add_job('deleteFiles', run_at := now() + interval '1 hour')");
  await knex('graphileWorker._privateJobs').update({attempts: 1, lastError: 'deadlock detected'});
  context.after(() => knex('graphileWorker._privateJobs').delete());

  await assert.rejects(waitForJobs(knex), {message: 'job deleteFiles failed: deadlock detected'});
});
