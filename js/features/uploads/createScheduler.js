const isSameTask = (first, second) => first.id === second.id && first.status === second.status;

/**
 * Runs one task, an `{id, status}`, at a time, in the order of `listTasks()`. `runTask(task, signal)` must not reject;
 * it resolves with the delay in milliseconds before the next task of that id. A task is aborted when it leaves the list.
 */
export function createScheduler({listTasks, runTask}) {
  const delaysById = new Map();
  let current = null;
  let timer;

  function startTask(task) {
    const controller = new AbortController();
    current = {task, controller};
    // Deferred, so that a task never dispatches an action from within a store listener.
    Promise.resolve()
      .then(() => runTask(task, controller.signal))
      .then((delayMs) => {
        const {status} = listTasks().find(({id}) => id === task.id) ?? task;
        delaysById.set(task.id, {status, dueAtMs: Date.now() + delayMs});
        current = null;
        scheduleTasks();
      });
  }

  /** A delay ends when the status changes, as it does with Discard. */
  function getDelayMs({id, status}) {
    const delay = delaysById.get(id);
    return delay?.status === status ? delay.dueAtMs - Date.now() : 0;
  }

  /** Call whenever the result of `listTasks()` may have changed. */
  function scheduleTasks() {
    clearTimeout(timer);
    const tasks = listTasks();
    if (current) {
      if (!tasks.some((task) => isSameTask(task, current.task))) {
        current.controller.abort();
      }
      return;
    }
    const dueTask = tasks.find((task) => getDelayMs(task) <= 0);
    if (dueTask) {
      startTask(dueTask);
    } else if (tasks.length > 0) {
      timer = setTimeout(scheduleTasks, Math.min(...tasks.map(getDelayMs)));
    }
  }

  return {
    scheduleTasks,

    isIdle: () => current === null,

    skipDelays() {
      delaysById.clear();
      scheduleTasks();
    },
  };
}
