/** Returns who approved an SOP's latest revision, or a revision, and when; or else which kind of draft it is. */
export function describeReview({reviewedAt, reviewedBy, isAiDraft, publishingState}, {getText, formatDate}) {
  if (reviewedAt) {
    const values = {name: reviewedBy, date: formatDate(reviewedAt)};
    return getText(reviewedBy ? 'sops.publishing.approvedBy' : 'sops.publishing.approvedOn', values);
  }
  if (publishingState === 'published') {
    return getText('sops.publishing.editedSinceReview');
  }
  return getText(isAiDraft ? 'sops.publishing.aiNotReviewed' : 'sops.publishing.notReviewed');
}
