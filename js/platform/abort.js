/** React Native's AbortSignal has no `throwIfAborted` method. */
export function throwIfAborted(signal) {
  if (signal?.aborted) {
    throw Object.assign(new Error('operation aborted by its signal'), {name: 'AbortError'});
  }
}

/** Awaits `promise`, and calls `cancel` if `signal` aborts before it settles. */
export async function cancelOnAbort(promise, signal, cancel) {
  signal?.addEventListener('abort', cancel);
  try {
    return await promise;
  } finally {
    signal?.removeEventListener('abort', cancel);
  }
}
