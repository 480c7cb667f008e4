import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {readdir, stat} from 'node:fs/promises';
import {join} from 'node:path';
import {test} from 'node:test';
import {promisify} from 'node:util';
import {OutputError} from '../../src/base/media/errors.js';
import {useTemporaryDirectories} from '../media/support/analysis.js';
import {renderSilentVideo} from '../media/support/videos.js';
import {createProcessingSop, createUser, fetchSop} from '../support/factories.js';
import {skipJobDelays} from '../support/jobs.js';
import {getSmallDiskPrefix, requireSmallDisk} from '../support/smallDisk.js';
import {useTestServer} from '../support/testServer.js';

const SCRIPT_PATH = join(import.meta.dirname, '../media/support/writeMediaFiles.js');
const PAGE_BYTES = 4096;

const server = useTestServer();
const createDirectory = useTemporaryDirectories();

/** Resolves to the name of the error, or to an empty string. */
async function writeMediaFiles(kind, directory, commandPrefix = []) {
  const inputPath = await renderSilentVideo(20);
  const [command, ...commandArguments] = [...commandPrefix, process.execPath, SCRIPT_PATH, kind, inputPath, directory];
  return (await promisify(execFile)(command, commandArguments)).stdout;
}

async function countRequiredPages(kind) {
  const directory = await createDirectory();
  assert.equal(await writeMediaFiles(kind, directory), '');
  const files = await Promise.all((await readdir(directory)).map((name) => stat(join(directory, name))));
  return files.reduce((sum, {size}) => sum + Math.ceil(size / PAGE_BYTES), 0);
}

for (const kind of ['video', 'frames']) {
  test(`does not blame the upload when the disk is too small for its ${kind}`, requireSmallDisk(), async () => {
    const requiredPageCount = await countRequiredPages(kind);
    const directory = await createDirectory();

    for (const pageCount of [1, requiredPageCount - 8, requiredPageCount - 1]) {
      const commandPrefix = getSmallDiskPrefix(directory, pageCount * PAGE_BYTES);
      assert.equal(await writeMediaFiles(kind, directory, commandPrefix), 'OutputError', `with ${pageCount} pages`);
    }
  });
}

test('keeps the received bytes while the disk is full, and processes them afterwards', async (context) => {
  const user = await createUser(server);
  const sop = await createProcessingSop(user);
  const times = 4;
  context.mock.method(server.dependencies.analysis, 'ingestVideo', () => Promise.reject(new OutputError()), {times});

  for (let runCount = 0; runCount <= times; runCount++) {
    await skipJobDelays(server.knex);
    await server.drainJobs({allowsFailures: true});
  }

  assert.equal((await fetchSop(user, sop)).status, 'ready');
});
