import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {Text, useAnnouncement} from '../../base/components';
import {formatDuration, useLocale} from '../../base/i18n';
import {createStyles, RADIUS, SPACING, TARGET_SIZE} from '../../base/theme';
import {MAX_DURATION_SEC} from '../../base/limits';

const TICK_INTERVAL_MS = 250;
const WARNING_SEC = MAX_DURATION_SEC - 60;

const formatClock = (durationSec) => formatDuration(durationSec).padStart(5, '0');

/** The elapsed time and the limit. It polls `getElapsedSec`, so that a tick re-renders nothing else. */
export function RecorderTimer({getElapsedSec, isRunning}) {
  const styles = useStyles();
  const {getText} = useLocale();
  const [, setTickSec] = useState(0);
  const elapsedSec = Math.min(Math.floor(getElapsedSec()), MAX_DURATION_SEC);
  const isNearLimit = elapsedSec >= WARNING_SEC;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(() => setTickSec(Math.floor(getElapsedSec())), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning, getElapsedSec]);

  useAnnouncement(isNearLimit ? getText('recording.lastMinute') : null);

  const elapsed = formatClock(elapsedSec);
  const limit = formatClock(MAX_DURATION_SEC);
  return (
    <View accessible role="timer" aria-label={getText('recording.timer', {elapsed, limit})} style={styles.pill}>
      <View style={styles.clock}>
        <View style={[styles.dot, isRunning && styles.runningDot]} />
        <Text
          variant="title"
          color={isNearLimit ? 'action' : 'onMedia'}
          maxFontSizeMultiplier={1.2}
          style={styles.digits}
        >
          {elapsed}
        </Text>
        <Text variant="small" color="onMedia" maxFontSizeMultiplier={1} style={styles.digits}>
          / {limit}
        </Text>
      </View>
      {isNearLimit && (
        <Text variant="caption" color="action" maxFontSizeMultiplier={1.2} isCentered>
          {getText('recording.lastMinute')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  pill: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: TARGET_SIZE.regular,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.mediaControl,
    backgroundColor: colors.mediaOverlay,
  },
  clock: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6},
  dot: {width: 10, height: 10, borderRadius: RADIUS.pill, borderWidth: 2, borderColor: colors.onMedia},
  runningDot: {borderWidth: 0, backgroundColor: colors.recording},
  digits: {fontVariant: ['tabular-nums']},
}));
