import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {findSharedSop} from '../../src/features/sops/sharedSop.js';
import {expireAbandonedUploads} from '../../src/features/videos/uploads/uploads.js';
import {
  createAssessedSop,
  createReadySop,
  createScoredAttempt,
  createUser,
  fetchAttempt,
  fetchSop,
  reviewSop,
  saveSteps,
  sendChunk,
} from '../support/factories.js';
import {createScriptedVideo} from '../support/standInAnalysis.js';
import {useTestServer} from '../support/testServer.js';

const NEW_VIDEO = Buffer.from('the new video');

const server = useTestServer();
const downloadText = async (url) => (await fetch(url)).text();
const fetchUpload = async (user, {id}) => (await user.api.get(`/uploads/${id}`).expect(200)).body;

async function createReplacement(user, sop, {video = NEW_VIDEO, markerSecs} = {}) {
  const body = {id: randomUUID(), sizeBytes: video.length, markerSecs};
  return (await user.api.post(`/sops/${sop.id}/replacements`).send(body).expect(201)).body;
}

async function sendReplacement(user, sop, {video = NEW_VIDEO, markerSecs} = {}) {
  const upload = await createReplacement(user, sop, {video, markerSecs});
  await sendChunk(user.api, upload, {offset: 0, body: video}).expect(200);
  return upload;
}

async function replaceVideo(user, sop, options) {
  const upload = await sendReplacement(user, sop, options);
  await server.drainJobs();
  return {upload: await fetchUpload(user, upload), sop: await fetchSop(user, sop)};
}

async function createFixture() {
  const user = await createUser(server);
  return {user, sop: await createReadySop(server, user)};
}

test('the steps keep their words, and get clips of the new video', async () => {
  const {user, sop} = await createFixture();
  const replaced = await replaceVideo(user, sop, {markerSecs: [1, 2, 4, 8]});
  const getWords = ({id, title, detail, caution}) => ({id, title, detail, caution});
  assert.deepEqual(replaced.sop.steps.map(getWords), sop.steps.map(getWords));
  assert.deepEqual(
    replaced.sop.steps.map(({startSec}) => startSec),
    [1, 2, 4, 8],
  );
  assert.equal(await downloadText(replaced.sop.videoUrl), 'the new video');
  assert.deepEqual([replaced.upload.status, replaced.sop.latest.source], ['stored', 'replaced']);
});

test('the link shows the old video until the new revision is published', async () => {
  const {user, sop} = await createFixture();
  await reviewSop(user, sop);
  await user.api.post(`/sops/${sop.id}/share`).expect(200);
  const {shareToken} = await fetchSop(user, sop);
  const downloadShared = async () => downloadText((await findSharedSop(server.dependencies, shareToken)).videoUrl);
  await replaceVideo(user, sop);
  assert.equal(await downloadShared(), await downloadText(sop.videoUrl));
  await reviewSop(user, sop);
  assert.equal(await downloadShared(), 'the new video');
});

test('an earlier result keeps the video that it was scored against', async () => {
  const {manager, sop, assessment} = await createAssessedSop(server);
  const attempt = await createScoredAttempt(server, assessment);
  await replaceVideo(manager, sop);
  await reviewSop(manager, sop);
  const {referenceVideoUrl} = await fetchAttempt(manager, attempt);
  assert.equal(await downloadText(referenceVideoUrl), createScriptedVideo().toString());
});

test('a restored revision brings back its video, also for a regeneration', async () => {
  const {user, sop} = await createFixture();
  await replaceVideo(user, sop);
  await user.api.post(`/sops/${sop.id}/revisions/1/restore`).send({baseRevision: 2}).expect(200);
  await user.api.post(`/sops/${sop.id}/regenerate`).expect(202);
  await server.drainJobs();
  const {videoAssetId, latest} = await fetchSop(user, sop);
  assert.deepEqual([videoAssetId, latest.source], [sop.videoAssetId, 'generated']);
});

test('a refused video leaves the SOP as it was', async () => {
  const {user, sop} = await createFixture();
  const replaced = await replaceVideo(user, sop, {video: createScriptedVideo({ingestionError: 'not_a_video'})});
  assert.deepEqual([replaced.upload.status, replaced.upload.errorCode], ['rejected', 'not_a_video']);
  assert.deepEqual({...replaced.sop, updatedAt: sop.updatedAt}, sop);
});

test('a refused video does not cancel the replacement that was waiting before it', async () => {
  const {user, sop} = await createFixture();
  await sendReplacement(user, sop);
  await sendReplacement(user, sop, {video: createScriptedVideo({ingestionError: 'not_a_video'})});
  await server.drainJobs();
  assert.equal(await downloadText((await fetchSop(user, sop)).videoUrl), NEW_VIDEO.toString());
});

test('a refused video does not cancel the outline that was waiting before it', async () => {
  const {user, sop} = await createFixture();
  await user.api.post(`/sops/${sop.id}/outline`).send({outline: '1. Lift\n2. Swap'}).expect(202);
  await sendReplacement(user, sop, {video: createScriptedVideo({ingestionError: 'not_a_video'})});
  await server.drainJobs();
  const titles = (await fetchSop(user, sop)).steps.map(({title}) => title);
  assert.deepEqual(titles, ['Lift', 'Swap']);
});

test('when the alignment fails, the new video is kept and every step is flagged without a clip', async () => {
  const {user, sop} = await createFixture();
  const replaced = await replaceVideo(user, sop, {video: createScriptedVideo({analysisError: 'generation_failed'})});
  assert.equal(replaced.sop.status, 'ready');
  assert.notEqual(replaced.sop.videoAssetId, sop.videoAssetId);
  assert.deepEqual(
    replaced.sop.steps.map((step) => [step.startSec, step.needsReview]),
    Array(4).fill([null, true]),
  );
});

test('an edit that is saved during the upload is in the new revision', async () => {
  const {user, sop} = await createFixture();
  const upload = await createReplacement(user, sop);
  await saveSteps(user, sop, [{title: 'Edited meanwhile'}]);
  await sendChunk(user.api, upload, {offset: 0, body: NEW_VIDEO}).expect(200);
  await server.drainJobs();
  const {revision, steps} = await fetchSop(user, sop);
  assert.deepEqual([revision, steps[0].title], [3, 'Edited meanwhile']);
});

test('an unfinished replacement can be deleted, and a stored one cannot', async () => {
  const {user, sop} = await createFixture();
  await user.api.delete(`/uploads/${(await createReplacement(user, sop)).id}`).expect(204);
  await user.api.delete(`/uploads/${(await replaceVideo(user, sop)).upload.id}`).expect(409);
});

test('an abandoned replacement expires without its SOP', async () => {
  const {user, sop} = await createFixture();
  const upload = await createReplacement(user, sop);
  await server
    .knex('uploads')
    .where({sopId: sop.id})
    .update({updatedAt: new Date(0)});
  await expireAbandonedUploads(server.knex);
  await user.api.get(`/uploads/${upload.id}`).expect(404);
  assert.deepEqual(await fetchSop(user, sop), sop);
});

test('deleting the SOP deletes the files of both videos', async () => {
  const {user, sop} = await createFixture();
  const videoIds = [sop.videoAssetId, (await replaceVideo(user, sop)).sop.videoAssetId];
  await user.api.delete(`/sops/${sop.id}`).expect(204);
  await server.drainJobs();
  assert.deepEqual(
    (await server.listFiles()).filter((key) => videoIds.some((id) => key.includes(id))),
    [],
  );
});
