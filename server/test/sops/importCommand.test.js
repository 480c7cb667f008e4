import assert from 'node:assert/strict';
import {copyFile, mkdtemp, readFile, rm, symlink, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {test} from 'node:test';
import {createTitle} from '../../src/features/sops/fileImport.js';
import {runAdminCommand} from '../support/admin.js';
import {createProcessingSop, createUser, fetchSop, sendChunk} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();
const getSampleUrl = (name) => new URL(`../../../dev/samples/${name}.mp4`, import.meta.url);
const listSops = async (user) => (await user.api.get('/sops').expect(200)).body.items;

/** A directory with the samples `sampleNames` and the text files `texts`, and a user to import it for. */
async function createFixture(context, sampleNames, texts = {}) {
  const directory = await mkdtemp(join(tmpdir(), 'stepwright-test-import-'));
  context.after(() => rm(directory, {recursive: true}));
  await Promise.all(sampleNames.map((name) => copyFile(getSampleUrl(name), join(directory, `${name}.mp4`))));
  await Promise.all(Object.entries(texts).map(([name, text]) => writeFile(join(directory, name), text)));
  const user = await createUser(server);
  const {databaseUrl, mediaDirectory} = server.dependencies.config;
  const environment = {DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory};
  return {user, directory, runImport: () => runAdminCommand(environment, ['import', user.email, directory])};
}

test('a title is the file name in words', () => {
  const paths = ['a/change-the-filter.MP4', 'WI-104_Pre-start check.mov', 'handwash-002.mp4', '7.mp4'];
  assert.deepEqual(paths.map(createTitle), ['Change the filter', 'WI-104 Pre-start check', 'Handwash-002', 'Video 7']);
});

test('imports a video with the outline of its name', async (context) => {
  const {user, runImport} = await createFixture(context, ['flat-tire'], {
    'Flat-Tire.TXT': '\ufeff1.\tLift\r\n2.\tSwap',
  });
  assert.match((await runImport()).stdout, /^1\/1 imported flat-tire.mp4\n1 imported/);
  await server.drainJobs();
  const sop = await fetchSop(user, (await listSops(user))[0]);
  assert.deepEqual([sop.title, ...sop.steps.map(({title}) => title)], ['Flat tire', 'Lift', 'Swap']);
});

test('reports each refused file, and imports the others', async (context) => {
  const texts = {'agenda.docx': 'text', 'lone.txt': 'Lift', 'flat-tire.txt': 'Lift\n'.repeat(61), '.DS_Store': ''};
  const {user, runImport} = await createFixture(context, ['flat-tire', 'water-filter'], texts);
  const {code, stdout} = await runImport().catch((error) => error);
  assert.equal(code, 1);
  assert.deepEqual(stdout.trim().split('\n'), [
    '1/4 refused agenda.docx: This file is not a video, or it is damaged',
    '2/4 refused flat-tire.mp4: the outline has 61 steps; the limit is 60',
    '3/4 refused lone.txt: no video has the name of this outline',
    '4/4 imported water-filter.mp4',
  ]);
  assert.equal((await listSops(user)).length, 1);
});

test('follows no symbolic link to a video, an outline or a directory', async (context) => {
  const {directory, runImport} = await createFixture(context, ['flat-tire']);
  await symlink(getSampleUrl('water-filter'), join(directory, 'water-filter.mp4'));
  await symlink(new URL(import.meta.url), join(directory, 'flat-tire.txt'));
  await symlink(new URL('.', getSampleUrl('flat-tire')), join(directory, 'samples'));
  const {stdout} = await runImport().catch((error) => error);
  assert.deepEqual(stdout.trim().split('\n'), [
    '1/3 refused flat-tire.mp4: flat-tire.txt is a link or special file, not a regular file',
    '2/3 refused samples: samples is a link or special file, not a regular file',
    '3/3 refused water-filter.mp4: water-filter.mp4 is a link or special file, not a regular file',
  ]);
});

test('imports no video twice, even under another name', async (context) => {
  const {user, directory, runImport} = await createFixture(context, ['flat-tire']);
  await runImport();
  await copyFile(getSampleUrl('flat-tire'), join(directory, 'copy.mp4'));
  assert.match((await runImport()).stdout, /0 imported, 2 skipped/);
  assert.equal((await listSops(user)).length, 1);
});

test('resumes a file that was interrupted', async (context) => {
  const {user, runImport} = await createFixture(context, ['flat-tire']);
  const bytes = await readFile(getSampleUrl('flat-tire'));
  await runImport();
  // The id is derived from the content, so the SOP is created again with only its first bytes.
  const [{id, title}] = await listSops(user);
  await user.api.delete(`/sops/${id}`).expect(204);
  await user.api.post('/sops').send({id, title}).expect(201);
  await user.api.post('/uploads').send({id, kind: 'sop', parentId: id, sizeBytes: bytes.length}).expect(201);
  await sendChunk(user.api, {id}, {offset: 0, body: bytes.subarray(0, 1000)}).expect(200);

  await runImport();
  await server.drainJobs();
  const response = await fetch((await fetchSop(user, {id})).videoUrl);
  assert.ok(bytes.equals(Buffer.from(await response.arrayBuffer())));
});

test('a later video of another workspace is processed before the end of the import', async (context) => {
  await server.drainJobs();
  const {runImport} = await createFixture(context, [
    'coffee-machine',
    'flat-tire',
    'water-filter',
    'water-filter-wall',
  ]);
  await runImport();
  const otherSop = await createProcessingSop(await createUser(server));
  await server.drainJobs();
  const latestRevisions = await server.knex('sopRevisions').orderBy('createdAt', 'desc').limit(5).select('sopId');
  assert.ok(latestRevisions.findIndex(({sopId}) => sopId === otherSop.id) >= 2);
});
