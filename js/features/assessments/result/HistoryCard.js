import {StyleSheet} from 'react-native';
import {Card, Column, Icon, Row, SectionTitle, Text} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {SPACING} from '../../../base/theme';
import {VERDICT_STYLES} from '../outcomes';

const EVENT_STYLES = {
  verdict_changed: {icon: 'pencil-outline', labelKey: 'assessments.history.verdictChanged'},
  verdict_checked: {icon: 'check', labelKey: 'assessments.history.verdictChecked'},
  scored_manually: {icon: 'account-edit-outline', labelKey: 'assessments.history.scoredManually'},
  observed: {icon: 'account-eye-outline', labelKey: 'assessments.history.observed'},
  confirmed: {icon: 'account-check-outline', labelKey: 'assessments.history.confirmed'},
  reopened: {icon: 'lock-open-variant-outline', labelKey: 'assessments.history.reopened'},
};

/** Who changed, confirmed and reopened a result, and when. Newest first. */
export function HistoryCard({attempt: {history, steps}}) {
  const {getText} = useLocale();
  if (history.length === 0) {
    return null;
  }
  return (
    <Card testID="result-history" style={styles.card}>
      <SectionTitle hasPadding={false}>{getText('assessments.history.title')}</SectionTitle>
      {history.map((event, index) => (
        <EventRow key={history.length - index} event={event} steps={steps} />
      ))}
    </Card>
  );
}

function EventRow({event: {type, stepId, previousVerdict, verdict, userName, createdAt}, steps}) {
  const {getText, formatDateTime} = useLocale();
  const {icon, labelKey} = EVENT_STYLES[type];
  const getVerdictLabel = (value) => value && getText(VERDICT_STYLES[value].labelKey);
  const label = getText(labelKey, {
    number: steps.findIndex(({id}) => id === stepId) + 1,
    previousVerdict: getVerdictLabel(previousVerdict),
    verdict: getVerdictLabel(verdict),
  });
  return (
    <Row accessible gap="md">
      <Icon name={icon} size={20} color="secondaryText" />
      <Column isFlexible>
        <Text variant="label">{label}</Text>
        <Text variant="small" color="secondaryText">
          {[userName, formatDateTime(createdAt)].filter(Boolean).join(' · ')}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({card: {gap: SPACING.md}});
