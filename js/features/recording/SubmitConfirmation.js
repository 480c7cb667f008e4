import {Card, Column, Icon, Row, Text} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {DraftScreen} from './DraftScreen';
import {useSubmitDraft} from './useSubmitDraft';

const NOTES = [
  {icon: 'eye-outline', textKey: 'recording.submitAudience'},
  {icon: 'cloud-sync-outline', textKey: 'recording.submitOffline'},
];

/** Lets a trainee check a recorded attempt, and says who will see it, before it is sent. */
export function SubmitConfirmation({draft}) {
  const {getText} = useLocale();
  const submitDraft = useSubmitDraft(draft);
  return (
    <DraftScreen
      draft={draft}
      title={getText('recording.submitTitle')}
      submitLabel={getText('recording.submit')}
      onSubmit={() => submitDraft()}
    >
      <Text variant="heading">{draft.title}</Text>
      <Card>
        <Column gap="md">
          {NOTES.map(({icon, textKey}) => (
            <Row key={textKey} gap="md">
              <Icon name={icon} color="primary" />
              <Column isFlexible>
                <Text variant="small">{getText(textKey)}</Text>
              </Column>
            </Row>
          ))}
        </Column>
      </Card>
    </DraftScreen>
  );
}
