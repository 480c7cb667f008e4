import {View} from 'react-native';
import {createStyles, RADIUS, SPACING} from '../../../base/theme';

const MAX_WIDELY_SPACED_COUNT = 20;

/** One dash for each step, filled up to the step at `index`. */
export function StepProgress({index, stepCount, label}) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={index + 1}
      style={[styles.row, stepCount > MAX_WIDELY_SPACED_COUNT && styles.dense]}
    >
      {Array.from({length: stepCount}, (_value, dashIndex) => (
        <View key={dashIndex} style={[styles.dash, dashIndex <= index && styles.filled]} />
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {flexDirection: 'row', gap: 3, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md},
  dense: {gap: 1},
  dash: {flex: 1, height: 5, borderRadius: RADIUS.pill, backgroundColor: colors.outline},
  filled: {backgroundColor: colors.primary},
}));
