import {EventEmitter} from 'node:events';
import {HEARTBEAT_TIMEOUT} from './heartbeats.js';

const getAttemptKey = ({id, attempts}) => `${id}/${attempts}`;

/**
 * When a connection breaks after PostgreSQL has locked a job for a pool, but before the pool has the reply, the job is
 * neither running nor orphaned. `events` must be passed to the pools, so that the detector sees which jobs started.
 */
export function createLostJobDetector(knex) {
  const startedKeys = new Set();
  const events = new EventEmitter().on('job:start', ({job}) => startedKeys.add(getAttemptKey(job)));

  return {
    events,

    /** Returns those of `pools` that hold a job which they never started. */
    async findAffectedPools(pools) {
      const keysBeforeQuery = [...startedKeys];
      const lockedJobs = await knex('graphileWorker.jobs')
        .whereIn(
          'lockedBy',
          pools.map((pool) => pool.id),
        )
        .select(
          'id',
          'attempts',
          'lockedBy',
          knex.raw('locked_at < now() - ?::interval as is_overdue', [HEARTBEAT_TIMEOUT]),
        );
      const lockedKeys = lockedJobs.map(getAttemptKey);
      keysBeforeQuery.filter((key) => !lockedKeys.includes(key)).forEach((key) => startedKeys.delete(key));
      const lostJobs = lockedJobs.filter((job) => job.isOverdue && !startedKeys.has(getAttemptKey(job)));
      return pools.filter((pool) => lostJobs.some((job) => job.lockedBy === pool.id));
    },
  };
}
