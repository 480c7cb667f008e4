import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';
import {assertError, assertFields, fetchAllPages, fetchStatus} from '../support/assertions.js';
import {createAssessment, createScoredAttempt, createTrainee} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';
import {assignSop, createTrainingSetup, fetchItems, fetchQualification, postObservation} from '../support/training.js';

const server = useTestServer();
let manager;
let sop;
let trainee;

beforeEach(async () => {
  ({manager, sop, trainee} = await createTrainingSetup(server, {name: 'José Alpha', externalId: 'E-1'}));
});

const listNames = async (query) => (await fetchItems(manager, '/trainees', query)).map(({name}) => name);
const patchTrainee = (fields) => manager.api.patch(`/trainees/${trainee.id}`).send(fields);
const fetchStatuses = (urls) => Promise.all(urls.map((url) => fetchStatus(url)));

test('pages through namesakes in name order', async () => {
  await Promise.all(['Zoe', 'Émile', 'Zoe'].map((name) => createTrainee(manager, {name})));

  const pages = await fetchAllPages(manager.api, '/trainees', {limit: 1});

  assert.deepEqual(
    pages.map(({items}) => items[0].name),
    ['Émile', 'José Alpha', 'Zoe', 'Zoe'],
  );
});

for (const searchText of ['alpha JOSE', 'e-1']) {
  test(`finds a person by "${searchText}"`, async () => {
    await createTrainee(manager);

    assert.deepEqual(await listNames({q: searchText}), ['José Alpha']);
  });
}

test('refuses an external id that another person has', async () => {
  assertError(await manager.api.post('/trainees').send({name: 'Bob', externalId: 'e-1'}), 409, 'external_id_in_use');
});

test('a typed name finds its person despite case and accents', async () => {
  assertFields(await createAssessment(server, manager, sop, {traineeName: 'jose alpha'}), {traineeId: trainee.id});
});

test('a typed name that two people have is refused', async () => {
  await createTrainee(manager, {name: trainee.name});

  const response = await manager.api.post('/assessments').send({sopId: sop.id, traineeName: trainee.name});

  assertError(response, 409, 'trainee_name_ambiguous');
});

test('a new name reaches the assessments', async () => {
  await assignSop(manager, trainee, sop);

  await patchTrainee({name: 'José Beta'}).expect(200);

  assertFields((await fetchItems(manager, '/assessments'))[0], {traineeName: 'José Beta'});
});

for (const [description, endLink] of Object.entries({
  revoking: () => manager.api.delete(`/trainees/${trainee.id}/link`).expect(204),
  replacing: () => manager.api.post(`/trainees/${trainee.id}/link`).expect(200),
  deactivating: () => patchTrainee({isActive: false}).expect(200),
})) {
  test(`${description} ends the personal link, and the invite and video that it led to`, async () => {
    const {inviteUrl, inviteToken} = await assignSop(manager, trainee, sop);
    const urls = [trainee.url, inviteUrl, (await server.request().get(`/invites/${inviteToken}`)).body.videoUrl];
    assert.deepEqual(await fetchStatuses(urls), [200, 200, 200]);

    await endLink();

    assert.deepEqual(await fetchStatuses(urls), [404, 404, 404]);
  });
}

test('a reactivated person gets a new link and keeps their qualification', async () => {
  await postObservation(await assignSop(manager, trainee, sop, {method: 'observed'}));
  await patchTrainee({isActive: false}).expect(200);
  assert.deepEqual([await listNames(), await listNames({isActive: false})], [[], [trainee.name]]);

  const {body} = await patchTrainee({isActive: true}).expect(200);

  assert.deepEqual(await fetchStatuses([trainee.url, body.url]), [404, 200]);
  assert.equal(body.qualifiedCount, 1);
});

test('merging keeps the results, groups and details of both', async () => {
  const source = await createTrainee(manager, {email: 'j@example.com', externalId: 'E-2', groups: ['Days']});
  await assignSop(manager, trainee, sop);
  await postObservation(await assignSop(manager, source, sop, {method: 'observed'}));

  const {body} = await manager.api.post(`/trainees/${trainee.id}/merge`).send({sourceId: source.id}).expect(200);

  assertFields(body, {
    email: 'j@example.com',
    externalId: 'E-1',
    groups: ['Days'],
    assignedCount: 1,
    qualifiedCount: 1,
  });
  assert.deepEqual(await listNames(), [trainee.name]);
});

test("cannot merge in another workspace's trainee", async () => {
  const {trainee: stranger} = await createTrainingSetup(server);

  assertError(await manager.api.post(`/trainees/${trainee.id}/merge`).send({sourceId: stranger.id}), 404, 'not_found');
});

test('moving an assessment moves its status, and ends its invite link', async () => {
  const other = await createTrainee(manager);
  const assessment = await assignSop(manager, trainee, sop, {method: 'observed'});
  await postObservation(assessment);

  await manager.api.patch(`/assessments/${assessment.id}`).send({traineeId: other.id}).expect(200);

  assert.equal(await fetchQualification(manager, trainee, sop), undefined);
  assertFields(await fetchQualification(manager, other, sop), {status: 'qualified'});
  assert.equal(await fetchStatus(assessment.inviteUrl), 404);
});

test("erasing deletes the person's results and videos", async () => {
  const {videoAssetId} = await createScoredAttempt(server, await assignSop(manager, trainee, sop));

  await manager.api.delete(`/trainees/${trainee.id}`).expect(204);
  await server.drainJobs();

  assert.deepEqual(await fetchItems(manager, '/assessments'), []);
  assert.deepEqual(
    (await server.listFiles()).filter((key) => key.includes(videoAssetId)),
    [],
  );
});

test('on the free plan, creating is refused and erasing works', async () => {
  await server.knex('workspaces').where({id: manager.id}).update({plan: 'free'});

  for (const [path, body] of Object.entries({
    '/trainees': {name: 'Bob'},
    '/trainee-groups': {name: 'Days'},
    '/trainee-imports': {items: [{name: 'Bob'}]},
    '/link-mails': {traineeIds: [trainee.id]},
    '/assignments': {sopIds: [sop.id], traineeIds: [trainee.id]},
  })) {
    assertError(await manager.api.post(path).send(body), 402, 'pro_plan_required');
  }
  await manager.api.delete(`/trainees/${trainee.id}`).expect(204);
});
