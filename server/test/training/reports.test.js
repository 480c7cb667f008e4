import assert from 'node:assert/strict';
import {before, describe, test} from 'node:test';
import {parse as parseCsv} from 'csv-parse/sync';
import {updateQualifications} from '../../src/features/assessments/qualifications/updateQualifications.js';
import {assertFields, fetchAllPages, fetchStatus} from '../support/assertions.js';
import {
  createAssessment,
  createMember,
  createReadySop,
  createScoredAttempt,
  createTrainee,
} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';
import {
  assignSop,
  createTrainingSetup,
  fetchItems,
  getDateFromToday,
  postAcknowledgement,
  postObservation,
  publishChange,
} from '../support/training.js';

const server = useTestServer();
let manager;
let sop;
let ann;
let unusableAttempt;

const fetchReport = async (name, query) => (await manager.api.get(`/reports/${name}`).query(query).expect(200)).body;
const listCells = ({items}) => items.map(({name, cells}) => [name, ...cells.map(({status}) => status).sort()]);

async function createPrintoutUrl(user, body) {
  return (await user.api.post('/printouts').send(body).expect(201)).body.url;
}

describe('a workspace with four trainees', () => {
  // Ann is qualified on `sop` and needs retraining on `secondSop`. Bob is overdue, and sent an unusable video.
  // Cy awaits a review. Di is overdue too, but deactivated.
  before(async () => {
    ({
      manager,
      sop,
      trainee: ann,
    } = await createTrainingSetup(server, {name: 'Ann <i>', externalId: 'E-1', groups: ['Days']}));
    const secondSop = await createReadySop(server, manager, {title: 'Change a tire'});
    const [bob, cy, di] = await Promise.all(['Bob', 'Cy', 'Di'].map((name) => createTrainee(manager, {name})));
    await postObservation(await assignSop(manager, ann, sop, {method: 'observed'}), ['done', 'missed']);
    await postAcknowledgement(server, await assignSop(manager, ann, secondSop, {method: 'read'}), 1).expect(200);
    await publishChange(manager, secondSop, {requiresRetraining: true});
    unusableAttempt = await createScoredAttempt(server, await assignSop(manager, bob, sop), {
      analysisError: 'video_too_dark',
    });
    await createScoredAttempt(server, await assignSop(manager, cy, sop), {verdicts: ['partly', 'missed']});
    await assignSop(manager, di, sop);
    await server
      .knex('assessments')
      .whereIn('traineeId', [bob.id, di.id])
      .update({dueOn: getDateFromToday(-1)});
    await updateQualifications(server.knex, {workspaceId: manager.id});
    await manager.api.patch(`/trainees/${di.id}`).send({isActive: false}).expect(200);
  });

  test('attention opens on what is to review, longest wait first', async () => {
    const {reason, counts, items} = await fetchReport('attention');

    assert.deepEqual({reason, counts}, {reason: 'to_review', counts: {toReview: 2, overdue: 1, retraining: 1}});
    assertFields(items[0], {traineeName: 'Bob', status: 'not_started', attemptId: unusableAttempt.id});
  });

  for (const [reason, expectedNames] of Object.entries({
    to_review: ['Bob', 'Cy'],
    overdue: ['Bob'],
    retraining: ['Ann <i>'],
  })) {
    test(`attention pages through ${reason}`, async () => {
      const pages = await fetchAllPages(manager.api, '/reports/attention', {reason, limit: 1});

      assert.deepEqual(
        pages.map(({items}) => items[0].traineeName),
        expectedNames,
      );
    });
  }

  test('the matrix pages rows and columns apart', async () => {
    const first = await fetchReport('training-matrix', {limit: 2, sopLimit: 1});

    const nextColumns = await fetchReport('training-matrix', {limit: 2, sopLimit: 1, sopCursor: first.nextSopCursor});
    const nextRows = await fetchReport('training-matrix', {limit: 2, sopLimit: 1, cursor: first.nextCursor});

    assert.deepEqual(listCells(first), [
      ['Ann <i>', 'qualified'],
      ['Bob', 'not_started'],
    ]);
    assert.deepEqual(listCells(nextColumns), [['Ann <i>', 'retraining_required'], ['Bob']]);
    assert.deepEqual(listCells(nextRows), [['Cy', 'to_review']]);
  });

  test('a status filter keeps the rows and columns that match', async () => {
    const matrix = await fetchReport('training-matrix', {status: 'overdue'});

    assert.deepEqual([listCells(matrix), matrix.sops.map(({id}) => id)], [[['Bob', 'not_started']], [sop.id]]);
  });

  test('a group filter limits the rows and the totals', async () => {
    const [{id: groupId}] = await fetchItems(manager, '/trainee-groups');

    assert.deepEqual(listCells(await fetchReport('training-matrix', {groupId})), [
      ['Ann <i>', 'qualified', 'retraining_required'],
    ]);
    assertFields(await fetchReport('training-totals', {groupId}), {traineeCount: 1, assignedCount: 2, overdueCount: 0});
  });

  test('the totals count the cells of active people', async () => {
    const totals = await fetchReport('training-totals');

    assertFields(totals, {traineeCount: 3, assignedCount: 4, overdueCount: 1});
    assertFields(totals.statusCounts, {not_started: 1, to_review: 1, qualified: 1, retraining_required: 1, expired: 0});
    assertFields(
      totals.sops.find(({sopId}) => sopId === sop.id),
      {assignedCount: 3, qualifiedCount: 1},
    );
  });

  test('lists the most missed steps first', async () => {
    const items = await fetchItems(manager, `/sops/${sop.id}/missed-steps`);

    assert.deepEqual(
      items.map(({index, missedCount, partlyCount}) => [index, missedCount, partlyCount]),
      [
        [1, 2, 0],
        [0, 0, 1],
        [2, 0, 0],
        [3, 0, 0],
      ],
    );
  });

  test('the CSV has the columns of a record for an observation and an acknowledgement', async () => {
    const rows = parseCsv((await manager.api.get('/reports/results.csv')).text, {bom: true, columns: true});

    const [reading, observation] = rows.filter((row) => row['External ID'] === 'E-1');
    assertFields(observation, {
      'Document number': 'SOP-001',
      Method: 'observed',
      Score: '75',
      Assessor: 'Demo Manager',
      Date: getDateFromToday(0),
    });
    assertFields(reading, {
      Method: 'read',
      Status: 'acknowledged',
      'SOP revision': '1',
      'Training status': 'retraining_required',
    });
  });

  test('the printed record has each field, and keeps a name as text', async () => {
    const html = await (await fetch(await createPrintoutUrl(manager, {type: 'record', traineeId: ann.id}))).text();

    assert.match(
      html,
      /Ann &lt;i&gt;.*Results and acknowledgements.*SOP-001.*>1<.*Observed.*Passed.*>75<.*Demo Manager/s,
    );
  });

  test("the personal page is in the trainee's language, whatever the browser's", async () => {
    const {trainee} = await createTrainingSetup(server, {language: 'es'});

    assert.match(await (await fetch(trainee.url, {headers: {'Accept-Language': 'fr'}})).text(), /Tu formación/);
  });

  test('a printout link ends after 15 minutes', async (context) => {
    const url = await createPrintoutUrl(manager, {type: 'cards'});

    context.mock.timers.enable({apis: ['Date'], now: Date.now() + 15 * 60 * 1000});

    assert.equal(await fetchStatus(url), 404);
  });

  test('a printout link ends when its member loses the role', async () => {
    const colleague = await createMember(server, manager, 'manager');
    const url = await createPrintoutUrl(colleague, {type: 'cards'});
    assert.equal(await fetchStatus(url), 200);

    await manager.api.patch(`/workspaces/${manager.id}/members/${colleague.id}`).send({role: 'author'}).expect(200);

    assert.equal(await fetchStatus(url), 404);
  });

  test('a printout link with a changed signature opens nothing', async () => {
    assert.equal(await fetchStatus(`${await createPrintoutUrl(manager, {type: 'cards'})}x`), 404);
  });
});

