import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import supertest from 'supertest';
import {startSmtpInbox} from '../../dev/smtpInbox.js';
import {createApp} from '../../src/app.js';
import {createDatabase} from '../../src/base/database/connection.js';
import {ERROR_STATUSES, SOP_FAILURE_MESSAGES} from '../../src/base/errors.js';
import {RATE_LIMITS} from '../../src/base/http/rateLimiter.js';
import {createMailer} from '../../src/base/mail/mailer.js';
import {assertError} from '../support/assertions.js';
import {createEmail, createReadySop, createUser} from '../support/factories.js';
import {OPENAPI} from '../support/openApi.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

const createClientWith = (overrides) => supertest(createApp({...server.dependencies, ...overrides}));

test('the catalogue and openapi.yaml list the same error codes', () => {
  assert.deepEqual(Object.keys(ERROR_STATUSES).sort(), OPENAPI.components.schemas.ErrorCode.enum.toSorted());
});

test('openapi.yaml lists each failure code of an SOP', () => {
  const listedCodes = OPENAPI.components.schemas.FailureCode.enum;

  assert.deepEqual(
    Object.keys(SOP_FAILURE_MESSAGES).filter((code) => !listedCodes.includes(code)),
    [],
  );
});

test('only an invalid session gets a status that signs the app out', () => {
  const codes = Object.keys(ERROR_STATUSES).filter((code) => [401, 403].includes(ERROR_STATUSES[code]));

  assert.deepEqual(codes, ['unauthenticated']);
});

for (const [description, title] of [
  ['NUL', 'abc\0'],
  ['a lone surrogate', 'abc\ud83d'],
]) {
  test(`refuses ${description} in a body`, async () => {
    const user = await createUser(server);

    assertError(await user.api.post('/sops').send({id: randomUUID(), title}), 400, 'invalid_request');
  });
}

test('refuses NUL in a query', async () => {
  assertError(await (await createUser(server)).api.get('/trainees?q=%00'), 400, 'invalid_request');
});

test('refuses malformed JSON', async () => {
  assertError(await server.request().post('/auth/link').type('json').send('{'), 400, 'invalid_request');
});

test('refuses deeply nested JSON', async () => {
  const body = '['.repeat(100_000) + ']'.repeat(100_000);

  assertError(await server.request().post('/auth/link').type('json').send(body), 400, 'invalid_request');
});

test('refuses a body above 1 MB', async () => {
  assertError(
    await server
      .request()
      .post('/auth/link')
      .send({email: 'x'.repeat(2 ** 20)}),
    413,
    'body_too_large',
  );
});

test('refuses a malformed escape in a path', async () => {
  assertError(await server.request().get('/invites/%E0%A4%A'), 400, 'invalid_request');
});

for (const contentType of ['application/json', 'application/x-www-form-urlencoded']) {
  test(`accepts an empty ${contentType} body where the body is optional`, async () => {
    const user = await createUser(server);
    const sop = await createReadySop(server, user);

    await user.api.post(`/sops/${sop.id}/review`).type(contentType).expect(200);
  });
}

test('accepts an empty object where no body is defined', async () => {
  const user = await createUser(server);
  const sop = await createReadySop(server, user);

  await user.api.post(`/sops/${sop.id}/share`).send({}).expect(200);
});

for (const path of ['/unknown', '/me/unknown']) {
  test(`answers GET ${path} with 404`, async () => {
    assertError(await server.request().get(path), 404, 'not_found');
  });
}

for (const path of ['/ME', '/me/']) {
  test(`requires a session for GET ${path}, which Express routes like /me`, async () => {
    assertError(await server.request().get(path), 401, 'unauthenticated');
  });
}

test('answers 503, not 401, while the database is unreachable', async (context) => {
  const {token} = await createUser(server);
  const knex = createDatabase('postgresql://localhost/stepwright?host=/nonexistent', server.dependencies);
  context.after(() => knex.destroy());

  const response = await createClientWith({knex}).get('/me').auth(token, {type: 'bearer'});

  assertError(response, 503, 'service_unavailable');
  assert.ok(response.headers['retry-after']);
});

test('answers 503 while the SMTP server is down, without using up the mail limit', async () => {
  const stoppedInbox = await startSmtpInbox();
  await stoppedInbox.close();
  const client = createClientWith({
    mailer: createMailer({smtpUrl: stoppedInbox.url, mailFrom: 'a@example.com'}, server.dependencies),
  });
  const email = createEmail();

  for (let count = 0; count <= RATE_LIMITS.signInMailPerEmail.points; count++) {
    assertError(await client.post('/auth/link').send({email}), 503, 'mail_unavailable');
  }
  await server.request().post('/auth/link').send({email}).expect(202);
});

test('does not reveal an unexpected error', async (context) => {
  context.mock.method(server.dependencies.rateLimiter, 'consume', () => Promise.reject(new Error('secret detail')));

  const response = await server.request().post('/auth/link').send({email: createEmail()});

  assertError(response, 500, 'internal_error');
  assert.ok(!response.text.includes('secret detail'));
});
