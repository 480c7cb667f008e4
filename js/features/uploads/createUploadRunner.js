import {ApiError} from '../../base/api/ApiError';
import {getRetryDelayMs, isPermanentError, POLL_INTERVAL_MS} from './retryPolicy';

/** Returns the scheduler's task: one try at an upload's current step, whose outcome becomes an event and a delay. */
export function createUploadRunner({repository, steps, crashReports}) {
  const failureCountById = new Map();

  // The store has the change even when a full disk fails the write, and the next write includes it.
  const dispatchEvent = (id, event) => repository.dispatchEvent(id, event).catch(crashReports.recordError);

  function scheduleRetry(id, error) {
    if (!(error instanceof ApiError)) {
      crashReports.recordError(error);
    }
    const failureCount = (failureCountById.get(id) ?? 0) + 1;
    failureCountById.set(id, failureCount);
    repository.setProgress(id, {errorCode: error.code ?? 'unknown'});
    return getRetryDelayMs(failureCount, error.body?.retryAfterSec);
  }

  return async function runStep({id, status}, signal) {
    const resetBackoff = () => failureCountById.delete(id);
    const upload = repository.getUpload(id);
    if (signal.aborted) {
      return 0;
    }
    try {
      const event = await steps[status](upload, {signal, onChunkStored: resetBackoff});
      resetBackoff();
      if (event) {
        await dispatchEvent(id, event);
      }
      return [status, 'verifying'].includes(repository.getUpload(id)?.status) ? POLL_INTERVAL_MS : 0;
    } catch (error) {
      if (signal.aborted) {
        return 0;
      }
      if (!isPermanentError(error)) {
        return scheduleRetry(id, error);
      }
      resetBackoff();
      await dispatchEvent(id, {type: 'refused', errorCode: error.code, ...(error.isFileLost && {file: null})});
      return 0;
    }
  };
}
