import {requireMethod} from '../assessments.js';
import {findInvitedAssessment} from '../invites.js';
import {createLinkToken} from '../../../base/tokens.js';
import {ApiError, requireFound} from '../../../base/errors.js';
import {
  canRetryProcessing,
  failProcessing,
  serializeMarkers,
  startProcessing,
} from '../../videos/processing/processingState.js';
import {requireProPlan} from '../../workspaces/planLimits.js';
import {lockWorkspace} from '../../workspaces/workspaces.js';
import {hasFreeSlot, requireAttemptQuota} from '../../videos/uploads/attemptLimits.js';
import {lockAttempt} from './queries.js';
import {lockAssessmentOfAttempt, updateCurrentResult} from './results.js';

/** Throws `attempt_not_scored` or `attempt_not_failed` unless the attempt has `expectedStatus`. */
export function requireStatus({id, status}, expectedStatus) {
  if (status !== expectedStatus) {
    const code = expectedStatus === 'scored' ? 'attempt_not_scored' : 'attempt_not_failed';
    throw new ApiError(code, `attempt ${id} has status "${status}", expected "${expectedStatus}"`);
  }
}

/** Locks the workspace, the SOP and the assessment, in the same order as a deletion. Returns the assessment. */
export async function lockInvite(transaction, inviteToken) {
  const assessment = requireFound(await findInvitedAssessment(transaction, inviteToken), 'invite');
  await lockWorkspace(transaction, assessment.workspaceId);
  await transaction('sops').where({id: assessment.sopId}).forKeyShare().first('id');
  requireFound(await transaction('assessments').where({inviteToken}).forNoKeyUpdate().first('id'), 'invite');
  return assessment;
}

/** The feedback on an attempt names its revision's steps, so a draft that only members have seen is refused. */
export async function requireShownRevision(transaction, sopId, revision) {
  if (!(await transaction('sopRevisions').where({sopId, revision, wasShown: true}).first('revision'))) {
    throw new ApiError('invalid_request', `revision ${revision} is not one that the invite has shown`);
  }
}

/** A trainee who discards a take reuses the attempt, so its markers and revision can change until the video is in. */
async function repeatAttempt(transaction, attempt, takeColumns) {
  const [updatedAttempt] = await transaction('attempts')
    .where({id: attempt.id, videoId: null})
    .whereIn('status', ['uploading', 'failed'])
    .update(takeColumns, '*');
  return updatedAttempt ?? attempt;
}

/** Expires the oldest unfinished upload if it holds the last slot, so that a discarded take costs no attempt. */
async function reserveSlot(transaction, assessmentId) {
  const listAttempts = () => transaction('attempts').where({assessmentId}).orderBy('number');
  if (!hasFreeSlot(await listAttempts())) {
    const displacedAttempt = await listAttempts().where({status: 'uploading'}).forNoKeyUpdate().first();
    if (displacedAttempt) {
      await failProcessing(transaction, 'attempt', displacedAttempt.id, 'upload_expired');
      await transaction('uploads').where({attemptId: displacedAttempt.id}).delete();
    }
    requireAttemptQuota(await listAttempts());
  }
}

/** Adds the assessment's next attempt, and returns its row. Requires `lockWorkspace`. */
export async function insertAttempt(transaction, {id: assessmentId, workspaceId, sopId}, columns) {
  const {lastNumber} = await transaction('attempts').where({assessmentId}).max('number as lastNumber').first();
  const [attempt] = await transaction('attempts')
    .insert({assessmentId, workspaceId, sopId, number: (lastNumber ?? 0) + 1, ...columns})
    .onConflict('id')
    .ignore()
    .returning('*');
  if (!attempt) {
    throw new ApiError('id_conflict', `id ${columns.id} is already in use`);
  }
  return attempt;
}

/** Returns the new attempt, or the one that this assessment already has with `id`. */
export function createAttempt(knex, {id, inviteToken, revision, markerSecs}, traineeUserId = null) {
  return knex.transaction(async (transaction) => {
    const assessment = await lockInvite(transaction, inviteToken);
    requireMethod(assessment, 'video');
    await requireShownRevision(transaction, assessment.sopId, revision);
    const takeColumns = {revision, markerSecs: serializeMarkers(markerSecs)};
    const repeatedAttempt = await transaction('attempts').where({id, assessmentId: assessment.id}).first();
    if (repeatedAttempt) {
      return repeatAttempt(transaction, repeatedAttempt, takeColumns);
    }
    requireProPlan(assessment.plan);
    await reserveSlot(transaction, assessment.id);
    return insertAttempt(transaction, assessment, {id, inviteToken, traineeUserId, ...takeColumns});
  });
}

/** Does nothing when the attempt is already processing. */
export async function retryAttempt(knex, manager, id) {
  await knex.transaction(async (transaction) => {
    const attempt = await lockAttempt(transaction, id);
    if (attempt.status === 'processing') {
      return;
    }
    requireProPlan(manager.plan);
    requireStatus(attempt, 'failed');
    if (!canRetryProcessing(attempt)) {
      throw new ApiError('video_missing', `attempt ${id} has no stored video`);
    }
    await startProcessing(transaction, 'attempt', attempt);
  });
}

/** Returns the share token. With `shouldRotate` it is always a new one. */
export function shareAttempt(knex, id, {includeMedia, shouldRotate = false}) {
  return knex.transaction(async (transaction) => {
    const attempt = await lockAttempt(transaction, id);
    requireStatus(attempt, 'scored');
    const shareToken = shouldRotate || !attempt.shareToken ? createLinkToken() : attempt.shareToken;
    await transaction('attempts').where({id}).update({shareToken, includeMedia, isSharingStopped: false});
    return shareToken;
  });
}

export async function stopSharingAttempt(knex, id) {
  await knex('attempts').where({id}).update({shareToken: null, includeMedia: false, isSharingStopped: true});
}

export async function deleteAttempt(knex, id) {
  await knex.transaction(async (transaction) => {
    await lockAssessmentOfAttempt(transaction, id);
    const {assessmentId} = await lockAttempt(transaction, id);
    await transaction('attempts').where({id}).delete();
    await updateCurrentResult(transaction, assessmentId);
  });
}
