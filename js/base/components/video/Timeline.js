import {useMemo, useRef} from 'react';
import {View} from 'react-native';
import {formatDuration, useLocale} from '../../i18n';
import {createStyles, RADIUS, SPACING, TARGET_SIZE} from '../../theme';
import {createSegments} from './intervals';
import {usePlaybackState} from './playback';

const SEEK_INCREMENTS_SEC = {increment: 5, decrement: -5};
const MAX_WIDELY_SPACED_COUNT = 20;
const ACCESSIBILITY_ACTIONS = Object.keys(SEEK_INCREMENTS_SEC).map((name) => ({name}));

const clampRatio = (ratio) => Math.min(1, Math.max(0, ratio));

/** The seek bar, with one segment for each step. `children` label it, inside its touch target. */
export function Timeline({playback, steps, durationSec, children}) {
  const styles = useStyles();
  const {getText} = useLocale();
  const targetRef = useRef(null);
  const segments = useMemo(() => createSegments(steps, durationSec), [steps, durationSec]);
  const wholeSec = usePlaybackState(playback, (state) => Math.floor(state.timeSec));

  function seekToRatio(ratio) {
    playback.seekTo(clampRatio(ratio) * durationSec);
  }

  // Uses page coordinates: on Android, locationX is unreliable once the touch leaves the view.
  function seekToTouch({nativeEvent: {pageX, pageY}}) {
    const {left, top, width, height} = targetRef.current.getBoundingClientRect();
    // The timeline is vertical in a rotated full screen.
    seekToRatio(width > height ? (pageX - left) / width : (pageY - top) / height);
  }

  return (
    <View
      ref={targetRef}
      accessible
      role="slider"
      aria-label={getText('sops.video.position')}
      aria-valuemin={0}
      aria-valuemax={Math.ceil(durationSec)}
      aria-valuenow={wholeSec}
      aria-valuetext={formatDuration(wholeSec)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({nativeEvent}) =>
        seekToRatio((wholeSec + SEEK_INCREMENTS_SEC[nativeEvent.actionName]) / durationSec)
      }
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={seekToTouch}
      onResponderMove={seekToTouch}
      style={styles.target}
    >
      {children}
      <View style={[styles.track, segments.length > MAX_WIDELY_SPACED_COUNT && styles.dense]}>
        {segments.map((segment) => (
          <Segment key={segment.startSec} playback={playback} {...segment} />
        ))}
      </View>
    </View>
  );
}

function Segment({playback, startSec, endSec}) {
  const styles = useStyles();
  const ratio = usePlaybackState(playback, ({timeSec}) => clampRatio((timeSec - startSec) / (endSec - startSec)));
  return (
    <View style={[styles.segment, {flex: endSec - startSec}]}>
      <View style={styles.remainder} />
      <View style={[styles.fill, {width: `${100 * ratio}%`}]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  target: {height: TARGET_SIZE.regular, justifyContent: 'center', gap: SPACING.xs, marginRight: SPACING.xs},
  track: {flexDirection: 'row', gap: 2, pointerEvents: 'none'},
  dense: {gap: 1},
  segment: {height: 5, borderRadius: RADIUS.pill, overflow: 'hidden'},
  remainder: {height: '100%', backgroundColor: colors.onMedia, opacity: 0.5},
  fill: {position: 'absolute', height: '100%', backgroundColor: colors.accent},
}));
