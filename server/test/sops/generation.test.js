import assert from 'node:assert/strict';
import {test} from 'node:test';
import {AnalysisError} from '../../src/base/AnalysisError.js';
import {RATE_LIMITS} from '../../src/base/http/rateLimiter.js';
import {assertError, assertFields} from '../support/assertions.js';
import {
  createProcessingSop,
  createReadySop,
  createSop,
  createUser,
  fetchSop,
  saveSteps,
  uploadVideo,
} from '../support/factories.js';
import {createScriptedVideo, STEP_TITLES} from '../support/standInAnalysis.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

const mockAnalysis = (context, ...mockArguments) => context.mock.method(server.dependencies.analysis, ...mockArguments);

async function regenerate(user, sop) {
  await user.api.post(`/sops/${sop.id}/regenerate`).expect(202);
  await server.drainJobs();
  return fetchSop(user, sop);
}

test('is processing once the last byte arrives', async () => {
  const user = await createUser(server);

  const sop = await createProcessingSop(user);

  assertFields(await fetchSop(user, sop), {status: 'processing', phase: 'queued', progress: 0});
  await server.drainJobs();
});

test('becomes a ready AI draft with the generated steps and captions', async () => {
  const sop = await createReadySop(server, await createUser(server));

  assertFields(sop, {status: 'ready', phase: null, revision: 1, reviewedAt: null, narrationStatus: 'understood'});
  assert.deepEqual(
    sop.steps.map(({title}) => title),
    STEP_TITLES,
  );
  assert.deepEqual(sop.captions, [{startSec: 0, endSec: 2.5, text: 'first close the valve'}]);
});

test('gives the analyzer the title, description and sorted markers', async (context) => {
  const generateSop = mockAnalysis(context, 'generateSop');

  await createReadySop(server, await createUser(server), {title: 'Title', description: 'Text', markerSecs: [12, 4.5]});

  const [{title, description, recording}] = generateSop.mock.calls[0].arguments;
  assert.deepEqual([title, description, recording.markerSecs], ['Title', 'Text', [4.5, 12]]);
});

test('fails with a message for the user when no steps can be built', async () => {
  const video = createScriptedVideo({analysisError: 'generation_failed'});

  const sop = await createReadySop(server, await createUser(server), {video});

  assertFields(sop, {status: 'failed', errorMessage: "Couldn't build steps from this video", canRetry: true});
});

test('lets the author write the steps when none could be built', async () => {
  const user = await createUser(server);
  const sop = await createReadySop(server, user, {video: createScriptedVideo({analysisError: 'generation_failed'})});

  assertFields(await saveSteps(user, sop, [{title: 'Step'}]), {status: 'ready', errorCode: null, revision: 1});
});

test('rejects the upload of a refused video and names the cause', async () => {
  const user = await createUser(server);
  const sop = await createProcessingSop(user, {video: createScriptedVideo({ingestionError: 'video_too_short'})});

  await server.drainJobs();

  assertFields((await user.api.get(`/uploads/${sop.upload.id}`)).body, {
    status: 'rejected',
    errorCode: 'video_too_short',
  });
  assertFields(await fetchSop(user, sop), {status: 'failed', errorCode: 'video_too_short', canRetry: false});
});

test('accepts another video after a refused one', async () => {
  const user = await createUser(server);
  const sop = await createReadySop(server, user, {video: createScriptedVideo({ingestionError: 'not_a_video'})});

  await uploadVideo(user.api, {parentId: sop.id});
  await server.drainJobs();

  assertFields(await fetchSop(user, sop), {status: 'ready', errorCode: null});
});

test('regeneration replaces the steps without converting the video again', async (context) => {
  const user = await createUser(server);
  const sop = await saveSteps(user, await createReadySop(server, user), [{title: 'Edited'}]);
  const ingestVideo = mockAnalysis(context, 'ingestVideo');

  assertFields(await regenerate(user, sop), {status: 'ready', revision: 3, stepCount: 4});
  assert.equal(ingestVideo.mock.callCount(), 0);
});

test('a failed regeneration keeps the current steps', async (context) => {
  const user = await createUser(server);
  const sop = await createReadySop(server, user);
  mockAnalysis(context, 'generateSop', () => Promise.reject(new AnalysisError('generation_failed', 'no steps')));

  assertFields(await regenerate(user, sop), {status: 'failed', revision: 1, steps: sop.steps});
});

test('a repeated request regenerates once', async () => {
  const user = await createUser(server);
  const sop = await createReadySop(server, user);
  await user.api.post(`/sops/${sop.id}/regenerate`).expect(202);

  assert.equal((await regenerate(user, sop)).revision, 2);
});

test('stores a transcript that was unavailable at ingestion', async (context) => {
  const user = await createUser(server);
  const transcript = [{startSec: 1, endSec: 2, text: 'late transcript'}];
  mockAnalysis(context, 'needsTranscript', (recording) => recording.transcript[0].text !== transcript[0].text);
  const transcribe = mockAnalysis(context, 'transcribeRecording', async ({recording}) => ({...recording, transcript}));

  const sop = await regenerate(user, await createReadySop(server, user));

  assert.deepEqual(sop.captions, transcript);
  assert.equal(transcribe.mock.callCount(), 1);
});

test('refuses to regenerate an SOP without a video', async () => {
  const user = await createUser(server);
  const sop = await createSop(user);

  assertError(await user.api.post(`/sops/${sop.id}/regenerate`), 409, 'video_missing');
});

test('limits regenerations per hour', async () => {
  const user = await createUser(server);
  const sop = await createReadySop(server, user);
  for (let count = 0; count < RATE_LIMITS.reprocessingPerWorkspace.points; count++) {
    await user.api.post(`/sops/${sop.id}/regenerate`).expect(202);
  }

  assertError(await user.api.post(`/sops/${sop.id}/regenerate`), 429, 'rate_limited');
});
