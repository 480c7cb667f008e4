import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assertFields} from '../support/assertions.js';
import {createTestDeployment, listFiles} from '../support/deployment.js';
import {createProcessingSop, createUser} from '../support/factories.js';
import {listJobs} from '../support/jobs.js';
import {createVideoBytes, openPartialChunk, waitForPartialFile} from '../support/partialChunk.js';
import {waitUntil} from '../support/waitUntil.js';
import {createOpenUpload, waitForSop} from './support.js';

const CLEAN_EXIT = {code: 0, signal: null};

async function startPausedJob(context, target) {
  const deployment = await createTestDeployment(context);
  const [worker] = await Promise.all([deployment.startWorker(), deployment.startApi()]);
  const user = await createUser(deployment);
  const breakpoint = await worker.setBreakpoint(target);
  const sop = await createProcessingSop(user);
  await breakpoint.waitUntilPaused();
  return {deployment, worker, user, sop};
}

test('SIGTERM lets a chunk in flight finish, and then ends the API', async (context) => {
  const deployment = await createTestDeployment(context);
  const api = await deployment.startApi();
  const user = await createUser(deployment);
  const body = createVideoBytes(100_000);
  const {upload} = await createOpenUpload(user, body);
  const partialChunk = await openPartialChunk(api, user, upload, {offset: 0, body, sentByteCount: 4321});
  await waitForPartialFile(deployment, 4321);

  const exit = api.kill('SIGTERM');
  await api.waitForOutput('shutting down');

  assert.equal(await partialChunk.finish(), 200);
  assert.deepEqual(await exit, CLEAN_EXIT);
  assert.equal((await listJobs(deployment.knex, 'generateSop')).length, 1);
});

test('SIGTERM hands a long job to the next worker, and leaves no temporary file', async (context) => {
  const {deployment, worker, user, sop} = await startPausedJob(context, 'analysis.ingestVideo');

  assert.deepEqual(await worker.kill('SIGTERM'), CLEAN_EXIT);

  assert.deepEqual(await listFiles(deployment.temporaryDirectory), []);
  assertFields((await listJobs(deployment.knex, 'generateSop'))[0], {lockedBy: null});
  await deployment.startWorker();
  assertFields(await waitForSop(user, sop), {status: 'ready', revision: 1});
});

test('SIGTERM ends a worker whose storage has stalled, and returns the job to the queue', async (context) => {
  const {deployment, worker} = await startPausedJob(context, 'storage.write');

  const exit = worker.kill('SIGTERM');

  await waitUntil(() => !worker.isRunning());
  assert.deepEqual(await exit, CLEAN_EXIT);
  assertFields((await listJobs(deployment.knex, 'generateSop'))[0], {lockedBy: null});
});
