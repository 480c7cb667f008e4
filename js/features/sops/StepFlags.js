import {Chip, Row} from '../../base/components';
import {useLocale} from '../../base/i18n';

/** In steps that a person wrote, only the clip can be in doubt. */
function getReviewKey(step, isAiDraft) {
  if (step.startSec === null) {
    return 'imports.clipNotFound';
  }
  return isAiDraft ? 'sops.detail.checkWording' : 'imports.checkClip';
}

/** The chips of a step. The review flag is for the author, so it needs `isAuthor`. */
export function StepFlags({step, isAuthor = false, isAiDraft = true}) {
  const {getText} = useLocale();
  const needsReview = isAuthor && step.needsReview;
  if (!step.isCritical && !needsReview) {
    return null;
  }
  return (
    <Row gap="xs" isWrapping>
      {step.isCritical && <Chip label={getText('sops.detail.critical')} icon="alert-octagon-outline" tone="error" />}
      {needsReview && <Chip label={getText(getReviewKey(step, isAiDraft))} icon="help-circle-outline" tone="warning" />}
    </Row>
  );
}
