import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {assertError, assertFields} from '../support/assertions.js';
import {createSop, createUser} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

const postSop = (user, fields) => user.api.post('/sops').send({id: randomUUID(), title: 'Change a tire', ...fields});
const createSops = (user, count) => Promise.all(Array.from({length: count}, () => createSop(user)));

test('creates an SOP that waits for its video', async () => {
  const sop = await createSop(await createUser(server), {title: ' Change a tire ', description: ' '});

  assertFields(sop, {title: 'Change a tire', description: null, status: 'uploading', revision: 0, steps: []});
});

test('refuses a sixth SOP on the free plan', async () => {
  const user = await createUser(server);
  await createSops(user, 5);

  assertError(await postSop(user), 402, 'sop_limit_reached');
});

test('leaves exactly five SOPs after twenty concurrent creations on the free plan', async () => {
  const user = await createUser(server);

  const responses = await Promise.all(Array.from({length: 20}, () => postSop(user)));

  assert.deepEqual(responses.map(({status}) => status).sort(), [...Array(5).fill(201), ...Array(15).fill(402)]);
  assert.equal((await user.api.get('/me')).body.sopCount, 5);
});

test('allows another SOP after one is deleted', async () => {
  const user = await createUser(server);
  const [sop] = await createSops(user, 5);

  await user.api.delete(`/sops/${sop.id}`).expect(204);

  await postSop(user).expect(201);
});

test('has no limit on the pro plan', async () => {
  const user = await createUser(server, {plan: 'pro'});

  await createSops(user, 6);

  assertFields((await user.api.get('/me')).body, {sopCount: 6, sopLimit: null});
});

test('answers a repeated creation with the same SOP, also at the limit', async () => {
  const user = await createUser(server);
  const [sop] = await createSops(user, 5);

  assert.deepEqual(await createSop(user, {id: sop.id.toUpperCase()}), sop);
});

test("refuses the id of another user's SOP", async () => {
  const {id} = await createSop(await createUser(server));

  assertError(await postSop(await createUser(server), {id}), 409, 'id_conflict');
});

for (const title of ['ab', '  ab  ', '   ', 'x'.repeat(81)]) {
  test(`refuses the title "${title}"`, async () => {
    assertError(await postSop(await createUser(server), {title}), 400, 'invalid_request');
  });
}
