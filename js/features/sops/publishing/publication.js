import {reviewSop, submitSop} from '../../../base/api/sops';

const PUBLISHING = {
  sendRequest: reviewSop,
  icon: 'check-decagram-outline',
  labelKey: 'sops.publishing.publish',
  saveLabelKey: 'sops.publishing.saveAndPublish',
  messageKey: 'sops.publishing.publishMessage',
  toastKey: 'sops.publishing.publishedToast',
};
const SUBMISSION = {
  sendRequest: submitSop,
  icon: 'send-outline',
  labelKey: 'sops.publishing.submit',
  saveLabelKey: 'sops.publishing.submit',
  messageKey: 'sops.publishing.submitMessage',
  toastKey: 'sops.publishing.submittedToast',
};

/** Returns the request and the words that move a revision on: publishing it, or sending it for approval. */
export function getPublicationMethod(canPublish) {
  return canPublish ? PUBLISHING : SUBMISSION;
}

export function listFlaggedIds(steps) {
  return steps.filter((step) => step.needsReview).map((step) => step.id);
}

/** Without understood narration, a flagged step of an AI draft has no words of its own yet. */
export function hasUnwrittenSteps({isAiDraft, narrationStatus, steps}) {
  return isAiDraft && narrationStatus !== 'understood' && steps.some((step) => step.needsReview);
}
