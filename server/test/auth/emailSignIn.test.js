import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MAX_CODE_ATTEMPTS} from '../../src/features/accounts/auth/signInCodes.js';
import {RATE_LIMITS} from '../../src/base/http/rateLimiter.js';
import {assertError, assertFields, fetchStatus} from '../support/assertions.js';
import {createEmail, createUser} from '../support/factories.js';
import {requestSignInMail, signInByCode} from '../support/signIn.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

const verify = (proof) => server.request().post('/auth/verify').send(proof);
const requestLink = (email) => server.request().post('/auth/link').send({email});

async function exhaustCodeAttempts(email) {
  for (let count = 0; count < MAX_CODE_ATTEMPTS; count++) {
    await verify({email, code: 'wrong'}).expect(400);
  }
}

test('creates a free account when the code is verified', async () => {
  const email = createEmail();

  const {token} = await signInByCode(server, email);

  const {body} = await server.request(token).get('/me').expect(200);
  assertFields(body, {email, displayName: '', plan: 'free', sopCount: 0, sopLimit: 5, hasPassword: false});
});

test('creates no account before the address is proved', async () => {
  const email = createEmail();

  await requestSignInMail(server, email);

  assert.deepEqual(await server.knex('users').where({email}), []);
});

test('ignores case and surrounding spaces in the address', async () => {
  const existingUser = await createUser(server);

  const {user} = await signInByCode(server, ` ${existingUser.email.toUpperCase()} `);

  assert.equal(user.id, existingUser.id);
});

test('accepts a code typed with a space', async () => {
  const email = createEmail();
  const {code} = await requestSignInMail(server, email);

  await verify({email, code: `${code.slice(0, 4)} ${code.slice(4)}`}).expect(200);
});

test('accepts an earlier code after a second mail was requested', async () => {
  const email = createEmail();
  const {code} = await requestSignInMail(server, email);
  await requestSignInMail(server, email);

  await verify({email, code}).expect(200);
});

test('keeps the link valid after a mail scanner loads it', async () => {
  const {linkToken} = await requestSignInMail(server, createEmail());
  await fetchStatus(`${server.url}/a/${linkToken}`, {method: 'HEAD'});
  await fetchStatus(`${server.url}/a/${linkToken}`);

  await verify({linkToken}).expect(200);
});

test('accepts exactly one of five concurrent uses of a link', async () => {
  const {linkToken} = await requestSignInMail(server, createEmail());

  const responses = await Promise.all(Array.from({length: 5}, () => verify({linkToken})));

  assert.deepEqual(responses.map(({status}) => status).sort(), [200, 400, 400, 400, 400]);
});

test('spends the code when its link is used', async () => {
  const email = createEmail();
  const {code, linkToken} = await requestSignInMail(server, email);
  await verify({linkToken}).expect(200);

  assertError(await verify({email, code}), 400, 'invalid_code');
});

test("refuses another address's code", async () => {
  const email = createEmail();
  await requestSignInMail(server, email);
  const {code} = await requestSignInMail(server, createEmail());

  assertError(await verify({email, code}), 400, 'invalid_code');
});

test('refuses an expired code and link', async () => {
  const email = createEmail();
  const {code, linkToken} = await requestSignInMail(server, email);
  await server
    .knex('signInCodes')
    .where({email})
    .update({expiresAt: new Date(Date.now() - 1000)});

  assertError(await verify({email, code}), 400, 'invalid_code');
  assertError(await verify({linkToken}), 400, 'invalid_code');
});

test('refuses the right code after too many wrong ones', async () => {
  const email = createEmail();
  const {code} = await requestSignInMail(server, email);
  await exhaustCodeAttempts(email);

  assertError(await verify({email, code}), 400, 'code_attempts_exhausted');
});

test('says with the fifth wrong code that a new one is needed', async () => {
  const email = createEmail();
  await requestSignInMail(server, email);

  const errorCodes = [];
  for (let count = 0; count < MAX_CODE_ATTEMPTS; count++) {
    errorCodes.push((await verify({email, code: 'wrong'})).body.code);
  }

  assert.deepEqual(errorCodes, [...Array(4).fill('invalid_code'), 'code_attempts_exhausted']);
});

test('accepts a new code after too many wrong ones', async () => {
  const email = createEmail();
  await requestSignInMail(server, email);
  await exhaustCodeAttempts(email);
  const {code} = await requestSignInMail(server, email);

  await verify({email, code}).expect(200);
});

test('marks the session of a password reset mail', async () => {
  const {linkToken} = await requestSignInMail(server, createEmail(), {isPasswordReset: true});

  assert.equal((await verify({linkToken})).body.isPasswordReset, true);
});

test('does not mark the session of another mail to the same address', async () => {
  const email = createEmail();
  const {linkToken} = await requestSignInMail(server, email);
  await requestSignInMail(server, email, {isPasswordReset: true});

  assert.equal((await verify({linkToken})).body.isPasswordReset, false);
});

test('keeps the link valid after too many wrong codes', async () => {
  const email = createEmail();
  const {linkToken} = await requestSignInMail(server, email);
  await exhaustCodeAttempts(email);

  await verify({linkToken}).expect(200);
});

test('stores neither the code nor the link token', async () => {
  const email = createEmail();
  const {code, linkToken} = await requestSignInMail(server, email);

  const storedValues = Object.values(await server.knex('signInCodes').where({email}).first());

  assert.ok(!storedValues.includes(code) && !storedValues.includes(linkToken));
});

test('writes the mail and the new account in the requested language', async () => {
  const {subject, linkToken} = await requestSignInMail(server, createEmail(), {language: 'fr'});

  const {body} = await verify({linkToken});

  assert.equal(subject, 'Votre code de connexion Stepwright');
  assert.equal(body.user.language, 'fr');
});

test('falls back to Accept-Language for the language of the mail', async () => {
  await requestLink(createEmail()).set('Accept-Language', 'es-MX,es;q=0.9').expect(202);

  assert.equal(server.mails.at(-1).subject, 'Tu código de acceso a Stepwright');
});

for (const email of ['', 'name', 'name@host', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com']) {
  test(`refuses ${JSON.stringify(email)} as an address`, async () => {
    assertError(await requestLink(email), 400, 'invalid_request');
  });
}

test('limits the mails to one address, also when they are requested concurrently', async () => {
  const email = createEmail();

  const responses = await Promise.all(Array.from({length: 12}, () => requestLink(email)));

  const refusal = responses.find(({status}) => status === 429);
  assert.equal(server.mails.filter(({to}) => to === email).length, RATE_LIMITS.signInMailPerEmail.points);
  assert.equal(refusal.headers['retry-after'], String(refusal.body.retryAfterSec));
});

test('serves 40 people who share one IP address', async () => {
  const responses = await Promise.all(Array.from({length: 40}, () => requestLink(createEmail())));

  assert.ok(responses.every(({status}) => status === 202));
});
