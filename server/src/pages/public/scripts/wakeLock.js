/** Keeps the screen on between `acquire()` and `release()`, where the browser allows it. */
export function createWakeLock() {
  let pendingSentinel = null;

  function requestSentinel() {
    // The request is refused in a hidden tab or in power saving mode. The page works without the lock.
    pendingSentinel = navigator.wakeLock?.request('screen').catch(() => null);
  }

  // The browser releases the lock whenever the tab is hidden.
  document.addEventListener('visibilitychange', () => {
    if (pendingSentinel && !document.hidden) {
      requestSentinel();
    }
  });

  return {
    acquire: requestSentinel,
    release() {
      pendingSentinel?.then((sentinel) => sentinel?.release());
      pendingSentinel = null;
    },
  };
}
