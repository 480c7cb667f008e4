import {StyleSheet} from 'react-native';
import {Banner, Card, Icon, Row, Text} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {SPACING} from '../../../base/theme';

/** What a trainee should know before recording, or the reason why they cannot record. */
export function Briefing({invite: {managerName, passMark, isScoringAvailable}, remainingCount}) {
  const {getText} = useLocale();
  if (!isScoringAvailable) {
    return (
      <Banner
        icon="pause-circle-outline"
        message={getText('assessments.invite.pausedTitle')}
        detail={getText('assessments.invite.pausedMessage')}
      />
    );
  }
  if (remainingCount <= 0) {
    return <Banner tone="neutral" icon="information-outline" message={getText('errors.attempt_limit_reached')} />;
  }
  const notes = [
    {icon: 'microphone-outline', text: getText('assessments.invite.narrate')},
    {
      icon: 'flag-checkered',
      text: `${getText('assessments.passMarkValue', {passMark})} · ${getText('assessments.invite.remaining', {count: remainingCount})}`,
    },
    {
      icon: 'eye-outline',
      text: getText('assessments.invite.audience', {name: managerName || getText('assessments.invite.defaultManager')}),
    },
  ];
  return (
    <Card style={styles.card}>
      {notes.map(({icon, text}) => (
        <Row key={icon} gap="md">
          <Icon name={icon} size={22} color="primary" />
          <Text variant="small" style={styles.note}>
            {text}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({card: {gap: SPACING.md, padding: 14}, note: {flex: 1}});
