import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Banner, FocusedStatusBar} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {usePlatform} from '../../base/platform/PlatformContext';
import {createStyles, SPACING, TARGET_SIZE} from '../../base/theme';
import {CurrentStep} from './CurrentStep';
import {MAX_STEP_COUNT, MIN_DURATION_SEC} from '../../base/limits';
import {RecorderButton} from './RecorderButton';
import {RecorderControls} from './RecorderControls';
import {RecorderTimer} from './RecorderTimer';
import {useCameraPreview} from './useCameraPreview';

const ERROR_KEYS = {
  too_short: 'recording.tooShort',
  storage_full: 'recording.storageFull',
  start_failed: 'recording.startFailed',
  pause_failed: 'recording.pauseFailed',
};

/** The camera's picture under the recorder's controls. `steps` are those that a trainee follows. */
export function Viewfinder({recorder, status, markerCount, errorCode, steps}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {getText} = useLocale();
  const {top, left, right} = useSafeAreaInsets();
  const {Preview} = usePlatform().camera;
  const {camera, hasFailed, restart, previewKey, previewProps} = useCameraPreview({isRecording: status !== 'idle'});
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isLastStep = markerCount + 1 >= (steps?.length ?? MAX_STEP_COUNT);

  function getHint() {
    if (status === 'recording' && isLastStep) {
      return getText('recording.lastStepHint');
    }
    return markerCount > 0 && !steps ? getText('recording.markerHint', {position: markerCount + 1}) : undefined;
  }

  return (
    <View style={styles.screen}>
      <FocusedStatusBar isOnDark />
      <Preview key={previewKey} isTorchOn={isTorchOn} style={StyleSheet.absoluteFill} {...previewProps} />
      <View style={[styles.topBar, {marginTop: top, marginLeft: left, marginRight: right}]}>
        <RecorderButton icon="close" label={getText('common.close')} onPress={() => navigation.goBack()} />
        <RecorderTimer getElapsedSec={recorder.getElapsedSec} isRunning={status === 'recording'} />
        <View style={styles.torchSlot}>
          {camera?.hasTorch && (
            <RecorderButton
              role="switch"
              aria-checked={isTorchOn}
              icon="flashlight"
              label={getText('recording.torch')}
              isActive={isTorchOn}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )}
        </View>
      </View>
      <View style={styles.overlay}>
        {hasFailed && status === 'idle' && (
          <Banner
            isAlert
            tone="error"
            icon="camera-off-outline"
            message={getText('recording.cameraFailed')}
            action={{label: getText('common.retry'), onPress: restart}}
            style={styles.banner}
          />
        )}
        {errorCode && (
          <Banner
            isAlert
            icon="alert-circle-outline"
            message={getText(ERROR_KEYS[errorCode], {minSec: MIN_DURATION_SEC})}
            style={styles.banner}
          />
        )}
        {steps && <CurrentStep steps={steps} index={markerCount} onPrevious={recorder.removeLastMarker} />}
      </View>
      <RecorderControls
        status={status}
        hint={getHint()}
        markerCount={steps ? 0 : markerCount}
        onStart={camera ? () => recorder.start(camera) : undefined}
        onStop={recorder.stop}
        onPause={camera?.canPause ? recorder.pause : undefined}
        onResume={recorder.resume}
        onNextStep={isLastStep ? undefined : recorder.addMarker}
        onUndoStep={steps ? undefined : recorder.removeLastMarker}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: {flex: 1, backgroundColor: colors.media},
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    padding: SPACING.md,
  },
  torchSlot: {width: TARGET_SIZE.large},
  // Taps on the picture reach the camera, which focuses there.
  overlay: {flex: 1, justifyContent: 'flex-end', gap: SPACING.sm, paddingBottom: SPACING.md, pointerEvents: 'box-none'},
  banner: {marginHorizontal: SPACING.lg},
}));
