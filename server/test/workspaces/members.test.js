import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assertError, assertFields, fetchStatus} from '../support/assertions.js';
import {
  createAssessedSop,
  createAssessment,
  createMember,
  createReadySop,
  createScoredAttempt,
  createSop,
  createUser,
  fetchAttempt,
  fetchSop,
} from '../support/factories.js';
import {holdLock, waitForBlockedQueries} from '../support/locks.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

const removeMember = (actor, workspaceId, user) => actor.api.delete(`/workspaces/${workspaceId}/members/${user.id}`);
const changeRole = (actor, workspaceId, user, role) =>
  actor.api.patch(`/workspaces/${workspaceId}/members/${user.id}`).send({role});
const listWorkspaces = async (user) => (await user.api.get('/workspaces').expect(200)).body.items;

test("GET /me has the selected workspace's plan and SOP count", async () => {
  const admin = await createUser(server, {plan: 'pro'});
  const author = await createMember(server, admin, 'author');
  await createSop(admin);

  assertFields((await author.api.get('/me')).body, {workspaceId: admin.id, plan: 'pro', sopCount: 1});
  assertFields((await server.request(author.token).get('/me')).body, {
    workspaceId: author.id,
    plan: 'free',
    sopCount: 0,
  });
});

test('the free limit counts the SOPs of all members', async () => {
  const admin = await createUser(server);
  const author = await createMember(server, admin, 'author');
  await Promise.all([admin, admin, admin, author, author].map((user) => createSop(user)));

  assertError(await author.api.post('/sops').send({id: crypto.randomUUID(), title: 'Sixth'}), 402, 'sop_limit_reached');
});

test('an author can delete their own SOP only while it has no assessments', async () => {
  const admin = await createUser(server, {plan: 'pro'});
  const author = await createMember(server, admin, 'author');
  const [unusedSop, assessedSop] = [await createSop(author), await createReadySop(server, author)];
  await createAssessment(server, admin, assessedSop);

  await author.api.delete(`/sops/${unusedSop.id}`).expect(204);
  assertError(await author.api.delete(`/sops/${assessedSop.id}`), 404, 'role_required');
  assertFields(await fetchSop(author, assessedSop), {canDelete: false});
});

test("removal ends the member's media URLs, and nobody else's", async () => {
  const admin = await createUser(server);
  const author = await createMember(server, admin, 'author');
  const sop = await createReadySop(server, author);

  await removeMember(admin, admin.id, author).expect(204);

  assert.equal(await fetchStatus(sop.videoUrl), 404);
  assert.equal(await fetchStatus((await fetchSop(admin, sop)).videoUrl), 200);
});

test("a manager who becomes an author loses the URLs of trainees' videos", async () => {
  const {manager: admin, assessment} = await createAssessedSop(server);
  const manager = await createMember(server, admin, 'manager');
  const {videoUrl} = await fetchAttempt(manager, await createScoredAttempt(server, assessment));

  await changeRole(admin, admin.id, manager, 'author').expect(200);

  assert.equal(await fetchStatus(videoUrl), 404);
});

test("a removed member's next request names the workspace, whatever it asks for", async () => {
  const admin = await createUser(server);
  const author = await createMember(server, admin, 'author');
  const sop = await createSop(author);
  await removeMember(admin, admin.id, author).expect(204);

  for (const path of ['/me', '/sops', `/sops/${sop.id}`, `/uploads/${crypto.randomUUID()}`]) {
    assertFields((await author.api.get(path).expect(404)).body, {code: 'not_a_member', workspaceId: admin.id});
  }
});

test("an SOP stays, under its author's name, when the author deletes their account", async () => {
  const admin = await createUser(server);
  const author = await createMember(server, admin, 'author', {displayName: 'Departed Expert'});
  const sop = await createReadySop(server, author);

  await author.api.delete('/me').expect(204);
  await server.drainJobs();

  const {latest, videoUrl} = await fetchSop(admin, sop);
  assert.equal(latest.authorName, 'Departed Expert');
  assert.equal(await fetchStatus(videoUrl), 200);
});

test('a result is mailed to another manager once the creator of its assessment has left', async () => {
  const {manager: admin, sop} = await createAssessedSop(server);
  const manager = await createMember(server, admin, 'manager');
  const assessment = await createAssessment(server, manager, sop);
  await removeMember(manager, admin.id, manager).expect(204);

  await createScoredAttempt(server, {...assessment, manager: admin});

  assert.equal(server.mails.at(-1).to, admin.email);
});

test('a user who leaves their default workspace gets a new, empty one', async () => {
  const founder = await createUser(server, {plan: 'pro'});
  await createMember(server, founder, 'admin');
  await createSop(founder);

  await removeMember(founder, founder.id, founder).expect(204);

  const [workspace, ...otherWorkspaces] = await listWorkspaces(founder);
  assert.deepEqual(otherWorkspaces, []);
  assertFields((await founder.api.get('/me')).body, {workspaceId: workspace.id, plan: 'free', sopCount: 0});
});

test('a workspace is deleted with its last member', async () => {
  const admin = await createUser(server);
  const {id} = await createSop(admin);

  await removeMember(admin, admin.id, admin).expect(204);

  assert.deepEqual(await server.knex('sops').where({id}), []);
});

for (const [description, sendRequest] of Object.entries({
  leave: (admin) => removeMember(admin, admin.id, admin),
  'take another role': (admin) => changeRole(admin, admin.id, admin, 'manager'),
  'delete their account': (admin) => admin.api.delete('/me'),
})) {
  test(`the last admin of other members cannot ${description}`, async () => {
    const admin = await createUser(server);
    await createMember(server, admin, 'manager');

    assertError(await sendRequest(admin), 409, 'last_admin');
  });
}

for (const [description, sendRequest] of Object.entries({
  'remove each other': (actor, workspaceId, other) => removeMember(actor, workspaceId, other),
  'demote each other': (actor, workspaceId, other) => changeRole(actor, workspaceId, other, 'author'),
  'delete their accounts': (actor) => actor.api.delete('/me'),
})) {
  test(`two admins who ${description} at once leave one admin and the SOPs`, async () => {
    const first = await createUser(server);
    const second = await createMember(server, first, 'admin');
    const author = await createMember(server, first, 'author');
    const sop = await createSop(first);
    const lock = await holdLock(server.knex, 'select from workspaces where id = ? for update', [first.id]);

    const responses = Promise.all([sendRequest(first, first.id, second), sendRequest(second, first.id, first)]);
    await waitForBlockedQueries(server.knex, 2);
    await lock.release();

    assert.equal((await responses).filter(({ok}) => ok).length, 1);
    const {body} = await author.api.get(`/workspaces/${first.id}/members`).expect(200);
    assert.equal(body.items.filter(({role}) => role === 'admin').length, 1);
    await fetchSop(author, sop);
  });
}
