import {Logger} from 'graphile-worker';

const LOG_METHODS = {error: 'error', warning: 'warn', info: 'debug', debug: 'debug'};

/**
 * Adds a job in `transaction`, so that it exists exactly when its cause does.
 * @param {{key?: string, priority?: number, maxAttempts?: number, flags?: string[], runAt?: Date}} [options] The lowest
 *   priority runs first.
 */
export async function enqueueJob(transaction, taskName, payload, options = {}) {
  const {key = null, priority = 0, maxAttempts = 25, flags = null, runAt = null} = options;
  await transaction.raw(
    `select from graphile_worker.add_job(
       ?, ?::json, job_key := ?, priority := ?, max_attempts := ?, flags := ?, run_at := ?)`,
    [taskName, JSON.stringify(payload), key, priority, maxAttempts, flags, runAt],
  );
}

/** Sends graphile-worker's messages to a pino logger. */
export function createQueueLogger(logger) {
  return new Logger(({taskIdentifier, jobId}) => (level, message) => {
    logger[LOG_METHODS[level]]({taskIdentifier, jobId}, message);
  });
}

/** The graphile-worker options of every pool. */
export function createPoolOptions(logger) {
  return {
    logger: createQueueLogger(logger),
    noHandleSignals: true,
    // Without batching, a job's result is written in the background: shutdown does not wait for it, and a database
    // error is an unhandled rejection.
    preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
  };
}
