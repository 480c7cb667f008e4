import {METHOD_STYLES, RECORD_STYLES} from '../trainees/statuses';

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
  ...RECORD_STYLES,
  needs_review: {tone: 'warning', icon: 'help-circle-outline', labelKey: 'assessments.outcome.needsReview'},
};

const PENDING_STYLES = {
  video: {tone: 'neutral', icon: 'email-outline', labelKey: 'assessments.outcome.noAttempt'},
  observed: {tone: 'neutral', icon: METHOD_STYLES.observed.icon, labelKey: 'assessments.outcome.toObserve'},
  read: {tone: 'neutral', icon: METHOD_STYLES.read.icon, labelKey: 'assessments.outcome.toRead'},
};

/** Returns the tone, icon and label of an assessment without an attempt. One cached by an earlier release has no method. */
export function getPendingStyle({method = 'video', acknowledgedAt}) {
  return acknowledgedAt ? RECORD_STYLES.acknowledged : PENDING_STYLES[method];
}

/** Returns the tone, icon and label of an attempt. */
export function getOutcomeStyle(attempt) {
  return attempt.status === 'scored' ? OUTCOME_STYLES[attempt.outcome] : UNSCORED_STYLES[attempt.status];
}

/** The attempt whose feedback a trainee sees first: the newest whose video was sent, or else the newest. */
export function findLatestAttempt(attempts) {
  return (
    attempts.find(({status, errorCode}) => status !== 'uploading' && errorCode !== 'upload_expired') ?? attempts[0]
  );
}
