import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {beforeEach, test} from 'node:test';
import {assertError, assertFields} from '../support/assertions.js';
import {
  createMember,
  createReadySop,
  createUser,
  fetchSop,
  reviewSop,
  saveSteps,
  sendChunk,
} from '../support/factories.js';
import {holdLock, waitForBlockedQueries} from '../support/locks.js';
import {openPartialChunk, waitForPartialFile} from '../support/partialChunk.js';
import {useTestServer} from '../support/testServer.js';

const NEW_VIDEO = Buffer.from('the new video');

const server = useTestServer();
let approver;
let author;
let sop;

beforeEach(async () => {
  approver = await createUser(server, {displayName: 'Demo Approver'});
  author = await createMember(server, approver, 'author', {displayName: 'Demo Expert'});
  await approver.api.patch(`/workspaces/${approver.id}`).send({requiresSecondApprover: true}).expect(200);
  sop = await createReadySop(server, author);
});

const post = (user, action, body) => user.api.post(`/sops/${sop.id}/${action}`).send(body);

async function createReplacement(user) {
  return (await post(user, 'replacements', {id: randomUUID(), sizeBytes: NEW_VIDEO.length}).expect(201)).body;
}

async function listMails(user) {
  await server.drainJobs();
  return server.mails.filter(({to}) => to === user.email);
}

test('the author of a revision cannot approve it', async () => {
  assert.equal(sop.canPublish, false);
  assertError(await post(author, 'review'), 409, 'second_approver_required');
});

test('the member who asks for a regeneration is the author of its revision', async () => {
  await post(approver, 'regenerate').expect(202);
  await server.drainJobs();

  assertError(await post(approver, 'review'), 409, 'second_approver_required');
});

test('the sender of a new video is the author of its revision, whoever regenerated meanwhile', async () => {
  const upload = await createReplacement(author);
  await post(approver, 'regenerate').expect(202);
  await server.drainJobs();

  await sendChunk(author.api, upload, {offset: 0, body: NEW_VIDEO}).expect(200);
  await server.drainJobs();

  assertError(await post(author, 'review'), 409, 'second_approver_required');
});

test('starting to send a new video does not change the author of a queued outline', async () => {
  await post(author, 'outline', {baseRevision: 1, outline: '1. Add 10 spoons\n2. Stir'}).expect(202);

  await createReplacement(approver);
  await server.drainJobs();

  assertError(await post(author, 'review'), 409, 'second_approver_required');
});

test('a member who is removed while sending a new video makes no revision', async () => {
  const upload = await createReplacement(author);
  const chunk = await openPartialChunk(server, author, upload, {offset: 0, body: NEW_VIDEO, sentByteCount: 5});
  await waitForPartialFile(server, 5);
  await approver.api.delete(`/workspaces/${approver.id}/members/${author.id}`).expect(204);

  assert.equal(await chunk.finish(), 404);
  assertFields(await fetchSop(approver, sop), {status: 'ready', revision: 1});
});

test('sending for approval mails the other members once', async () => {
  await post(author, 'submit', {changeNote: 'New torque'}).expect(200);
  await post(author, 'submit').expect(200);

  const mails = await listMails(approver);
  assert.equal(mails.length, 1);
  assert.match(mails[0].text, /Demo Expert sent revision 1 .*New torque/s);
  assert.deepEqual(await listMails(author), []);
});

test('approval publishes with what was sent, names both people, and mails the author', async () => {
  await post(author, 'submit', {changeNote: 'New torque', requiresRetraining: true}).expect(200);

  const {published} = await reviewSop(approver, sop, {baseRevision: 1});

  assertFields(published, {
    authorName: 'Demo Expert',
    reviewedBy: 'Demo Approver',
    changeNote: 'New torque',
    requiresRetraining: true,
  });
  assert.match((await listMails(author))[0].subject, /^Published/);
});

test('a returned revision is a draft with the comment, which is mailed to the author', async () => {
  await post(author, 'submit').expect(200);

  const {body} = await post(approver, 'return', {comment: 'Name the torque'}).expect(200);

  assertFields(body, {publishingState: 'draft', publishedRevision: null});
  assertFields(body.latest, {returnedBy: 'Demo Approver', returnComment: 'Name the torque'});
  assert.match((await listMails(author))[0].text, /Name the torque/);
});

test('a revision that is not waiting cannot be returned', async () => {
  assertError(await post(approver, 'return', {comment: 'No'}), 409, 'sop_not_waiting');
});

test('a save after sending for approval is a draft, which the approval of the earlier text does not publish', async () => {
  await post(author, 'submit').expect(200);

  assertFields(await saveSteps(author, sop, [{title: 'Add 10 spoons'}]), {publishingState: 'draft'});
  assertError(await post(approver, 'review', {baseRevision: 1}), 409, 'stale_revision');
});

test('of two members who save at once, one is told, and can save on top of the other', async () => {
  const members = [author, approver];
  const save = (user, {revision, steps}) =>
    user.api.put(`/sops/${sop.id}/steps`).send({baseRevision: revision, steps: [...steps, {title: user.displayName}]});
  const lock = await holdLock(server.knex, 'select from sops where id = ? for update', [sop.id]);
  const pendingResponses = Promise.all(members.map((user) => save(user, sop)));
  await waitForBlockedQueries(server.knex, 2);
  await lock.release();

  const responses = await pendingResponses;
  const refusedIndex = responses.findIndex(({ok}) => !ok);
  assertError(responses[refusedIndex], 409, 'stale_revision');
  const {body} = await save(members[refusedIndex], await fetchSop(members[refusedIndex], sop)).expect(200);

  assert.deepEqual(
    body.steps
      .slice(-2)
      .map(({title}) => title)
      .sort(),
    ['Demo Approver', 'Demo Expert'],
  );
});
