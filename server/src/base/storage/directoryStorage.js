import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createWriteStream} from 'node:fs';
import {mkdir, open, readdir, rename, rm, stat} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {pipeline} from 'node:stream/promises';
import {isValidKey, validateKey} from './keys.js';
import {deleteStaleEntries, ignoreMissingFile} from './staleEntries.js';

/**
 * Media storage. A key is a relative path with forward slashes.
 * @typedef {object} Storage
 * @property {(key: string, source: AsyncIterable<Buffer>) => Promise<void>} write Stores all of `source` or nothing.
 * @property {(key: string, range?: {start: number, end: number}) => Promise<import('node:stream').Readable>} read
 *   `end` is inclusive. Rejects when the key is missing.
 * @property {(key: string) => Promise<number|null>} getSize Null when the key is missing.
 * @property {(prefix: string) => AsyncIterable<{key: string, sizeBytes: number}>} list The keys under `${prefix}/`.
 * @property {(key: string) => Promise<void>} delete
 * @property {(prefix: string) => Promise<void>} deletePrefix Deletes every key that starts with `${prefix}/`.
 * @property {(cutoffDate: Date) => Promise<void>} deleteIncompleteWrites Removes what killed processes left behind.
 */

/** Without this, a power cut can remove a file, or a new directory above it, that the database has already recorded. */
async function syncParentDirectories(rootDirectory, key) {
  const parentKey = dirname(key);
  // The directory is missing when its prefix was deleted during the write.
  const directory = await open(join(rootDirectory, parentKey)).catch(ignoreMissingFile);
  await directory?.sync().finally(() => directory.close());
  if (parentKey !== '.') {
    await syncParentDirectories(rootDirectory, parentKey);
  }
}

/** @returns {Storage} */
export function createDirectoryStorage(rootDirectory) {
  const temporaryDirectory = join(rootDirectory, '.incomplete');
  const getPath = (key) => join(rootDirectory, validateKey(key));

  async function getSize(key) {
    const stats = await stat(getPath(key)).catch(ignoreMissingFile);
    return stats?.size ?? null;
  }

  async function* list(prefix) {
    const entries = (await readdir(getPath(prefix), {withFileTypes: true}).catch(ignoreMissingFile)) ?? [];
    for (const entry of entries.filter(({name}) => isValidKey(name))) {
      const key = `${prefix}/${entry.name}`;
      const sizeBytes = await getSize(key);
      if (entry.isDirectory()) {
        yield* list(key);
      } else if (sizeBytes !== null) {
        yield {key, sizeBytes};
      }
    }
  }

  return {
    async write(key, source) {
      const path = getPath(key);
      const temporaryPath = join(temporaryDirectory, randomUUID());
      await mkdir(temporaryDirectory, {recursive: true});
      try {
        const output = createWriteStream(temporaryPath, {flush: true});
        // `pipeline` can reject while the file is still being created, and `rm` would then miss it.
        await once(output, 'open');
        await pipeline(source, output);
        await mkdir(dirname(path), {recursive: true});
        await rename(temporaryPath, path);
        await syncParentDirectories(rootDirectory, key);
      } catch (error) {
        await rm(temporaryPath, {force: true});
        throw error;
      }
    },

    async read(key, range) {
      const file = await open(getPath(key));
      return file.createReadStream(range);
    },

    getSize,
    list,
    delete: async (key) => rm(getPath(key), {force: true}),
    // A job that is still writing under `prefix` causes ENOTEMPTY, which `rm` retries.
    deletePrefix: async (prefix) => rm(getPath(prefix), {recursive: true, force: true, maxRetries: 5}),
    deleteIncompleteWrites: (cutoffDate) => deleteStaleEntries(temporaryDirectory, cutoffDate),
  };
}
