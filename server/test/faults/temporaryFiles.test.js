import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import {mkdir, readdir, stat, utimes} from 'node:fs/promises';
import {join} from 'node:path';
import {after, before, describe, test} from 'node:test';
import {SCRATCH_DIRECTORY_PREFIX} from '../../src/base/media/temporaryDirectory.js';
import {createDeployment} from '../support/deployment.js';
import {createProcessingSop, createUser} from '../support/factories.js';
import {createVideoBytes, openPartialChunk, waitForPartialFile} from '../support/partialChunk.js';
import {waitUntil} from '../support/waitUntil.js';
import {createOpenUpload} from './support.js';

const MINUTE_MS = 60_000;

async function setAge(path, ageMinutes) {
  const date = new Date(Date.now() - ageMinutes * MINUTE_MS);
  await utimes(path, date, date);
}

// A worker sweeps when it starts.
describe('the sweep after SIGKILL', () => {
  let deployment;
  let killedRunDirectory;
  let partialChunkPath;
  let scratchDirectory;
  let foreignDirectory;

  async function startPausedRun(serverProcess) {
    const namesBefore = await readdir(deployment.temporaryDirectory);
    const breakpoint = await serverProcess.setBreakpoint('analysis.ingestVideo');
    await createProcessingSop(await createUser(deployment));
    await breakpoint.waitUntilPaused();
    const name = (await readdir(deployment.temporaryDirectory)).find((candidate) => !namesBefore.includes(candidate));
    return join(deployment.temporaryDirectory, name);
  }

  async function startPartialChunk(serverProcess) {
    const user = await createUser(deployment);
    const body = createVideoBytes(10_000);
    const {upload} = await createOpenUpload(user, body);
    await openPartialChunk(serverProcess, user, upload, {offset: 0, body, sentByteCount: 4321});
    return waitForPartialFile(deployment, 4321);
  }

  before(async () => {
    deployment = await createDeployment();
    const killedProcess = await deployment.startProcess({hasStandInAnalysis: true});
    killedRunDirectory = await startPausedRun(killedProcess);
    partialChunkPath = await startPartialChunk(killedProcess);
    await killedProcess.kill('SIGKILL');
    // The next worker must not resume the job while the tests look at directories.
    await deployment.knex('sops').update({runId: null, status: 'failed'});
    scratchDirectory = join(deployment.temporaryDirectory, `${SCRATCH_DIRECTORY_PREFIX}abc123`);
    foreignDirectory = join(deployment.temporaryDirectory, 'stepwright-backup');
    await Promise.all([mkdir(scratchDirectory), mkdir(foreignDirectory)]);
    await setAge(killedRunDirectory, 11);
    await Promise.all([partialChunkPath, scratchDirectory, foreignDirectory].map((path) => setAge(path, 181)));
    await deployment.startProcess({hasStandInAnalysis: true});
  });
  after(() => deployment.close());

  const waitForRemoval = (path) => waitUntil(() => !existsSync(path));

  test("removes a killed job's copy of the video after 10 minutes", () => waitForRemoval(killedRunDirectory));

  test('removes a partly written chunk after 3 hours', () => waitForRemoval(partialChunkPath));

  test("removes ffmpeg's scratch files after 3 hours, and no other directory", async () => {
    await waitForRemoval(scratchDirectory);

    assert.ok(existsSync(foreignDirectory));
  });

  test('cannot take the directory of a long job for that of a killed one', async () => {
    const runDirectory = await startPausedRun(deployment.getApi());

    await setAge(runDirectory, 5);

    await waitUntil(async () => (await stat(runDirectory)).mtimeMs > Date.now() - 4 * MINUTE_MS);
  });
});
