import assert from 'node:assert/strict';
import {test} from 'node:test';
import {releaseOrphanedJobs} from '../../src/base/jobs/heartbeats.js';
import {assertFields} from '../support/assertions.js';
import {createTestDeployment} from '../support/deployment.js';
import {createAssessedSop} from '../support/factories.js';
import {createProcessingAttempt, waitForAttempt} from './support.js';

/** Kills a worker during the last attempt of a scoring job, and skips the wait for its heartbeat to expire. */
async function crashLastAttempt(deployment, worker, assessment) {
  const {knex} = deployment;
  const breakpoint = await worker.setBreakpoint('analysis.compareAttempt');
  const attempt = await createProcessingAttempt(deployment, assessment);
  await breakpoint.waitUntilPaused();
  await worker.kill('SIGKILL');
  await knex('graphileWorker._privateJobs')
    .whereNotNull('key')
    .update({attempts: knex.ref('maxAttempts'), lockedAt: new Date(0)});
  await knex('workerHeartbeats').delete();
  await releaseOrphanedJobs(knex);
  return attempt;
}

test('a job that kills the worker on its last attempt', async (context) => {
  const deployment = await createTestDeployment(context);
  const [worker] = await Promise.all([deployment.startWorker(), deployment.startApi()]);
  const {manager, assessment} = await createAssessedSop(deployment);
  const attempt = await crashLastAttempt(deployment, worker, assessment);
  await deployment.startWorker();

  await context.test('fails with Retry', async () => {
    const expectedFields = {status: 'failed', errorCode: 'processing_failed', canRetry: true};
    assertFields(await waitForAttempt(manager, attempt), expectedFields);
  });

  await context.test('is reported to the manager by mail', async () => {
    await deployment.drainJobs();

    assert.deepEqual(
      deployment.mails.map((mail) => mail.to),
      [manager.email],
    );
  });

  await context.test('is scored after Retry', async () => {
    await manager.api.post(`/attempts/${attempt.id}/retry`).expect(202);

    assertFields(await waitForAttempt(manager, attempt), {status: 'scored', score: 100});
  });
});
