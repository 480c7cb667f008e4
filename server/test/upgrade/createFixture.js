// Usage: createFixture.js SERVER_DIRECTORY
// Writes fixture/ with the code of another checkout: `server` of commit ecde665, with its packages and speech model.
// Needs pg_dump, tar and ffmpeg.
import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import {pathToFileURL} from 'node:url';

const FIXTURE_DIRECTORY = join(import.meta.dirname, 'fixture');
const SAMPLES_DIRECTORY = join(import.meta.dirname, '../../../dev/samples');
const PASSWORD = 'fixture password';

const importOldModule = (path) => import(pathToFileURL(resolve(process.argv[2], path)));
const {startTestServer} = await importOldModule('test/support/testServer.js');
const factories = await importOldModule('test/support/factories.js');

function shrinkSample(name, durationSec) {
  const directory = mkdtempSync(join(tmpdir(), 'stepwright-fixture-'));
  const path = join(directory, 'video.mp4');
  const options = ['-t', durationSec, '-vf', 'scale=160:-2,fps=5', '-crf', 36, '-ac', 1, '-b:a', '20k'].map(String);
  execFileSync('ffmpeg', ['-v', 'error', '-i', join(SAMPLES_DIRECTORY, `${name}.mp4`), ...options, path]);
  const video = readFileSync(path);
  rmSync(directory, {recursive: true});
  return video;
}

async function createSops(server, manager) {
  const {api} = manager;
  const clip = shrinkSample('coffee-machine', 9);
  const createReviewedSop = async (title, video) => {
    const sop = await factories.createReadySop(server, manager, {title, video});
    return (await api.post(`/sops/${sop.id}/review`).expect(200)).body;
  };
  const sops = {
    reviewed: await createReviewedSop('Replace the water filter', shrinkSample('water-filter', 120)),
    editedAfterReview: await createReviewedSop('Edited after its review', clip),
    regeneratedAfterReview: await createReviewedSop('Regenerated after its review', clip),
    rewritten: await factories.createReadySop(server, manager, {title: 'Rewritten by hand', video: clip}),
  };
  await factories.saveSteps(manager, sops.editedAfterReview, [{title: 'Add 10 spoons', startSec: 1, endSec: 4}]);
  await factories.saveSteps(manager, sops.rewritten, [{title: 'Rinse the cartridge', startSec: 1, endSec: 4}]);
  await api.post(`/sops/${sops.regeneratedAfterReview.id}/regenerate`).expect(202);
  await server.drainJobs();
  for (const {id} of Object.values(sops)) {
    await api.post(`/sops/${id}/share`).expect(200);
  }
  return {sops, clip};
}

/** An upload that stopped halfway, and one whose job has not run. */
async function createUnfinishedWork(user, clip) {
  const interruptedSop = await factories.createSop(user, {title: 'Interrupted upload'});
  const upload = await factories.createUpload(user.api, {parentId: interruptedSop.id, sizeBytes: clip.length});
  const offset = Math.floor(clip.length / 2);
  await factories.sendChunk(user.api, upload, {offset: 0, body: clip.subarray(0, offset)}).expect(200);
  writeFileSync(join(FIXTURE_DIRECTORY, 'remainingBytes.bin'), clip.subarray(offset));
  const queuedSop = await factories.createProcessingSop(user, {title: 'Waiting for its job', video: clip});
  return {interruptedSopId: interruptedSop.id, interruptedUpload: {id: upload.id, offset}, queuedSopId: queuedSop.id};
}

async function createData(server) {
  const manager = await factories.createUser(server, {displayName: 'Demo Manager', password: PASSWORD});
  const trainee = await factories.createUser(server, {displayName: 'Demo Trainee'});
  await manager.api.post('/plan/receipt').send(server.store.createGoogleReceipt(manager.id)).expect(200);
  const {sops, clip} = await createSops(server, manager);
  const assessment = await factories.createAssessment(server, manager, sops.reviewed);
  const video = shrinkSample('water-filter-step-omitted', 120);
  const attempt = await factories.createScoredAttempt(server, assessment, {trainee, video});
  await manager.api.post(`/attempts/${attempt.id}/confirm`).expect(200);
  await manager.api.post(`/attempts/${attempt.id}/share`).send({includeMedia: true}).expect(200);
  const unfinishedWork = await createUnfinishedWork(trainee, clip);

  const sopPaths = Object.values(sops).flatMap(({id}) => [`/sops/${id}`, `/sops/${id}/revisions`]);
  const trainingPaths = [`/assessments/${assessment.id}`, `/invites/${assessment.inviteToken}`, '/assessments'];
  const calls = [
    ...['/me', '/sops', '/sops?q=filter', ...sopPaths, ...trainingPaths].map((path) => [manager, path]),
    ...[manager, trainee].map((user) => [user, `/attempts/${attempt.id}`]),
    ...['/me', '/sops', '/attempts'].map((path) => [trainee, path]),
  ];
  const responses = [];
  for (const [{api, token}, path] of calls) {
    responses.push({token, path, body: (await api.get(path).expect(200)).body});
  }
  return {
    manager: {id: manager.id, email: manager.email, password: PASSWORD, token: manager.token},
    trainee: {id: trainee.id, token: trainee.token},
    sopIds: Object.fromEntries(Object.entries(sops).map(([name, {id}]) => [name, id])),
    assessmentId: assessment.id,
    attemptId: attempt.id,
    ...unfinishedWork,
    responses,
  };
}

const server = await startTestServer({analysis: undefined});
try {
  writeFileSync(join(FIXTURE_DIRECTORY, 'manifest.json'), JSON.stringify(await createData(server)));
  const {databaseUrl, mediaDirectory} = server.dependencies.config;
  const dump = execFileSync('pg_dump', ['--inserts', '--no-owner', '--no-privileges', databaseUrl], {encoding: 'utf8'});
  // Without comments and psql's own commands, any client can run it.
  writeFileSync(join(FIXTURE_DIRECTORY, 'database.sql'), dump.replace(/^(--|\\(un)?restrict).*\n+/gm, ''));
  execFileSync('tar', ['-czf', join(FIXTURE_DIRECTORY, 'media.tar.gz'), '-C', mediaDirectory, '.']);
} finally {
  await server.close();
}
