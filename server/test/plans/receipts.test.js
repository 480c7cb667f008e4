import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createApp} from '../../src/app.js';
import {readStoreSettings} from '../../src/features/plans/settings.js';
import {createUser} from '../support/factories.js';
import {createClient, useTestServer} from '../support/testServer.js';

const server = useTestServer();

const submitReceipt = async (user, receipt) => user.api.post('/plan/receipt').send(await receipt);
const fetchPlan = async (user) => (await user.api.get('/me')).body.plan;
const getOutcome = ({status, body}) => [status, body.code];

async function createPayingUser() {
  const user = await createUser(server);
  const receipt = await server.store.createAppleReceipt(user.id, {signedDate: Date.now() - 10_000});
  await submitReceipt(user, receipt);
  return {user, receipt};
}

async function sendNotification(notificationType, {signedTransaction}, signedDate = Date.now()) {
  const payload = {notificationType, signedDate, data: {signedTransactionInfo: signedTransaction}};
  const signedPayload = await server.store.signApplePayload(payload);
  await server.request().post('/plan/apple-notifications').send({signedPayload}).expect(204);
}

/** A client of the app that production builds: it has `settings`, but not the dev root certificate. */
function createProductionClient(user, settings) {
  const {appleRootCertificate: _devRoot, config, ...dependencies} = server.dependencies;
  const app = createApp({...dependencies, config: {...config, stores: readStoreSettings(settings)}});
  return {api: createClient(app, user.token)};
}

for (const createName of ['createAppleReceipt', 'createGoogleReceipt']) {
  test(`${createName} gives a receipt that sets the plan to pro`, async () => {
    const user = await createUser(server);

    const {body} = await submitReceipt(user, server.store[createName](user.id));

    assert.deepEqual([body.plan, body.sopLimit], ['pro', null]);
  });
}

for (const [createName, fields, expectedCode] of [
  ['createAppleReceipt', {bundleId: 'com.example.other'}, 'invalid_receipt'],
  ['createAppleReceipt', {productId: 'other'}, 'invalid_receipt'],
  ['createAppleReceipt', {type: 'Consumable'}, 'invalid_receipt'],
  ['createAppleReceipt', {environment: 'Sandbox'}, 'invalid_receipt'],
  ['createAppleReceipt', {environment: 'Xcode'}, 'invalid_receipt'],
  ['createAppleReceipt', {revocationDate: 1}, 'purchase_revoked'],
  ['createGoogleReceipt', {packageName: 'com.example.other'}, 'invalid_receipt'],
  ['createGoogleReceipt', {productId: 'other'}, 'invalid_receipt'],
  ['createGoogleReceipt', {purchaseState: 1}, 'invalid_receipt'],
  ['createGoogleReceipt', {purchaseState: 4}, 'purchase_pending'],
]) {
  test(`${createName} with ${JSON.stringify(fields)} is refused as ${expectedCode}`, async () => {
    const user = await createUser(server);

    const response = await submitReceipt(user, server.store[createName](user.id, fields));

    assert.deepEqual([...getOutcome(response), await fetchPlan(user)], [400, expectedCode, 'free']);
  });
}

test('a modified Google receipt is refused', async () => {
  const user = await createUser(server);
  const receipt = server.store.createGoogleReceipt(user.id, {purchaseState: 4});

  const response = await submitReceipt(user, {...receipt, purchaseJson: receipt.purchaseJson.replace(':4', ':0')});

  assert.deepEqual(getOutcome(response), [400, 'invalid_receipt']);
});

test('the same user can submit a receipt again', async () => {
  const {user, receipt} = await createPayingUser();

  assert.equal((await submitReceipt(user, receipt)).body.plan, 'pro');
});

test("a receipt that names another account is refused before that account's claim", async () => {
  const [buyer, otherUser] = [await createUser(server), await createUser(server)];

  const response = await submitReceipt(otherUser, server.store.createAppleReceipt(buyer.id));

  assert.deepEqual(getOutcome(response), [409, 'purchase_in_use']);
});

test('a receipt that names no account binds to exactly one of several concurrent users', async () => {
  const users = await Promise.all(Array.from({length: 5}, () => createUser(server)));
  const receipt = await server.store.createAppleReceipt(undefined, {originalTransactionId: 'redeemed-code'});

  const responses = await Promise.all(users.map((user) => submitReceipt(user, receipt)));

  assert.deepEqual(responses.map(({status}) => status).sort(), [200, 409, 409, 409, 409]);
});

test("a deleted account's purchase can be restored to a new account", async () => {
  const {user, receipt} = await createPayingUser();
  await user.api.delete('/me').expect(204);

  assert.equal((await submitReceipt(await createUser(server), receipt)).body.plan, 'pro');
});

test('a refund notification ends the pro plan', async () => {
  const {user, receipt} = await createPayingUser();

  await sendNotification('REFUND', receipt);

  assert.equal(await fetchPlan(user), 'free');
});

test('a receipt from before a refund does not restore the plan', async () => {
  const user = await createUser(server);
  const receipt = await server.store.createAppleReceipt(user.id, {signedDate: Date.now() - 10_000});
  await sendNotification('REFUND', receipt);

  assert.deepEqual(getOutcome(await submitReceipt(user, receipt)), [400, 'purchase_revoked']);
});

test('a reversed refund restores the plan, even when the refund is delivered again', async () => {
  const {user, receipt} = await createPayingUser();
  const refundDate = Date.now() - 5000;
  await sendNotification('REFUND', receipt, refundDate);

  await sendNotification('REFUND_REVERSED', receipt);
  await sendNotification('REFUND', receipt, refundDate);

  assert.equal(await fetchPlan(user), 'pro');
});

test('another type of notification changes nothing', async () => {
  const {user, receipt} = await createPayingUser();

  await sendNotification('TEST', receipt);

  assert.equal(await fetchPlan(user), 'pro');
});

test("production refuses the dev store's receipt", async () => {
  const user = await createUser(server);
  const client = createProductionClient(user, {APPLE_BUNDLE_ID: 'com.stepwright.app'});

  const response = await submitReceipt(client, server.store.createAppleReceipt(user.id));

  assert.deepEqual(getOutcome(response), [400, 'invalid_receipt']);
});

test('a store without settings is unavailable', async () => {
  const user = await createUser(server);

  const response = await submitReceipt(createProductionClient(user, {}), server.store.createGoogleReceipt(user.id));

  assert.deepEqual(getOutcome(response), [503, 'store_unavailable']);
});
