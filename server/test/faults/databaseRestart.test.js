import assert from 'node:assert/strict';
import {after, afterEach, before, describe, test} from 'node:test';
import {createLinkToken} from '../../src/base/tokens.js';
import {assertError, assertFields} from '../support/assertions.js';
import {createDeployment, getRequestPath} from '../support/deployment.js';
import {createProcessingSop, createReadySop, createUser, sendChunk} from '../support/factories.js';
import {holdLock, waitForBlockedQueries} from '../support/locks.js';
import {createVideoBytes, openPartialChunk, waitForPartialFile} from '../support/partialChunk.js';
import {requirePostgresPrograms, startPostgresCluster} from '../support/postgresCluster.js';
import {waitUntil} from '../support/waitUntil.js';
import {assertServedVideo, createOpenUpload, fetchOffset, waitForSop} from './support.js';

describe('a PostgreSQL restart', requirePostgresPrograms(), () => {
  let cluster;
  let deployment;
  let api;
  let worker;

  before(async () => {
    cluster = await startPostgresCluster();
    deployment = await createDeployment({databaseUrl: cluster.databaseUrl});
    [api, worker] = await Promise.all([deployment.startApi(), deployment.startWorker()]);
  });
  afterEach(() => assert.ok(api.isRunning() && worker.isRunning(), `${api.getOutput()}\n${worker.getOutput()}`));
  after(async () => {
    await deployment?.close();
    await cluster?.destroy();
  });

  async function startCluster() {
    await cluster.start();
    await waitUntil(async () => (await api.request().get('/health')).status === 200);
  }

  test('gives 503 to requests and link pages, and then continues with the same session', async () => {
    const user = await createUser(deployment);
    const sop = await createReadySop(deployment, user);
    const {url: shareUrl} = (await user.api.post(`/sops/${sop.id}/share`)).body;

    await cluster.stop('fast');
    const paths = ['/health', '/sops', getRequestPath(sop.videoUrl)];
    const responses = await Promise.all(paths.map((path) => user.api.get(path)));
    const page = await api.request().get(getRequestPath(shareUrl));
    await startCluster();

    responses.forEach((response) => assertError(response, 503, 'service_unavailable'));
    assertFields(page, {status: 503, type: 'text/html'});
    assertFields(await waitForSop(user, await createProcessingSop(user)), {status: 'ready'});
  });

  test('is logged without the tokens of the requests that failed', async () => {
    const user = await createUser(deployment);
    const inviteToken = createLinkToken();

    await cluster.stop('fast');
    await user.api.get(`/i/${inviteToken}`);
    await api.request().get(`/invites/${inviteToken}`);
    await startCluster();

    await api.waitForOutput('/invites/:token');
    assert.deepEqual(
      [user.token, inviteToken].filter((token) => api.getOutput().includes(token)),
      [],
    );
  });

  test('gives 503 to a transaction in flight, and saves none of it', async () => {
    const user = await createUser(deployment);
    const sop = await createReadySop(deployment, user);
    const lock = await holdLock(deployment.knex, 'lock table sop_steps in exclusive mode');
    const reply = user.api.patch(`/sops/${sop.id}`).send({title: 'Unsaved title'}).then();
    await waitForBlockedQueries(deployment.knex, 1);

    await cluster.stop('immediate');
    await lock.release();
    await startCluster();

    assertError(await reply, 503, 'service_unavailable');
    assertFields(await waitForSop(user, sop), {title: sop.title, revision: 1});
  });

  test('keeps the acknowledged chunks of an upload', async () => {
    const video = createVideoBytes(200_000);
    const user = await createUser(deployment);
    const {sop, upload} = await createOpenUpload(user, video);
    const lastChunk = {offset: 50_000, body: video.subarray(50_000), sentByteCount: 4321};
    await sendChunk(user.api, upload, {offset: 0, body: video.subarray(0, lastChunk.offset)}).expect(200);
    const partialChunk = await openPartialChunk(api, user, upload, lastChunk);
    await waitForPartialFile(deployment, lastChunk.sentByteCount);

    await cluster.stop('immediate');
    const status = await partialChunk.finish();
    await startCluster();

    assert.equal(status, 503);
    assert.equal(await fetchOffset(user, upload), lastChunk.offset);
    await sendChunk(user.api, upload, lastChunk).expect(200);
    await assertServedVideo(user, sop, video);
  });

  test('repeats a job that could not save its result', async () => {
    const user = await createUser(deployment);
    const breakpoint = await worker.setBreakpoint('analysis.generateSop');
    const sop = await createProcessingSop(user);
    await breakpoint.waitUntilPaused();

    await cluster.stop('immediate');
    breakpoint.resume();
    await worker.waitForOutput('Failed to fail jobs');
    await startCluster();

    assertFields(await waitForSop(user, sop), {status: 'ready', revision: 1});
  });

  test('makes a process that starts meanwhile wait instead of exiting', async () => {
    await cluster.stop('fast');
    const lateApi = deployment.spawnProcess({componentNames: ['api']});
    await lateApi.waitForOutput('DATABASE_URL').finally(startCluster);

    await lateApi.waitUntilStarted();

    await lateApi.request().get('/health').expect(200);
  });
});
