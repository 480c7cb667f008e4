import {tmpdir} from 'node:os';
import {enqueueResultMail} from '../features/assessments/attempts/resultMail.js';
import {deleteExpiredSessions} from '../features/accounts/auth/sessions.js';
import {deleteExpiredSignInCodes} from '../features/accounts/auth/signInCodes.js';
import {deleteExpiredInvitations} from '../features/workspaces/invitations.js';
import {deleteExpiredRateLimits} from '../base/http/rateLimiter.js';
import {SCRATCH_DIRECTORY_PREFIX} from '../base/media/temporaryDirectory.js';
import {deleteStaleEntries} from '../base/storage/staleEntries.js';
import {expireAbandonedUploads} from '../features/videos/uploads/uploads.js';
import {failStrandedConversions} from '../features/videos/processing/conversionJob.js';
import {RUN_DIRECTORY_PREFIX, RUN_TIMEOUT_MS} from '../features/videos/processing/processingRun.js';
import {failProcessing, lockParent, PARENT_KINDS} from '../features/videos/processing/processingState.js';

export const SWEEP_INTERVAL_MS = 30_000;
const TEMPORARY_FILE_LIFETIME_MS = RUN_TIMEOUT_MS + 60 * 60 * 1000;
// A live run touches its directory every second.
const RUN_DIRECTORY_LIFETIME_MS = 10 * 60 * 1000;

async function deleteExhaustedJobs({knex, logger}) {
  const {rows} = await knex.raw(`
    select id, last_error from graphile_worker.complete_jobs(
      array(select id from graphile_worker.jobs where attempts >= max_attempts and locked_at is null))`);
  rows.forEach((job) => logger.error(job, 'job used all its attempts'));
}

async function failStrandedRow(transaction, kind, row) {
  if (await lockParent(transaction, kind, row)) {
    await failProcessing(transaction, kind, row.id, 'processing_failed');
    if (kind === 'attempt') {
      await enqueueResultMail(transaction, row.id);
    }
  }
}

/** Fails the rows whose job is gone, as when it crashed the worker on every attempt. */
async function failStrandedRows({knex}) {
  for (const [kind, {table}] of Object.entries(PARENT_KINDS)) {
    const strandedRows = await knex(table)
      .where({status: 'processing'})
      .whereRaw('not exists (select from graphile_worker.jobs where key = run_id::text)')
      .select('id', 'runId');
    for (const row of strandedRows) {
      await knex.transaction((transaction) => failStrandedRow(transaction, kind, row));
    }
  }
}

/** Removes what has expired or was left by a crash. Any number of workers can run it at once. */
export async function sweepExpiredData(dependencies) {
  const {knex, storage} = dependencies;
  await deleteExhaustedJobs(dependencies);
  await failStrandedRows(dependencies);
  await failStrandedConversions(knex);
  await expireAbandonedUploads(knex);
  await deleteExpiredSignInCodes(knex);
  await deleteExpiredSessions(knex);
  await deleteExpiredInvitations(knex);
  await deleteExpiredRateLimits(knex);

  const cutoffDate = new Date(Date.now() - TEMPORARY_FILE_LIFETIME_MS);
  await deleteStaleEntries(tmpdir(), new Date(Date.now() - RUN_DIRECTORY_LIFETIME_MS), RUN_DIRECTORY_PREFIX);
  await deleteStaleEntries(tmpdir(), cutoffDate, SCRATCH_DIRECTORY_PREFIX);
  await storage.deleteIncompleteWrites(cutoffDate);
}
