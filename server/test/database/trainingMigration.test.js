import assert from 'node:assert/strict';
import {before, describe, test} from 'node:test';
import {migrateDatabase, MIGRATIONS_DIRECTORY} from '../../src/base/database/migrate.js';
import {createAssessment, createScoredAttempt, createTrainee} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';
import {createTrainingSetup, fetchItems, fetchQualification, publishChange} from '../support/training.js';

const MIGRATION_NAME = '20270112061500_training.js';

const server = useTestServer();

describe('an upgrade from assessments that hold only a name', () => {
  let manager;
  let sop;

  async function addResult(name, {verdicts, isConfirmed = true}) {
    const {id: traineeId} = await createTrainee(manager, {name});
    const attempt = await createScoredAttempt(server, await createAssessment(server, manager, sop, {traineeId}), {
      verdicts,
    });
    if (isConfirmed) {
      await manager.api.post(`/attempts/${attempt.id}/confirm`).expect(200);
    }
  }

  before(async () => {
    ({manager, sop} = await createTrainingSetup(server));
    await addResult('Ann', {});
    sop = await publishChange(manager, sop, {requiresRetraining: true});
    await addResult('bob', {});
    await addResult('Bob', {verdicts: ['missed', 'missed']});
    await addResult('Jose', {});
    await addResult('José', {isConfirmed: false});
    while (await server.knex('knexMigrations').where({name: MIGRATION_NAME}).first()) {
      await server.knex.migrate.down({directory: MIGRATIONS_DIRECTORY});
    }
    await migrateDatabase(server.dependencies);
  });

  test('makes one trainee of names that differ in case, with the status of their latest result', async () => {
    const trainees = await fetchItems(manager, '/trainees');

    const qualifications = await Promise.all(trainees.map((trainee) => fetchQualification(manager, trainee, sop)));

    assert.deepEqual(Object.fromEntries(qualifications.map(({traineeName, status}) => [traineeName, status])), {
      Ann: 'retraining_required',
      Bob: 'not_qualified',
      Jose: 'qualified',
      José: 'to_review',
    });
  });

  test('lets one search find names that differ in an accent, so that they can be merged', async () => {
    assert.equal((await fetchItems(manager, '/trainees', {q: 'jose'})).length, 2);
  });
});
