import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createAssessedSop, createScoredAttempt, saveSteps} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

async function createConfirmedAttempt(assessment, script) {
  const {id} = await createScoredAttempt(server, assessment, script);
  await assessment.manager.api.post(`/attempts/${id}/confirm`).expect(200);
}

const fetchCsv = async ({api}) => (await api.get('/reports/results.csv').expect(200)).text;

/** What each view says about the manager's only assessment. */
async function fetchViews(manager) {
  const {body: list} = await manager.api.get('/assessments').expect(200);
  const {body: matrix} = await manager.api.get('/reports/training-matrix').expect(200);
  return {
    list: list.items[0].attempt.outcome,
    matrix: matrix.items[0].cells[0].status,
    csv: (await fetchCsv(manager)).match(/"(\w+)","Yes"/)[1],
    passedCount: list.groups[0].passedCount,
  };
}

const createExpectedViews = (outcome, status, passedCount) => ({
  list: outcome,
  matrix: status,
  csv: outcome,
  passedCount,
});

for (const [description, script, expectedViews] of [
  ['a retake that is not passed', {verdicts: ['missed', 'missed']}, createExpectedViews('not_passed', 'to_review', 0)],
  ['a dark retake', {analysisError: 'video_too_dark'}, createExpectedViews('passed', 'qualified', 1)],
  ['a damaged file', {ingestionError: 'not_a_video'}, createExpectedViews('passed', 'qualified', 1)],
]) {
  test(`every view agrees after a confirmed pass and ${description}`, async () => {
    const {manager, assessment} = await createAssessedSop(server);
    await createConfirmedAttempt(assessment);

    await createScoredAttempt(server, assessment, script);

    assert.deepEqual(await fetchViews(manager), expectedViews);
  });
}

test('no view shows a confirmed attempt that missed a critical step as a pass', async () => {
  const {manager, sop, assessment} = await createAssessedSop(server);
  const {revision} = await saveSteps(
    manager,
    sop,
    sop.steps.map((step) => ({...step, isCritical: true})),
  );

  await createConfirmedAttempt({...assessment, revision}, {verdicts: ['missed']});

  assert.deepEqual(await fetchViews(manager), createExpectedViews('critical_step_missed', 'not_qualified', 0));
  assert.match(await fetchCsv(manager), /,75,"Critical step missed",/);
});

test('the CSV gives the title of the revision that was assessed', async () => {
  const {manager, sop, assessment} = await createAssessedSop(server);
  await createScoredAttempt(server, assessment);

  await manager.api.patch(`/sops/${sop.id}`).send({title: 'A later title'}).expect(200);

  assert.ok((await fetchCsv(manager)).includes(`\r\n"${sop.title}",`));
});
