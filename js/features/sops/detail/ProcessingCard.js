import {Card, Column, IconBadge, ProgressBar, Row, Text, useAnnouncement} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {describeSop} from '../describeSop';

/** The phase and progress of generation. */
export function ProcessingCard({sop}) {
  const locale = useLocale();
  const phase = describeSop(sop, locale);
  useAnnouncement(phase);
  return (
    <Card>
      <Column gap="md">
        <Row gap="md">
          <IconBadge icon="creation" size={44} />
          <Column isFlexible>
            <Text variant="title">{phase}</Text>
            <Text variant="small" color="secondaryText">
              {locale.getText(sop.steps.length > 0 ? 'sops.detail.regeneratingNote' : 'sops.detail.processingNote')}
            </Text>
          </Column>
        </Row>
        <ProgressBar progress={sop.progress ?? 0} label={phase} />
      </Column>
    </Card>
  );
}
