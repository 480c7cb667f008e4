import {enqueueJob} from '../base/jobs/queue.js';
import {getAssetPrefix} from '../base/storage/keys.js';
import {classifyAssets, listFileSizes} from './mediaFiles.js';

/** Leaves time to rescue a video that is newer than a restored dump, or to notice wrong settings. */
export const ORPHAN_RETENTION_DAYS = 7;
const DAY_MS = 24 * 60 * 60 * 1000;

/** Schedules the deletion of the files that belong to no upload, and returns their prefixes. */
export async function scheduleOrphanDeletion({knex, storage}) {
  const {knownIds, orphanIds} = await classifyAssets(knex, (await listFileSizes(storage)).keys());
  if (knownIds.length === 0 && orphanIds.length > 0) {
    throw new Error(
      `none of the ${orphanIds.length} stored videos is in the database, so no deletion was scheduled; ` +
        'check that DATABASE_URL and the storage settings belong together',
    );
  }
  const prefixes = orphanIds.map(getAssetPrefix);
  const runAt = new Date(Date.now() + ORPHAN_RETENTION_DAYS * DAY_MS);
  for (const prefix of prefixes) {
    await enqueueJob(knex, 'deleteFiles', {prefix}, {runAt});
  }
  return prefixes;
}

export function describeOrphans(prefixes) {
  const heading = `Orphaned videos, to be deleted in ${ORPHAN_RETENTION_DAYS} days: ${prefixes.length}`;
  return [heading, ...prefixes].join('\n');
}
