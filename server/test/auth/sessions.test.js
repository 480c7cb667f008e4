import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assertError} from '../support/assertions.js';
import {createUser} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const DAY_MS = 24 * 60 * 60 * 1000;

const server = useTestServer();

async function createIdleUser(idleDayCount) {
  const user = await createUser(server);
  await server
    .knex('sessions')
    .where({userId: user.id})
    .update({lastUsedAt: new Date(Date.now() - idleDayCount * DAY_MS)});
  return user;
}

test('refuses the token after sign-out', async () => {
  const user = await createUser(server);

  await user.api.post('/auth/logout').expect(204);

  assertError(await user.api.get('/me'), 401, 'unauthenticated');
});

test('refuses a token that was not used for 30 days', async () => {
  const user = await createIdleUser(31);

  assertError(await user.api.get('/me'), 401, 'unauthenticated');
});

test('extends a session when it is used', async () => {
  const user = await createIdleUser(29);

  await user.api.get('/me').expect(200);

  const {lastUsedAt} = await server.knex('sessions').where({userId: user.id}).first();
  assert.ok(Date.now() - lastUsedAt < DAY_MS);
});

test('does not store the token', async () => {
  const user = await createUser(server);

  const session = await server.knex('sessions').where({userId: user.id}).first();

  assert.ok(!JSON.stringify(session).includes(user.token));
});

test('checks the token before the body', async () => {
  assertError(await server.request('unknown').post('/sops').send({}), 401, 'unauthenticated');
});

test('signs in although the request carries an expired token', async () => {
  const {email} = await createUser(server, {password: 'long password'});

  await server.request('expired').post('/auth/login').send({email, password: 'long password'}).expect(200);
});
