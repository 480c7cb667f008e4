import assert from 'node:assert/strict';
import {test} from 'node:test';
import {runAdminCommand} from '../support/admin.js';
import {assertError, assertFields} from '../support/assertions.js';
import {createEmail, createInvitation, createMember, createSop, createUser} from '../support/factories.js';
import {requestSignInMail, signInByCode} from '../support/signIn.js';
import {useTestServer} from '../support/testServer.js';

const SETTINGS = {SIGN_UP: 'invited', DEFAULT_PLAN: 'pro'};

const server = useTestServer({environment: SETTINGS});

function runAdmin(...commandArguments) {
  return runAdminCommand({...SETTINGS, DATABASE_URL: server.dependencies.config.databaseUrl}, commandArguments);
}

test('SIGN_UP=invited creates no account for an address without an invitation', async () => {
  const email = createEmail();
  const {code} = await requestSignInMail(server, email);

  assertError(await server.request().post('/auth/verify').send({email, code}), 400, 'sign_up_closed');
  assert.deepEqual(await server.knex('users').where({email}), []);
});

test('an invited address gets an account, on DEFAULT_PLAN', async () => {
  const {email} = await createInvitation(await createUser(server));

  assertFields((await signInByCode(server, email)).user, {email, plan: 'pro'});
});

async function signInInvitedUser() {
  const {email} = await createInvitation(await createUser(server));
  const {user, token} = await signInByCode(server, email);
  return {...user, api: server.request(token)};
}

const invite = (user, workspaceId) =>
  user.api.post(`/workspaces/${workspaceId}/invitations`).send({email: createEmail(), role: 'author'});

test('an invited account cannot invite to its own workspace', async () => {
  const user = await signInInvitedUser();

  assertError(await invite(user, user.id), 409, 'inviting_closed');
});

test('leaving the default workspace gives none that can invite', async () => {
  const user = await signInInvitedUser();
  await user.api.delete(`/workspaces/${user.id}/members/${user.id}`).expect(204);
  const {workspaceId} = (await user.api.get('/me')).body;

  assertError(await invite(user, workspaceId), 409, 'inviting_closed');
});

test('create-account lets an invited account invite', async () => {
  const user = await signInInvitedUser();

  await runAdmin('create-account', user.email);

  await invite(user, user.id).expect(201);
});

test('create-account makes an account that can sign in', async () => {
  const email = createEmail();

  await runAdmin('create-account', email);

  assertFields((await signInByCode(server, email)).user, {email, plan: 'pro'});
});

test("list-workspaces prints each workspace's plan, counts and admins", async () => {
  const admin = await createUser(server);
  await createSop(await createMember(server, admin, 'author'));

  const {stdout} = await runAdmin('list-workspaces');

  assert.ok(stdout.includes(`${admin.id}\tfree\t2\t1\t${admin.email}\t""`), stdout);
});

test('add-admin makes a member an admin', async () => {
  const admin = await createUser(server);
  const author = await createMember(server, admin, 'author');

  await runAdmin('add-admin', admin.id, author.email);

  assertFields((await author.api.get('/workspaces')).body.items[1], {id: admin.id, role: 'admin'});
});

test('add-admin names an unknown workspace', async () => {
  await assert.rejects(runAdmin('add-admin', 'plant-2', createEmail()), {code: 1, stderr: /plant-2/});
});

test('set-workspace-plan sets the plan for every member', async () => {
  const admin = await createUser(server);
  const author = await createMember(server, admin, 'author');

  await runAdmin('set-workspace-plan', admin.id, 'pro');

  assertFields((await author.api.get('/me')).body, {plan: 'pro'});
});
