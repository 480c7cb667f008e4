import {Banner, Button, Card, Column, Text} from '../../components';
import {useLocale} from '../../i18n';
import {describeReview} from '../describeReview';

export function ReviewCard({sop, onReview}) {
  const locale = useLocale();
  if (sop.reviewedAt) {
    return <Banner tone="success" icon="check-decagram" message={describeReview(sop, locale)} />;
  }
  if (sop.status === 'processing') {
    return null;
  }
  return (
    <Card>
      <Column gap="md">
        <Column gap="xs">
          <Text variant="title">{locale.getText('sops.detail.reviewTitle')}</Text>
          <Text variant="small" color="secondaryText">
            {locale.getText('sops.detail.reviewMessage')}
          </Text>
        </Column>
        <Button
          label={locale.getText('sops.detail.markReviewed')}
          icon="check-decagram-outline"
          variant="outline"
          onPress={onReview}
        />
      </Column>
    </Card>
  );
}
