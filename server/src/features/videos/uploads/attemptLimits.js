import {ApiError} from '../../../base/errors.js';

/** Attempts of one assessment, not counting failed ones: a video that got no score costs the trainee nothing. */
export const ATTEMPT_LIMIT = 5;
const ATTEMPT_LIMIT_WITH_FAILED = 20;

function countFreeSlots(attempts, countedStatuses) {
  const usedCount = attempts.filter((attempt) => countedStatuses.includes(attempt.status)).length;
  return Math.max(0, Math.min(ATTEMPT_LIMIT - usedCount, ATTEMPT_LIMIT_WITH_FAILED - attempts.length));
}

/**
 * An unfinished upload is not counted, because a new attempt can displace it.
 * @param {{status: string}[]} attempts All attempts of one assessment.
 */
export function countRemainingAttempts(attempts) {
  return countFreeSlots(attempts, ['processing', 'scored']);
}

/** True when one more attempt can start without displacing an unfinished upload. */
export function hasFreeSlot(attempts) {
  return countFreeSlots(attempts, ['uploading', 'processing', 'scored']) > 0;
}

/** @param {{status: string}[]} otherAttempts The assessment's attempts, without the one that is about to start. */
export function requireAttemptQuota(otherAttempts) {
  if (!hasFreeSlot(otherAttempts)) {
    throw new ApiError('attempt_limit_reached', `the assessment has used its ${ATTEMPT_LIMIT} attempts`);
  }
}
