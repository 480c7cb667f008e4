import {View} from 'react-native';
import {createStyles, RADIUS} from '../theme';

/** `progress` is between 0 and 1; `label` is the accessible name. */
export function ProgressBar({progress, label, style}) {
  const styles = useStyles();
  const percent = Math.round(100 * Math.min(1, Math.max(0, progress)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, {width: `${percent}%`}]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {height: 5, borderRadius: RADIUS.pill, backgroundColor: colors.outline, overflow: 'hidden'},
  fill: {height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.accent},
}));
