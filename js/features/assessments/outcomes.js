/** The tone, icon and label of each verdict, in the order in which a manager chooses among them. */
export const VERDICT_STYLES = {
  done: {tone: 'success', icon: 'check-circle', labelKey: 'assessments.verdict.done'},
  partly: {tone: 'warning', icon: 'circle-half-full', labelKey: 'assessments.verdict.partly'},
  missed: {tone: 'error', icon: 'close-circle', labelKey: 'assessments.verdict.missed'},
  out_of_order: {tone: 'order', icon: 'swap-horizontal', labelKey: 'assessments.verdict.outOfOrder'},
};

const UNSCORED_STYLES = {
  uploading: {tone: 'info', icon: 'cloud-upload-outline', labelKey: 'library.uploading'},
  processing: {tone: 'info', icon: 'progress-clock', labelKey: 'library.processing'},
  failed: {tone: 'error', icon: 'alert-circle', labelKey: 'assessments.outcome.noScore'},
};

const OUTCOME_STYLES = {
  not_passed: {tone: 'error', icon: 'close-circle', labelKey: 'assessments.outcome.notPassed'},
  critical_step_missed: {tone: 'error', icon: 'alert-octagon', labelKey: 'assessments.outcome.criticalStepMissed'},
  needs_review: {tone: 'warning', icon: 'help-circle-outline', labelKey: 'assessments.outcome.needsReview'},
  passed: {tone: 'success', icon: 'check-circle', labelKey: 'assessments.outcome.passed'},
};

/** Returns the tone, icon and label of an attempt, or of none. */
export function getOutcomeStyle(attempt) {
  if (!attempt) {
    return {tone: 'neutral', icon: 'email-outline', labelKey: 'assessments.outcome.noAttempt'};
  }
  return attempt.status === 'scored' ? OUTCOME_STYLES[attempt.outcome] : UNSCORED_STYLES[attempt.status];
}

/** The attempt whose feedback a trainee sees first: the newest whose video was sent, or else the newest. */
export function findLatestAttempt(attempts) {
  return (
    attempts.find(({status, errorCode}) => status !== 'uploading' && errorCode !== 'upload_expired') ?? attempts[0]
  );
}
