import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {beforeEach, test} from 'node:test';
import {assertError, assertFields} from '../support/assertions.js';
import {createReadySop, createScoredAttempt, createTrainee, postAttempt} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';
import {
  assignSop,
  assignSops,
  createTrainingSetup,
  fetchItems,
  fetchQualification,
  getDateFromToday,
  postAcknowledgement,
  postObservation,
  publishChange,
} from '../support/training.js';

const server = useTestServer();
let manager;
let sop;
let trainee;
let groupIds;

beforeEach(async () => {
  ({manager, sop, trainee} = await createTrainingSetup(server, {groups: ['Days']}));
  groupIds = (await fetchItems(manager, '/trainee-groups')).map(({id}) => id);
});

const postAssignment = (fields) => manager.api.post('/assignments').send({sopIds: [sop.id], groupIds, ...fields});

test('assigns each SOP to each person once', async () => {
  const traineeIds = [trainee.id, (await createTrainee(manager)).id];

  const result = await assignSops(manager, [sop, await createReadySop(server, manager)], {traineeIds, groupIds});

  assert.deepEqual(result, {createdCount: 4, updatedCount: 0, skippedCount: 0, traineeCount: 2});
});

test('assigning again changes the due date and creates nothing', async () => {
  await assignSops(manager, [sop], {groupIds});

  const result = await assignSops(manager, [sop], {groupIds, dueOn: '2099-01-31'});

  assertFields(result, {createdCount: 0, updatedCount: 1});
  assertFields(await fetchQualification(manager, trainee, sop), {dueOn: '2099-01-31'});
});

test('skips someone who is qualified', async () => {
  await postObservation(await assignSop(manager, trainee, sop, {method: 'observed'}));

  assertFields(await assignSops(manager, [sop], {groupIds}), {createdCount: 0, skippedCount: 1});
});

test('someone who joins a group gets its assignment', async () => {
  await assignSops(manager, [sop], {groupIds, method: 'read', dueOn: '2099-01-31'});
  const newcomer = await createTrainee(manager);

  await manager.api
    .patch(`/trainee-groups/${groupIds[0]}`)
    .send({addTraineeIds: [newcomer.id]})
    .expect(200);

  assertFields(await fetchQualification(manager, newcomer, sop), {method: 'read', dueOn: '2099-01-31'});
});

test('someone who joins after the due date gets as many days as the group had', async () => {
  await assignSops(manager, [sop], {groupIds});
  await server.knex('groupAssignments').where({sopId: sop.id}).update({assignedOn: '2020-01-01', dueOn: '2020-01-15'});

  const newcomer = await createTrainee(manager, {groups: ['days']});

  assertFields(await fetchQualification(manager, newcomer, sop), {dueOn: getDateFromToday(14), isOverdue: false});
});

test('a result that awaited review when the due date changed meets the new date', async () => {
  const attempt = await createScoredAttempt(server, await assignSop(manager, trainee, sop));
  await postAssignment({dueOn: getDateFromToday(5)}).expect(200);

  await manager.api.post(`/attempts/${attempt.id}/confirm`).expect(200);

  assertFields(await fetchQualification(manager, trainee, sop), {status: 'qualified', dueOn: null});
});

async function createReopenedAssessment(dueOn) {
  const assessment = await assignSop(manager, trainee, sop, {method: 'read', dueOn});
  await postAcknowledgement(server, assessment, 1).expect(200);
  await publishChange(manager, sop, {requiresRetraining: true});
  return assessment;
}

test('a reopened assessment does not show the due date that was met', async () => {
  const {id} = await createReopenedAssessment(getDateFromToday(5));

  const {body} = await manager.api.get(`/assessments/${id}`).expect(200);

  assertFields(body, {status: 'retraining_required', dueOn: null});
});

test('a reopened assessment can be given its earlier due date again', async () => {
  const dueOn = getDateFromToday(5);
  const {id} = await createReopenedAssessment(dueOn);

  await manager.api.patch(`/assessments/${id}`).send({dueOn}).expect(200);

  assertFields(await fetchQualification(manager, trainee, sop), {dueOn});
});

