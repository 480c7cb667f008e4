import assert from 'node:assert/strict';
import {before, describe, test} from 'node:test';
import {assertError} from '../support/assertions.js';
import {createAttempt, createUser} from '../support/factories.js';
import {OPERATIONS} from '../support/openApi.js';
import {useTestServer} from '../support/testServer.js';
import {createResources, getOperationRequests, sendOperation} from './operationRequests.js';

describe('access to each operation', () => {
  const server = useTestServer();
  let resources;
  let revokedToken;
  let uploadToken;

  before(async () => {
    resources = await createResources(server);
    ({uploadToken} = await createAttempt(server, resources.assessment));
    const signedOutUser = await createUser(server);
    await signedOutUser.api.post('/auth/logout').expect(204);
    revokedToken = signedOutUser.token;
  });

  const send = (operation, token) => sendOperation(server.request(token), operation, resources);

  async function assertPublic(operation) {
    assert.ok(![401, 403, 404, 500].includes((await send(operation)).status));
  }

  async function assertNeedsSession(operation) {
    for (const token of [undefined, revokedToken, resources.assessment.inviteToken]) {
      assertError(await send(operation, token), 401, 'unauthenticated');
    }
    assert.equal((await send(operation, uploadToken)).status, operation.path.startsWith('/uploads') ? 404 : 401);
  }

  async function assertShowsOnlyOwnData(operation) {
    const response = await send(operation, (await createUser(server)).token);
    assert.ok(![401, 403, 404, 500].includes(response.status), response.text);
    for (const secret of [resources.manager.email, resources.sop.id, resources.assessment.traineeName]) {
      assert.ok(!response.text.includes(secret));
    }
  }

  async function assertNeedsOwner(operation, {isOpenToTrainee}) {
    const otherUser = await createUser(server, {plan: 'pro'});
    assertError(await send(operation, otherUser.token), 404, 'not_found');
    assert.equal((await send(operation, resources.trainee.token)).status, isOpenToTrainee ? 200 : 404);
  }

  for (const operation of OPERATIONS) {
    test(operation.operationId, async () => {
      const access = getOperationRequests(resources)[operation.operationId]?.access;
      assert.ok(access, `operationRequests.js has no row for ${operation.operationId}`);
      if (access === 'public') {
        await assertPublic(operation);
        return;
      }
      await assertNeedsSession(operation);
      if (access === 'user') {
        await assertShowsOnlyOwnData(operation);
      } else {
        await assertNeedsOwner(operation, {isOpenToTrainee: access === 'ownerOrTrainee'});
      }
    });
  }
});
