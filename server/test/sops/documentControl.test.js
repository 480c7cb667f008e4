import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assertError, assertFields, fetchStatus} from '../support/assertions.js';
import {
  createAssessedSop,
  createReadySop,
  createScoredAttempt,
  createSop,
  createUser,
  fetchAttempt,
  fetchSop,
  reviewSop,
} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

const updateSop = (user, sop, body) => user.api.patch(`/sops/${sop.id}`).send(body);
const archiveSop = (user, sop) => user.api.post(`/sops/${sop.id}/archive`).expect(200);

test("a new SOP gets a number that is neither a deleted SOP's nor one that a member typed", async () => {
  const user = await createUser(server);
  await updateSop(user, await createSop(user), {documentNumber: 'SOP-003'}).expect(200);
  await user.api.delete(`/sops/${(await createSop(user)).id}`).expect(204);

  assertFields(await createSop(user), {documentNumber: 'SOP-004'});
});

test("another SOP's document number is refused", async () => {
  const user = await createUser(server);
  await createSop(user);

  assertError(
    await updateSop(user, await createSop(user), {documentNumber: ' SOP-001'}),
    409,
    'document_number_in_use',
  );
});

test('a document number and a next-review date leave the SOP published, and can be searched', async () => {
  const user = await createUser(server);
  const sop = await reviewSop(user, await createReadySop(server, user));

  const {body} = await updateSop(user, sop, {documentNumber: 'WI-7', nextReviewOn: '2030-01-01'}).expect(200);

  assertFields(body, {documentNumber: 'WI-7', nextReviewOn: '2030-01-01', revision: 1, publishingState: 'published'});
  assert.equal((await user.api.get('/sops').query({q: 'wi-7 valve'})).body.items.length, 1);
});

test('a date that does not exist is refused', async () => {
  const user = await createUser(server);

  assertError(await updateSop(user, await createSop(user), {nextReviewOn: '2030-02-31'}), 400, 'invalid_request');
});

test('archiving ends the link and the invites, and keeps the results', async () => {
  const {manager, sop, assessment} = await createAssessedSop(server);
  const attempt = await createScoredAttempt(server, assessment);
  const {url} = (await manager.api.post(`/sops/${sop.id}/share`)).body;

  await archiveSop(manager, sop);

  assert.deepEqual([await fetchStatus(url), await fetchStatus(assessment.inviteUrl)], [404, 404]);
  assertFields(await fetchAttempt(manager, attempt), {score: 100});
});

test('an archived SOP cannot be changed, shared or assessed until it is unarchived', async () => {
  const {manager, sop, assessment} = await createAssessedSop(server);
  const {api} = manager;
  await archiveSop(manager, sop);

  for (const request of [
    updateSop(manager, sop, {title: 'Other title'}),
    ...['review', 'regenerate', 'share', 'revisions/1/restore'].map((action) => api.post(`/sops/${sop.id}/${action}`)),
    api.post('/assessments').send({sopId: sop.id, traineeName: 'Trainee 01'}),
    api.post(`/assessments/${assessment.id}/invite`),
  ]) {
    assertError(await request, 409, 'sop_archived');
  }
  await api.delete(`/sops/${sop.id}/archive`).expect(200);
  await api.post(`/sops/${sop.id}/share`).expect(200);
});

test('an SOP says when it has a confirmed result', async () => {
  const {manager, sop, assessment} = await createAssessedSop(server);
  const attempt = await createScoredAttempt(server, assessment);
  assertFields(await fetchSop(manager, sop), {hasConfirmedResults: false});

  await manager.api.post(`/attempts/${attempt.id}/confirm`).expect(200);

  assertFields(await fetchSop(manager, sop), {hasConfirmedResults: true});
});

test("an invite and a result use their revision's video, whichever video the SOP has", async () => {
  const {manager, sop, assessment} = await createAssessedSop(server);
  const {videoAssetId: otherVideoId} = await createReadySop(server, manager);
  await server.knex('sops').where({id: sop.id}).update({videoId: otherVideoId});

  const {referenceVideoUrl} = await createScoredAttempt(server, assessment);
  const {videoUrl} = (await server.request().get(`/invites/${assessment.inviteToken}`)).body;

  assert.ok([referenceVideoUrl, videoUrl].every((url) => url.includes(sop.videoAssetId)));
});
