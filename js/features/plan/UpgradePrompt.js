import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {Card, Column, IconBadge, Sheet, Text} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {SPACING} from '../../base/theme';
import {ProBenefits} from './ProBenefits';
import {UpgradeButton} from './UpgradeButton';

const REASONS = {
  sopLimit: {titleKey: 'plan.sopLimitTitle', messageKey: 'plan.sopLimitMessage'},
  assessments: {titleKey: 'plan.assessmentsTitle', messageKey: 'plan.assessmentsMessage'},
};

/** The prompt in place of a screen's content. `reason` is 'sopLimit' or 'assessments'. */
export function UpgradePrompt({reason}) {
  const navigation = useNavigation();
  const {getText} = useLocale();
  const {titleKey, messageKey} = REASONS[reason];
  return (
    <Column gap="lg">
      <Column gap="sm" style={styles.introduction}>
        <IconBadge icon="lock-outline" tone="warning" size={72} />
        <Text variant="heading" isCentered>
          {getText(titleKey)}
        </Text>
        <Text color="secondaryText" isCentered>
          {getText(messageKey)}
        </Text>
      </Column>
      <UpgradeButton onPress={() => navigation.navigate('Upgrade')} />
      <Card>
        <ProBenefits />
      </Card>
    </Column>
  );
}

/** The prompt over a screen, for a locked button. */
export function UpgradeSheet({isVisible, onClose, reason}) {
  const navigation = useNavigation();
  const {getText} = useLocale();
  const {titleKey, messageKey} = REASONS[reason];

  function openUpgrade() {
    onClose();
    navigation.navigate('Upgrade');
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={getText(titleKey)}>
      <Text color="secondaryText">{getText(messageKey)}</Text>
      <ProBenefits />
      <UpgradeButton onPress={openUpgrade} style={styles.sheetButton} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  introduction: {alignItems: 'center', paddingTop: SPACING.sm},
  sheetButton: {marginTop: SPACING.sm},
});
