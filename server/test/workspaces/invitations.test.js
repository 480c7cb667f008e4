import assert from 'node:assert/strict';
import {test} from 'node:test';
import {RATE_LIMITS} from '../../src/base/http/rateLimiter.js';
import {assertError, assertFields} from '../support/assertions.js';
import {createEmail, createInvitation, createMember, createSop, createUser} from '../support/factories.js';
import {signInByCode} from '../support/signIn.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

const listItems = async (api, path) => (await api.get(path).expect(200)).body.items;
const accept = (api, {id}) => api.post(`/me/invitations/${id}/accept`);
const invite = (admin, email) => admin.api.post(`/workspaces/${admin.id}/invitations`).send({email, role: 'author'});

async function createInvitedUser(fields) {
  const admin = await createUser(server);
  const invitee = await createUser(server, fields);
  return {admin, invitee, invitation: await createInvitation(admin, {email: invitee.email})};
}

test("an invited person signs up, accepts, and sees the workspace's SOPs", async () => {
  const admin = await createUser(server);
  const sop = await createSop(admin);
  const email = createEmail();
  await createInvitation(admin, {email: ` ${email.toUpperCase()} `, role: 'manager'});
  const api = server.request((await signInByCode(server, email)).token);

  const [invitation] = await listItems(api, '/me/invitations');
  const {body: workspace} = await accept(api, invitation).expect(200);

  assertFields(workspace, {id: admin.id, role: 'manager', isDefault: false, memberCount: 2});
  assertFields((await listItems(api.set('Workspace-Id', admin.id), '/sops'))[0], {id: sop.id});
  assert.deepEqual(await listItems(api, '/me/invitations'), []);
});

test('the first invitation names an unnamed workspace after the inviter', async () => {
  const {invitation} = await createInvitedUser();

  assertFields(invitation, {workspaceName: 'Demo Author', inviterName: 'Demo Author'});
});

test("the mail is in the invited user's language, and keeps the workspace's name as text", async () => {
  const admin = await createUser(server);
  const {email} = await createUser(server, {language: 'fr'});
  await admin.api.patch(`/workspaces/${admin.id}`).send({name: '<b>Plant 2</b>'}).expect(200);

  await createInvitation(admin, {email});
  await server.drainJobs();

  const mail = server.mails.findLast(({to}) => to === email);
  assert.match(mail.text, /vous invite à rejoindre.*<b>Plant 2<\/b>/);
  assert.doesNotMatch(mail.html, /<b>/);
});

test('a repeated invitation replaces the role', async () => {
  const {admin, invitee} = await createInvitedUser();

  await createInvitation(admin, {email: invitee.email, role: 'admin'});

  const invitations = await listItems(admin.api, `/workspaces/${admin.id}/invitations`);
  assert.deepEqual(
    invitations.map(({role}) => role),
    ['admin'],
  );
});

test('a member cannot be invited', async () => {
  const admin = await createUser(server);

  assertError(await invite(admin, admin.email), 409, 'already_member');
});

test('one address cannot be flooded with invitations', async () => {
  const admin = await createUser(server);
  const email = createEmail();
  for (let count = 0; count < RATE_LIMITS.invitationsPerWorkspaceAndEmail.points; count++) {
    await invite(admin, email).expect(201);
  }

  assertError(await invite(admin, email), 429, 'rate_limited');
});

for (const [description, endInvitation] of Object.entries({
  revoked: ({admin, invitation}) =>
    admin.api.delete(`/workspaces/${admin.id}/invitations/${invitation.id}`).expect(204),
  declined: ({invitee, invitation}) => invitee.api.delete(`/me/invitations/${invitation.id}`).expect(204),
  expired: ({invitation}) =>
    server
      .knex('invitations')
      .where({id: invitation.id})
      .update({expiresAt: new Date(0)}),
  async 'from an admin who was removed'({admin}) {
    const otherAdmin = await createMember(server, admin, 'admin');
    await otherAdmin.api.delete(`/workspaces/${admin.id}/members/${admin.id}`).expect(204);
  },
})) {
  test(`an invitation that is ${description} cannot be accepted`, async () => {
    const {admin, invitee, invitation} = await createInvitedUser();

    await endInvitation({admin, invitee, invitation});

    assertError(await accept(invitee.api, invitation), 404, 'not_found');
  });
}
