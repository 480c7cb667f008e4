// Adds to matrix.test.js: that a refused request has no effect and reveals nothing.
import assert from 'node:assert/strict';
import {before, describe, test} from 'node:test';
import {createSession} from '../../src/features/accounts/auth/sessions.js';
import {hashToken} from '../../src/base/tokens.js';
import {createResources, getOperationRequests, sendOperation} from '../http/operationRequests.js';
import {assertError, getLinkToken} from '../support/assertions.js';
import {dumpTables} from '../support/database.js';
import {createAssessedSop, createAssessment, createAttempt, createMember, createUser} from '../support/factories.js';
import {OPERATIONS, usesSelectedWorkspace} from '../support/openApi.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

const getAccess = (resources, {operationId}) => getOperationRequests(resources)[operationId].access;
const listOwnerOperations = (resources) =>
  OPERATIONS.filter(
    (operation) => !['public', 'user'].includes(getAccess(resources, operation)) && !usesSelectedWorkspace(operation),
  );

describe("a caller without access to a workspace's resources", () => {
  let resources;
  let secrets;

  before(async () => {
    resources = await createResources(server);
    const {manager, sop, assessment, attempt} = resources;
    const links = [
      await manager.api.post(`/sops/${sop.id}/share`),
      await manager.api.post(`/attempts/${attempt.id}/share`),
    ];
    resources.linkTokens = links.map((response) => getLinkToken(response.body.url));
    secrets = [manager.email, sop.title, assessment.traineeName, assessment.inviteToken, ...resources.linkTokens];
  });

  async function createRevokedInvite() {
    const assessment = await createAssessment(server, resources.manager, resources.sop);
    const {uploadToken} = await createAttempt(server, assessment);
    await resources.manager.api.delete(`/assessments/${assessment.id}/invite`).expect(204);
    return {inviteToken: assessment.inviteToken, uploadToken};
  }

  async function createRemovedMemberToken() {
    const {id, token} = await createMember(server, resources.manager, 'admin');
    await resources.manager.api.delete(`/workspaces/${resources.manager.id}/members/${id}`).expect(204);
    return token;
  }

  async function createEndedSession(endSession) {
    const token = await createSession(server.knex, resources.manager.id);
    await endSession(server.knex('sessions').where({tokenHash: hashToken(token)}));
    return token;
  }

  for (const [description, createToken] of Object.entries({
    'no token': () => undefined,
    "another manager's session": async () => (await createAssessedSop(server)).manager.token,
    "the owner's expired session": () => createEndedSession((session) => session.update({lastUsedAt: new Date(0)})),
    "the owner's revoked session": () => createEndedSession((session) => session.delete()),
    "the stored hash of the owner's session": () => hashToken(resources.manager.token),
    "the SOP's share token": () => resources.linkTokens[0],
    "the result's share token": () => resources.linkTokens[1],
    "a removed member's session": createRemovedMemberToken,
    'the invite token': () => resources.assessment.inviteToken,
    'a revoked invite token': async () => (await createRevokedInvite()).inviteToken,
    'a revoked upload token': async () => (await createRevokedInvite()).uploadToken,
  })) {
    test(`changes and learns nothing with ${description}`, async () => {
      const api = server.request(await createToken());
      const expectedTables = await dumpTables(server.knex, ['rate_limits']);

      for (const operation of listOwnerOperations(resources)) {
        const {status, text} = await sendOperation(api, operation, resources);
        assert.ok([401, 404].includes(status), `${operation.operationId} answered ${status}`);
        assert.deepEqual(
          secrets.filter((secret) => text.includes(secret)),
          [],
          operation.operationId,
        );
      }

      assert.deepEqual(await dumpTables(server.knex, ['rate_limits']), expectedTables);
    });
  }

  test("finds no assessment by filtering on the owner's SOP", async () => {
    const {api} = await createUser(server, {plan: 'pro'});

    const {body} = await api.get('/assessments').query({sopId: resources.sop.id}).expect(200);

    assert.deepEqual(body.items, []);
  });

  test("cannot create an upload for the owner's SOP by calling it an attempt", async () => {
    const {body} = getOperationRequests(resources).createUpload;

    assertError(await resources.trainee.api.post('/uploads').send({...body, kind: 'attempt'}), 404, 'not_found');
  });

  test('cannot open one kind of link with the token of another', async () => {
    const tokensByPrefix = {
      s: resources.linkTokens[0],
      r: resources.linkTokens[1],
      i: resources.assessment.inviteToken,
    };
    for (const prefix of Object.keys(tokensByPrefix)) {
      for (const [tokenPrefix, token] of Object.entries(tokensByPrefix)) {
        await server
          .request()
          .get(`/${prefix}/${token}`)
          .expect(prefix === tokenPrefix ? 200 : 404);
      }
    }
  });
});
