import {ApiError} from '../../../base/errors.js';

/** Attempts of one assessment, not counting failed ones: a video that got no score costs the trainee nothing. */
export const ATTEMPT_LIMIT = 5;
const ATTEMPT_LIMIT_WITH_FAILED = 20;
export const KEPT_REFUSED_VIDEO_COUNT = 3;
/** With these codes the video is not at fault, and a retry can score it. */
const RETRYABLE_ERROR_CODES = ['processing_failed', 'pro_plan_required'];

/** A confirmed pass starts the count again, so that retraining and renewal have attempts of their own. */
function listAttemptsSincePass(attempts) {
  const passes = attempts.filter(({outcome, reviewedAt}) => outcome === 'passed' && reviewedAt);
  const lastPassNumber = Math.max(0, ...passes.map(({number}) => number));
  return attempts.filter(({number}) => number > lastPassNumber);
}

function countFreeSlots(allAttempts, countedStatuses) {
  const attempts = listAttemptsSincePass(allAttempts);
  const usedCount = attempts.filter((attempt) => countedStatuses.includes(attempt.status)).length;
  return Math.max(0, Math.min(ATTEMPT_LIMIT - usedCount, ATTEMPT_LIMIT_WITH_FAILED - attempts.length));
}

/**
 * An unfinished upload is not counted, because a new attempt can displace it.
 * @param {object[]} attempts All attempts of one assessment.
 */
export function countRemainingAttempts(attempts) {
  return countFreeSlots(attempts, ['processing', 'scored']);
}

/** True when one more attempt can start without displacing an unfinished upload. */
export function hasFreeSlot(attempts) {
  return countFreeSlots(attempts, ['uploading', 'processing', 'scored']) > 0;
}

/** @param {object[]} otherAttempts The assessment's attempts, without the one that is about to start. */
export function requireAttemptQuota(otherAttempts) {
  if (!hasFreeSlot(otherAttempts)) {
    throw new ApiError('attempt_limit_reached', `the assessment has used its ${ATTEMPT_LIMIT} attempts`);
  }
}

/** A refused video is kept so that the manager can score it by hand. This deletes all but an assessment's latest. */
export async function deleteOldRefusedVideos(transaction, assessmentId) {
  const refusedAttempts = await transaction('attempts')
    .where({assessmentId, status: 'failed'})
    .whereNotNull('videoId')
    .whereNotIn('errorCode', RETRYABLE_ERROR_CODES)
    .orderBy('number', 'desc')
    .forNoKeyUpdate()
    .select('id');
  const oldIds = refusedAttempts.slice(KEPT_REFUSED_VIDEO_COUNT).map(({id}) => id);
  await transaction('uploads').whereIn('attemptId', oldIds).delete();
}
