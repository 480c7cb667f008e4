import {fileURLToPath} from 'node:url';
import {runMigrations} from 'graphile-worker';
import {createQueueLogger} from '../jobs/queue.js';
import {createDatabase} from './connection.js';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../../migrations', import.meta.url));

/** Brings the queue's schema and ours up to date. A lock serializes processes that start together. */
export async function migrateDatabase({config, logger}) {
  // A migration, and so the wait for another process's, can take longer than any request may.
  const knex = createDatabase(config.databaseUrl, {timeoutMs: 0, logger});
  try {
    await knex.transaction(async (lockTransaction) => {
      await lockTransaction.raw("select pg_advisory_xact_lock(hashtext('stepwright migrations'))");
      await runMigrations({connectionString: config.databaseUrl, logger: createQueueLogger(logger)});
      await knex.migrate.latest({directory: MIGRATIONS_DIRECTORY});
    });
  } finally {
    await knex.destroy();
  }
}
