import {Chip, Row} from '../../base/components';
import {useLocale} from '../../base/i18n';

/** The chips of a step. The wording flag is for the author, so it needs `isAuthor`. */
export function StepFlags({step, isAuthor = false}) {
  const {getText} = useLocale();
  const needsReview = isAuthor && step.needsReview;
  if (!step.isCritical && !needsReview) {
    return null;
  }
  return (
    <Row gap="xs" isWrapping>
      {step.isCritical && <Chip label={getText('sops.detail.critical')} icon="alert-octagon-outline" tone="error" />}
      {needsReview && <Chip label={getText('sops.detail.checkWording')} icon="help-circle-outline" tone="warning" />}
    </Row>
  );
}
