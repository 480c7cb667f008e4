import {ApiError} from '../errors.js';

/** Attempts of one assessment, not counting failed ones: a video that got no score costs the trainee nothing. */
export const ATTEMPT_LIMIT = 5;
const ATTEMPT_LIMIT_WITH_FAILED = 20;

/** @param {{status: string}[]} attempts All attempts of one assessment. */
export function countRemainingAttempts(attempts) {
  const usedCount = attempts.filter((attempt) => attempt.status !== 'failed').length;
  return Math.max(0, Math.min(ATTEMPT_LIMIT - usedCount, ATTEMPT_LIMIT_WITH_FAILED - attempts.length));
}

/** @param {{status: string}[]} otherAttempts The assessment's attempts, without the one that is about to start. */
export function requireAttemptQuota(otherAttempts) {
  if (countRemainingAttempts(otherAttempts) === 0) {
    throw new ApiError('attempt_limit_reached', `the assessment has used its ${ATTEMPT_LIMIT} attempts`);
  }
}
