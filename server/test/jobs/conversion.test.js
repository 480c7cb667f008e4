import assert from 'node:assert/strict';
import {test} from 'node:test';
import {AnalysisError} from '../../src/base/AnalysisError.js';
import {sweepExpiredData} from '../../src/worker/sweeper.js';
import {assertError, assertFields} from '../support/assertions.js';
import {getRequestPath} from '../support/deployment.js';
import {
  createAssessment,
  createProcessingSop,
  createScoredAttempt,
  createUpload,
  createUser,
  fetchSop,
} from '../support/factories.js';
import {skipJobDelays} from '../support/jobs.js';
import {createScriptedVideo} from '../support/standInAnalysis.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();
const VIDEO = createScriptedVideo({needsEncoding: true});

const requestVideo = (sop) => server.request().get(getRequestPath(sop.videoUrl)).responseType('blob');

/** A ready SOP whose first conversion has failed with `error`. */
async function createUnconvertedSop(context, error = new Error('ffmpeg was killed')) {
  context.mock.method(server.dependencies.analysis, 'convertVideo', () => Promise.reject(error), {times: 1});
  const user = await createUser(server, {plan: 'pro'});
  context.after(() => user.api.delete('/me'));
  const {id, upload} = await createProcessingSop(user, {video: VIDEO});
  await server.drainJobs({allowsFailures: true});
  const fetchUpload = async () => (await user.api.get(`/uploads/${upload.id}`)).body;
  return {user, sop: await fetchSop(user, {id}), fetchUpload};
}

async function retryJobs() {
  await skipJobDelays(server.knex);
  await server.drainJobs();
}

test('an SOP is ready before its video is converted', async (context) => {
  const {sop} = await createUnconvertedSop(context);

  assertFields(sop, {status: 'ready', stepCount: 4});
  await server.request().get(getRequestPath(sop.steps[0].imageUrl)).expect(200);
});

test('the upload is stored only when the video is converted', async (context) => {
  const {fetchUpload} = await createUnconvertedSop(context);
  assert.equal((await fetchUpload()).status, 'received');

  await retryJobs();

  assert.equal((await fetchUpload()).status, 'stored');
});

test('the video URL answers 409 until the video is converted', async (context) => {
  const {sop} = await createUnconvertedSop(context);
  assertError(await server.request().get(getRequestPath(sop.videoUrl)), 409, 'video_converting');

  await retryJobs();

  assert.deepEqual((await requestVideo(sop).expect(200)).body, VIDEO);
});

test('the uploaded bytes are deleted after the conversion', async (context) => {
  const {sop} = await createUnconvertedSop(context);

  await retryJobs();

  const chunkKeys = (await server.listFiles()).filter((key) => key.includes(`${sop.videoAssetId}/chunks`));
  assert.deepEqual(chunkKeys, []);
});

test('an attempt is scored against a video that is not converted yet', async (context) => {
  const {user, sop} = await createUnconvertedSop(context);

  const attempt = await createScoredAttempt(server, await createAssessment(server, user, sop));

  assert.equal(attempt.status, 'scored');
});

test('a video that cannot be converted is rejected, so that the phone keeps its copy', async (context) => {
  const {sop, fetchUpload} = await createUnconvertedSop(context, new AnalysisError('not_a_video', 'damaged frame'));

  assertFields(await fetchUpload(), {status: 'rejected', errorCode: 'not_a_video'});
  await requestVideo(sop).expect(404);
});

test('a regeneration repeats a conversion that has used all its attempts', async (context) => {
  const {user, sop, fetchUpload} = await createUnconvertedSop(context);
  await server.knex.raw('update graphile_worker._private_jobs set attempts = max_attempts where key = ?', [
    sop.videoAssetId,
  ]);
  await sweepExpiredData(server.dependencies);
  assertFields(await fetchUpload(), {status: 'rejected', errorCode: 'processing_failed'});

  await user.api.post(`/sops/${sop.id}/regenerate`).expect(202);
  await server.drainJobs();

  assert.deepEqual((await requestVideo(sop).expect(200)).body, VIDEO);
});

test('a new upload repeats a failed conversion with the stored bytes', async (context) => {
  const {user, sop} = await createUnconvertedSop(context, new AnalysisError('not_a_video', 'damaged frame'));

  const upload = await createUpload(user.api, {parentId: sop.id, sizeBytes: VIDEO.length});
  await server.drainJobs();

  assert.equal((await user.api.get(`/uploads/${upload.id}`)).body.status, 'stored');
  assert.deepEqual((await requestVideo(sop).expect(200)).body, VIDEO);
});
