import assert from 'node:assert/strict';
import test from 'node:test';
import {createAssessedSop, createScoredAttempt} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';
import {fetchPageText} from './support.js';

const server = useTestServer();

const fetchInviteText = ({inviteToken}) => fetchPageText(server, `/i/${inviteToken}`);

test('the page says who will see the video and how many attempts are left', async () => {
  const {assessment} = await createAssessedSop(server);

  assert.match(await fetchInviteText(assessment), /5 attempts left of 5.*Demo Author will see it/);
});

test('the page links to the same invite in the app', async () => {
  const {assessment} = await createAssessedSop(server);

  const response = await server.request().get(`/i/${assessment.inviteToken}`);

  assert.ok(response.text.includes(`href="stepwright://invite/${assessment.inviteToken}"`));
});

test('a failed attempt shows its reason and offers a retake', async () => {
  const {assessment} = await createAssessedSop(server);
  await createScoredAttempt(server, assessment, {analysisError: 'video_too_dark'});

  assert.match(await fetchInviteText(assessment), /No score Attempt 1.*too dark to score.*Want another try\?/);
});

test('recording is not offered at the attempt limit', async () => {
  const {assessment} = await createAssessedSop(server);
  for (let attemptCount = 0; attemptCount < assessment.attemptLimit; attemptCount++) {
    await createScoredAttempt(server, assessment);
  }

  const text = await fetchInviteText(assessment);

  assert.match(text, /No attempts left/);
  assert.doesNotMatch(text, /Choose a video/);
});

test('recording is not offered while the manager is on the free plan', async () => {
  const {manager, assessment} = await createAssessedSop(server);
  await server.knex('workspaces').where({id: manager.id}).update({plan: 'free'});

  const text = await fetchInviteText(assessment);

  assert.match(text, /You can study the steps now/);
  assert.doesNotMatch(text, /Choose a video/);
});
