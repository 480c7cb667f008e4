import {Chip} from '../../base/components';
import {useLocale} from '../../base/i18n';

/** The tone, icon and label of each qualification status, in the order of the legend. */
export const STATUS_STYLES = {
  qualified: {tone: 'success', icon: 'check-circle', labelKey: 'trainees.status.qualified'},
  to_review: {tone: 'info', icon: 'eye-outline', labelKey: 'trainees.status.toReview'},
  not_started: {tone: 'neutral', icon: 'circle-outline', labelKey: 'trainees.status.notStarted'},
  not_qualified: {tone: 'error', icon: 'close-circle', labelKey: 'trainees.status.notQualified'},
  retraining_required: {tone: 'order', icon: 'autorenew', labelKey: 'trainees.status.retrainingRequired'},
  expired: {tone: 'warning', icon: 'timer-sand-complete', labelKey: 'trainees.status.expired'},
};

export const OVERDUE_STYLE = {tone: 'error', icon: 'clock-alert-outline', labelKey: 'trainees.status.overdue'};

export const METHOD_STYLES = {
  video: {icon: 'video-outline', labelKey: 'trainees.method.video'},
  observed: {icon: 'account-eye-outline', labelKey: 'trainees.method.observed'},
  read: {icon: 'book-open-variant-outline', labelKey: 'trainees.method.read'},
};

/** By the `outcome` of a training record. */
export const RECORD_STYLES = {
  passed: {tone: 'success', icon: 'check-circle', labelKey: 'assessments.outcome.passed'},
  acknowledged: {tone: 'success', icon: 'check-circle', labelKey: 'assessments.outcome.acknowledged'},
  not_passed: {tone: 'error', icon: 'close-circle', labelKey: 'assessments.outcome.notPassed'},
  critical_step_missed: {tone: 'error', icon: 'alert-octagon', labelKey: 'assessments.outcome.criticalStepMissed'},
};

/** A Chip for an entry of a style table. */
export function StyledChip({labelKey, ...chipProps}) {
  const {getText} = useLocale();
  return <Chip label={getText(labelKey)} {...chipProps} />;
}

/** Returns the chip of the date that matters for a qualification: when it is due, or else when it ends. */
export function describeDeadline({status, isOverdue, dueOn, validUntil}, {getText, formatDate}) {
  if (dueOn && (isOverdue || status !== 'qualified')) {
    const date = formatDate(dueOn);
    return isOverdue
      ? {tone: 'error', icon: OVERDUE_STYLE.icon, label: getText('trainees.overdueSince', {date})}
      : {icon: 'calendar-outline', label: getText('trainees.dueOn', {date})};
  }
  if (validUntil && ['qualified', 'expired'].includes(status)) {
    const labelKey = status === 'expired' ? 'trainees.wasValidUntil' : 'trainees.validUntil';
    return {icon: 'calendar-check-outline', label: getText(labelKey, {date: formatDate(validUntil)})};
  }
  return null;
}

/** The status and deadline of a qualification, an assessment or an invite, for a wrapping Row. */
export function StatusChips({qualification}) {
  const deadline = describeDeadline(qualification, useLocale());
  return (
    <>
      <StyledChip {...STATUS_STYLES[qualification.status]} />
      {deadline && <Chip {...deadline} />}
    </>
  );
}
