import assert from 'node:assert/strict';
import test from 'node:test';
import {createAssessedSop, createScoredAttempt, saveSteps} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';
import {createSharedResult, fetchPageText} from './support.js';

const server = useTestServer();

test('the page shows the score and outcome, then Needs work before Done well', async () => {
  const {path} = await createSharedResult(server, {verdicts: ['done', 'done', 'partly', 'missed']});

  const text = await fetchPageText(server, path);

  assert.match(text, /63 of 100 Not passed Trainee 07/);
  assert.match(text, /Needs work · 2 3\. Unscrew the housing Partly.*Done well · 2 1\. Close the valve/);
});

test('the page says that the result is unreviewed until the manager confirms it', async () => {
  const {manager, attempt, path} = await createSharedResult(server);
  assert.match(await fetchPageText(server, path), /AI result, not yet reviewed/);

  await manager.api.post(`/attempts/${attempt.id}/confirm`).expect(200);

  const text = await fetchPageText(server, path);
  assert.doesNotMatch(text, /not yet reviewed/);
  assert.match(text, /Confirmed by Demo Author/);
});

test('the outcome of a doubtful pass says that it needs review', async () => {
  const {path} = await createSharedResult(server, {needsReview: true});

  assert.match(await fetchPageText(server, path), /100 of 100 Needs review/);
});

test('a missed critical step is named beside the outcome', async () => {
  const {manager, sop, assessment} = await createAssessedSop(server);
  const {revision} = await saveSteps(
    manager,
    sop,
    sop.steps.map((step) => ({...step, isCritical: true})),
  );
  const attempt = await createScoredAttempt(server, {...assessment, revision}, {verdicts: ['done', 'missed']});
  const {body} = await manager.api.post(`/attempts/${attempt.id}/share`);

  const text = await fetchPageText(server, new URL(body.url).pathname);

  assert.match(text, /1 critical step needs work 2\. Release the pressure/);
});

test('the page shows the manager’s note', async () => {
  const {manager, attempt, path} = await createSharedResult(server);
  await manager.api.patch(`/attempts/${attempt.id}`).send({managerNote: 'Well done.'}).expect(200);
  await manager.api.post(`/attempts/${attempt.id}/confirm`).expect(200);

  assert.match(await fetchPageText(server, path), /Manager’s note Well done\./);
});

test('without includeMedia the page has no media URL and no quote', async () => {
  const {path} = await createSharedResult(server, {includeMedia: false});

  const response = await server.request().get(path).expect(200);

  assert.doesNotMatch(response.text, /\/media\/|<blockquote/);
});

test('with includeMedia the page has the trainee’s video', async () => {
  const {attempt, path} = await createSharedResult(server, {includeMedia: true});

  const response = await server.request().get(path).expect(200);

  assert.ok(response.text.includes(new URL(attempt.videoUrl).pathname));
});

test('a manually scored attempt has a page without a timeline', async () => {
  const {manager, sop, assessment} = await createAssessedSop(server);
  const attempt = await createScoredAttempt(server, assessment, {analysisError: 'video_too_dark'});
  const verdicts = sop.steps.map(({id}) => ({stepId: id, verdict: 'done'}));
  await manager.api.post(`/attempts/${attempt.id}/manual-score`).send({verdicts}).expect(200);
  const {body} = await manager.api.post(`/attempts/${attempt.id}/share`).send({includeMedia: true});

  const text = await fetchPageText(server, new URL(body.url).pathname);

  assert.match(text, /100 of 100 Passed.*Scored by the manager/);
  assert.doesNotMatch(text, /Order of work/);
});

test('doubtful steps are not listed as done well', async () => {
  const {path} = await createSharedResult(server, {needsReview: true});

  const text = await fetchPageText(server, path);

  assert.match(text, /Not yet certain · 4/);
  assert.doesNotMatch(text, /Done well|All 4 steps/);
});

test('a changed verdict is labelled as the manager’s', async () => {
  const {manager, attempt, path} = await createSharedResult(server, {verdicts: ['missed']});
  const verdicts = [{stepId: attempt.steps[0].id, verdict: 'partly'}];
  await manager.api.patch(`/attempts/${attempt.id}`).send({verdicts}).expect(200);

  assert.match(await fetchPageText(server, path), /1\. Close the valve Partly Changed by the manager/);
});

test('the summary is in the reader’s language', async () => {
  const {path} = await createSharedResult(server, {verdicts: ['done', 'done', 'done', 'missed']});

  const response = await server.request().get(path).set('Accept-Language', 'es').expect(200);

  assert.match(response.text, /Pasos bien hechos: 3 de 4 \(.+\)\.\nOmitido: «Swap the cartridge»\./);
});
