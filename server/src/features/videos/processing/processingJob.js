import {once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {AnalysisError} from '../../../base/AnalysisError.js';
import {OutageError} from '../../../analysis/OutageError.js';
import {isTransientError} from '../../../base/transientErrors.js';
import {ingestUpload, rejectUpload} from '../uploads/ingestion.js';
import {restartFailedConversion} from './conversionJob.js';
import {openRun} from './processingRun.js';
import {failProcessing, lockParent, PARENT_KINDS} from './processingState.js';

export const MAX_ATTEMPTS_FOR_UNEXPECTED_ERROR = 3;
const ABORT_TIMEOUT_MS = 3000;

/** Rejects shortly after `signal` aborts, so that a call that hangs, as on stalled storage, cannot hold a job forever. */
async function rejectAfterAbort(signal) {
  await once(signal, 'abort');
  await sleep(ABORT_TIMEOUT_MS, undefined, {ref: false});
  throw signal.reason;
}

/** An outage gets all of the job's attempts; other errors rarely pass, so the user hears of them sooner. */
function shouldRetry(error, {job, abortSignal}) {
  if (error instanceof AnalysisError) {
    return false;
  }
  const isOutage = abortSignal.aborted || error instanceof OutageError || isTransientError(error);
  return job.attempts < (isOutage ? job.max_attempts : MAX_ATTEMPTS_FOR_UNEXPECTED_ERROR);
}

/**
 * Runs the job of an SOP or attempt: stores its uploaded video unless an earlier run did, then calls `analyze`.
 * It can run any number of times, also concurrently: only a run whose `runId` is still in the row writes a result.
 *
 * @param {object} options
 * @param {{id: string, runId: string}} options.payload
 * @param {(parent: object) => Promise<object>} options.getSpeechContext See analysis/speech/prompt.js.
 * @param {(run: import('./processingRun.js').Run, parent: object) => Promise<void>} options.analyze Must call `run.commit`.
 * @param {(transaction, errorCode) => Promise<void>} [options.onFailure] Runs in the transaction that records a final failure.
 */
export async function runProcessingJob(dependencies, {kind, payload, helpers, getSpeechContext, analyze, onFailure}) {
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
      const errorCode = isRefused ? error.code : 'processing_failed';
      await failProcessing(transaction, kind, id, errorCode);
      await onFailure?.(transaction, errorCode);
    });
  }

  async function ingestAndAnalyze(run) {
    run.speechContext = await getSpeechContext(parent);
    const videoId = parent.videoId ?? (await ingestUpload(dependencies, run));
    await restartFailedConversion(knex, run, videoId);
    await analyze(run, {...parent, videoId});
  }

  const run = await openRun(dependencies, {kind, id, runId, shutdownSignal: helpers.abortSignal});
  try {
    await Promise.race([ingestAndAnalyze(run), rejectAfterAbort(run.signal)]);
  } catch (error) {
    await handleFailure(run, error);
  } finally {
    await run.close();
  }
}
