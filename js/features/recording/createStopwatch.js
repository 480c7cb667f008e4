/** Measures the time spent between `resume` and `pause` calls. */
export function createStopwatch() {
  let completedMs = 0;
  let resumedAtMs = null;

  const getElapsedMs = () => completedMs + (resumedAtMs === null ? 0 : Date.now() - resumedAtMs);

  return {
    getElapsedSec: () => getElapsedMs() / 1000,

    resume() {
      resumedAtMs ??= Date.now();
    },

    pause() {
      completedMs = getElapsedMs();
      resumedAtMs = null;
    },

    reset() {
      completedMs = 0;
      resumedAtMs = null;
    },
  };
}
