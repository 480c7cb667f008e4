import {Card, Column, SectionTitle, Text} from '../../../base/components';
import {useLocale} from '../../../base/i18n';

/** The manager's note, if there is one, and the summary. */
export function ResultTexts({attempt: {managerNote, summary}}) {
  const {getText} = useLocale();
  return (
    <>
      {managerNote ? <TextCard title={getText('assessments.result.note')} text={managerNote} /> : null}
      <TextCard title={getText('assessments.result.summary')} text={summary} />
    </>
  );
}

function TextCard({title, text}) {
  return (
    <Card>
      <Column gap="xs">
        <SectionTitle hasPadding={false}>{title}</SectionTitle>
        <Text variant="small">{text}</Text>
      </Column>
    </Card>
  );
}
