import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {beforeEach, test} from 'node:test';
import {assertError, assertFields} from '../support/assertions.js';
import {createAssessment, createReadySop, createSop, createUser} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();
let manager;
let sop;

beforeEach(async () => {
  manager = await createUser(server, {plan: 'pro'});
  sop = await createReadySop(server, manager);
});

const postAssessment = (fields) =>
  manager.api.post('/assessments').send({sopId: sop.id, traineeName: 'Trainee 07', ...fields});
const postBatch = (trainees) => manager.api.post('/assessment-batches').send({sopId: sop.id, passMark: 80, trainees});
const countAssessments = async () => (await manager.api.get('/assessments')).body.items.length;

async function suggestNames(query) {
  const {body} = await manager.api.get('/trainees').query(query).expect(200);
  return body.items.map(({name}) => name);
}

test('creates an assessment with an invite link and the default pass mark', async () => {
  const {body} = await postAssessment({traineeName: ' Trainee  07 '}).expect(201);

  assert.match(body.inviteToken, /^[\w-]{21}$/);
  assertFields(body, {traineeName: 'Trainee 07', passMark: 70, inviteUrl: `${server.url}/i/${body.inviteToken}`});
});

test('requires the pro plan', async () => {
  await server.knex('workspaces').where({id: manager.id}).update({plan: 'free'});

  assertError(await postAssessment(), 402, 'pro_plan_required');
});

test('requires an SOP with steps', async () => {
  assertError(await postAssessment({sopId: (await createSop(manager)).id}), 409, 'sop_not_ready');
});

for (const fields of [{passMark: -1}, {passMark: 101}, {passMark: 70.5}, {traineeName: ' '}]) {
  test(`refuses ${JSON.stringify(fields)}`, async () => {
    assertError(await postAssessment(fields), 400, 'invalid_request');
  });
}

test('creates one assessment for each name of a batch, in order', async () => {
  const {body} = await postBatch([{traineeName: 'Trainee 02'}, {traineeName: 'Trainee 01'}]).expect(201);

  assert.deepEqual(
    body.items.map(({traineeName, passMark}) => [traineeName, passMark]),
    [
      ['Trainee 02', 80],
      ['Trainee 01', 80],
    ],
  );
  assert.notEqual(body.items[0].inviteToken, body.items[1].inviteToken);
});

test('answers a repeated batch with the same assessments', async () => {
  const trainees = ['Trainee 01', 'Trainee 02'].map((traineeName) => ({id: randomUUID(), traineeName}));

  const [first, second] = await Promise.all([postBatch(trainees), postBatch(trainees)]);

  assert.deepEqual(second.body, first.body);
  assert.equal(await countAssessments(), 2);
});

test("creates nothing when one id of a batch belongs to another user's assessment", async () => {
  const otherManager = await createUser(server, {plan: 'pro'});
  const {id} = await createAssessment(server, otherManager, await createReadySop(server, otherManager));

  assertError(await postBatch([{traineeName: 'Trainee 01'}, {id, traineeName: 'Trainee 02'}]), 409, 'id_conflict');
  assert.equal(await countAssessments(), 0);
});

test('suggests each earlier trainee once', async () => {
  await postBatch(['trainee 01', 'Trainee 02', 'Trainee 01'].map((traineeName) => ({traineeName})));

  assert.deepEqual(await suggestNames(), ['trainee 01', 'Trainee 02']);
});

test('filters suggestions by literal text', async () => {
  await postBatch(['Trainee 01', 'Night 50% shift'].map((traineeName) => ({traineeName})));

  assert.deepEqual(await suggestNames({q: '0% S'}), ['Night 50% shift']);
});
