import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {assertFields, fetchAllPages} from '../support/assertions.js';
import {
  createAssessedSop,
  createAssessment,
  createAttempt,
  createReadySop,
  createScoredAttempt,
  saveSteps,
} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

const fetchList = async (manager, query) => (await manager.api.get('/assessments').query(query).expect(200)).body;
const getIds = (items) => items.map(({id}) => id);

test("keeps one SOP's assessments adjacent across pages", async () => {
  const {manager, sop: olderSop, assessment: first} = await createAssessedSop(server);
  const newerSop = await createReadySop(server, manager);
  const second = await createAssessment(server, manager, newerSop);
  const third = await createAssessment(server, manager, olderSop);

  const pages = await fetchAllPages(manager.api, '/assessments', {limit: 2});

  assert.deepEqual(
    pages.map(({items}) => getIds(items)),
    [[second.id, third.id], [first.id]],
  );
  assert.deepEqual(
    pages.map(({groups}) => groups.map(({sopId}) => sopId)),
    [[newerSop.id, olderSop.id], [olderSop.id]],
  );
});

test('shows the newest attempt with its outcome', async () => {
  const {manager, assessment} = await createAssessedSop(server);
  await createScoredAttempt(server, assessment, {verdicts: ['done', 'done', 'partly', 'missed']});
  await createScoredAttempt(server, assessment);

  const [{attempt}] = (await fetchList(manager)).items;

  assertFields(attempt, {number: 2, score: 100, passed: true});
});

test('shows no attempt before the first', async () => {
  const {manager} = await createAssessedSop(server);

  assert.equal((await fetchList(manager)).items[0].attempt, null);
});

test('shows an unfinished upload when it is the only attempt', async () => {
  const {manager, assessment} = await createAssessedSop(server);
  const {id} = await createAttempt(server, assessment);

  assertFields((await fetchList(manager)).items[0].attempt, {id, status: 'uploading'});
});

for (const [description, columns] of [
  ['an unfinished upload', {status: 'uploading'}],
  ['an expired upload', {status: 'failed', errorCode: 'upload_expired'}],
]) {
  test(`${description} does not hide an earlier result`, async () => {
    const {manager, assessment} = await createAssessedSop(server);
    const scoredAttempt = await createScoredAttempt(server, assessment);
    const {id} = await createAttempt(server, assessment);
    await server.knex('attempts').where({id}).update(columns);

    assert.equal((await fetchList(manager)).items[0].attempt.id, scoredAttempt.id);
  });
}

test('shows a retake without a score in the filtered list, since it is the attempt to review', async () => {
  const {manager, assessment} = await createAssessedSop(server);
  await createScoredAttempt(server, assessment);
  const darkRetake = await createScoredAttempt(server, assessment, {analysisError: 'video_too_dark'});

  assert.equal((await fetchList(manager, {toReview: true})).items[0].attempt.id, darkRetake.id);
});

test('pages through the assessments to review', async () => {
  const {manager, sop, assessment: first} = await createAssessedSop(server);
  await createAssessment(server, manager, sop);
  const third = await createAssessment(server, manager, sop);
  await createScoredAttempt(server, first);
  await createScoredAttempt(server, third);

  const pages = await fetchAllPages(manager.api, '/assessments', {toReview: true, limit: 1});

  assert.deepEqual(
    pages.map(({items}) => getIds(items)),
    [[third.id], [first.id]],
  );
});

test("an empty page has the account's count to review", async () => {
  const {manager, assessment} = await createAssessedSop(server);
  await createScoredAttempt(server, assessment);

  const page = await fetchList(manager, {sopId: (await createReadySop(server, manager)).id});

  assertFields(page, {items: [], groups: [], toReviewCount: 1});
});

test('filters and counts the assessments that have an unconfirmed result', async () => {
  const {manager, sop, assessment: confirmed} = await createAssessedSop(server);
  const unconfirmed = await createAssessment(server, manager, sop);
  await createAssessment(server, manager, sop);
  await manager.api.post(`/attempts/${(await createScoredAttempt(server, confirmed)).id}/confirm`).expect(200);
  await createScoredAttempt(server, unconfirmed);
  await createScoredAttempt(server, unconfirmed);

  const {items, groups, toReviewCount} = await fetchList(manager, {toReview: true});

  assert.deepEqual(getIds(items), [unconfirmed.id]);
  assert.equal(toReviewCount, 1);
  assertFields(groups[0], {assessmentCount: 3, passedCount: 1, toReviewCount: 1, mostMissedStep: null});
});

test('the count to review stops at 100', async () => {
  const {manager, sop, assessment} = await createAssessedSop(server);
  const trainees = Array.from({length: 100}, (_value, index) => ({traineeName: `Trainee ${index}`}));
  const {body} = await manager.api.post('/assessment-batches').send({sopId: sop.id, trainees}).expect(201);
  const columns = {workspaceId: manager.id, sopId: sop.id, revision: sop.revision, number: 1, status: 'scored'};
  const createRow = ({id, inviteToken}) => ({...columns, id: randomUUID(), assessmentId: id, inviteToken});
  await server.knex('attempts').insert([assessment, ...body.items].map(createRow));

  assert.equal((await fetchList(manager)).toReviewCount, 100);
});

test('does not filter with toReview=false', async () => {
  const {manager, assessment} = await createAssessedSop(server);

  assert.deepEqual(getIds((await fetchList(manager, {toReview: false})).items), [assessment.id]);
});

test('filters by SOP', async () => {
  const {manager, sop, assessment} = await createAssessedSop(server);
  await createAssessment(server, manager, await createReadySop(server, manager));

  assert.deepEqual(getIds((await fetchList(manager, {sopId: sop.id})).items), [assessment.id]);
});

test('names the most missed step by its current position', async () => {
  const {manager, sop, assessment} = await createAssessedSop(server);
  await createScoredAttempt(server, assessment, {verdicts: ['missed', 'missed', 'done', 'done']});
  await createScoredAttempt(server, assessment, {verdicts: ['partly', 'missed', 'done', 'done']});
  await saveSteps(manager, sop, sop.steps.toReversed());

  const [{mostMissedStep}] = (await fetchList(manager)).groups;

  assert.deepEqual(mostMissedStep, {stepId: sop.steps[1].id, index: 2, title: sop.steps[1].title, missedCount: 2});
});
