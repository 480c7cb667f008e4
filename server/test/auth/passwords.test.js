import assert from 'node:assert/strict';
import {test} from 'node:test';
import {RATE_LIMITS} from '../../src/base/http/rateLimiter.js';
import {assertError} from '../support/assertions.js';
import {createEmail, createUser} from '../support/factories.js';
import {signInByCode} from '../support/signIn.js';
import {useTestServer} from '../support/testServer.js';

const PASSWORD = 'correct horse battery';
const NEW_PASSWORD = 'another long password';

const server = useTestServer();

const signIn = (email, password) => server.request().post('/auth/login').send({email, password});
const setPassword = (token, body) => server.request(token).put('/me/password').send(body);

async function exhaustPasswordAttempts(email, ipAddress) {
  for (let count = 0; count < RATE_LIMITS.passwordPerEmailAndAddress.points; count++) {
    await signIn(email, 'wrong password').set('X-Forwarded-For', ipAddress).expect(400);
  }
}

test('signs in with the password that a new account set', async () => {
  const {token, user} = await signInByCode(server, createEmail());
  await setPassword(token, {password: PASSWORD}).expect(200);

  const {body} = await signIn(user.email, PASSWORD).expect(200);

  assert.deepEqual(body.user, {...user, hasPassword: true});
});

test('answers a wrong password, an unknown address and an account without a password alike', async () => {
  const emails = [
    (await createUser(server, {password: PASSWORD})).email,
    createEmail(),
    (await createUser(server)).email,
  ];

  const responses = await Promise.all(emails.map((email) => signIn(email, 'wrong password')));

  responses.forEach((response) => assertError(response, 400, 'invalid_credentials'));
  assert.equal(new Set(responses.map(({text}) => text)).size, 1);
});

test('accepts composed and decomposed accents as the same password', async () => {
  const user = await createUser(server, {password: 'crème brûlée'.normalize('NFC')});

  await signIn(user.email, 'crème brûlée'.normalize('NFD')).expect(200);
});

test('refuses a password shorter than 8 characters', async () => {
  const user = await createUser(server);

  assertError(await setPassword(user.token, {password: '1234567'}), 400, 'invalid_request');
});

test('requires the current password for a change', async () => {
  const user = await createUser(server, {password: PASSWORD});

  assertError(await setPassword(user.token, {password: NEW_PASSWORD}), 400, 'current_password_required');
});

test('refuses a change with a wrong current password', async () => {
  const user = await createUser(server, {password: PASSWORD});

  const response = await setPassword(user.token, {password: NEW_PASSWORD, currentPassword: 'wrong password'});

  assertError(response, 400, 'invalid_credentials');
});

test('revokes the other sessions when the password changes', async () => {
  const user = await createUser(server, {password: PASSWORD});
  const otherToken = (await signIn(user.email, PASSWORD)).body.token;

  await setPassword(user.token, {password: NEW_PASSWORD, currentPassword: PASSWORD}).expect(200);

  await server.request(otherToken).get('/me').expect(401);
  await user.api.get('/me').expect(200);
});

test('resets the password after a sign-in by code', async () => {
  const user = await createUser(server, {password: PASSWORD});
  const {token} = await signInByCode(server, user.email);

  await setPassword(token, {password: NEW_PASSWORD}).expect(200);

  await signIn(user.email, PASSWORD).expect(400);
  await signIn(user.email, NEW_PASSWORD).expect(200);
});

test('refuses a reset 16 minutes after the sign-in by code', async () => {
  const user = await createUser(server, {password: PASSWORD});
  const {token} = await signInByCode(server, user.email);
  await server
    .knex('sessions')
    .where({userId: user.id})
    .update({emailVerifiedAt: new Date(Date.now() - 16 * 60_000)});

  assertError(await setPassword(token, {password: NEW_PASSWORD}), 400, 'current_password_required');
});

test('limits wrong passwords from one IP address behind the proxy', async () => {
  const user = await createUser(server, {password: PASSWORD});
  await exhaustPasswordAttempts(user.email, '192.0.2.1');

  assertError(await signIn(user.email, PASSWORD).set('X-Forwarded-For', '192.0.2.1'), 429, 'rate_limited');
  await signIn(user.email, PASSWORD).set('X-Forwarded-For', '192.0.2.2').expect(200);
});

test('believes only the X-Forwarded-For entry that the trusted proxy added', async () => {
  const user = await createUser(server, {password: PASSWORD});
  await exhaustPasswordAttempts(user.email, '192.0.2.3');

  await signIn(user.email, PASSWORD).set('X-Forwarded-For', '192.0.2.4, 192.0.2.3').expect(429);
});

test('does not lock out a colleague at the same IP address', async () => {
  const colleague = await createUser(server, {password: PASSWORD});
  await exhaustPasswordAttempts(createEmail(), '192.0.2.5');

  await signIn(colleague.email, PASSWORD).set('X-Forwarded-For', '192.0.2.5').expect(200);
});
