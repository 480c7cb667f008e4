import pLimit from 'p-limit';
import {ASSET_ROOT, getAssetId} from '../base/storage/keys.js';

const COPY_CONCURRENCY = 8;

/** Returns the size of each media file in `storage`, by key. */
export async function listFileSizes(storage) {
  const sizesByKey = new Map();
  for await (const {key, sizeBytes} of storage.list(ASSET_ROOT)) {
    sizesByKey.set(key, sizeBytes);
  }
  return sizesByKey;
}

/** Copies the files of `sizesByKey` that `target` lacks or has with another size, and returns their count. */
export async function copyMissingFiles(source, sizesByKey, target) {
  const targetSizesByKey = await listFileSizes(target);
  const missingKeys = [...sizesByKey.keys()].filter((key) => targetSizesByKey.get(key) !== sizesByKey.get(key));
  await pLimit(COPY_CONCURRENCY).map(missingKeys, async (key) => {
    try {
      await target.write(key, await source.read(key));
    } catch (error) {
      // A refused chunk, or a file whose deletion was under way, can vanish after it was listed.
      if ((await source.getSize(key)) !== null) {
        throw error;
      }
    }
  });
  return missingKeys.length;
}

/**
 * Divides the assets that have a file in `keys` into those of an upload, and orphans. An upload's row is older than
 * its files, so a file that was listed before this call is never taken for an orphan while its upload is in progress.
 * @returns {Promise<{knownIds: string[], orphanIds: string[]}>}
 */
export async function classifyAssets(knex, keys) {
  const assetIds = [...new Set([...keys].map(getAssetId))].filter(Boolean);
  const uploadedIds = new Set((await knex('uploads').select('assetId')).map(({assetId}) => assetId));
  return {
    knownIds: assetIds.filter((id) => uploadedIds.has(id)),
    orphanIds: assetIds.filter((id) => !uploadedIds.has(id)),
  };
}
