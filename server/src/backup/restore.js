import {join} from 'node:path';
import {withTemporaryDirectory} from '../base/media/temporaryDirectory.js';
import {createDirectoryStorage} from '../base/storage/directoryStorage.js';
import {DUMP_FILE} from './backup.js';
import {copyMissingFiles, listFileSizes} from './mediaFiles.js';
import {runPostgresProgram} from './postgresPrograms.js';

const REVOCATION_SCRIPT_PATH = join(import.meta.dirname, 'revokeCredentials.sql');

async function assertDatabaseEmpty(knex) {
  const table = await knex('pgTables').whereIn('schemaname', ['public', 'graphile_worker']).first('tablename');
  if (table) {
    throw new Error(`DATABASE_URL must name an empty database, but it has the table ${table.tablename}`);
  }
}

/** Restores the backup in `directory`, without its sessions, codes and links. After a failure it can be run again. */
export async function restoreBackup({knex, storage, databaseUrl}, directory) {
  await assertDatabaseEmpty(knex);
  await withTemporaryDirectory(async (temporaryDirectory) => {
    const scriptPath = join(temporaryDirectory, 'database.sql');
    const dumpPath = join(directory, DUMP_FILE);
    await runPostgresProgram('pg_restore', ['--no-owner', '--no-privileges', `--file=${scriptPath}`, '--', dumpPath]);

    const backupStorage = createDirectoryStorage(directory);
    await copyMissingFiles(backupStorage, await listFileSizes(backupStorage), storage);

    // In one transaction, the database never holds a credential of the dump.
    await runPostgresProgram(
      'psql',
      [
        ...['--no-psqlrc', '--quiet', '--single-transaction', '--set=ON_ERROR_STOP=1', `--file=${scriptPath}`],
        ...['--command=reset search_path', `--file=${REVOCATION_SCRIPT_PATH}`],
      ],
      {databaseUrl},
    );
  });
  await knex.raw('analyze');
}
