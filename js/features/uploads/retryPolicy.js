import {UploadFailure} from './UploadFailure';

const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 60000;
const MAX_CHUNK_BYTES = 4 * 1024 * 1024;
const MIN_CHUNK_BYTES = 256 * 1024;
const MAX_FAILED_REMAINDERS = 3;
// 401 and 403 end the session, and the upload waits for its owner to sign in again.
const RETRIED_CLIENT_STATUSES = [401, 403, 408, 429];

export const POLL_INTERVAL_MS = 1500;

/** Whether repeating the request that raised `error` would give the same result. A proxy's error page has no code. */
export function isPermanentError(error) {
  const isRefusal = error.status >= 400 && error.status < 500 && error.body?.code !== undefined;
  return error instanceof UploadFailure || (isRefusal && !RETRIED_CLIENT_STATUSES.includes(error.status));
}

/** Exponential backoff. The jitter spreads the retries of phones that lost one server at the same time. */
export function getRetryDelayMs(failureCount, retryAfterSec = 0) {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return Math.max(delayMs * (0.5 + Math.random() / 2), retryAfterSec * 1000);
}

/**
 * Chooses how much of one upload each request carries. With `prefersRemainder` that is all the rest, until requests
 * keep failing without storing anything, as they do behind a proxy that buffers or limits bodies. Chunks then halve.
 */
export function createRequestSizer({prefersRemainder}) {
  let isChunked = !prefersRemainder;
  let storedOffset = 0;
  let failureCount = 0;

  return {
    /** Returns the length of the request that starts at the server's `offset`, or null for the remainder. */
    getChunkBytes(offset) {
      failureCount = offset > storedOffset ? 0 : failureCount;
      storedOffset = offset;
      isChunked ||= failureCount >= MAX_FAILED_REMAINDERS;
      return isChunked ? Math.max(MAX_CHUNK_BYTES / 2 ** failureCount, MIN_CHUNK_BYTES) : null;
    },

    recordFailure() {
      failureCount += 1;
    },
  };
}
