import assert from 'node:assert/strict';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {test} from 'node:test';
import {OutageError} from '../../src/analysis/OutageError.js';
import {MAX_ATTEMPTS_FOR_UNEXPECTED_ERROR} from '../../src/features/videos/processing/processingJob.js';
import {runGenerationJob} from '../../src/features/sops/generationJob.js';
import {assertFields} from '../support/assertions.js';
import {createProcessingSop, createUser, fetchSop} from '../support/factories.js';
import {skipJobDelays} from '../support/jobs.js';
import {createStandInAnalysis} from '../support/standInAnalysis.js';
import {useTestServer} from '../support/testServer.js';
import {waitUntil} from '../support/waitUntil.js';

const server = useTestServer();
const standIn = createStandInAnalysis();

const mockAnalysis = (context, ...mockArguments) => context.mock.method(server.dependencies.analysis, ...mockArguments);

async function createQueuedSop() {
  const user = await createUser(server, {plan: 'pro'});
  return {user, sop: await createProcessingSop(user)};
}

async function runAttempts(count) {
  for (let number = 1; number <= count; number++) {
    await skipJobDelays(server.knex);
    await server.drainJobs({allowsFailures: true});
  }
}

test('shows the phase and progress of a running job', async (context) => {
  const {user, sop} = await createQueuedSop();
  let runningSop;
  mockAnalysis(context, 'ingestVideo', async (request) => {
    request.onProgress(0.5);
    await waitUntil(async () => (runningSop = await fetchSop(user, sop)).progress > 0.1);
    return standIn.ingestVideo(request);
  });

  await server.drainJobs();

  assertFields(runningSop, {status: 'processing', phase: 'converting', progress: 0.41});
});

test('retries after an error without converting the video again', async (context) => {
  const {user, sop} = await createQueuedSop();
  const ingestVideo = mockAnalysis(context, 'ingestVideo');
  mockAnalysis(context, 'generateSop', () => Promise.reject(new Error('thread exited')), {times: 1});

  await runAttempts(2);

  assertFields(await fetchSop(user, sop), {status: 'ready', revision: 1});
  assert.equal(ingestVideo.mock.callCount(), 1);
});

test('fails with Retry when the error persists, and Retry uses the received bytes', async (context) => {
  const {user, sop} = await createQueuedSop();
  const times = MAX_ATTEMPTS_FOR_UNEXPECTED_ERROR;
  mockAnalysis(context, 'ingestVideo', () => Promise.reject(new Error('ffmpeg is missing')), {times});
  await runAttempts(times);
  assertFields(await fetchSop(user, sop), {status: 'failed', errorCode: 'processing_failed', canRetry: true});

  await user.api.post(`/sops/${sop.id}/regenerate`).expect(202);
  await server.drainJobs();

  assert.equal((await fetchSop(user, sop)).status, 'ready');
});

test("outlasts a model server's outage", async (context) => {
  const {user, sop} = await createQueuedSop();
  const times = MAX_ATTEMPTS_FOR_UNEXPECTED_ERROR + 1;
  mockAnalysis(context, 'generateSop', () => Promise.reject(new OutageError('model is loading')), {times});

  await runAttempts(times + 1);

  assert.equal((await fetchSop(user, sop)).status, 'ready');
});

test('creates one revision when the same job runs twice at once', async () => {
  const {user, sop} = await createQueuedSop();
  const payload = await server.knex('sops').where({id: sop.id}).first('id', 'runId');
  const helpers = {job: {attempts: 1, max_attempts: 8}, abortSignal: new AbortController().signal};

  await Promise.all([1, 2].map(() => runGenerationJob(server.dependencies, payload, helpers)));
  await server.drainJobs();

  assertFields(await fetchSop(user, sop), {status: 'ready', revision: 1, stepCount: 4});
});

test('aborts the analysis and removes its temporary files when the SOP is deleted', async (context) => {
  const {user, sop} = await createQueuedSop();
  const ingestVideo = mockAnalysis(context, 'ingestVideo', async ({signal}) => {
    await Promise.all([once(signal, 'abort'), user.api.delete(`/sops/${sop.id}`)]);
    signal.throwIfAborted();
  });

  await server.drainJobs();

  assert.equal(existsSync(ingestVideo.mock.calls[0].arguments[0].inputPath), false);
});
