import {StyleSheet} from 'react-native';
import {Column, Text, Touchable, useIsNarrow} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {SPACING} from '../../base/theme';
import {Avatar} from '../trainees/Avatar';
import {StyledChip} from '../trainees/statuses';
import {getOutcomeStyle} from './outcomes';

function describeAttempt(attempt, {getText, getErrorText, formatTimeAgo}) {
  if (attempt.status === 'failed') {
    return getErrorText({code: attempt.errorCode});
  }
  if (attempt.status !== 'scored') {
    return getText('assessments.list.sent', {time: formatTimeAgo(attempt.createdAt)});
  }
  return [
    getText(getOutcomeStyle(attempt).labelKey),
    !attempt.reviewedAt && attempt.outcome !== 'needs_review'
      ? getText('assessments.list.notReviewed')
      : getText('assessments.attemptNumber', {number: attempt.number}),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** A row with the state of `attempt`. Without one it shows `subtitle` and the chip `pendingStyle`. `children` follow the texts. */
export function AttemptRow({avatarText, title, subtitle, attempt, pendingStyle, onPress, children}) {
  const locale = useLocale();
  const isNarrow = useIsNarrow();
  const isScored = attempt?.status === 'scored';
  const chip = !isScored && (
    <StyledChip {...(attempt ? getOutcomeStyle(attempt) : pendingStyle)} style={!isNarrow && styles.trailingChip} />
  );
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Avatar text={avatarText} />
      <Column isFlexible style={styles.texts}>
        <Text variant="title" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" color="secondaryText">
          {attempt ? describeAttempt(attempt, locale) : subtitle}
        </Text>
        {isNarrow && chip}
        {children}
      </Column>
      {!isNarrow && chip}
      {isScored && (
        <Text role={undefined} variant="heading" color={getOutcomeStyle(attempt).tone}>
          {attempt.score}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 64,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: {gap: 2},
  trailingChip: {alignSelf: 'center', maxWidth: '42%'},
});
