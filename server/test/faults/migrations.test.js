import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';
import {before, describe, test} from 'node:test';
import {migrateDatabase, MIGRATIONS_DIRECTORY} from '../../src/base/database/migrate.js';
import {assertFields} from '../support/assertions.js';
import {dumpTables} from '../support/database.js';
import {createAssessedSop, createProcessingSop, createScoredAttempt, fetchSop} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const MIGRATION_NAMES = readdirSync(MIGRATIONS_DIRECTORY).sort();
// An upgrade derives their rows from the users and assessments. test/upgrade checks what it derives.
const RECREATED_TABLES = ['workspaces', 'members', 'trainees', 'qualifications'];

async function dumpKeptRows(knex) {
  const tables = await dumpTables(knex, RECREATED_TABLES);
  return {...tables, assessments: tables.assessments.map(({traineeId, ...columns}) => columns)};
}

describe('a populated database', () => {
  const server = useTestServer();
  let manager;
  let waitingSop;

  before(async () => {
    const {assessment} = await createAssessedSop(server);
    const attempt = await createScoredAttempt(server, assessment);
    manager = assessment.manager;
    await manager.api.post(`/sops/${assessment.sopId}/share`).expect(200);
    await manager.api.post(`/attempts/${attempt.id}/share`).expect(200);
    waitingSop = await createProcessingSop(manager);
  });

  for (const [index, name] of [...MIGRATION_NAMES.entries()].slice(1)) {
    test(`keeps every row when it is upgraded from before ${name}`, async () => {
      const expectedTables = await dumpKeptRows(server.knex);
      for (let appliedCount = MIGRATION_NAMES.length; appliedCount > index; appliedCount--) {
        await server.knex.migrate.down({directory: MIGRATIONS_DIRECTORY});
      }

      await migrateDatabase(server.dependencies);

      assert.deepEqual(await dumpKeptRows(server.knex), expectedTables);
    });
  }

  test('runs a job that was waiting during the upgrade', async () => {
    await server.drainJobs();

    assertFields(await fetchSop(manager, waitingSop), {status: 'ready', revision: 1});
  });
});
