import {test} from 'node:test';
import {startWorker} from '../../src/worker/worker.js';
import {assertFields} from '../support/assertions.js';
import {createProcessingSop, createUser} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';
import {waitUntil} from '../support/waitUntil.js';
import {waitForSop} from './support.js';

const server = useTestServer();

test('runs a job that PostgreSQL assigned to a live worker in a reply that was lost', async (context) => {
  const {knex} = server;
  const user = await createUser(server);
  const sop = await createProcessingSop(user);
  const selectJob = () => knex('graphileWorker._privateJobs');
  await selectJob().update({runAt: knex.raw("now() + interval '1 day'")});
  context.after(startWorker(server.dependencies).stop);
  const {poolId} = await waitUntil(() => knex('workerHeartbeats').first());

  await selectJob().update({
    attempts: 1,
    lockedBy: poolId,
    lockedAt: knex.raw("now() - interval '1 minute'"),
    runAt: knex.fn.now(),
  });

  assertFields(await waitForSop(user, sop), {status: 'ready', revision: 1});
});
