import {ActivityIndicator, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button, Icon, Row, Text, Touchable, useAnnouncement} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {createStyles, RADIUS, SPACING, TARGET_SIZE, useTheme} from '../../base/theme';
import {useSingleTap} from './useSingleTap';

const SHUTTER_SIZE = 80;

/**
 * The recorder's bottom panel. `status` is idle, starting, recording, paused or stopping. Pause, Next step and
 * Undo are shown only with their handlers, and Record is disabled without `onStart`.
 */
export function RecorderControls(props) {
  const {status, onStart, onStop, onPause, onResume, onNextStep, onUndoStep, markerCount = 0, hint} = props;
  const styles = useStyles();
  const {getText} = useLocale();
  const {bottom} = useSafeAreaInsets();
  const isPaused = status === 'paused';
  const isStarted = isPaused || status === 'recording';
  const notice = isPaused ? getText('recording.paused') : hint;
  const handleNextStep = useSingleTap(onNextStep);
  const handleUndoStep = useSingleTap(onUndoStep);
  useAnnouncement(notice);

  return (
    <View style={[styles.panel, {paddingBottom: bottom + SPACING.lg}]}>
      <Row style={styles.hint}>
        <Icon name={isPaused ? 'pause-circle-outline' : 'microphone-outline'} size={18} color="onMedia" />
        <Text variant="small" color="onMedia" isCentered maxFontSizeMultiplier={1.5} style={styles.hintText}>
          {notice ?? getText('recording.tipNarrate')}
        </Text>
        {isStarted && onUndoStep && markerCount > 0 && (
          <Button
            size="compact"
            variant="text"
            icon="undo"
            label={getText('recording.undoStep')}
            onPress={handleUndoStep}
          />
        )}
      </Row>
      <View style={styles.buttons}>
        <View style={styles.slot}>
          {isStarted && onPause && (
            <SideButton
              icon={isPaused ? 'play' : 'pause'}
              label={getText(isPaused ? 'recording.resume' : 'recording.pause')}
              onPress={isPaused ? onResume : onPause}
            />
          )}
        </View>
        <View style={styles.slot}>
          <Shutter status={status} isStarted={isStarted} onPress={isStarted ? onStop : onStart} />
        </View>
        <View style={styles.slot}>
          {isStarted && onNextStep && (
            <SideButton
              icon="flag-outline"
              label={getText('recording.nextStep')}
              count={markerCount}
              onPress={handleNextStep}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const SHUTTER_LABEL_KEYS = {
  idle: 'recording.record',
  starting: 'recording.starting',
  recording: 'recording.stop',
  paused: 'recording.stop',
  stopping: 'recording.saving',
};

function Shutter({status, isStarted, onPress}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {getText} = useLocale();
  const isBusy = status === 'starting' || status === 'stopping';
  return (
    <LabelledButton
      label={getText(SHUTTER_LABEL_KEYS[status])}
      aria-busy={isBusy}
      isDisabled={isBusy || !onPress}
      onPress={onPress}
    >
      <View style={styles.shutter}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors.onMedia} />
        ) : (
          <View style={isStarted ? styles.stopShape : styles.recordShape} />
        )}
      </View>
    </LabelledButton>
  );
}

function SideButton({icon, count = 0, ...buttonProps}) {
  const styles = useStyles();
  return (
    <LabelledButton {...buttonProps}>
      <View style={styles.sideCircle}>
        <Icon name={icon} size={28} color="onMedia" />
        {count > 0 && (
          <View style={styles.count}>
            <Text variant="caption" color="onAction" maxFontSizeMultiplier={1}>
              {count}
            </Text>
          </View>
        )}
      </View>
    </LabelledButton>
  );
}

function LabelledButton({label, children, ...touchableProps}) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={styles.labelledButton} {...touchableProps}>
      {children}
      <Text variant="label" color="onMedia" isCentered maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const CIRCLE = {alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill};

const useStyles = createStyles((colors) => ({
  panel: {flexShrink: 1, gap: SPACING.xs, paddingTop: SPACING.xs, backgroundColor: colors.mediaOverlay},
  hint: {justifyContent: 'center', minHeight: TARGET_SIZE.regular, paddingHorizontal: SPACING.lg},
  hintText: {flexShrink: 1},
  buttons: {flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: 400, paddingHorizontal: SPACING.sm},
  slot: {flex: 1},
  labelledButton: {alignItems: 'center', gap: SPACING.xs},
  shutter: {...CIRCLE, width: SHUTTER_SIZE, height: SHUTTER_SIZE, borderWidth: 4, borderColor: colors.onMedia},
  recordShape: {...CIRCLE, width: 62, height: 62, backgroundColor: colors.recording},
  stopShape: {width: 32, height: 32, borderRadius: 8, backgroundColor: colors.recording},
  sideCircle: {
    ...CIRCLE,
    width: TARGET_SIZE.large,
    height: TARGET_SIZE.large,
    marginVertical: (SHUTTER_SIZE - TARGET_SIZE.large) / 2,
    backgroundColor: colors.mediaControl,
  },
  count: {...CIRCLE, position: 'absolute', top: -2, right: -2, width: 24, height: 24, backgroundColor: colors.action},
}));
