import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {Card, Icon, Text, Touchable} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {SPACING} from '../../../base/theme';

/** The shortcuts above the roster. With the filter's `group`, they start from that group. */
export function RosterActions({group}) {
  const navigation = useNavigation();
  const {getText} = useLocale();
  const actions = [
    {icon: 'clipboard-arrow-right-outline', labelKey: 'trainees.assign', route: ['Assign', {groups: group && [group]}]},
    {icon: 'account-plus-outline', labelKey: 'trainees.add', route: ['TraineeForm', {groupName: group?.name}]},
    {icon: 'table-arrow-left', labelKey: 'trainees.import.action', route: ['ImportTrainees', {groupName: group?.name}]},
    {icon: 'account-group-outline', labelKey: 'trainees.groups.title', route: ['Groups']},
  ];
  return (
    <Card hasPadding={false} style={styles.card}>
      {actions.map(({icon, labelKey, route}) => (
        <Touchable key={labelKey} onPress={() => navigation.navigate(...route)} style={styles.action}>
          <Icon name={icon} color="primary" />
          <Text variant="caption" color="primary" isCentered maxFontSizeMultiplier={1.3}>
            {getText(labelKey)}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', marginBottom: SPACING.xs},
  action: {flex: 1, alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.md},
});
