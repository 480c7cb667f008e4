import {useState} from 'react';
import {View} from 'react-native';
import {createStyles, RADIUS} from '../theme';
import {useAnnouncement} from './useAnnouncement';

const ANNOUNCEMENT_INTERVAL_PERCENT = 25;

/** `progress` is between 0 and 1; `label` is the accessible name. Each quarter that it completes is announced. */
export function ProgressBar({progress, label, style}) {
  const styles = useStyles();
  const percent = Math.round(100 * Math.min(1, Math.max(0, progress)));
  const announcedPercent = percent - (percent % ANNOUNCEMENT_INTERVAL_PERCENT);
  const [initialPercent] = useState(announcedPercent);
  useAnnouncement(announcedPercent > initialPercent ? `${announcedPercent}%` : null);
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
