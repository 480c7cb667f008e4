import {randomUUID} from 'node:crypto';
import {
  createDatabaseIfMissing,
  getDevDatabaseUrl,
  replaceDatabaseName,
  runMaintenanceStatement,
} from '../../dev/database.js';

// `with (force)` fails for a role that is no superuser while autovacuum is in the database. A plain drop ends autovacuum.
async function dropDatabase(databaseUrl, name) {
  // A pool that is still open would connect again.
  await runMaintenanceStatement(databaseUrl, `alter database ${name} allow_connections false`);
  await runMaintenanceStatement(
    databaseUrl,
    `select pg_terminate_backend(pid, 60000) from pg_stat_activity where datname = '${name}' and usename = current_user`,
  );
  await runMaintenanceStatement(databaseUrl, `drop database ${name}`);
}

/** Creates an empty database on the server that `DATABASE_URL` names, or on the local one. */
export async function createTemporaryDatabase() {
  const name = `stepwright_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), name);
  await createDatabaseIfMissing(databaseUrl);
  // Test data need not survive a power cut.
  await runMaintenanceStatement(databaseUrl, `alter database ${name} set synchronous_commit = off`);
  return {databaseUrl, drop: () => dropDatabase(databaseUrl, name)};
}

/** The rows of each of the server's tables, in a stable order, by table name. */
export async function dumpTables(knex, excludedTables = []) {
  const tables = await knex('pgTables')
    .where({schemaname: 'public'})
    .whereNotIn('tablename', ['knex_migrations', 'knex_migrations_lock', ...excludedTables])
    .pluck('tablename');
  const dumpTable = async (table) => [table, await knex(table).orderByRaw('??::text', [table])];
  return Object.fromEntries(await Promise.all(tables.map(dumpTable)));
}
