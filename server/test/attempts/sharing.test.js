import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';
import {findSharedResult} from '../../src/features/assessments/attempts/sharedResult.js';
import {assertError, assertFields, fetchStatus, getLinkToken} from '../support/assertions.js';
import {createAssessedSop, createAttempt, createScoredAttempt} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();
let manager;
let assessment;
let attempt;

beforeEach(async () => {
  ({manager, assessment} = await createAssessedSop(server));
  attempt = await createScoredAttempt(server, assessment);
});

const shareResult = async (body) =>
  (await manager.api.post(`/attempts/${attempt.id}/share`).send(body).expect(200)).body.url;
const openLink = (url) => findSharedResult(server.dependencies, getLinkToken(url));

test('shows the result without any media by default', async () => {
  const result = await openLink(await shareResult());

  assertFields(result, {traineeName: 'Trainee 07', score: 100, reviewedAt: null, includeMedia: false});
  assert.ok(!JSON.stringify(result).includes('/media/'));
});

test("reveals neither the manager's e-mail nor the invite", async () => {
  const text = JSON.stringify(await openLink(await shareResult({includeMedia: true})));

  assert.ok(!text.includes(manager.email) && !text.includes(assessment.inviteToken));
});

test('serves both videos when the manager includes them', async () => {
  const {videoUrl, referenceVideoUrl} = await openLink(await shareResult({includeMedia: true}));

  assert.deepEqual([await fetchStatus(videoUrl), await fetchStatus(referenceVideoUrl)], [200, 200]);
});

test('excluding the media keeps the link and ends the media URLs', async () => {
  const url = await shareResult({includeMedia: true});
  const {videoUrl} = await openLink(url);

  assert.equal(await shareResult({includeMedia: false}), url);
  assert.equal(await fetchStatus(videoUrl), 404);
});

test('revoking ends the link and its media URLs', async () => {
  const url = await shareResult({includeMedia: true});
  const {videoUrl} = await openLink(url);

  await manager.api.delete(`/attempts/${attempt.id}/share`).expect(204);

  assert.equal(await openLink(url), null);
  assert.equal(await fetchStatus(videoUrl), 404);
});

test('sharing counts as stopped from revoking until the next link', async () => {
  const isSharingStopped = async () => (await manager.api.get(`/attempts/${attempt.id}`)).body.isSharingStopped;
  assert.equal(await isSharingStopped(), false);

  await manager.api.delete(`/attempts/${attempt.id}/share`).expect(204);
  assert.equal(await isSharingStopped(), true);

  await shareResult();
  assert.equal(await isSharingStopped(), false);
});

test('a link made after revoking starts without media', async () => {
  await shareResult({includeMedia: true});
  await manager.api.delete(`/attempts/${attempt.id}/share`).expect(204);

  assert.equal((await openLink(await shareResult())).includeMedia, false);
});

test('rotating replaces the link and keeps the choice of media', async () => {
  const url = await shareResult({includeMedia: true});

  const {body} = await manager.api.post(`/attempts/${attempt.id}/share/rotate`).expect(200);

  assert.equal(await openLink(url), null);
  assert.equal((await openLink(body.url)).includeMedia, true);
});

test('refuses to share an attempt without a score', async () => {
  const {id} = await createAttempt(server, assessment);

  assertError(await manager.api.post(`/attempts/${id}/share`), 409, 'attempt_not_scored');
});
