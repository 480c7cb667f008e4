import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {findSharedSop} from '../../src/features/sops/sharedSop.js';
import {assertError, assertFields, getLinkToken} from '../support/assertions.js';
import {
  createAssessedSop,
  createReadySop,
  createUser,
  fetchSop,
  postAttempt,
  reviewSop,
  saveSteps,
} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

const shareSop = async (user, sop) => getLinkToken((await user.api.post(`/sops/${sop.id}/share`)).body.url);
const fetchPage = async (token) => (await server.request().get(`/s/${token}`).expect(200)).text;

async function regenerateSop(user, sop) {
  await user.api.post(`/sops/${sop.id}/regenerate`).expect(202);
  await server.drainJobs();
}

const OPERATIONS = {
  save: (user, sop) => saveSteps(user, sop, [{title: `Step of revision ${sop.revision + 1}`}]),
  restore: (user, sop) => user.api.post(`/sops/${sop.id}/revisions/1/restore`).expect(200),
  submit: (user, sop) => user.api.post(`/sops/${sop.id}/submit`).expect(200),
  regenerate: regenerateSop,
  review: reviewSop,
};

test('a link shows the last reviewed revision, or the latest before the first review', async () => {
  const user = await createUser(server, {plan: 'pro'});

  async function assertLinkFollowsReviews(names) {
    let sop = await createReadySop(server, user);
    const token = await shareSop(user, sop);
    let reviewedRevision;
    for (const name of names) {
      await OPERATIONS[name](user, sop);
      sop = await fetchSop(user, sop);
      reviewedRevision = name === 'review' ? sop.revision : reviewedRevision;

      const {revision, reviewedAt} = await findSharedSop(server.dependencies, token);
      assert.deepEqual([revision, reviewedAt !== null], [reviewedRevision ?? sop.revision, Boolean(reviewedRevision)]);
      assert.equal(sop.reviewedAt !== null, sop.revision === reviewedRevision);
    }
  }

  const names = fc.array(fc.constantFrom(...Object.keys(OPERATIONS)), {maxLength: 6});
  await fc.assert(fc.asyncProperty(names, assertLinkFollowsReviews), {
    seed: 1,
    numRuns: 6,
    examples: [[['review', 'save', 'regenerate', 'restore', 'review']]],
  });
});

test('the link page has the number, revision and approver, and nothing of a later draft', async () => {
  const user = await createUser(server, {displayName: 'Demo Approver'});
  const sop = await reviewSop(user, await createReadySop(server, user));
  await saveSteps(user, sop, [{title: 'Unreviewed step'}], {title: 'Unreviewed title', description: 'Unreviewed'});

  const page = await fetchPage(await shareSop(user, sop));

  assert.match(page, /SOP-001.*Revision 1.*Reviewed.*Demo Approver.*<time/s);
  assert.doesNotMatch(page, /Unreviewed/);
});

test('an invite shows the published revision, and refuses an attempt at a later draft', async () => {
  const {manager, sop, assessment} = await createAssessedSop(server);
  await saveSteps(manager, await reviewSop(manager, sop), [{title: 'Unreviewed step'}]);

  const {body} = await server.request().get(`/invites/${assessment.inviteToken}`).expect(200);

  assertFields(body, {revision: 1, reviewedBy: 'Demo Author', isAiDraft: false, isEditedSinceReview: false});
  assertError(await postAttempt(server.request(), {...assessment, revision: 2}), 400, 'invalid_request');
});

test("an assessment has the published title, which goes into its invite's message", async () => {
  const {manager, sop, assessment} = await createAssessedSop(server);
  await reviewSop(manager, sop);

  await saveSteps(manager, sop, sop.steps, {title: 'Draft title'});

  assertFields((await manager.api.get(`/assessments/${assessment.id}`)).body, {sopTitle: sop.title});
});

test('a review stores its note and whether it requires retraining, and a second one changes neither', async () => {
  const user = await createUser(server);
  const sop = await createReadySop(server, user);

  await reviewSop(user, sop, {changeNote: ' New torque ', requiresRetraining: true});
  const {published} = await reviewSop(user, sop, {changeNote: 'Other', requiresRetraining: false});

  assertFields(published, {revision: 1, changeNote: 'New torque', requiresRetraining: true});
});

test('an edit that keeps generated text is still an AI draft', async () => {
  const user = await createUser(server);
  const sop = await createReadySop(server, user);

  assertFields(await saveSteps(user, sop, [sop.steps[0], {title: 'Written by hand'}]), {isAiDraft: true});
});

test('steps written by hand are a draft, and no AI draft', async () => {
  const user = await createUser(server);
  const sop = await saveSteps(user, await createReadySop(server, user), [{title: 'Written by hand'}]);

  const page = await fetchPage(await shareSop(user, sop));

  assert.equal(sop.isAiDraft, false);
  assert.match(page, /Draft/);
  assert.doesNotMatch(page, /AI draft|Written by AI/);
});

test('the Library filters by publishing state', async () => {
  const user = await createUser(server, {plan: 'pro'});
  const createTitledSop = (title) => createReadySop(server, user, {title});
  await createTitledSop('draft');
  await OPERATIONS.submit(user, await createTitledSop('waiting'));
  await reviewSop(user, await createTitledSop('published'));
  await OPERATIONS.save(user, await reviewSop(user, await createTitledSop('edited')));
  await user.api.post(`/sops/${(await createTitledSop('archived')).id}/archive`).expect(200);

  const listTitles = async (publishingState) =>
    (await user.api.get('/sops').query({publishingState}).expect(200)).body.items.map(({title}) => title);

  assert.deepEqual(await Promise.all([undefined, 'draft', 'waiting', 'published', 'archived'].map(listTitles)), [
    ['edited', 'published', 'waiting', 'draft'],
    ['edited', 'draft'],
    ['waiting'],
    ['edited', 'published'],
    ['archived'],
  ]);
});