test('the printed status has the method that earned it, not that of a newer assessment', async () => {
  const setup = await createTrainingSetup(server);
  const traineeId = setup.trainee.id;
  const reading = await assignSop(setup.manager, setup.trainee, setup.sop, {method: 'read'});
  await postAcknowledgement(server, reading, 1).expect(200);
  await createAssessment(server, setup.manager, setup.sop, {traineeId, method: 'observed'});

  const html = await (await fetch(await createPrintoutUrl(setup.manager, {type: 'record', traineeId}))).text();

  assert.match(html, /Read.*Qualified/s);
  assert.doesNotMatch(html, /Observed/);
});

test('the record names the manager who changed a verdict after the confirmation', async () => {
  const setup = await createTrainingSetup(server);
  const colleague = await createMember(server, setup.manager, 'manager');
  await colleague.api.patch('/me').send({displayName: 'Second Manager'}).expect(200);
  const {body} = await postObservation(await assignSop(setup.manager, setup.trainee, setup.sop, {method: 'observed'}));

  const verdicts = [{stepId: setup.sop.steps[0].id, verdict: 'missed'}];
  await colleague.api.patch(`/attempts/${body.id}`).send({verdicts}).expect(200);

  const [record] = await fetchItems(setup.manager, `/trainees/${setup.trainee.id}/records`);
  assertFields(record, {score: 75, assessorName: 'Second Manager'});
});
