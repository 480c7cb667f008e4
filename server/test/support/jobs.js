import {EventEmitter} from 'node:events';
import {runOnce} from 'graphile-worker';
import {createPoolOptions} from '../../src/base/jobs/queue.js';
import {createConversionTasks, createShortTasks, createVideoTasks} from '../../src/worker/tasks.js';
import {waitUntil} from './waitUntil.js';

/** Waits until no job is running or due. Unless `allowsFailures` is set, it then throws if a job awaits its retry. */
export async function waitForJobs(knex, {allowsFailures = false} = {}) {
  let jobs;
  await waitUntil(async () => {
    ({rows: jobs} = await knex.raw(`select task_identifier, last_error,
      locked_at is not null or (run_at <= now() and attempts < max_attempts) as is_active from graphile_worker.jobs`));
    return !jobs.some((job) => job.isActive);
  });
  const failedJob = jobs.find((job) => job.lastError !== null);
  if (failedJob && !allowsFailures) {
    throw new Error(`job ${failedJob.taskIdentifier} failed: ${failedJob.lastError}`);
  }
}

/**
 * Runs the jobs that are due, and those that they enqueue, one at a time. For a server without a worker. Unless
 * `allowsFailures` is set, it then throws the error of the first job that failed.
 */
export async function drainJobs(dependencies, {allowsFailures = false} = {}) {
  const errors = [];
  await runOnce({
    events: new EventEmitter().on('job:error', ({error}) => errors.push(error)),
    ...createPoolOptions(dependencies.logger),
    connectionString: dependencies.config.databaseUrl,
    taskList: {
      ...createVideoTasks(dependencies),
      ...createConversionTasks(dependencies),
      ...createShortTasks(dependencies),
    },
  });
  if (errors.length > 0 && !allowsFailures) {
    throw errors[0];
  }
}

/** Makes the jobs that wait for a retry or a delay due now. */
export async function skipJobDelays(knex) {
  await knex.raw(
    'select from graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at := now())',
  );
}

export async function listJobs(knex, taskName) {
  const {rows} = await knex.raw('select * from graphile_worker.jobs where task_identifier = ? order by id', [taskName]);
  return rows;
}
