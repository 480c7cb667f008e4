import {randomUUID} from 'node:crypto';
import {enqueueFairJob} from '../../../base/jobs/fairQueue.js';

/** The two kinds of row that own an upload and go through processing. Their tables share the columns used here. */
export const PARENT_KINDS = {
  sop: {table: 'sops', uploadColumn: 'sopId', taskName: 'generateSop'},
  attempt: {table: 'attempts', uploadColumn: 'attemptId', taskName: 'scoreAttempt'},
};

export const IDLE_PROCESSING_COLUMNS = {phase: null, progress: null, errorCode: null, runId: null};

// The queue waits e^n seconds after attempt n, so these attempts span about half an hour.
const MAX_JOB_ATTEMPTS = 8;
const TASK_NAMES = Object.values(PARENT_KINDS).map(({taskName}) => taskName);

/** The value of the `marker_secs` column. */
export function serializeMarkers(markerSecs = []) {
  return JSON.stringify(markerSecs.toSorted((first, second) => first - second));
}

/** The columns of `sops` that name the author of the revision that its job will make. */
export function getRequesterColumns({userId, displayName}) {
  return {requesterId: userId, requesterName: displayName};
}

/** Every change to an upload or to the processing columns takes this lock first. Returns undefined without a match. */
export function lockParent(transaction, kind, conditions) {
  return transaction(PARENT_KINDS[kind].table).where(conditions).forNoKeyUpdate().first();
}

/** Sets the locked `parent` to `processing` and enqueues its job. Only the job with this `runId` may finish it. */
export async function startProcessing(transaction, kind, {id, workspaceId}) {
  const {table, taskName} = PARENT_KINDS[kind];
  const runId = randomUUID();
  await transaction(table).where({id}).update({
    status: 'processing',
    phase: 'queued',
    progress: 0,
    errorCode: null,
    runId,
    updatedAt: transaction.fn.now(),
  });
  const options = {key: runId, maxAttempts: MAX_JOB_ATTEMPTS, workspaceId, competingTaskNames: TASK_NAMES};
  await enqueueFairJob(transaction, taskName, {id, runId}, options);
}

export async function failProcessing(transaction, kind, id, errorCode) {
  await transaction(PARENT_KINDS[kind].table)
    .where({id})
    .update({...IDLE_PROCESSING_COLUMNS, status: 'failed', errorCode, updatedAt: transaction.fn.now()});
}

/** After `processing_failed` the server still has the received bytes, even when there is no stored video. */
export function canRetryProcessing({status, videoId, errorCode}) {
  return status === 'failed' && (videoId !== null || errorCode === 'processing_failed');
}

export function serializeProcessingState({status, phase, progress, errorCode}) {
  return {status, phase, progress, errorCode};
}
