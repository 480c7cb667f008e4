import {Text} from '../../../base/components';
import {useLocale} from '../../../base/i18n';

/** Says which flagged steps disable the PublishButton below it. */
export function FlaggedStepsNote({steps}) {
  const {getText} = useLocale();
  const numbers = steps.flatMap((step, index) => (step.needsReview ? [index + 1] : []));
  if (numbers.length === 0) {
    return null;
  }
  return (
    <Text variant="small" color="secondaryText" numberOfLines={2} isCentered>
      {getText('sops.check.flaggedFirst', {count: numbers.length, numbers: numbers.join(', ')})}
    </Text>
  );
}
