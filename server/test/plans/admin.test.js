import assert from 'node:assert/strict';
import {test} from 'node:test';
import {runAdminCommand} from '../support/admin.js';
import {createUser} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

const fetchPlan = async (user) => (await user.api.get('/me')).body.plan;

function runAdmin(...commandArguments) {
  return runAdminCommand({DATABASE_URL: server.dependencies.config.databaseUrl}, commandArguments);
}

test('set-plan pro upgrades the account, whatever the case of the address', async () => {
  const user = await createUser(server);

  await runAdmin('set-plan', user.email.toUpperCase(), 'pro');

  assert.equal(await fetchPlan(user), 'pro');
});

test('set-plan free revokes a store purchase, so that its receipt cannot restore it', async () => {
  const user = await createUser(server);
  const receipt = server.store.createGoogleReceipt(user.id);
  await user.api.post('/plan/receipt').send(receipt).expect(200);

  await runAdmin('set-plan', user.email, 'free');
  await user.api.post('/plan/receipt').send(receipt).expect(400);

  assert.equal(await fetchPlan(user), 'free');
});

test('set-plan names an unknown address', async () => {
  await assert.rejects(runAdmin('set-plan', 'nobody@example.com', 'pro'), {code: 1, stderr: /nobody@example\.com/});
});

test('an unknown plan prints the usage', async () => {
  await assert.rejects(runAdmin('set-plan', 'nobody@example.com', 'gold'), {code: 1, stderr: /^Usage/});
});
