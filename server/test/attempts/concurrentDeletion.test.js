import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createAssessedSop, createAttempt, createScoredAttempt, uploadVideo} from '../support/factories.js';
import {holdLock, waitForBlockedQueries} from '../support/locks.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

const createVerdictInputs = ({steps}) => steps.map(({id}) => ({stepId: id, verdict: 'missed'}));

/** The response is read after the commit, when the attempt may be deleted. A deadlock gives status 500. */
const expectSavedOrDeleted = (request) =>
  request.expect(({status}) => assert.ok([200, 404].includes(status), `status is ${status}`));

// Each prepares an attempt, and returns the function that saves its verdicts.
const OPERATIONS = {
  async 'a scoring job'({assessment}) {
    const attempt = await createAttempt(server, assessment);
    await uploadVideo(attempt.uploader, {kind: 'attempt', parentId: attempt.id});
    return () => server.drainJobs();
  },
  async 'a manual score'({manager, assessment}) {
    const attempt = await createScoredAttempt(server, assessment, {analysisError: 'video_too_dark'});
    const body = {verdicts: createVerdictInputs(attempt)};
    return () => expectSavedOrDeleted(manager.api.post(`/attempts/${attempt.id}/manual-score`).send(body));
  },
  async 'a change of verdicts and note'({manager, assessment}) {
    const attempt = await createScoredAttempt(server, assessment);
    const body = {verdicts: createVerdictInputs(attempt), managerNote: 'Try again on Monday'};
    return () => expectSavedOrDeleted(manager.api.patch(`/attempts/${attempt.id}`).send(body));
  },
};

const DELETION_PATHS = {
  assessment: ({assessment}) => `/assessments/${assessment.id}`,
  SOP: ({sop}) => `/sops/${sop.id}`,
  account: () => '/me',
};

for (const [operationName, prepareOperation] of Object.entries(OPERATIONS)) {
  for (const [resourceName, getPath] of Object.entries(DELETION_PATHS)) {
    test(`${operationName} does not deadlock with the deletion of the ${resourceName}`, async () => {
      const resources = await createAssessedSop(server);
      // The operation also updates this earlier attempt.
      await createScoredAttempt(server, resources.assessment);
      const saveVerdicts = await prepareOperation(resources);
      // The deletion starts while the operation holds its locks and has not yet updated an attempt.
      const lock = await holdLock(server.knex, 'lock table step_verdicts in share mode');

      await Promise.all([
        saveVerdicts(),
        waitForBlockedQueries(server.knex, 1).then(() => resources.manager.api.delete(getPath(resources)).expect(204)),
        waitForBlockedQueries(server.knex, 2).then(lock.release),
      ]);

      assert.deepEqual(await server.knex('attempts').where({assessmentId: resources.assessment.id}), []);
    });
  }
}

test("an update of the workspace's qualifications survives the deletion of an SOP", async () => {
  const {manager, sop} = await createAssessedSop(server);
  // The deletion starts after the update has read the assessments, and before it has written their qualifications.
  const lock = await holdLock(server.knex, 'lock table qualifications in share mode');

  await Promise.all([
    manager.api.patch(`/workspaces/${manager.id}`).send({timeZone: 'Europe/Paris'}).expect(200),
    waitForBlockedQueries(server.knex, 1).then(() => manager.api.delete(`/sops/${sop.id}`).expect(204)),
    waitForBlockedQueries(server.knex, 2).then(lock.release),
  ]);

  assert.deepEqual(await server.knex('qualifications').where({sopId: sop.id}), []);
});
