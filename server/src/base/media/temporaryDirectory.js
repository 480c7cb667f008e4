import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

/** The sweeper finds the directories of a killed worker by this prefix. */
export const SCRATCH_DIRECTORY_PREFIX = 'stepwright-scratch-';

/** Calls `useDirectory` with a new directory, and removes the directory when the call settles. */
export async function withTemporaryDirectory(useDirectory) {
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), SCRATCH_DIRECTORY_PREFIX));
  try {
    return await useDirectory(directory);
  } finally {
    await fs.rm(directory, {recursive: true, force: true, maxRetries: 3});
  }
}
