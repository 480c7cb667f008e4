import {Logger} from 'graphile-worker';

const LOG_METHODS = {error: 'error', warning: 'warn', info: 'debug', debug: 'debug'};

/**
 * Adds a job in `transaction`, so that it exists exactly when its cause does.
 * @param {{key?: string, priority?: number, maxAttempts?: number}} [options] The lowest priority runs first.
 */
export async function enqueueJob(transaction, taskName, payload, {key = null, priority = 0, maxAttempts = 25} = {}) {
  await transaction.raw(
    'select from graphile_worker.add_job(?, ?::json, job_key := ?, priority := ?, max_attempts := ?)',
    [taskName, JSON.stringify(payload), key, priority, maxAttempts],
  );
}

/** Sends graphile-worker's messages to a pino logger. */
export function createQueueLogger(logger) {
  return new Logger(({taskIdentifier, jobId}) => (level, message) => {
    logger[LOG_METHODS[level]]({taskIdentifier, jobId}, message);
  });
}
