import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {cp} from 'node:fs/promises';
import {after, before, test} from 'node:test';
import {startDevServer} from '../../dev/startDevServer.js';
import {useTemporaryDirectories} from '../media/support/analysis.js';
import {runAdminCommand} from '../support/admin.js';
import {createTemporaryDatabase} from '../support/database.js';
import {getRequestPath, listFiles} from '../support/deployment.js';
import {createAssessedSop, createReadySop, createScoredAttempt} from '../support/factories.js';
import {drainJobs, skipJobDelays} from '../support/jobs.js';
import {signInByCode} from '../support/signIn.js';
import {createStandInAnalysis} from '../support/standInAnalysis.js';
import {createClient, startTestServer} from '../support/testServer.js';

const createDirectory = useTemporaryDirectories();
let original;
let restored;
let backup;

const getSettings = ({dependencies: {config}}) => ({
  DATABASE_URL: config.databaseUrl,
  MEDIA_DIRECTORY: config.mediaDirectory,
});

/** Backs up a shared SOP with a shared result. `laterSop` is created afterwards. */
async function createBackup() {
  const {manager, sop, assessment} = await createAssessedSop(original);
  const attempt = await createScoredAttempt(original, assessment);
  const {body: sopLink} = await manager.api.post(`/sops/${sop.id}/share`);
  const {body: resultLink} = await manager.api.post(`/attempts/${attempt.id}/share`);
  const linkPaths = [getRequestPath(sopLink.url), getRequestPath(resultLink.url), `/i/${assessment.inviteToken}`];
  await Promise.all(linkPaths.map((linkPath) => original.request().get(linkPath).expect(200)));
  const directory = await createDirectory();
  await runAdminCommand(getSettings(original), ['backup', directory]);
  return {directory, manager, sop, linkPaths, laterSop: await createReadySop(original, manager)};
}

/** Restores into a new database, and a media directory that has only the files of `laterSop`. */
async function startRestoredServer() {
  const {databaseUrl, drop} = await createTemporaryDatabase();
  const mediaDirectory = await createDirectory();
  const laterPrefix = `assets/${backup.laterSop.videoAssetId}`;
  await cp(`${getSettings(original).MEDIA_DIRECTORY}/${laterPrefix}`, `${mediaDirectory}/${laterPrefix}`, {
    recursive: true,
  });
  await runAdminCommand({DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory}, ['restore', backup.directory]);
  const server = await startDevServer({
    databaseUrl,
    mediaDirectory,
    hasWorker: false,
    analysis: createStandInAnalysis(),
  });
  return {...server, request: (token) => createClient(server.url, token), close: () => server.close().then(drop)};
}

async function hasRestoredFiles(sop) {
  return (await listFiles(getSettings(restored).MEDIA_DIRECTORY)).some((key) => key.includes(sop.videoAssetId));
}

before(async () => {
  original = await startTestServer();
  backup = await createBackup();
  restored = await startRestoredServer();
});
after(() => Promise.all([original?.close(), restored?.close()]));

test('restores an SOP with its steps and video', async () => {
  const {token} = await signInByCode(restored, backup.manager.email);

  const {body: sop} = await restored.request(token).get(`/sops/${backup.sop.id}`).expect(200);

  const readVideo = async ({videoUrl}) => (await fetch(videoUrl)).text();
  assert.equal(sop.steps.length, backup.sop.steps.length);
  assert.equal(await readVideo(sop), await readVideo(backup.sop));
});

test('ends the sessions of the dump', async () => {
  await restored.request(backup.manager.token).get('/me').expect(401);
});

test('ends the SOP, result and invite links of the dump', async () => {
  for (const linkPath of backup.linkPaths) {
    await restored.request().get(linkPath).expect(404);
  }
});

test('deletes the files that are newer than the dump, after a delay', async () => {
  await drainJobs(restored.dependencies);
  assert.equal(await hasRestoredFiles(backup.laterSop), true);

  await skipJobDelays(restored.knex);
  await drainJobs(restored.dependencies);

  assert.deepEqual([await hasRestoredFiles(backup.laterSop), await hasRestoredFiles(backup.sop)], [false, true]);
});

test('refuses a database that is not empty', async () => {
  await assert.rejects(runAdminCommand(getSettings(original), ['restore', backup.directory]), {
    stderr: /empty database/,
  });
});

test("sweep-files refuses storage that has none of the database's videos", async () => {
  const mediaDirectory = await createDirectory();
  await cp(`${backup.directory}/assets/${backup.sop.videoAssetId}`, `${mediaDirectory}/assets/${randomUUID()}`, {
    recursive: true,
  });

  const sweep = runAdminCommand({...getSettings(original), MEDIA_DIRECTORY: mediaDirectory}, ['sweep-files']);

  await assert.rejects(sweep, {stderr: /no deletion was scheduled/});
});
