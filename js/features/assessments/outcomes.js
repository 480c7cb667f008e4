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

/** Returns the tone, icon and label of an attempt, or of none. A doubtful outcome says so. */
export function getOutcomeStyle(attempt) {
  if (!attempt) {
    return {tone: 'neutral', icon: 'email-outline', labelKey: 'assessments.outcome.noAttempt'};
  }
  if (attempt.status !== 'scored') {
    return UNSCORED_STYLES[attempt.status];
  }
  if (!attempt.passed) {
    const labelKey = attempt.needsReview ? 'assessments.outcome.notPassedNeedsReview' : 'assessments.outcome.notPassed';
    return {tone: 'error', icon: 'close-circle', labelKey};
  }
  return attempt.needsReview
    ? {tone: 'warning', icon: 'help-circle-outline', labelKey: 'assessments.outcome.passedNeedsReview'}
    : {tone: 'success', icon: 'check-circle', labelKey: 'assessments.outcome.passed'};
}

/** Returns the newest attempt whose video was sent, so that an abandoned upload hides no result; else the newest. */
export function findLatestAttempt(attempts) {
  return (
    attempts.find(({status, errorCode}) => status !== 'uploading' && errorCode !== 'upload_expired') ?? attempts[0]
  );
}
