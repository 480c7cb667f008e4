import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startWorker} from '../../src/worker/worker.js';
import {createProcessingSop, createUser, fetchSop} from '../support/factories.js';
import {createStandInAnalysis} from '../support/standInAnalysis.js';
import {useTestServer} from '../support/testServer.js';
import {waitUntil} from '../support/waitUntil.js';

const server = useTestServer();
const standIn = createStandInAnalysis();

const isReady = async (user, sop) => (await fetchSop(user, sop)).status === 'ready';

/** Calls `onGeneration(title)` before each generation, and returns the list of titles in that order. */
function watchGenerations(context, onGeneration) {
  const titles = [];
  context.mock.method(server.dependencies.analysis, 'generateSop', async (request) => {
    titles.push(request.title);
    await onGeneration?.(request.title);
    return standIn.generateSop(request);
  });
  return titles;
}

async function createBacklog(videoCount) {
  const user = await createUser(server);
  const sops = [];
  for (let number = 1; number <= videoCount; number++) {
    sops.push(await createProcessingSop(user, {title: `Backlog ${number}`}));
  }
  return {user, sops};
}

test("runs another workspace's video before the rest of a backlog", async (context) => {
  await createBacklog(4);
  await createProcessingSop(await createUser(server), {title: 'Other'});
  const titles = watchGenerations(context);

  await server.drainJobs();

  assert.deepEqual(titles, ['Backlog 1', 'Backlog 2', 'Other', 'Backlog 3', 'Backlog 4']);
});

test('does not let a stream of new workspaces pass a backlog without end', async (context) => {
  await createBacklog(3);
  const titles = watchGenerations(context, async () => {
    if (titles.length < 12) {
      await createProcessingSop(await createUser(server), {title: 'Newcomer'});
    }
  });

  await server.drainJobs();

  assert.deepEqual(titles.slice(0, 3), ['Backlog 1', 'Backlog 2', 'Backlog 3']);
});

test("keeps a slot for other workspaces while one workspace's long videos run", async (context) => {
  const backlog = await createBacklog(2);
  let finishBacklog;
  const backlogEnd = new Promise((resolve) => (finishBacklog = resolve));
  const titles = watchGenerations(context, (title) => title.startsWith('Backlog') && backlogEnd);
  const worker = startWorker(server.dependencies);
  context.after(() => worker.stop());
  await waitUntil(() => titles.length > 0);

  const otherUser = await createUser(server);
  const otherSop = await createProcessingSop(otherUser, {title: 'Other'});

  await waitUntil(() => isReady(otherUser, otherSop));
  assert.equal(titles.length, 2);
  finishBacklog();
  for (const sop of backlog.sops) {
    await waitUntil(() => isReady(backlog.user, sop));
  }
});
