import assert from 'node:assert/strict';
import {test} from 'node:test';
import {fetchAllPages} from '../support/assertions.js';
import {createAssessedSop, createAssessment, createScoredAttempt} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

async function fetchCsvLines(manager) {
  const response = await manager.api
    .get('/reports/results.csv')
    .expect('Content-Type', /^text\/csv/)
    .expect(200);
  return response.text.trimEnd().split('\r\n');
}

test('the matrix pages by trainee, also with long non-Latin names', async () => {
  const traineeNames = ['Trainee 01', '界'.repeat(80), '😀'.repeat(80)];
  const {manager, sop} = await createAssessedSop(server, {traineeName: traineeNames[0]});
  await createAssessment(server, manager, sop, {traineeName: traineeNames[1]});
  await createAssessment(server, manager, sop, {traineeName: traineeNames[2]});

  const pages = await fetchAllPages(manager.api, '/reports/training-matrix', {limit: 1});

  assert.deepEqual(pages.map(({items}) => items[0].name).sort(), traineeNames);
});

test('the CSV states the outcome and that it is unreviewed', async () => {
  const {manager, assessment} = await createAssessedSop(server);
  await createScoredAttempt(server, assessment, {verdicts: ['done', 'done', 'partly', 'missed']});

  const [header, row] = await fetchCsvLines(manager);

  assert.match(header, /^\uFEFF"SOP","Trainee","Pass mark","Attempt","SOP revision","Status","Score","Outcome"/);
  assert.match(row, /^"Replace the water filter","Trainee 07",70,1,1,"scored",63,"Not passed",0,"AI result, not yet/);
});

for (const traineeName of ['=1+1', '+1', '-1', '@SUM(A1)']) {
  test(`the CSV keeps "${traineeName}" as text`, async () => {
    const {manager} = await createAssessedSop(server, {traineeName});

    const [, row] = await fetchCsvLines(manager);

    assert.ok(row.includes(`,"'${traineeName}",`), row);
  });
}

test('the CSV has a row for each of 301 assessments without an attempt', async () => {
  const {manager, sop} = await createAssessedSop(server);
  const trainees = Array(100).fill({traineeName: 'Trainee'});
  for (let count = 0; count < 3; count++) {
    await manager.api.post('/assessment-batches').send({sopId: sop.id, trainees}).expect(201);
  }

  const lines = await fetchCsvLines(manager);

  assert.equal(lines.filter((line) => line.includes('"no attempt"')).length, 301);
});

for (const [description, script, expectedPattern] of [
  ['marks the outcome of a doubtful pass', {needsReview: true}, /,100,"Needs review",/],
  [
    'gives the reason for an attempt without a score',
    {analysisError: 'video_too_dark'},
    /"video_too_dark","The video is too dark to score/,
  ],
]) {
  test(`the CSV ${description}`, async () => {
    const {assessment: exportedAssessment} = await createAssessedSop(server);
    await createScoredAttempt(server, exportedAssessment, script);

    const {text} = await exportedAssessment.manager.api.get('/reports/results.csv').expect(200);

    assert.match(text, expectedPattern);
  });
}
