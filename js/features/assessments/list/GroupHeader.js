import {StyleSheet} from 'react-native';
import {Column, Icon, Text, Thumbnail, Touchable, useIsNarrow} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {SPACING} from '../../../base/theme';

/** The title and totals of one SOP's assessments. Pressing it hides or shows them. */
export function GroupHeader({group, isCollapsed, onPress}) {
  const {sopTitle, thumbnailUrl, assessmentCount, passedCount, toReviewCount, mostMissedStep} = group;
  const {getText} = useLocale();
  const isNarrow = useIsNarrow();
  return (
    <Touchable aria-expanded={!isCollapsed} onPress={onPress} style={styles.header}>
      {!isNarrow && <Thumbnail uri={thumbnailUrl} isCached style={styles.thumbnail} />}
      <Column isFlexible>
        <Text variant="title" numberOfLines={3}>
          {sopTitle}
        </Text>
        <Text variant="small" color="secondaryText">
          {getText('assessments.list.passedCount', {passedCount, total: assessmentCount})}
        </Text>
        {mostMissedStep && (
          <Text variant="small" color="secondaryText" numberOfLines={2}>
            {getText('assessments.list.mostMissed', {number: mostMissedStep.index + 1, title: mostMissedStep.title})}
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
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: 14},
  thumbnail: {width: 60, height: 48},
});
