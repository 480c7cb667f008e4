import {UploadFailure} from './UploadFailure';

const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 60000;
const MAX_CHUNK_BYTES = 4 * 1024 * 1024;
const MIN_CHUNK_BYTES = 256 * 1024;
// 401 and 403 end the session, and the upload waits for its owner to sign in again.
const RETRIED_CLIENT_STATUSES = [401, 403, 408, 429];

export const POLL_INTERVAL_MS = 1500;

/** Whether repeating the request that raised `error` would give the same result. */
export function isPermanentError(error) {
  const isClientError = error.status >= 400 && error.status < 500;
  return error instanceof UploadFailure || (isClientError && !RETRIED_CLIENT_STATUSES.includes(error.status));
}

/** Exponential backoff. The jitter spreads the retries of phones that lost one server at the same time. */
export function getRetryDelayMs(failureCount, retryAfterSec = 0) {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return Math.max(delayMs * (0.5 + Math.random() / 2), retryAfterSec * 1000);
}

/** The server stores only whole chunks, so a connection that keeps dropping needs smaller ones. */
export function getChunkBytes(failureCount) {
  return Math.max(MAX_CHUNK_BYTES / 2 ** failureCount, MIN_CHUNK_BYTES);
}
