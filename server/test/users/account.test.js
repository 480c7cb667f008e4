import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assertError, assertFields} from '../support/assertions.js';
import {createAssessedSop, createScoredAttempt, createSop, createUser, fetchAttempt} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

test('changes the name and the language', async () => {
  const user = await createUser(server);

  const {body} = await user.api.patch('/me').send({displayName: ' Demo Manager ', language: 'es'}).expect(200);

  assertFields(body, {displayName: 'Demo Manager', language: 'es'});
});

test('does not let a user change their own plan', async () => {
  const user = await createUser(server);

  assertError(await user.api.patch('/me').send({plan: 'pro'}), 400, 'invalid_request');
});

test("counts only the user's own SOPs", async () => {
  const user = await createUser(server);
  await createSop(user);
  await createSop(await createUser(server));

  assert.equal((await user.api.get('/me')).body.sopCount, 1);
});

test('keeps the result for the manager when the trainee deletes their account', async () => {
  const {manager, assessment} = await createAssessedSop(server);
  const trainee = await createUser(server);
  const attempt = await createScoredAttempt(server, assessment, {trainee});

  await trainee.api.delete('/me').expect(204);

  assert.equal((await fetchAttempt(manager, attempt)).score, 100);
});
