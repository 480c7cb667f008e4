import {View} from 'react-native';
import {Column, Text, Touchable, useIsNarrow} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {createStyles, RADIUS, SPACING} from '../../base/theme';
import {OutcomeChip} from './chips';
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

/** A row with the state of `attempt`. Without an attempt it shows `subtitle`. */
export function AttemptRow({avatarText, title, subtitle, attempt, onPress}) {
  const styles = useStyles();
  const locale = useLocale();
  const isNarrow = useIsNarrow();
  const isScored = attempt?.status === 'scored';
  const chip = !isScored && <OutcomeChip attempt={attempt} style={!isNarrow && styles.trailingChip} />;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View aria-hidden style={styles.avatar}>
        <Text variant="label" color="info" maxFontSizeMultiplier={1.2}>
          {avatarText}
        </Text>
      </View>
      <Column isFlexible style={styles.texts}>
        <Text variant="title" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" color="secondaryText">
          {attempt ? describeAttempt(attempt, locale) : subtitle}
        </Text>
        {isNarrow && chip}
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

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 64,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  avatar: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.infoContainer,
  },
  texts: {gap: 2},
  trailingChip: {alignSelf: 'center', maxWidth: '42%'},
}));
