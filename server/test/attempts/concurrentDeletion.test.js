import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createAssessedSop, createAttempt, createScoredAttempt, uploadVideo} from '../support/factories.js';
import {holdLock, waitForBlockedQueries} from '../support/locks.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

const createVerdictInputs = ({steps}) => steps.map(({id}) => ({stepId: id, verdict: 'missed'}));

/** Starts the deletion while `saveVerdicts` holds the attempt's lock and has not updated it. Returns the latter's result. */
async function deleteAssessmentDuring({manager, id}, saveVerdicts) {
  const lock = await holdLock(server.knex, 'lock table step_verdicts in share mode');
  const [result] = await Promise.all([
    saveVerdicts(),
    waitForBlockedQueries(server.knex, 1).then(() => manager.api.delete(`/assessments/${id}`).expect(204)),
    waitForBlockedQueries(server.knex, 2).then(lock.release),
  ]);
  return result;
}

/** The response is read after the commit, when the attempt may be deleted. */
function assertSavedOrDeleted({status}) {
  assert.ok([200, 404].includes(status), `status is ${status}`);
}

test("a scoring job does not deadlock with the assessment's deletion", async () => {
  const {assessment} = await createAssessedSop(server);
  const attempt = await createAttempt(server, assessment);
  await uploadVideo(attempt.uploader, {kind: 'attempt', parentId: attempt.id});

  await deleteAssessmentDuring(assessment, server.drainJobs);
});

test("a manual score does not deadlock with the assessment's deletion", async () => {
  const {manager, assessment} = await createAssessedSop(server);
  const attempt = await createScoredAttempt(server, assessment, {analysisError: 'video_too_dark'});
  const body = {verdicts: createVerdictInputs(attempt)};

  const response = await deleteAssessmentDuring(assessment, () =>
    manager.api.post(`/attempts/${attempt.id}/manual-score`).send(body),
  );

  assertSavedOrDeleted(response);
});

test("a change of both verdicts and note does not deadlock with the assessment's deletion", async () => {
  const {manager, assessment} = await createAssessedSop(server);
  const attempt = await createScoredAttempt(server, assessment);
  const body = {verdicts: createVerdictInputs(attempt), managerNote: 'Try again on Monday'};

  const response = await deleteAssessmentDuring(assessment, () =>
    manager.api.patch(`/attempts/${attempt.id}`).send(body),
  );

  assertSavedOrDeleted(response);
});
