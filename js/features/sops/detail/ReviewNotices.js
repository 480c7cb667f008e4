import {Banner, Column} from '../../../base/components';
import {useLocale} from '../../../base/i18n';

const NARRATION_KEYS = {
  absent: 'sops.detail.narrationAbsent',
  unintelligible: 'sops.detail.narrationUnintelligible',
  unavailable: 'sops.detail.narrationUnavailable',
};

/** What remains before the SOP is no longer a draft: the flagged steps, and the author's review. */
export function ReviewNotices({sop, onReview, openEditor}) {
  const {getText} = useLocale();
  const flaggedIds = sop.steps.filter((step) => step.needsReview).map((step) => step.id);
  const hasFlags = flaggedIds.length > 0;
  if (sop.reviewedAt && !hasFlags) {
    return null;
  }
  const narrationKey = NARRATION_KEYS[sop.narrationStatus];
  const explanation = narrationKey && !sop.reviewedAt ? getText(narrationKey) : null;
  return (
    <Column gap="xs">
      {hasFlags && (
        <Banner
          icon="help-circle-outline"
          message={getText('sops.detail.flaggedCount', {count: flaggedIds.length})}
          detail={explanation}
          action={{label: getText('sops.detail.check'), onPress: () => openEditor({stepId: flaggedIds[0], flaggedIds})}}
        />
      )}
      {!hasFlags && explanation && <Banner tone="neutral" icon="microphone-off" message={explanation} />}
      {!sop.reviewedAt && (
        <Banner
          tone="neutral"
          icon="check-decagram-outline"
          message={getText('sops.detail.reviewTitle')}
          action={{label: getText('sops.detail.markReviewed'), onPress: onReview}}
        />
      )}
    </Column>
  );
}
