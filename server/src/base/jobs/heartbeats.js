export const HEARTBEAT_INTERVAL_MS = 3000;
export const HEARTBEAT_TIMEOUT = '15 seconds';

export async function recordHeartbeats(knex, poolIds) {
  await knex('workerHeartbeats')
    .insert(poolIds.map((poolId) => ({poolId, seenAt: knex.fn.now()})))
    .onConflict('poolId')
    .merge();
}

/** Makes the jobs of crashed workers available again. The queue itself would keep them locked for 4 hours. */
export async function releaseOrphanedJobs(knex) {
  await knex('workerHeartbeats').whereRaw('seen_at < now() - ?::interval', [HEARTBEAT_TIMEOUT]).delete();
  await knex.raw(
    `select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
     from graphile_worker.jobs
     where locked_at < now() - ?::interval and locked_by not in (select pool_id from worker_heartbeats)
     having count(*) > 0`,
    [HEARTBEAT_TIMEOUT],
  );
}
