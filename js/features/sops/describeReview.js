/** Returns who reviewed an SOP or revision and when, or that it is an AI draft. */
export function describeReview({reviewedAt, reviewedBy}, {getText, formatDate}) {
  if (!reviewedAt) {
    return getText('sops.detail.notReviewed');
  }
  const values = {name: reviewedBy, date: formatDate(reviewedAt)};
  return getText(reviewedBy ? 'sops.detail.reviewedBy' : 'sops.detail.reviewedOn', values);
}
