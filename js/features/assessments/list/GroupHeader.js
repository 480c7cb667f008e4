import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {Column, Icon, Text, Thumbnail, Touchable, useIsNarrow} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {SPACING, TARGET_SIZE} from '../../../base/theme';

/** The title and totals of one SOP's assessments. Pressing it hides or shows them. */
export function GroupHeader({group, isCollapsed, onPress}) {
  const {sopId, sopTitle, thumbnailUrl, assignedCount, qualifiedCount, toReviewCount, mostMissedStep} = group;
  const navigation = useNavigation();
  const {getText} = useLocale();
  const isNarrow = useIsNarrow();
  return (
    <>
      <Touchable aria-expanded={!isCollapsed} onPress={onPress} style={styles.header}>
        {!isNarrow && <Thumbnail uri={thumbnailUrl} isCached style={styles.thumbnail} />}
        <Column isFlexible>
          <Text variant="title" numberOfLines={3}>
            {sopTitle}
          </Text>
          {assignedCount > 0 && (
            <Text variant="small" color="secondaryText">
              {getText('trainees.qualifiedOn', {qualifiedCount, assignedCount})}
            </Text>
          )}
          {toReviewCount > 0 && (
            <Text variant="label" color="warning">
              {getText('assessments.list.toReviewCount', {count: toReviewCount})}
            </Text>
          )}
        </Column>
        <Icon name={isCollapsed ? 'chevron-down' : 'chevron-up'} color="secondaryText" />
      </Touchable>
      {mostMissedStep && (
        <Touchable onPress={() => navigation.navigate('MissedSteps', {sopId, sopTitle})} style={styles.missedStep}>
          <Icon name="chart-bar" size={18} color="primary" />
          <Text variant="small" color="primary" numberOfLines={2} style={styles.missedStepText}>
            {getText('assessments.list.mostMissed', {number: mostMissedStep.index + 1, title: mostMissedStep.title})}
          </Text>
          <Icon name="chevron-right" color="primary" />
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: 14},
  thumbnail: {width: 60, height: 48},
  missedStep: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TARGET_SIZE.regular,
    marginTop: -10,
    paddingHorizontal: 14,
  },
  missedStepText: {flex: 1},
});
