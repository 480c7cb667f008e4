import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assertError, assertFields} from '../support/assertions.js';
import {
  createAssessedSop,
  createAttempt,
  createScoredAttempt,
  fetchAttempt,
  saveSteps,
  uploadVideo,
} from '../support/factories.js';
import {listJobs, skipJobDelays} from '../support/jobs.js';
import {createStandInAnalysis} from '../support/standInAnalysis.js';
import {useTestServer} from '../support/testServer.js';

const MIXED_VERDICTS = ['done', 'done', 'partly', 'missed'];

const server = useTestServer();

const listMails = (user) => server.mails.filter(({to}) => to === user.email);
const removeSignatures = (attempt) => JSON.parse(JSON.stringify(attempt).replace(/\?access=[^"]+/g, ''));

test('scores done, done, partly, missed as 63, not passed at 70', async () => {
  const {assessment} = await createAssessedSop(server);

  const attempt = await createScoredAttempt(server, assessment, {verdicts: MIXED_VERDICTS});

  assertFields(attempt, {status: 'scored', score: 63, passed: false, toReview: true, reviewedAt: null});
  assert.deepEqual(
    attempt.verdicts.map(({verdict}) => verdict),
    MIXED_VERDICTS,
  );
});

test('passes at exactly the pass mark', async () => {
  const {assessment} = await createAssessedSop(server, {passMark: 63});

  assert.equal((await createScoredAttempt(server, assessment, {verdicts: MIXED_VERDICTS})).passed, true);
});

test('gives each verdict the frames of both videos', async () => {
  const {sop, assessment} = await createAssessedSop(server);

  const {verdicts} = await createScoredAttempt(server, assessment, {verdicts: MIXED_VERDICTS});

  assert.equal(verdicts[1].evidence.referenceFrameUrl, sop.steps[1].imageUrl);
  assert.equal(await (await fetch(verdicts[1].evidence.traineeFrameUrl)).text(), 'frame at 3 s');
  assert.equal(verdicts[3].evidence.traineeFrameUrl, null);
});

test('needs review when a critical step is not done, although the score passes', async () => {
  const {manager, sop, assessment} = await createAssessedSop(server);
  const {revision} = await saveSteps(manager, sop, sop.steps.with(0, {...sop.steps[0], isCritical: true}));

  const attempt = await createScoredAttempt(server, {...assessment, revision}, {verdicts: ['partly']});

  assertFields(attempt, {passed: true, criticalMissCount: 1, needsReview: true});
});

test('scores against the revision that the trainee was shown', async () => {
  const {manager, sop, assessment} = await createAssessedSop(server);
  await saveSteps(manager, sop, [{title: 'Only step'}], {title: 'New title'});

  const attempt = await createScoredAttempt(server, assessment);

  assertFields(attempt, {revision: 1, sopTitle: sop.title, steps: sop.steps});
});

for (const [description, changeSop] of [
  ['editing', (manager, sop) => saveSteps(manager, sop, [{title: 'Only step', isCritical: true}], {title: 'Changed'})],
  ['regenerating', (manager, sop) => manager.api.post(`/sops/${sop.id}/regenerate`).expect(202)],
  ['restoring', (manager, sop) => manager.api.post(`/sops/${sop.id}/revisions/1/restore`).expect(200)],
]) {
  test(`${description} the SOP changes no existing result`, async () => {
    const {manager, sop, assessment} = await createAssessedSop(server);
    const editedSop = await saveSteps(manager, sop, sop.steps.toReversed());
    const attempt = await createScoredAttempt(server, {...assessment, revision: 2}, {verdicts: MIXED_VERDICTS});

    await changeSop(manager, editedSop);
    await server.drainJobs();

    assert.deepEqual(removeSignatures(await fetchAttempt(manager, attempt)), removeSignatures(attempt));
  });
}

test("converts only the trainee's video", async (context) => {
  const {assessment} = await createAssessedSop(server);
  const ingestVideo = context.mock.method(server.dependencies.analysis, 'ingestVideo');

  await createScoredAttempt(server, assessment);

  assert.equal(ingestVideo.mock.callCount(), 1);
});

test('gives an unusable video a reason and no score, and keeps it for the manager', async () => {
  const {assessment} = await createAssessedSop(server);

  const attempt = await createScoredAttempt(server, assessment, {analysisError: 'video_too_dark'});

  assertFields(attempt, {status: 'failed', errorCode: 'video_too_dark', score: null, verdicts: [], canRetry: true});
  assert.ok(attempt.videoUrl);
});

test('gives no score when the manager left the pro plan during the upload', async () => {
  const {manager, assessment} = await createAssessedSop(server);
  const attempt = await createAttempt(server, assessment);
  await server.knex('workspaces').where({id: manager.id}).update({plan: 'free'});

  await uploadVideo(attempt.uploader, {kind: 'attempt', parentId: attempt.id});
  await server.drainJobs();

  assertFields(await fetchAttempt(manager, attempt), {
    status: 'failed',
    errorCode: 'pro_plan_required',
    canRetry: true,
  });
});

test('scores a failed attempt on retry', async (context) => {
  const {manager, assessment} = await createAssessedSop(server);
  const attempt = await createScoredAttempt(server, assessment, {analysisError: 'comparison_failed'});
  context.mock.method(server.dependencies.analysis, 'compareAttempt', ({steps, reference}) =>
    createStandInAnalysis().compareAttempt({steps, attempt: reference}),
  );

  await manager.api.post(`/attempts/${attempt.id}/retry`).expect(202);
  await server.drainJobs();

  assertFields(await fetchAttempt(manager, attempt), {status: 'scored', errorCode: null, score: 100});
});

test('refuses to retry a scored attempt', async () => {
  const {manager, assessment} = await createAssessedSop(server);
  const {id} = await createScoredAttempt(server, assessment);

  assertError(await manager.api.post(`/attempts/${id}/retry`), 409, 'attempt_not_failed');
});

test('mails the manager once, in their language', async () => {
  const {manager, assessment} = await createAssessedSop(server);
  await manager.api.patch('/me').send({language: 'fr'});

  await createScoredAttempt(server, assessment, {verdicts: MIXED_VERDICTS});

  assert.equal(listMails(manager).length, 1);
  assert.match(listMails(manager)[0].text, /Trainee 07 a obtenu 63 sur 100/);
});

test('mails the manager about a video that got no score', async () => {
  const {manager, assessment} = await createAssessedSop(server);

  await createScoredAttempt(server, assessment, {analysisError: 'video_unrelated'});

  assert.match(listMails(manager)[0].subject, /^No score: Trainee 07/);
});

test('scores during an SMTP outage and sends the mail afterwards', async (context) => {
  const {manager, assessment} = await createAssessedSop(server);
  context.mock.method(server.dependencies.mailer, 'send', () => Promise.reject(new Error('no connection')), {times: 1});
  const attempt = await createAttempt(server, assessment);
  await uploadVideo(attempt.uploader, {kind: 'attempt', parentId: attempt.id});
  await assert.rejects(server.drainJobs(), /no connection/);
  assert.equal((await fetchAttempt(manager, attempt)).status, 'scored');
  assert.equal((await listJobs(server.knex, 'sendResultMail')).length, 1);

  await skipJobDelays(server.knex);
  await server.drainJobs();

  assert.equal(listMails(manager).length, 1);
});
