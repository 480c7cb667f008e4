import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createDatabase} from '../../src/base/database/connection.js';
import {migrateDatabase, MIGRATIONS_DIRECTORY} from '../../src/base/database/migrate.js';
import {createLogger} from '../../src/base/logger.js';
import {createTemporaryDatabase} from '../support/database.js';
import {createAssessedSop, createScoredAttempt, fetchAttempt} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

test('three processes can migrate an empty database at once', async (context) => {
  const {databaseUrl, drop} = await createTemporaryDatabase();
  const knex = createDatabase(databaseUrl);
  context.after(() => knex.destroy().then(drop));

  await Promise.all([1, 2, 3].map(() => migrateDatabase({config: {databaseUrl}, logger: createLogger('silent')})));

  assert.deepEqual(await knex('users'), []);
});

test('migrating a populated database keeps its results', async () => {
  const {manager, assessment} = await createAssessedSop(server);
  const attempt = await createScoredAttempt(server, assessment);

  await migrateDatabase(server.dependencies);

  assert.equal((await fetchAttempt(manager, attempt)).summary, attempt.summary);
});

test('every foreign key has an index, so that deletion never scans a table', async () => {
  const {rows} = await server.knex.raw(`
    select conname from pg_constraint
    where contype = 'f' and connamespace = 'public'::regnamespace
      and not exists (select from pg_index where indrelid = conrelid and indkey[0] = conkey[1])`);

  assert.deepEqual(rows, []);
});

test('all migrations can be rolled back and applied again', async () => {
  await server.knex.migrate.rollback({directory: MIGRATIONS_DIRECTORY}, true);
  assert.equal(await server.knex.schema.hasTable('users'), false);

  await migrateDatabase(server.dependencies);

  assert.equal(await server.knex.schema.hasTable('users'), true);
});
