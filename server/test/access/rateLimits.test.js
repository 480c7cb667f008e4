import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {createRateLimiter, RATE_LIMITS} from '../../src/base/http/rateLimiter.js';
import {assertError} from '../support/assertions.js';
import {createDeployment} from '../support/deployment.js';
import {createEmail, createUser} from '../support/factories.js';

const PASSWORD = 'correct password';

// The test plays the proxy, on loopback. The documentation addresses appear only in X-Forwarded-For.
describe('rate limits of two API processes behind a proxy', () => {
  let deployment;
  let apis;
  let requestCount = 0;

  before(async () => {
    deployment = await createDeployment();
    apis = await Promise.all([deployment.startApi(), deployment.startApi()]);
  });
  after(() => deployment.close());

  /** Alternates between the processes. */
  function post(address, path, body) {
    return apis[requestCount++ % apis.length].request().post(path).set('X-Forwarded-For', address).send(body);
  }

  const requestLink = (address, email = createEmail()) => post(address, '/auth/link', {email});
  const signIn = (address, {email}, password = PASSWORD) => post(address, '/auth/login', {email, password});

  async function countStatuses(count, sendRequest) {
    const counts = {};
    for (const {status} of await Promise.all(Array.from({length: count}, (_, index) => sendRequest(index)))) {
      counts[status] = (counts[status] ?? 0) + 1;
    }
    return counts;
  }

  /** Stands for earlier requests that leave `remainingCount` uses of a large limit. */
  async function exhaustLimit(limitName, key, remainingCount) {
    const rateLimiter = createRateLimiter(deployment.knex);
    for (let useCount = remainingCount; useCount < RATE_LIMITS[limitName].points; useCount++) {
      await rateLimiter.consume(limitName, key);
    }
  }

  test('send 5 of 12 concurrent mails to one recipient, whatever the IP address', async () => {
    const email = createEmail();

    assert.deepEqual(await countStatuses(12, (index) => requestLink(`198.51.100.${index}`, email)), {202: 5, 429: 7});

    assert.equal(deployment.mails.filter((mail) => mail.to === email).length, 5);
  });

  test('check 10 of 16 concurrent wrong passwords from one IP address', async () => {
    const user = await createUser(deployment, {password: PASSWORD});

    assert.deepEqual(await countStatuses(16, () => signIn('192.0.2.1', user, 'wrong')), {400: 10, 429: 6});
  });

  test('bound the wrong passwords for one account from many IP addresses', async () => {
    const user = await createUser(deployment, {password: PASSWORD});
    await exhaustLimit('passwordPerEmail', user.email, 2);

    assert.deepEqual(await countStatuses(5, (index) => signIn(`198.51.100.${index}`, user, 'wrong')), {400: 2, 429: 3});
  });

  test('bound the mails from one IP address, and leave other addresses alone', async () => {
    await exhaustLimit('signInMailPerAddress', '192.0.2.2', 2);

    assert.deepEqual(await countStatuses(5, () => requestLink('192.0.2.2')), {202: 2, 429: 3});
    await requestLink('192.0.2.3').expect(202);
  });

  test('bound the code guesses from one IP address, and say when to retry', async () => {
    await exhaustLimit('signInPerAddress', '192.0.2.4', 0);

    const response = await post('192.0.2.4', '/auth/verify', {email: createEmail(), code: '00000000'});

    assertError(response, 429, 'rate_limited');
    assert.equal(response.headers['retry-after'], String(response.body.retryAfterSec));
  });

  test("do not let one person's refused mail requests lock out the site", async () => {
    const email = createEmail();
    await exhaustLimit('signInMailPerAddress', '192.0.2.5', RATE_LIMITS.signInMailPerEmail.points + 1);
    await countStatuses(12, () => requestLink('192.0.2.5', email));

    await requestLink('192.0.2.5').expect(202);
  });

  test("do not let one device's refused passwords lock out the site", async () => {
    const colleague = await createUser(deployment, {password: PASSWORD});
    const email = createEmail();
    await exhaustLimit('signInPerAddress', '192.0.2.6', RATE_LIMITS.passwordPerEmailAndAddress.points + 1);
    await countStatuses(16, () => signIn('192.0.2.6', {email}));

    await signIn('192.0.2.6', colleague).expect(200);
  });

  test('count all addresses of one IPv6 network together', async () => {
    const user = await createUser(deployment, {password: PASSWORD});

    assert.deepEqual(await countStatuses(12, (index) => signIn(`2001:db8:0:1::${index}`, user, 'wrong')), {
      400: 10,
      429: 2,
    });
    await signIn('2001:db8:0:2::1', user).expect(200);
  });

  test('ignore X-Forwarded-For from a peer that is not in TRUSTED_PROXIES', async () => {
    const api = await deployment.startApi({environment: {TRUSTED_PROXIES: '203.0.113.0/24'}});
    await exhaustLimit('signInMailPerAddress', '127.0.0.1', 0);

    const response = await api
      .request()
      .post('/auth/link')
      .set('X-Forwarded-For', '192.0.2.7')
      .send({email: createEmail()});

    assertError(response, 429, 'rate_limited');
  });
});
