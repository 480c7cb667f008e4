import {setTimeout as sleep} from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;

/** Polls `getValue` and returns its first truthy result. */
export async function waitUntil(getValue, {timeoutMs = 120_000} = {}) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`condition was not met within ${timeoutMs} ms: ${getValue}`);
}
