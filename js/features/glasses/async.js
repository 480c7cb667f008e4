export function sleep(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Rejection handler for an operation whose failure leaves nothing to do, such as closing a closed link. */
export function ignoreError() {}

/** Calls `operation` until it resolves, `attemptCount` is reached, or it throws an error that is not retryable. */
export async function retryOperation(operation, {attemptCount, intervalMs, isRetryable}) {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await operation();
    } catch (error) {
      if (attempt === attemptCount || !isRetryable(error)) {
        throw error;
      }
      await sleep(intervalMs);
    }
  }
}
