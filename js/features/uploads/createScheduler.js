/**
 * Runs one task at a time, in the order of `listIds()`. `runTask(id, signal)` must not reject; it resolves with the
 * delay in milliseconds before the task may run again. A running task is aborted when it leaves the list.
 */
export function createScheduler({listIds, runTask}) {
  const dueAtMsById = new Map();
  let current = null;
  let timer;

  function startTask(id) {
    const controller = new AbortController();
    // Deferred, so that `current` is set before the task dispatches an action that calls `schedule` again.
    const done = Promise.resolve()
      .then(() => runTask(id, controller.signal))
      .then((delayMs = 0) => {
        dueAtMsById.set(id, Date.now() + delayMs);
        current = null;
        schedule();
      });
    current = {id, controller, done};
  }

  /** Call whenever the result of `listIds()` may have changed. */
  function schedule() {
    clearTimeout(timer);
    const ids = listIds();
    if (current) {
      if (!ids.includes(current.id)) {
        current.controller.abort();
      }
      return;
    }
    const getDelayMs = (id) => (dueAtMsById.get(id) ?? 0) - Date.now();
    const dueId = ids.find((id) => getDelayMs(id) <= 0);
    if (dueId) {
      startTask(dueId);
    } else if (ids.length > 0) {
      timer = setTimeout(schedule, Math.min(...ids.map(getDelayMs)));
    }
  }

  return {
    schedule,

    isIdle: () => current === null,

    skipDelays() {
      dueAtMsById.clear();
      schedule();
    },

    /** Resolves when task `id` is not running. */
    async waitForTask(id) {
      if (current?.id === id) {
        await current.done;
      }
    },
  };
}
