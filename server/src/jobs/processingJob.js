import {AnalysisError} from '../analysis/AnalysisError.js';
import {OutageError} from '../analysis/OutageError.js';
import {isDatabaseOutage} from '../database/errors.js';
import {isStorageFull} from '../storage/errors.js';
import {ingestUpload, rejectUpload} from '../uploads/ingestion.js';
import {openRun} from './processingRun.js';
import {failProcessing, lockParent, PARENT_KINDS} from './processingState.js';

export const MAX_ATTEMPTS_FOR_UNEXPECTED_ERROR = 3;

/** An outage gets all of the job's attempts; other errors rarely pass, so the user hears of them sooner. */
function shouldRetry(error, {job, abortSignal}) {
  if (error instanceof AnalysisError) {
    return false;
  }
  const isOutage =
    abortSignal.aborted || error instanceof OutageError || isStorageFull(error) || isDatabaseOutage(error);
  return job.attempts < (isOutage ? job.max_attempts : MAX_ATTEMPTS_FOR_UNEXPECTED_ERROR);
}

/**
 * Runs the job of an SOP or attempt: stores its uploaded video unless an earlier run did, then calls `analyze`.
 * It can run any number of times, also concurrently: only a run whose `runId` is still in the row writes a result.
 *
 * @param {object} options
 * @param {{id: string, runId: string}} options.payload
 * @param {(run: import('./processingRun.js').Run, parent: object) => Promise<void>} options.analyze Must call `run.commit`.
 * @param {(transaction) => Promise<void>} [options.onFailure] Runs in the transaction that records a final failure.
 */
export async function runProcessingJob(dependencies, {kind, payload, helpers, analyze, onFailure}) {
  const {knex, logger} = dependencies;
  const {id, runId} = payload;
  const parent = await knex(PARENT_KINDS[kind].table).where({id, runId}).first();
  if (!parent) {
    return;
  }

  async function handleFailure(run, error) {
    await knex.transaction(async (transaction) => {
      const currentParent = await lockParent(transaction, kind, {id, runId});
      if (!currentParent) {
        return;
      }
      if (shouldRetry(error, helpers)) {
        throw error;
      }
      const isRefused = error instanceof AnalysisError;
      logger[isRefused ? 'info' : 'error']({err: error, kind, id}, 'processing failed');
      if (isRefused && !currentParent.videoId) {
        await rejectUpload(transaction, run, error.code);
      }
      await failProcessing(transaction, kind, id, isRefused ? error.code : 'processing_failed');
      await onFailure?.(transaction);
    });
  }

  const run = await openRun(dependencies, {kind, id, runId, shutdownSignal: helpers.abortSignal});
  try {
    const videoId = parent.videoId ?? (await ingestUpload(dependencies, run));
    await analyze(run, {...parent, videoId});
  } catch (error) {
    await handleFailure(run, error);
  } finally {
    await run.close();
  }
}
