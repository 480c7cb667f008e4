import {enqueueDailyMails, MAIL_CHECK_INTERVAL_MS} from '../features/assessments/dailyMails.js';
import {setTimeout as sleep} from 'node:timers/promises';
import {runTaskList} from 'graphile-worker';
import pg from 'pg';
import {createConnectionOptions, QUERY_TIMEOUT_MS} from '../base/database/connection.js';
import {limitSlotsPerWorkspace} from '../base/jobs/fairQueue.js';
import {HEARTBEAT_INTERVAL_MS, recordHeartbeats, releaseOrphanedJobs} from '../base/jobs/heartbeats.js';
import {createLostJobDetector} from '../base/jobs/lostJobs.js';
import {createPoolOptions} from '../base/jobs/queue.js';
import {SWEEP_INTERVAL_MS, sweepExpiredData} from './sweeper.js';
import {createConversionTasks, createShortTasks, createVideoTasks} from './tasks.js';

const SHORT_TASK_CONCURRENCY = 2;
const POOL_RESTART_DELAY_MS = 2000;
// At shutdown, running jobs get this long to finish. They are then aborted, and another worker repeats them.
const SHUTDOWN_TIMEOUT_MS = 5000;

/** Calls `action` until `signal` aborts, pausing `intervalMs` after each call. Errors are logged. */
async function repeatUntilAborted({logger, signal, intervalMs}, action) {
  while (!signal.aborted) {
    await action().catch((error) => logger.error({err: error}, `${action.name} failed`));
    await sleep(intervalMs, undefined, {signal}).catch(() => {});
  }
}

function createQueueConnections({config, logger}) {
  const connections = new pg.Pool({
    ...createConnectionOptions(config.databaseUrl),
    // The queue listens on an idle connection, so its sockets cannot time out. The lifetime retires one that hangs.
    query_timeout: QUERY_TIMEOUT_MS,
    maxLifetimeSeconds: QUERY_TIMEOUT_MS / 1000,
  });
  const logError = (error) => logger.warn({err: error}, 'queue connection failed');
  connections.on('error', logError);
  connections.on('connect', (client) => client.on('error', logError));
  return connections;
}

/** Runs jobs, heartbeats and the sweeper until `stop()` is called. It outlasts a database outage. */
export function startWorker(dependencies) {
  const {config, knex, logger} = dependencies;
  const connections = createQueueConnections(dependencies);
  const runningPools = new Set();
  const lostJobDetector = createLostJobDetector(knex);
  const poolController = new AbortController();
  const maintenanceController = new AbortController();

  // A graphile-worker pool stops when it cannot report a job's result to the database, so it is restarted.
  function keepPoolRunning(unlimitedTasks, concurrency) {
    const {tasks, forbiddenFlags} = limitSlotsPerWorkspace(unlimitedTasks, concurrency);
    const options = {
      ...createPoolOptions(logger),
      concurrency,
      forbiddenFlags,
      events: lostJobDetector.events,
      gracefulShutdownAbortTimeout: SHUTDOWN_TIMEOUT_MS,
    };
    async function runPool() {
      const pool = runTaskList(options, tasks, connections);
      runningPools.add(pool);
      await pool.promise.finally(() => runningPools.delete(pool));
    }
    return repeatUntilAborted({logger, signal: poolController.signal, intervalMs: POOL_RESTART_DELAY_MS}, runPool);
  }

  async function recoverJobs() {
    const poolIds = [...runningPools].map((pool) => pool.id);
    if (poolIds.length > 0) {
      await recordHeartbeats(knex, poolIds);
    }
    await releaseOrphanedJobs(knex);
    // The queue can release only all jobs of a pool. The restarted pool has a new id, which makes them orphans.
    for (const pool of await lostJobDetector.findAffectedPools([...runningPools])) {
      logger.warn({poolId: pool.id}, 'restarting a pool that holds a job which it never received');
      pool.gracefulShutdown().catch((error) => logger.error({err: error}, 'pool shutdown failed'));
    }
  }

  const runSweep = () => sweepExpiredData(dependencies);
  const runDailyMails = () => enqueueDailyMails(dependencies);

  const poolLoops = [
    keepPoolRunning(createVideoTasks(dependencies), config.workerConcurrency),
    keepPoolRunning(createConversionTasks(dependencies), config.workerConcurrency),
    keepPoolRunning(createShortTasks(dependencies), SHORT_TASK_CONCURRENCY),
  ];
  const maintenanceLoops = [
    repeatUntilAborted({logger, signal: maintenanceController.signal, intervalMs: HEARTBEAT_INTERVAL_MS}, recoverJobs),
    repeatUntilAborted({logger, signal: maintenanceController.signal, intervalMs: SWEEP_INTERVAL_MS}, runSweep),
    repeatUntilAborted(
      {logger, signal: maintenanceController.signal, intervalMs: MAIL_CHECK_INTERVAL_MS},
      runDailyMails,
    ),
  ];

  return {
    async stop() {
      poolController.abort();
      await Promise.allSettled([...runningPools].map((pool) => pool.gracefulShutdown()));
      await Promise.all(poolLoops);
      maintenanceController.abort();
      await Promise.all(maintenanceLoops);
      await connections.end();
    },
  };
}
