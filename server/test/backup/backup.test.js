import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {test} from 'node:test';
import {replaceDatabaseName} from '../../dev/database.js';
import {withDeletionPaused} from '../../src/base/storage/deletion.js';
import {useTemporaryDirectories} from '../media/support/analysis.js';
import {runAdminCommand} from '../support/admin.js';
import {createReadySop, createUser} from '../support/factories.js';
import {skipJobDelays} from '../support/jobs.js';
import {startTestServer, useTestServer} from '../support/testServer.js';

const server = useTestServer();
const createDirectory = useTemporaryDirectories();

function runBackup(directory, settings) {
  const {databaseUrl, mediaDirectory} = server.dependencies.config;
  const environment = {DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory, ...settings};
  return runAdminCommand(environment, ['backup', directory]);
}

async function createBackedUpSop() {
  const user = await createUser(server);
  const sop = await createReadySop(server, user);
  const directory = await createDirectory();
  await runBackup(directory);
  return {user, sop, directory, videoPath: join(directory, 'assets', sop.videoAssetId, 'video.mp4')};
}

for (const [cause, getSettings, stderr] of [
  [
    'the database cannot be opened',
    () => ({DATABASE_URL: replaceDatabaseName(server.dependencies.config.databaseUrl, 'stepwright_missing')}),
    /does not exist/,
  ],
  ['the media directory is empty', async () => ({MEDIA_DIRECTORY: await createDirectory()}), /MEDIA_DIRECTORY/],
]) {
  test(`keeps the previous backup when ${cause}`, async () => {
    const {directory, videoPath} = await createBackedUpSop();
    const previousDump = await readFile(join(directory, 'database.dump'));

    await assert.rejects(runBackup(directory, await getSettings()), {code: 1, stderr});

    assert.deepEqual(await readFile(join(directory, 'database.dump')), previousDump);
    assert.ok(existsSync(videoPath));
  });
}

test('keeps the previous backup when the server was rebuilt with an empty database', async (context) => {
  const {directory, videoPath} = await createBackedUpSop();
  const emptyServer = await startTestServer();
  context.after(() => emptyServer.close());
  const {databaseUrl, mediaDirectory} = emptyServer.dependencies.config;

  const backup = runBackup(directory, {DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory});

  await assert.rejects(backup, {code: 1, stderr: /has no user/});
  assert.ok(existsSync(videoPath));
});

test('removes a deleted video from the backup at the next run', async () => {
  const {user, sop, directory, videoPath} = await createBackedUpSop();
  await user.api.delete(`/sops/${sop.id}`).expect(204);
  await server.drainJobs();

  const {stdout} = await runBackup(directory);

  assert.equal(existsSync(videoPath), false);
  assert.match(stdout, /of which 0 are new/);
});

test('deletes the files of an SOP only after a running backup has ended', async () => {
  const user = await createUser(server);
  const sop = await createReadySop(server, user);
  const hasFiles = async () => (await server.listFiles()).some((key) => key.includes(sop.videoAssetId));

  await withDeletionPaused(server.knex, async () => {
    await user.api.delete(`/sops/${sop.id}`).expect(204);
    await server.drainJobs();
    assert.equal(await hasFiles(), true);
  });
  await skipJobDelays(server.knex);
  await server.drainJobs();

  assert.equal(await hasFiles(), false);
});
