// Shares the workers among workspaces. Jobs run in rounds, and a round has one job of each workspace that is waiting.
import {enqueueJob} from './queue.js';

// The largest value of the queue's smallint column. Rounds start from 0 again whenever no job waits.
const LAST_ROUND = 32767;

/**
 * A new job follows the current round, so that later arrivals cannot keep passing a waiting job, and it follows the
 * waiting jobs of its own workspace.
 */
async function getNextRound(transaction, workspaceId, competingTaskNames) {
  // Without the lock, jobs that arrive together would not see each other, and would share a round.
  await transaction.raw('select pg_advisory_xact_lock(hashtextextended(?, 0))', [workspaceId]);
  const {rows} = await transaction.raw(
    `select greatest(min(priority), max(priority) filter (where flags -> ?::text is not null)) as previous_round
     from graphile_worker.jobs
     where task_identifier = any(?) and locked_at is null and attempts = 0`,
    [workspaceId, competingTaskNames],
  );
  return Math.min((rows[0].previousRound ?? -1) + 1, LAST_ROUND);
}

/**
 * Adds a job in its workspace's next round.
 * @param {{key: string, maxAttempts: number, workspaceId: string, competingTaskNames: string[]}} options
 *   `competingTaskNames` are the tasks of the pool that runs the job.
 */
export async function enqueueFairJob(transaction, taskName, payload, {workspaceId, competingTaskNames, ...options}) {
  const priority = await getNextRound(transaction, workspaceId, competingTaskNames);
  await enqueueJob(transaction, taskName, payload, {...options, priority, flags: [workspaceId]});
}

function requeueJob({job, addJob}, flags) {
  return addJob(job.task_identifier, job.payload, {
    jobKey: job.key,
    priority: job.priority,
    runAt: job.run_at,
    maxAttempts: job.max_attempts - job.attempts + 1,
    flags,
  });
}

/**
 * Keeps one workspace from taking all slots of a pool. Returns the pool's `tasks` and its `forbiddenFlags` option.
 * @param {Record<string, Function>} tasks
 */
export function limitSlotsPerWorkspace(tasks, concurrency) {
  const slotLimit = Math.max(1, concurrency - 1);
  const runningWorkspaceIds = [];
  const isAtLimit = (workspaceId) => runningWorkspaceIds.filter((id) => id === workspaceId).length >= slotLimit;

  const limitTask = (runTask) => async (payload, helpers) => {
    const [workspaceId] = Object.keys(helpers.job.flags ?? {});
    if (!workspaceId) {
      return runTask(payload, helpers);
    }
    // Two slots that fetch at the same moment can both get a job of one workspace.
    if (isAtLimit(workspaceId)) {
      return requeueJob(helpers, [workspaceId]);
    }
    runningWorkspaceIds.push(workspaceId);
    try {
      return await runTask(payload, helpers);
    } finally {
      runningWorkspaceIds.splice(runningWorkspaceIds.indexOf(workspaceId), 1);
    }
  };

  return {
    tasks: Object.fromEntries(Object.entries(tasks).map(([name, runTask]) => [name, limitTask(runTask)])),
    forbiddenFlags: () => runningWorkspaceIds.filter(isAtLimit),
  };
}
