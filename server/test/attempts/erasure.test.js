import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';
import {assertFields, fetchStatus} from '../support/assertions.js';
import {createAssessedSop, createScoredAttempt, createUser, fetchAttempt} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();
let manager;
let assessment;
let trainee;

beforeEach(async () => {
  ({manager, assessment} = await createAssessedSop(server));
  trainee = await createUser(server);
});

const deleteTraineeAccount = () => trainee.api.delete('/me').expect(204);

test("deleting a trainee's account keeps the score and removes the video, frames and quotes", async () => {
  const attempt = await createScoredAttempt(server, assessment, {trainee, verdicts: ['done', 'partly']});

  await deleteTraineeAccount();

  const result = await fetchAttempt(manager, attempt);
  assertFields(result, {score: 88, outcome: 'passed', videoUrl: null, traineeUserId: null});
  assertFields(result.verdicts[1], {verdict: 'partly', comment: '', originalComment: ''});
  assertFields(result.verdicts[1].evidence, {quote: null, traineeFrameUrl: null});
});

test("deleting a trainee's account deletes their files and no others", async () => {
  await createScoredAttempt(server, assessment);
  const otherFiles = await server.listFiles();
  await createScoredAttempt(server, assessment, {trainee});

  await deleteTraineeAccount();
  await server.drainJobs();

  assert.deepEqual(await server.listFiles(), otherFiles);
});

test("deleting a trainee's account takes their video off the result link at once", async () => {
  const {id} = await createScoredAttempt(server, assessment, {trainee});
  const {body} = await manager.api.post(`/attempts/${id}/share`).send({includeMedia: true}).expect(200);
  const fetchHtml = async () => (await server.request().get(new URL(body.url).pathname).expect(200)).text;
  const [, videoUrl] = (await fetchHtml()).match(/id="trainee-video" src="([^"]+)"/);

  await deleteTraineeAccount();

  assert.equal(await fetchStatus(videoUrl), 404);
  assert.doesNotMatch(await fetchHtml(), /\/media\//);
});

test("deleting a trainee's account deletes their attempts without a score", async () => {
  const {id} = await createScoredAttempt(server, assessment, {trainee, analysisError: 'video_too_dark'});

  await deleteTraineeAccount();

  await manager.api.get(`/attempts/${id}`).expect(404);
});
