import {execFile} from 'node:child_process';
import {setTimeout as sleep} from 'node:timers/promises';
import {promisify} from 'node:util';
import {hasTranscriber} from './analysis/settings.js';
import {isDatabaseOutage} from './base/database/errors.js';
import {isTransientError} from './base/transientErrors.js';

const DATABASE_RETRY_INTERVAL_MS = 2000;
const WRITE_CHECK_KEY = 'write-check';

/** Waits out a database outage: exiting would make a process manager restart the server in a loop, or give up. */
export async function waitForDatabase({knex, logger}) {
  while (true) {
    try {
      await knex.raw('select 1');
      return;
    } catch (error) {
      if (!isDatabaseOutage(error)) {
        throw new Error(`DATABASE_URL: ${error.message}`);
      }
      logger.error({err: error}, 'waiting for the database at DATABASE_URL');
      await sleep(DATABASE_RETRY_INTERVAL_MS);
    }
  }
}

/** Full or unreachable storage is no reason to stay down: both can pass, and a deletion needs a running server. */
export async function requireWritableStorage({storage, logger}) {
  try {
    await storage.write(WRITE_CHECK_KEY, [Buffer.from('ok')]);
    await storage.delete(WRITE_CHECK_KEY);
  } catch (error) {
    if (!isTransientError(error)) {
      throw new Error(`Media storage is not writable; check MEDIA_DIRECTORY or the S3 settings: ${error.message}`);
    }
    logger.error({err: error}, 'media storage is full or unreachable');
  }
}

/** Without these, a worker would start and then fail every video. */
export async function requireWorkerPrerequisites(config) {
  if (!hasTranscriber(config.analysis)) {
    throw new Error(
      'No transcriber: run "npm run download-model", or set SPEECH_MODEL_DIRECTORY or TRANSCRIPTION_SERVER_URL',
    );
  }
  for (const program of ['ffmpeg', 'ffprobe']) {
    await promisify(execFile)(program, ['-version']).catch((error) => {
      throw new Error(`Cannot run ${program}; install ffmpeg and add it to PATH: ${error.message}`);
    });
  }
}
