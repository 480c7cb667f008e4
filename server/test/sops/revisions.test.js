import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';
import {assertError, assertFields, fetchAllPages} from '../support/assertions.js';
import {createReadySop, createUser, fetchSop, saveSteps} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();
let user;
let sop;

beforeEach(async () => {
  user = await createUser(server);
  sop = await createReadySop(server, user);
});

const reviewSop = async () => (await user.api.post(`/sops/${sop.id}/review`).expect(200)).body;

test('lists each generation, save and restore, newest first', async () => {
  await saveSteps(user, sop, [{title: 'Only step'}]);
  await user.api.post(`/sops/${sop.id}/revisions/1/restore`).expect(200);

  const pages = await fetchAllPages(user.api, `/sops/${sop.id}/revisions`, {limit: 2});

  assert.deepEqual(
    pages.flatMap(({items}) => items.map((item) => [item.revision, item.source, item.restoredFrom, item.stepCount])),
    [
      [3, 'restored', 1, 4],
      [2, 'edited', null, 1],
      [1, 'generated', null, 4],
    ],
  );
});

test('keeps an earlier revision as it was', async () => {
  await saveSteps(user, sop, [{...sop.steps[0], title: 'Changed'}], {title: 'Changed'});

  const {body} = await user.api.get(`/sops/${sop.id}/revisions/1`).expect(200);

  assertFields(body, {title: sop.title, purpose: sop.purpose, steps: sop.steps});
});

test('restores the text and the steps with their ids', async () => {
  await saveSteps(user, sop, [{title: 'Only step'}], {title: 'Changed', tools: []});

  const {body} = await user.api.post(`/sops/${sop.id}/revisions/1/restore`).send({baseRevision: 2}).expect(200);

  assertFields(body, {revision: 3, title: sop.title, tools: sop.tools, steps: sop.steps});
});

test('answers 404 for a revision that does not exist', async () => {
  assertError(await user.api.post(`/sops/${sop.id}/revisions/2/restore`), 404, 'not_found');
});

test('records who reviewed the SOP and clears the wording flags', async () => {
  const reviewedSop = await reviewSop();

  assert.ok(reviewedSop.reviewedAt);
  assert.equal(reviewedSop.reviewedBy, user.displayName);
  assert.ok(reviewedSop.steps.every((step) => !step.needsReview));
});

test('refuses to mark a revision as reviewed that the author has not seen', async () => {
  await saveSteps(user, sop, sop.steps);

  assertError(await user.api.post(`/sops/${sop.id}/review`).send({baseRevision: 1}), 409, 'stale_revision');
});

test('an edit is a draft, and the reviewed revision stays published', async () => {
  await reviewSop();

  assertFields(await saveSteps(user, sop, sop.steps), {reviewedAt: null, publishedRevision: 1});
});

test('is an AI draft again after regeneration', async () => {
  await reviewSop();

  await user.api.post(`/sops/${sop.id}/regenerate`).expect(202);
  await server.drainJobs();

  assertFields(await fetchSop(user, sop), {revision: 2, reviewedAt: null, reviewedBy: null});
});
