import {cancelOnAbort, throwIfAborted} from './abort';

// Counting ticks, not elapsed time: a timer that came due while the app was suspended fires before any progress event.
const TICK_COUNT = 4;

/**
 * Runs `operation({onProgress, signal})`. Aborts it, and rejects, when it has reported no progress for `timeoutMs` or
 * when the caller's `signal` aborts, even if it never settles.
 */
export async function withIdleTimeout({timeoutMs, onProgress, signal}, operation) {
  throwIfAborted(signal);
  const controller = new AbortController();
  let idleTickCount = 0;
  let timer;

  function handleProgress(value) {
    idleTickCount = 0;
    onProgress?.(value);
  }

  const result = new Promise((resolve, reject) => {
    timer = setInterval(() => {
      idleTickCount += 1;
      if (idleTickCount >= TICK_COUNT) {
        reject(new Error(`no progress within ${timeoutMs} ms`));
        controller.abort();
      }
    }, timeoutMs / TICK_COUNT);
    operation({onProgress: handleProgress, signal: controller.signal}).then(resolve, reject);
  });
  return cancelOnAbort(result, signal, () => controller.abort()).finally(() => clearInterval(timer));
}
