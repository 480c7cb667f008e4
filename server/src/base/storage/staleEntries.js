import {readdir, rm, stat} from 'node:fs/promises';
import {join} from 'node:path';

export function ignoreMissingFile(error) {
  if (error.code !== 'ENOENT') {
    throw error;
  }
  return null;
}

/** Deletes the files and subdirectories of `directory` that were last modified before `cutoffDate`. */
export async function deleteStaleEntries(directory, cutoffDate, namePrefix = '') {
  const names = (await readdir(directory).catch(ignoreMissingFile)) ?? [];
  for (const name of names.filter((entryName) => entryName.startsWith(namePrefix))) {
    const path = join(directory, name);
    const stats = await stat(path).catch(ignoreMissingFile);
    if (stats && stats.mtime < cutoffDate) {
      await rm(path, {recursive: true, force: true});
    }
  }
}
