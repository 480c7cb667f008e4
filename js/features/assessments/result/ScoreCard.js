import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {Card, Column, Text, useIsNarrow} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {SPACING, useTheme} from '../../../base/theme';
import {OutcomeChip} from '../chips';
import {getOutcomeStyle} from '../outcomes';

const MIN_TEXT_WIDTH = 140;
const RING_RADIUS = 45;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

/** The score and outcome of a scored attempt. */
export function ScoreCard({attempt, title, subtitle, passMark}) {
  const {getText} = useLocale();
  const {fontScale} = useWindowDimensions();
  return (
    <Card testID="score-card" style={styles.card}>
      <ScoreRing score={attempt.score} tone={getOutcomeStyle(attempt).tone} />
      <Column gap="xs" style={[styles.texts, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
        <OutcomeChip attempt={attempt} />
        <Text variant="barTitle">{title}</Text>
        <Text variant="small" color="secondaryText">
          {[
            subtitle,
            `${getText('assessments.passMarkValue', {passMark})} · ${getText('assessments.attemptNumber', {number: attempt.number})}`,
          ]
            .filter(Boolean)
            .join('\n')}
        </Text>
      </Column>
    </Card>
  );
}

function ScoreRing({score, tone}) {
  const {colors} = useTheme();
  const {getText} = useLocale();
  const size = useIsNarrow() ? 88 : 104;
  const circleProps = {cx: 50, cy: 50, r: RING_RADIUS, fill: 'none', strokeWidth: 10};
  return (
    <View accessible style={[styles.ring, {width: size, height: size}]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle {...circleProps} stroke={colors.outline} />
          <Circle
            {...circleProps}
            stroke={colors[tone]}
            strokeDasharray={`${(CIRCUMFERENCE * score) / 100} ${CIRCUMFERENCE}`}
            transform="rotate(-90 50 50)"
          />
        </Svg>
      </View>
      <Text role={undefined} variant="screenTitle" maxFontSizeMultiplier={1}>
        {score}
      </Text>
      <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1}>
        {getText('assessments.result.scale')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.lg},
  texts: {flexGrow: 1, flexShrink: 1},
  ring: {alignItems: 'center', justifyContent: 'center'},
});
