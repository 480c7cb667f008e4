import {fileURLToPath} from 'node:url';
import {runMigrations} from 'graphile-worker';
import {createQueueLogger} from '../jobs/queue.js';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Brings the queue's schema and ours up to date. Processes that start together take turns. */
export async function migrateDatabase({config, knex, logger}) {
  await knex.transaction(async (lockTransaction) => {
    await lockTransaction.raw("select pg_advisory_xact_lock(hashtext('stepwright migrations'))");
    await runMigrations({connectionString: config.databaseUrl, logger: createQueueLogger(logger)});
    await knex.migrate.latest({directory: MIGRATIONS_DIRECTORY});
  });
}
