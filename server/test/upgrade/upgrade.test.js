// fixture/ holds a database, media and API responses that commit ecde665 wrote; see createFixture.js.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, before, test} from 'node:test';
import {startDevServer} from '../../dev/startDevServer.js';
import {createDatabase} from '../../src/base/database/connection.js';
import {requireSpeechModel} from '../media/support/speechModel.js';
import {assertFields, fetchStatus} from '../support/assertions.js';
import {createTemporaryDatabase} from '../support/database.js';
import {
  createSop,
  fetchAttempt,
  fetchSop,
  postAttempt,
  saveSteps,
  sendChunk,
  uploadVideo,
} from '../support/factories.js';
import {drainJobs, skipJobDelays} from '../support/jobs.js';
import {createClient} from '../support/testServer.js';

const getFixturePath = (name) => join(import.meta.dirname, 'fixture', name);
const MANIFEST = JSON.parse(readFileSync(getFixturePath('manifest.json')));
const CARRIED_REVIEW_FIELDS = ['reviewedAt', 'reviewedBy'];

const mediaDirectory = mkdtempSync(join(tmpdir(), 'stepwright-test-media-'));
let database;
let server;
let manager;
let trainee;

async function loadDump(databaseUrl) {
  const knex = createDatabase(databaseUrl, {poolSize: 1});
  // Knex would read each question mark of the dump as a placeholder.
  await knex.raw(readFileSync(getFixturePath('database.sql'), 'utf8').replaceAll('?', '\\?'));
  await knex.raw('update public.sessions set last_used_at = now()');
  await knex.destroy();
}

before(async () => {
  database = await createTemporaryDatabase();
  await loadDump(database.databaseUrl);
  execFileSync('tar', ['-xzf', getFixturePath('media.tar.gz'), '-C', mediaDirectory]);
  const environment = {LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent'};
  server = await startDevServer({databaseUrl: database.databaseUrl, mediaDirectory, hasWorker: false, environment});
  [manager, trainee] = [MANIFEST.manager, MANIFEST.trainee].map((user) => ({
    ...user,
    api: createClient(server.url, user.token),
  }));
});

after(async () => {
  await server?.close();
  await database.drop();
  rmSync(mediaDirectory, {recursive: true});
});

const fetchOldSop = (name) => fetchSop(manager, {id: MANIFEST.sopIds[name]});
const fetchLinkPage = async (name) => (await fetch((await fetchOldSop(name)).shareUrl)).text();

/** `[path, value]` for each primitive in `value`, and for each array's length. A URL is reduced to its path. */
function listLeaves(value, path = '') {
  if (value === null || typeof value !== 'object') {
    return [[path, /^http:/.test(value) ? new URL(value).pathname : value]];
  }
  const entries = [...Object.entries(value), ...(Array.isArray(value) ? [['length', value.length]] : [])];
  return entries.flatMap(([key, child]) => listLeaves(child, `${path}/${key}`));
}

/** Revision 2 of this SOP loses the review that it had carried over, and a confirmed pass restores all attempts. */
function applyIntendedChanges(value) {
  const isCarrier = value.title === 'Edited after its review' && value.revision === 2;
  return {
    ...value,
    ...(isCarrier &&
      Object.fromEntries(CARRIED_REVIEW_FIELDS.filter((name) => name in value).map((name) => [name, null]))),
    ...(value.items && {items: value.items.map(applyIntendedChanges)}),
    ...(value.attemptLimit && value.remainingAttemptCount && {remainingAttemptCount: value.attemptLimit}),
  };
}

for (const [index, {token, path, body}] of MANIFEST.responses.entries()) {
  test(`call ${index + 1}, GET ${path}, returns every earlier value with the earlier token and no Workspace-Id`, async () => {
    const response = await createClient(server.url, token).get(path).expect(200);

    assertFields(
      Object.fromEntries(listLeaves(response.body)),
      Object.fromEntries(listLeaves(applyIntendedChanges(body))),
    );
  });
}

test('the stored name becomes a trainee, who has a personal link and the stored result', async () => {
  const {items} = (await manager.api.get('/trainees').expect(200)).body;
  const {body} = await manager.api.get(`/trainees/${items[0].id}/qualifications`).expect(200);

  assert.equal(items.length, 1);
  assert.match(items[0].url, /\/t\/[\w-]{21}$/);
  assertFields(body.items[0], {traineeName: 'Trainee 07', status: 'qualified', attemptId: MANIFEST.attemptId});
});

test('the password still signs in, to the plan that was bought', async () => {
  const {email, password} = manager;

  const {body} = await createClient(server.url).post('/auth/login').send({email, password}).expect(200);

  assertFields(body.user, {id: manager.id, workspaceId: manager.id, plan: 'pro'});
});

test('every video, image and link of the SOPs and the result opens', async () => {
  const sops = await Promise.all(Object.keys(MANIFEST.sopIds).map(fetchOldSop));
  const attempt = await fetchAttempt(manager, {id: MANIFEST.attemptId});
  const urls = new Set(JSON.stringify([sops, attempt]).match(/http:[^"]+/g));

  assert.ok(urls.size > 20);
  for (const url of urls) {
    assert.equal(await fetchStatus(url), 200, url);
  }
});

for (const [name, expectedText] of Object.entries({
  reviewed: /SOP-001.*Revision 1.*Reviewed.*Demo Manager/s,
  editedAfterReview: /Revision 2.*Edited since the review.*Add 10 spoons/s,
  regeneratedAfterReview: /Revision 2.*AI draft/s,
  rewritten: /Revision 2.*Draft.*Rinse the cartridge/s,
})) {
  test(`the link of the SOP "${name}" shows the same revision, with the right label`, async () => {
    assert.match(await fetchLinkPage(name), expectedText);
  });
}

test('an edit no longer reaches the link of an SOP that was reviewed', async () => {
  await saveSteps(manager, await fetchOldSop('editedAfterReview'), [{title: 'Add 100 spoons'}]);

  assert.doesNotMatch(await fetchLinkPage('editedAfterReview'), /100 spoons/);
});

test('a new SOP continues the document numbers', async () => {
  assertFields(await createSop(manager), {documentNumber: 'SOP-005'});
});

test('an interrupted upload resumes, a waiting job runs, and a stored video is analyzed again', async () => {
  const {interruptedUpload, interruptedSopId, queuedSopId, sopIds} = MANIFEST;
  const body = readFileSync(getFixturePath('remainingBytes.bin'));
  await sendChunk(trainee.api, interruptedUpload, {offset: interruptedUpload.offset, body}).expect(200);
  await manager.api.post(`/sops/${sopIds.rewritten}/regenerate`).expect(202);

  await skipJobDelays(server.knex);
  await drainJobs(server.dependencies);

  for (const id of [interruptedSopId, queuedSopId]) {
    assertFields(await fetchSop(trainee, {id}), {status: 'ready', revision: 1});
  }
  assertFields(await fetchOldSop('rewritten'), {status: 'ready', revision: 3});
});

test('a new attempt on a stored invite is scored against the stored recording', requireSpeechModel(), async () => {
  const {inviteToken} = (await manager.api.get(`/assessments/${MANIFEST.assessmentId}`)).body;
  const {body: attempt} = await postAttempt(trainee.api, {inviteToken, revision: 1}).expect(201);
  const video = readFileSync(new URL('../../../dev/samples/water-filter-faithful.mp4', import.meta.url));

  await uploadVideo(trainee.api, {kind: 'attempt', parentId: attempt.id, video});
  await drainJobs(server.dependencies);

  assertFields(await fetchAttempt(manager, attempt), {status: 'scored', passed: true});
});
