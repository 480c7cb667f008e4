import {Card, Column, Icon, Row, Text} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {DraftScreen} from './DraftScreen';
import {useSubmitDraft} from './useSubmitDraft';

const ATTEMPT_TEXTS = {
  titleKey: 'recording.submitTitle',
  submitKey: 'recording.submit',
  notes: [
    {icon: 'eye-outline', textKey: 'recording.submitAudience'},
    {icon: 'cloud-sync-outline', textKey: 'recording.submitOffline'},
  ],
};
const REPLACEMENT_TEXTS = {
  titleKey: 'imports.replaceVideo',
  submitKey: 'imports.replaceVideo',
  notes: [
    {icon: 'format-list-numbered', textKey: 'imports.replaceAligned'},
    {icon: 'qrcode', textKey: 'imports.replaceKept'},
    {icon: 'eye-outline', textKey: 'imports.replacePublished'},
  ],
};

/** Shows a trainee's attempt or an SOP's new video before it is sent, and says what sending it does. */
export function SubmitConfirmation({draft}) {
  const {getText} = useLocale();
  const submitDraft = useSubmitDraft(draft);
  const {titleKey, submitKey, notes} = draft.replacedSopId ? REPLACEMENT_TEXTS : ATTEMPT_TEXTS;
  return (
    <DraftScreen
      draft={draft}
      title={getText(titleKey)}
      submitLabel={getText(submitKey)}
      onSubmit={() => submitDraft()}
    >
      <Text variant="heading">{draft.title}</Text>
      <Card>
        <Column gap="md">
          {notes.map(({icon, textKey}) => (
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
