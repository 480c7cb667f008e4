import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

/** Calls `useDirectory` with a new directory, and removes the directory when the call settles. */
export async function withTemporaryDirectory(useDirectory) {
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'stepwright-'));
  try {
    return await useDirectory(directory);
  } finally {
    await fs.rm(directory, {recursive: true, force: true, maxRetries: 3});
  }
}
