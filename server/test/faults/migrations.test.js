import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';
import {before, describe, test} from 'node:test';
import {migrateDatabase, MIGRATIONS_DIRECTORY} from '../../src/base/database/migrate.js';
import {createResources} from '../http/operationRequests.js';
import {assertFields} from '../support/assertions.js';
import {dumpTables} from '../support/database.js';
import {createProcessingSop, fetchSop} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const MIGRATION_NAMES = readdirSync(MIGRATIONS_DIRECTORY).sort();

describe('a populated database', () => {
  const server = useTestServer();
  let manager;
  let waitingSop;

  before(async () => {
    ({manager} = await createResources(server));
    waitingSop = await createProcessingSop(manager);
  });

  for (const [index, name] of [...MIGRATION_NAMES.entries()].slice(1)) {
    test(`keeps every row when it is upgraded from before ${name}`, async () => {
      const expectedTables = await dumpTables(server.knex);
      for (let appliedCount = MIGRATION_NAMES.length; appliedCount > index; appliedCount--) {
        await server.knex.migrate.down({directory: MIGRATIONS_DIRECTORY});
      }

      await migrateDatabase(server.dependencies);

      assert.deepEqual(await dumpTables(server.knex), expectedTables);
    });
  }

  test('runs a job that was waiting during the upgrade', async () => {
    await server.drainJobs();

    assertFields(await fetchSop(manager, waitingSop), {status: 'ready', revision: 1});
  });
});
