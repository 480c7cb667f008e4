// Calls every operation as every kind of actor. The rows are in test/http/operationRequests.js.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createResources, getOperationRequests, sendOperation} from '../http/operationRequests.js';
import {getLinkToken} from '../support/assertions.js';
import {createAttempt, createMember, createUser} from '../support/factories.js';
import {OPERATIONS, usesSelectedWorkspace} from '../support/openApi.js';
import {useTestServer} from '../support/testServer.js';

const ROLES = ['author', 'manager', 'admin'];
const NON_MEMBERS = ['removedMember', 'otherWorkspaceAdmin', 'trainee', 'invitee'];
const WITHOUT_SESSION = [
  'nobody',
  'signedOutUser',
  'sopLink',
  'resultLink',
  'inviteLink',
  'personalLink',
  'uploadToken',
];
const ALLOWED = 'allowed';

const server = useTestServer();

/** The resources of one workspace, and the bearer token of each actor. */
async function createFixture() {
  const resources = await createResources(server);
  const {manager: admin, sop, assessment, attempt} = resources;
  const removedMember = await createMember(server, admin, 'admin');
  await admin.api.delete(`/workspaces/${admin.id}/members/${removedMember.id}`).expect(204);
  const signedOutUser = await createMember(server, admin, 'admin');
  await signedOutUser.api.post('/auth/logout').expect(204);
  const createLink = async (path) => getLinkToken((await admin.api.post(path).expect(200)).body.url);
  const tokens = {
    author: (await createMember(server, admin, 'author')).token,
    manager: (await createMember(server, admin, 'manager')).token,
    admin: admin.token,
    removedMember: removedMember.token,
    otherWorkspaceAdmin: (await createUser(server, {plan: 'pro'})).token,
    trainee: resources.trainee.token,
    invitee: resources.invitee.token,
    signedOutUser: signedOutUser.token,
    sopLink: await createLink(`/sops/${sop.id}/share`),
    resultLink: await createLink(`/attempts/${attempt.id}/share`),
    inviteLink: assessment.inviteToken,
    personalLink: getLinkToken(resources.person.url),
    uploadToken: (await createAttempt(server, assessment)).uploadToken,
  };
  return {resources, tokens};
}

let cachedFixture;
const getFixture = async () => (cachedFixture ??= await createFixture());

function getExpectedResult(operation, {access, isOpenToTrainee}, actorName) {
  if (WITHOUT_SESSION.includes(actorName)) {
    // The token belongs to an attempt, and the row's upload to an SOP.
    const takesUploadToken = operation.security?.some((scheme) => 'uploadToken' in scheme);
    return actorName === 'uploadToken' && takesUploadToken ? '404 not_found' : '401 unauthenticated';
  }
  if (access === 'user' || access === actorName || (isOpenToTrainee && actorName === 'trainee')) {
    return ALLOWED;
  }
  if (NON_MEMBERS.includes(actorName)) {
    return usesSelectedWorkspace(operation) ? '404 not_a_member' : '404 not_found';
  }
  return ROLES.includes(access) && ROLES.indexOf(actorName) >= ROLES.indexOf(access) ? ALLOWED : '404 role_required';
}

/** An allowed call can still be refused for the resource's state or the body, but never with 401 or 404. */
async function callOperation(operation, {isDestructive}, actorName) {
  const {resources, tokens} = await getFixture();
  const request = sendOperation(server.request(tokens[actorName]), operation, resources);
  const {status, body} = await (usesSelectedWorkspace(operation)
    ? request.set('Workspace-Id', resources.manager.id)
    : request);
  if (status < 300 && (isDestructive || operation.method === 'delete')) {
    cachedFixture = undefined;
  }
  const isAllowed = status < 300 || status === 409 || (status === 400 && body.code !== 'invalid_request');
  return isAllowed ? ALLOWED : `${status} ${body.code}`;
}

async function assertRow(operation, row, actorNames) {
  for (const actorName of actorNames) {
    const result = await callOperation(operation, row, actorName);
    assert.equal(result, getExpectedResult(operation, row, actorName), `${actorName} got ${result}`);
  }
}

async function assertShowsOnlyOwnData(operation) {
  const {resources} = await getFixture();
  const {status, text} = await sendOperation((await createUser(server)).api, operation, resources);

  assert.ok(status < 300, text);
  for (const secret of [resources.manager.id, resources.sop.id, resources.assessment.traineeName]) {
    assert.ok(!text.includes(secret));
  }
}

for (const operation of OPERATIONS) {
  test(operation.operationId, async () => {
    const row = getOperationRequests((await getFixture()).resources)[operation.operationId];
    assert.ok(row, `operationRequests.js has no row for ${operation.operationId}`);

    if (row.access === 'public') {
      assert.equal(await callOperation(operation, row, 'nobody'), ALLOWED);
    } else if (row.access === 'user') {
      await assertRow(operation, row, WITHOUT_SESSION);
      await assertShowsOnlyOwnData(operation);
    } else {
      await assertRow(operation, row, [...WITHOUT_SESSION, ...NON_MEMBERS, ...ROLES]);
    }
  });
}
