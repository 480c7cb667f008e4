const createAbortError = () => Object.assign(new Error('operation aborted by its signal'), {name: 'AbortError'});

/** React Native's AbortSignal has no `throwIfAborted` method. */
export function throwIfAborted(signal) {
  if (signal?.aborted) {
    throw createAbortError();
  }
}

/** Settles as `promise` does, unless `signal` aborts first: then it calls `cancel` and rejects without waiting. */
export function cancelOnAbort(promise, signal, cancel) {
  return new Promise((resolve, reject) => {
    function handleAbort() {
      reject(createAbortError());
      cancel();
    }
    signal?.addEventListener('abort', handleAbort);
    promise.then(resolve, reject).finally(() => signal?.removeEventListener('abort', handleAbort));
  });
}
