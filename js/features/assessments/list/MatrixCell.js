import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {Icon, Text, Touchable} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {TARGET_SIZE, useTheme} from '../../../base/theme';
import {getOutcomeStyle} from '../outcomes';

/** One trainee's state for one SOP. `cell` is undefined without an assessment. */
export function MatrixCell({cell, labelPrefix}) {
  const {colors} = useTheme();
  const navigation = useNavigation();
  const {getText} = useLocale();
  if (!cell) {
    return (
      <Text aria-label={`${labelPrefix}, ${getText('assessments.matrix.notInvited')}`} color="secondaryText" isCentered>
        –
      </Text>
    );
  }
  const {attempt, assessmentId} = cell;
  const {tone, icon, labelKey} = getOutcomeStyle(attempt);
  const isScored = attempt?.status === 'scored';
  const isUnreviewed = isScored && !attempt.reviewedAt;
  const labelParts = [
    labelPrefix,
    getText(labelKey),
    isScored && String(attempt.score),
    isUnreviewed && getText('assessments.list.notReviewed'),
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Assessment', {assessmentId})}
      style={[styles.cell, isScored && styles.scoredCell, {backgroundColor: colors[`${tone}Container`]}]}
    >
      <Icon name={icon} size={18} color={tone} />
      <Text variant={isScored ? 'title' : 'caption'} color={tone} isCentered>
        {isScored ? attempt.score : getText(labelKey)}
      </Text>
      {isUnreviewed && <Icon name="creation" size={14} color={tone} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {alignItems: 'center', justifyContent: 'center', minHeight: TARGET_SIZE.regular, padding: 3, borderRadius: 10},
  scoredCell: {flexDirection: 'row', gap: 3},
});