test("today is the workspace's, which adopts the first time zone that it is sent", async () => {
  const [earlyZone, lateZone] = ['Pacific/Pago_Pago', 'Pacific/Kiritimati'];
  const dueOn = getDateFromToday(0, earlyZone);
  assertError(await postAssignment({dueOn, timeZone: lateZone}), 400, 'due_date_passed');
  await postAssignment({dueOn, timeZone: earlyZone}).expect(200);
  assertFields(await fetchQualification(manager, trainee, sop), {isOverdue: false});

  await manager.api.patch(`/workspaces/${manager.id}`).send({timeZone: lateZone}).expect(200);

  assertFields(await fetchQualification(manager, trainee, sop), {isOverdue: true});
});

test('refuses more than 20,000 assignments', async () => {
  const items = Array.from({length: 4001}, (_value, index) => ({name: `Trainee ${index}`}));
  await manager.api
    .post('/trainee-imports')
    .send({items, groups: ['Days']})
    .expect(200);
  const sops = await Promise.all([1, 2, 3, 4].map(() => createReadySop(server, manager)));

  assertError(await postAssignment({sopIds: [sop, ...sops].map(({id}) => id)}), 400, 'too_many_assignments');
});

test("refuses another workspace's SOP, trainee and group", async () => {
  const other = await createTrainingSetup(server, {groups: ['Days']});
  const [otherGroup] = await fetchItems(other.manager, '/trainee-groups');

  for (const fields of [{sopIds: [other.sop.id]}, {traineeIds: [other.trainee.id]}, {groupIds: [otherGroup.id]}]) {
    assertError(await postAssignment(fields), 404, 'not_found');
  }
});

test('an observation is a confirmed result that names the manager, and a repeat adds nothing', async () => {
  const assessment = await assignSop(manager, trainee, sop, {method: 'observed'});
  const id = randomUUID();
  await postObservation(assessment, ['partly'], {id});

  const {body} = await postObservation(assessment, ['partly'], {id});

  assertFields(body, {number: 1, score: 88, outcome: 'passed', reviewedBy: 'Demo Manager', videoUrl: null});
  assert.deepEqual(
    body.history.map(({type, userName}) => [type, userName]),
    [['observed', 'Demo Manager']],
  );
});

test('each method refuses the results of the others', async () => {
  const reading = await assignSop(manager, trainee, sop, {method: 'read'});
  const video = await assignSop(manager, await createTrainee(manager), sop);

  assertError(await postAttempt(server.request(), reading), 409, 'wrong_method');
  assertError(await postObservation(reading), 409, 'wrong_method');
  assertError(await postAcknowledgement(server, video, 1), 409, 'wrong_method');
});

test('a repeated acknowledgement is recorded once', async () => {
  const reading = await assignSop(manager, trainee, sop, {method: 'read'});

  await Promise.all([1, 2].map(() => postAcknowledgement(server, reading, 1).expect(200)));

  assert.equal((await fetchItems(manager, `/trainees/${trainee.id}/records`)).length, 1);
});

test('someone who must now show the skill cannot qualify through their earlier read invite', async () => {
  const reading = await assignSop(manager, trainee, sop, {method: 'read'});

  await assignSop(manager, trainee, sop, {method: 'observed'});

  assertError(await postAcknowledgement(server, reading, 1), 404, 'not_found');
});

for (const [description, transferAssessment] of Object.entries({
  merge: ({traineeId}) => manager.api.post(`/trainees/${trainee.id}/merge`).send({sourceId: traineeId}),
  move: ({id}) => manager.api.patch(`/assessments/${id}`).send({traineeId: trainee.id}),
})) {
  test(`a ${description} that brings a later observed assessment ends the read invite`, async () => {
    const reading = await assignSop(manager, trainee, sop, {method: 'read'});
    const observed = await assignSop(manager, await createTrainee(manager), sop, {method: 'observed'});

    await transferAssessment(observed).expect(200);

    assertError(await postAcknowledgement(server, reading, 1), 404, 'not_found');
  });
}

test('someone who passed on their last attempt has attempts for retraining', async () => {
  const assessment = await assignSop(manager, trainee, sop);
  let attempt;
  for (let count = 0; count < assessment.attemptLimit; count++) {
    attempt = await createScoredAttempt(server, assessment);
  }
  await manager.api.post(`/attempts/${attempt.id}/confirm`).expect(200);

  const {revision} = await publishChange(manager, sop, {requiresRetraining: true});

  await postAttempt(server.request(), {...assessment, revision}).expect(201);
});
