import {createBackup} from '../../src/backup/backup.js';
import {describeOrphans, scheduleOrphanDeletion} from '../../src/backup/orphans.js';
import {restoreBackup} from '../../src/backup/restore.js';
import {createStorage} from '../../src/base/storage/createStorage.js';
import {readStorageSettings} from '../../src/base/storage/settings.js';

function createDependencies({knex, environment}) {
  return {knex, storage: createStorage(readStorageSettings(environment)), databaseUrl: environment.DATABASE_URL};
}

export const backupCommand = {
  parameters: ['DIRECTORY'],

  async execute(context, [directory]) {
    const {fileCount, copiedCount} = await createBackup(createDependencies(context), directory);
    return `${directory} has the database and ${fileCount} media files, of which ${copiedCount} are new`;
  },
};

export const restoreCommand = {
  parameters: ['DIRECTORY'],

  async execute(context, [directory]) {
    const dependencies = createDependencies(context);
    await restoreBackup(dependencies, directory);
    const orphanReport = await scheduleOrphanDeletion(dependencies).then(describeOrphans, (error) => error.message);
    return `Restored ${directory}. All sessions, sign-in codes and links have ended.\n${orphanReport}`;
  },
};

export const sweepFilesCommand = {
  parameters: [],

  execute: async (context) => describeOrphans(await scheduleOrphanDeletion(createDependencies(context))),
};
