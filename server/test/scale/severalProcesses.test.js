import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {after, before, describe, test} from 'node:test';
import {createDeployment, getRequestPath} from '../support/deployment.js';
import {createProcessingSop, createSop, createUpload, createUser, fetchSop, sendChunk} from '../support/factories.js';

const CHUNK_SIZE_BYTES = 64 * 1024;

describe('two API processes and two workers on one database', () => {
  let deployment;
  let apis;
  let workers;
  let user;
  let clients;

  before(async () => {
    deployment = await createDeployment({environment: {WORKER_CONCURRENCY: '1'}});
    // They start together on an empty database, so all four try to migrate it.
    const {startApi, startWorker} = deployment;
    const processes = await Promise.all([startApi(), startApi(), startWorker(), startWorker()]);
    [apis, workers] = [processes.slice(0, 2), processes.slice(2)];
    user = await createUser(deployment, {plan: 'pro'});
    clients = apis.map((api) => api.request(user.token));
  });

  after(() => deployment?.close());

  async function createSopUpload(sizeBytes) {
    const sop = await createSop(user);
    return {sop, upload: await createUpload(clients[0], {parentId: sop.id, sizeBytes})};
  }

  async function downloadVideo(api, sop) {
    await deployment.drainJobs();
    const {videoUrl} = await fetchSop(user, sop);
    return (await api.request().get(getRequestPath(videoUrl)).responseType('blob').expect(200)).body;
  }

  test('stores an upload whose chunks alternate between the APIs, and serves it from both', async () => {
    const chunks = Array.from({length: 8}, () => randomBytes(CHUNK_SIZE_BYTES));
    const video = Buffer.concat(chunks);
    const {sop, upload} = await createSopUpload(video.length);

    for (const [index, body] of chunks.entries()) {
      await sendChunk(clients[index % 2], upload, {offset: index * CHUNK_SIZE_BYTES, body}).expect(200);
    }

    for (const api of apis) {
      assert.ok(video.equals(await downloadVideo(api, sop)));
    }
  });

  test('keeps one of two chunks that the APIs receive for the same offset', async () => {
    const bodies = clients.map(() => randomBytes(CHUNK_SIZE_BYTES));
    const {sop, upload} = await createSopUpload(CHUNK_SIZE_BYTES);

    const responses = await Promise.all(
      bodies.map((body, index) => sendChunk(clients[index], upload, {offset: 0, body})),
    );

    const statuses = responses.map((response) => response.status);
    assert.deepEqual(statuses.toSorted(), [200, 409]);
    assert.ok(bodies[statuses.indexOf(200)].equals(await downloadVideo(apis[0], sop)));
  });

  test('processes two videos at once, one in each worker, with one result each', async () => {
    const breakpoints = await Promise.all(workers.map((worker) => worker.setBreakpoint('analysis.generateSop')));
    const drafts = [await createProcessingSop(user), await createProcessingSop(user)];

    await Promise.all(breakpoints.map((breakpoint) => breakpoint.waitUntilPaused()));
    breakpoints.forEach((breakpoint) => breakpoint.resume());
    await deployment.drainJobs();

    for (const draft of drafts) {
      const {status, revision} = await fetchSop(user, draft);
      assert.deepEqual({status, revision}, {status: 'ready', revision: 1});
    }
  });

  test('ends a session in both APIs when one signs it out', async () => {
    const {token} = await createUser(deployment);
    await apis[1].request(token).get('/me').expect(200);

    await apis[0].request(token).post('/auth/logout').expect(204);

    await apis[1].request(token).get('/me').expect(401);
  });
});
