import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useUser} from '../../base/api/useUser';
import {Card, Chip, ProgressBar, Row, Text} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {SPACING} from '../../base/theme';
import {useUsedSopCount} from '../uploads/useUploads';
import {UpgradeButton} from './UpgradeButton';

export function PlanCard() {
  const navigation = useNavigation();
  const {getText} = useLocale();
  const limit = useUser()?.sopLimit;
  const count = useUsedSopCount();

  if (!limit) {
    return (
      <Card style={styles.card}>
        <Row isWrapping style={styles.titleRow}>
          <Text variant="title">{getText('plan.proPlan')}</Text>
          <Chip label={getText('plan.active')} icon="check-circle" tone="success" />
        </Row>
        <Text variant="small" color="secondaryText">
          {getText('plan.proSummary')}
        </Text>
      </Card>
    );
  }
  const usageText = getText('library.freeCount', {count, limit});
  return (
    <Card style={styles.card}>
      <Row isWrapping style={styles.titleRow}>
        <Text variant="title">{getText('plan.freePlan')}</Text>
        <Text variant="small" color="secondaryText">
          {usageText}
        </Text>
      </Row>
      <ProgressBar progress={count / limit} label={usageText} />
      <UpgradeButton onPress={() => navigation.navigate('Upgrade')} style={styles.button} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm},
  titleRow: {justifyContent: 'space-between'},
  button: {marginTop: SPACING.xs},
});
