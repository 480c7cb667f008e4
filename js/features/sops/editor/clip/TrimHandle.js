import {useRef} from 'react';
import {View} from 'react-native';
import {useLocale} from '../../../../base/i18n';
import {createStyles, RADIUS, SPACING, TARGET_SIZE} from '../../../../base/theme';
import {formatPreciseTime} from '../../formatPreciseTime';
import {formatPercent} from './filmstripRange';

export const GRIP_WIDTH = 16;
const INCREMENTS_SEC = {increment: 0.5, decrement: -0.5};
const ACCESSIBILITY_ACTIONS = Object.keys(INCREMENTS_SEC).map((name) => ({name}));
const LABEL_KEYS = {startSec: 'sops.editor.clipStart', endSec: 'sops.editor.clipEnd'};

/**
 * The handle of a clip's `field`, 'startSec' or 'endSec', at `ratio` of the filmstrip. A drag calls
 * `onDrag(distance)` in points and then `onDrop()`. A screen reader's swipe calls `onAdjust(offsetSec)`.
 */
export function TrimHandle({field, timeSec, ratio, durationSec, onDrag, onDrop, onAdjust}) {
  const styles = useStyles();
  const {getText} = useLocale();
  const startXRef = useRef(0);

  function startDrag({nativeEvent}) {
    startXRef.current = nativeEvent.pageX;
    // On Android, true keeps the surrounding scroll view from taking the touch.
    return true;
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={getText(LABEL_KEYS[field])}
      aria-valuemin={0}
      aria-valuemax={durationSec}
      aria-valuenow={Math.round(timeSec)}
      aria-valuetext={formatPreciseTime(timeSec)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({nativeEvent}) => onAdjust(INCREMENTS_SEC[nativeEvent.actionName])}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={({nativeEvent}) => onDrag(nativeEvent.pageX - startXRef.current)}
      onResponderRelease={onDrop}
      onResponderTerminate={onDrop}
      style={[styles.target, styles[`${field}Target`], {left: formatPercent(ratio)}]}
    >
      <View style={[styles.grip, styles[`${field}Grip`]]}>
        <View style={styles.notch} />
      </View>
    </View>
  );
}

// Each grip is outside the clip, and in the middle of its touch target.
const useStyles = createStyles((colors) => ({
  target: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: TARGET_SIZE.regular,
    alignItems: 'center',
    touchAction: 'none',
  },
  startSecTarget: {marginLeft: -(TARGET_SIZE.regular + GRIP_WIDTH) / 2},
  endSecTarget: {marginLeft: -(TARGET_SIZE.regular - GRIP_WIDTH) / 2},
  grip: {flex: 1, width: GRIP_WIDTH, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.action},
  startSecGrip: {borderTopLeftRadius: SPACING.sm, borderBottomLeftRadius: SPACING.sm},
  endSecGrip: {borderTopRightRadius: SPACING.sm, borderBottomRightRadius: SPACING.sm},
  notch: {width: 3, height: 22, borderRadius: RADIUS.pill, backgroundColor: colors.onAction},
}));
