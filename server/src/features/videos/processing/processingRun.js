import {mkdtemp, rm, utimes} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {lockParent, PARENT_KINDS} from './processingState.js';

export const RUN_DIRECTORY_PREFIX = 'stepwright-run-';
export const RUN_TIMEOUT_MS = 2 * 60 * 60 * 1000;
const PROGRESS_INTERVAL_MS = 1000;

// The part of the overall progress that each phase covers.
const PHASE_RANGES = {queued: [0, 0], converting: [0.02, 0.8], transcribing: [0.8, 0.85], analyzing: [0.85, 1]};

/**
 * One execution of a processing job.
 * @typedef {object} Run
 * @property {'sop'|'attempt'} kind
 * @property {string} parentId
 * @property {string} directory For temporary files; `close` deletes it.
 * @property {AbortSignal} signal Aborts at shutdown, at the timeout, and when the row is deleted or taken over.
 * @property {object} [speechContext] What the video is about, for transcription.
 * @property {(phase: string, fraction: number) => void} reportProgress
 * @property {(write: (transaction, parent) => Promise, lockAncestors?: (transaction, id) => Promise) => Promise<void>} commit
 *   Runs `write` with the row locked, after `lockAncestors`. When the row was deleted or taken over, it aborts the run instead.
 * @property {() => Promise<void>} close
 */

/** @returns {Promise<Run>} */
export async function openRun({knex, logger}, {kind, id, runId, shutdownSignal}) {
  const directory = await mkdtemp(join(tmpdir(), RUN_DIRECTORY_PREFIX));
  const controller = new AbortController();
  const abort = (reason) => controller.abort(new Error(`run ${runId} of ${kind} ${id} ${reason}`));
  const abortForShutdown = () => abort('was interrupted by shutdown');
  let progressColumns = {phase: 'queued', progress: 0};

  async function saveProgress() {
    try {
      // The sweeper takes a directory with an old modification time for that of a killed worker.
      await utimes(directory, new Date(), new Date());
      if ((await knex(PARENT_KINDS[kind].table).where({id, runId}).update(progressColumns)) === 0) {
        abort('is obsolete');
      }
    } catch (error) {
      logger.warn({err: error}, 'progress was not saved');
    }
  }

  const progressTimer = setInterval(saveProgress, PROGRESS_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => abort(`exceeded ${RUN_TIMEOUT_MS} ms`), RUN_TIMEOUT_MS);
  shutdownSignal.addEventListener('abort', abortForShutdown);

  return {
    kind,
    parentId: id,
    directory,
    signal: controller.signal,

    reportProgress(phase, fraction) {
      const [start, end] = PHASE_RANGES[phase];
      progressColumns = {phase, progress: start + (end - start) * Math.min(Math.max(fraction, 0), 1)};
    },

    async commit(write, lockAncestors) {
      await knex.transaction(async (transaction) => {
        await lockAncestors?.(transaction, id);
        const parent = await lockParent(transaction, kind, {id, runId});
        if (!parent) {
          abort('is obsolete');
          controller.signal.throwIfAborted();
        }
        await write(transaction, parent);
      });
    },

    async close() {
      clearInterval(progressTimer);
      clearTimeout(timeoutTimer);
      shutdownSignal.removeEventListener('abort', abortForShutdown);
      await rm(directory, {recursive: true, force: true, maxRetries: 3});
    },
  };
}
