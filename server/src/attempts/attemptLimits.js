/** Attempts of one assessment, not counting failed ones: a video that got no score costs the trainee nothing. */
export const ATTEMPT_LIMIT = 5;
const ATTEMPT_LIMIT_WITH_FAILED = 20;

/** @param {{status: string}[]} attempts All attempts of one assessment. */
export function countRemainingAttempts(attempts) {
  const usedCount = attempts.filter((attempt) => attempt.status !== 'failed').length;
  return Math.max(0, Math.min(ATTEMPT_LIMIT - usedCount, ATTEMPT_LIMIT_WITH_FAILED - attempts.length));
}
