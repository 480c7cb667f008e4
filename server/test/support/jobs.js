import {runOnce} from 'graphile-worker';
import {createQueueLogger} from '../../src/jobs/queue.js';
import {createShortTasks, createVideoTasks} from '../../src/jobs/tasks.js';

/** Runs the jobs that are due, and those that they enqueue, one at a time. */
export async function drainJobs(dependencies) {
  await runOnce({
    connectionString: dependencies.config.databaseUrl,
    taskList: {...createVideoTasks(dependencies), ...createShortTasks(dependencies)},
    logger: createQueueLogger(dependencies.logger),
    noHandleSignals: true,
  });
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
