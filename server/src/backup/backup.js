import {mkdir, rename, rm} from 'node:fs/promises';
import {join} from 'node:path';
import {withDeletionPaused} from '../base/storage/deletion.js';
import {createDirectoryStorage} from '../base/storage/directoryStorage.js';
import {classifyAssets, copyMissingFiles, listFileSizes} from './mediaFiles.js';
import {runPostgresProgram} from './postgresPrograms.js';

export const DUMP_FILE = 'database.dump';

/** With a wrong or unmounted media directory, the backup would lose every file that it has. */
async function assertStorageMatches(knex, keys) {
  const {knownIds} = await classifyAssets(knex, keys);
  if (knownIds.length === 0 && (await knex('videos').first('id'))) {
    throw new Error("media storage has none of the database's videos; check MEDIA_DIRECTORY or the S3 settings");
  }
}

/** A scheduled run on a rebuilt server, before the restore, would replace the backup with an empty one. */
async function assertDatabaseInUse(knex, backupStorage) {
  if (!(await knex('users').first('id')) && (await listFileSizes(backupStorage)).size > 0) {
    throw new Error('the database has no user, but the backup has videos; restore it, or name another directory');
  }
}

/**
 * Updates the backup in `directory` while the server runs. The previous dump and its files stay until the new dump and
 * its files are complete.
 * @returns {Promise<{fileCount: number, copiedCount: number}>}
 */
export async function createBackup({knex, storage, databaseUrl}, directory) {
  const backupStorage = createDirectoryStorage(directory);
  const partialDumpPath = join(directory, `${DUMP_FILE}.partial`);
  await mkdir(directory, {recursive: true, mode: 0o700});
  await assertDatabaseInUse(knex, backupStorage);

  return withDeletionPaused(knex, async (pauseTransaction) => {
    try {
      await runPostgresProgram('pg_dump', ['--format=custom', `--file=${partialDumpPath}`], {databaseUrl});
      const sizesByKey = await listFileSizes(storage);
      await assertStorageMatches(knex, sizesByKey.keys());
      const copiedCount = await copyMissingFiles(storage, sizesByKey, backupStorage);
      // Fails if the connection, and so the pause, was lost during the copy.
      await pauseTransaction.raw('select 1');
      await rename(partialDumpPath, join(directory, DUMP_FILE));

      for (const key of (await listFileSizes(backupStorage)).keys()) {
        if (!sizesByKey.has(key)) {
          await backupStorage.delete(key);
        }
      }
      return {fileCount: sizesByKey.size, copiedCount};
    } finally {
      await rm(partialDumpPath, {force: true});
    }
  });
}
