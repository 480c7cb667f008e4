import {ApiError, isNetworkError} from '../../base/api/ApiError';
import {createTransfer} from './createTransfer';
import {getChunkBytes, getRetryDelayMs, isPermanentError, POLL_INTERVAL_MS} from './retryPolicy';

const KEEP_AWAKE_TAG = 'uploads';

/** Returns the scheduler's task: one try at an upload, whose outcome it turns into state and a retry delay. */
export function createUploadRunner({repository, uploadApi, platform, queryClient}) {
  const {keepAwake, crashReports} = platform;
  const failureCountById = new Map();

  async function completeUpload(id) {
    await repository.remove(id);
    queryClient.invalidateQueries();
    return 0;
  }

  async function sendUpload(id, signal) {
    const transfer = createTransfer({
      id,
      repository,
      uploadApi,
      platform,
      signal,
      chunkBytes: getChunkBytes(failureCountById.get(id) ?? 0),
      onCreated: () => queryClient.invalidateQueries(),
      onChunkStored: () => failureCountById.delete(id),
    });
    const isStored = await transfer.run();
    failureCountById.delete(id);
    return isStored ? completeUpload(id) : POLL_INTERVAL_MS;
  }

  async function deleteRemoteSop(id, signal) {
    await uploadApi.deleteSop(id, signal).catch((error) => {
      if (!isPermanentError(error)) {
        throw error;
      }
    });
    return completeUpload(id);
  }

  function handleError(id, error) {
    if (isPermanentError(error)) {
      failureCountById.delete(id);
      repository
        .update(id, {...error.changes, status: 'failed', errorCode: error.code})
        .catch(crashReports.recordError);
      return 0;
    }
    if (!(error instanceof ApiError)) {
      crashReports.recordError(error);
    }
    const failureCount = (failureCountById.get(id) ?? 0) + 1;
    failureCountById.set(id, failureCount);
    repository.setProgress(id, {phase: isNetworkError(error) ? 'offline' : 'retrying'});
    return getRetryDelayMs(failureCount, error.body?.retryAfterSec);
  }

  return async function runUpload(id, signal) {
    // The system suspends the app, and with it the transfer, when the screen locks.
    keepAwake.activate(KEEP_AWAKE_TAG).catch(crashReports.recordError);
    try {
      return await (repository.get(id).status === 'cancelled' ? deleteRemoteSop(id, signal) : sendUpload(id, signal));
    } catch (error) {
      return signal.aborted ? 0 : handleError(id, error);
    } finally {
      keepAwake.deactivate(KEEP_AWAKE_TAG).catch(crashReports.recordError);
    }
  };
}
