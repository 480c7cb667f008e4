import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {assertFields} from '../support/assertions.js';
import {createDeployment} from '../support/deployment.js';
import {createAssessedSop, createAssessment, createProcessingSop} from '../support/factories.js';
import {holdLock, terminateBlockedQueries} from '../support/locks.js';
import {createScriptedVideo} from '../support/standInAnalysis.js';
import {waitUntil} from '../support/waitUntil.js';
import {assertServedVideo, createProcessingAttempt, waitForAttempt, waitForSop} from './support.js';

const RESUME_TIMEOUT_MS = 30_000;

const COMMON_BREAKPOINTS = {
  'reading the chunks': ['storage.read', '/chunks/'],
  'converting the video': ['analysis.ingestVideo'],
  'storing the files': ['storage.write', 'recording.json'],
  'loading the stored recording': ['storage.read', 'recording.json'],
};
const SOP_BREAKPOINTS = {...COMMON_BREAKPOINTS, 'generating the steps': ['analysis.generateSop']};
const ATTEMPT_BREAKPOINTS = {...COMMON_BREAKPOINTS, 'comparing the videos': ['analysis.compareAttempt']};
const SAVING_STAGE = 'saving the result';
const ACKNOWLEDGING_STAGE = 'acknowledging the job';

// Recovery takes a heartbeat timeout, so one worker is killed once, with a job paused at each stage.
describe('a worker that is killed with SIGKILL', () => {
  let deployment;
  let manager;
  let sops;
  let attempts;
  let killedPoolIds;

  async function pauseAt(worker, breakpointArguments, createJob) {
    const breakpoint = await worker.setBreakpoint(...breakpointArguments);
    const resource = await createJob();
    await breakpoint.waitUntilPaused();
    return {...resource, breakpoint};
  }

  async function pauseAtBreakpoints(worker, breakpoints, createJob) {
    const resources = {};
    for (const [stage, breakpointArguments] of Object.entries(breakpoints)) {
      resources[stage] = await pauseAt(worker, breakpointArguments, createJob);
    }
    for (const stage of [ACKNOWLEDGING_STAGE, SAVING_STAGE]) {
      resources[stage] = await pauseAt(worker, Object.values(breakpoints).at(-1), createJob);
    }
    return resources;
  }

  const selectJobs = () => deployment.knex('graphileWorker.jobs');
  const resumeStage = (stage) => [sops, attempts].forEach((resources) => resources[stage].breakpoint.resume());

  async function blockAcknowledgements() {
    const lock = await holdLock(
      deployment.knex,
      'select from graphile_worker._private_jobs where key is not null for update',
    );
    resumeStage(ACKNOWLEDGING_STAGE);
    await waitForSop(manager, sops[ACKNOWLEDGING_STAGE]);
    await waitForAttempt(manager, attempts[ACKNOWLEDGING_STAGE]);
    // Mail and deletion jobs have no key.
    await waitUntil(async () => !(await selectJobs().whereNull('key').first()));
    return lock;
  }

  async function blockResultTransactions() {
    const lock = await holdLock(deployment.knex, 'lock table sop_steps, step_verdicts in exclusive mode');
    resumeStage(SAVING_STAGE);
    await waitUntil(async () => {
      const waitingLocks = deployment.knex('pgLocks').where({granted: false});
      return (
        (await waitingLocks.whereRaw("relation in ('sop_steps'::regclass, 'step_verdicts'::regclass)")).length === 2
      );
    });
    return lock;
  }

  before(async () => {
    deployment = await createDeployment({environment: {WORKER_CONCURRENCY: '16'}});
    const [worker] = await Promise.all([deployment.startWorker(), deployment.startApi()]);
    const assessed = await createAssessedSop(deployment);
    ({manager} = assessed);
    sops = await pauseAtBreakpoints(worker, SOP_BREAKPOINTS, () => createProcessingSop(manager));
    attempts = await pauseAtBreakpoints(worker, ATTEMPT_BREAKPOINTS, async () =>
      createProcessingAttempt(deployment, await createAssessment(deployment, manager, assessed.sop)),
    );
    const locks = [await blockAcknowledgements(), await blockResultTransactions()];
    await deployment.startWorker();
    killedPoolIds = (await selectJobs().whereNotNull('lockedBy')).map((job) => job.lockedBy);

    await worker.kill('SIGKILL');

    await terminateBlockedQueries(deployment.knex);
    await Promise.all(locks.map((lock) => lock.release()));
  });
  after(() => deployment.close());

  test('has all its jobs taken over within 30 s', async () => {
    assert.equal(killedPoolIds.length, Object.keys(sops).length + Object.keys(attempts).length);

    await waitUntil(async () => !(await selectJobs().whereIn('lockedBy', killedPoolIds).first()), {
      timeoutMs: RESUME_TIMEOUT_MS,
    });
  });

  for (const stage of [...Object.keys(SOP_BREAKPOINTS), SAVING_STAGE, ACKNOWLEDGING_STAGE]) {
    test(`yields one revision of an SOP after ${stage}`, async () => {
      await deployment.drainJobs();

      assertFields(await waitForSop(manager, sops[stage]), {status: 'ready', revision: 1, stepCount: 4});
      await assertServedVideo(manager, sops[stage], createScriptedVideo());
    });
  }

  for (const stage of [...Object.keys(ATTEMPT_BREAKPOINTS), SAVING_STAGE, ACKNOWLEDGING_STAGE]) {
    test(`yields one score of an attempt after ${stage}`, async () => {
      await deployment.drainJobs();

      const {status, score, verdicts} = await waitForAttempt(manager, attempts[stage]);
      assert.deepEqual({status, score, verdictCount: verdicts.length}, {status: 'scored', score: 100, verdictCount: 4});
    });
  }

  test('causes one mail for each attempt', async () => {
    await deployment.drainJobs();

    assert.equal(deployment.mails.length, Object.keys(attempts).length);
  });

  test('leaves no original upload in storage', async () => {
    await deployment.drainJobs();

    const chunkFiles = (await deployment.listFiles()).filter((file) => file.includes('/chunks/'));
    assert.deepEqual(chunkFiles, []);
  });
});
