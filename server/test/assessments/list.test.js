import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assertFields, fetchAllPages} from '../support/assertions.js';
import {
  createAssessedSop,
  createAssessment,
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

test('lists attempts newest first with their outcome', async () => {
  const {manager, assessment} = await createAssessedSop(server);
  await createScoredAttempt(server, assessment, {verdicts: ['done', 'done', 'partly', 'missed']});
  await createScoredAttempt(server, assessment);

  const [{attempts}] = (await fetchList(manager)).items;

  assert.deepEqual(
    attempts.map(({number, score, passed}) => [number, score, passed]),
    [
      [2, 100, true],
      [1, 63, false],
    ],
  );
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
