import assert from 'node:assert/strict';
import {mkdtempSync} from 'node:fs';
import {mkdir, readdir, rm, utimes, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {createDirectoryStorage} from '../../src/base/storage/directoryStorage.js';
import {defineStorageContract} from './storageContract.js';

const rootDirectory = mkdtempSync(join(tmpdir(), 'stepwright-test-storage-'));
const storage = createDirectoryStorage(rootDirectory);

after(() => rm(rootDirectory, {recursive: true}));

defineStorageContract(() => storage);

test('deletes old incomplete writes and keeps recent ones', async () => {
  const directory = join(rootDirectory, '.incomplete');
  await mkdir(directory, {recursive: true});
  await Promise.all(['old', 'recent'].map((name) => writeFile(join(directory, name), '')));
  await utimes(join(directory, 'old'), 0, 0);

  await storage.deleteIncompleteWrites(new Date(Date.now() - 60_000));

  assert.deepEqual(await readdir(directory), ['recent']);
});
