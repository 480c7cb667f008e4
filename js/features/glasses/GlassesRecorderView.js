import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Banner, Button, Column, FocusedStatusBar, Row, Text, useAnnouncement} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {CurrentStep} from '../recording/CurrentStep';
import {MAX_DURATION_SEC, MAX_STEP_COUNT} from '../../base/limits';
import {RecorderButton} from '../recording/RecorderButton';
import {RecorderControls} from '../recording/RecorderControls';
import {RecorderTimer} from '../recording/RecorderTimer';
import {useServices} from '../../base/ServicesContext';
import {createStyles, SPACING, TARGET_SIZE} from '../../base/theme';
import {ConnectionChip, isBatteryLow} from './ConnectionChip';
import {GlassesIllustration} from './GlassesIllustration';
import {getProblemTexts} from './problems';
import {getRecordingTexts} from './recordingTexts';

const MIN_HEIGHT_WITH_ILLUSTRATION = 700;

/** The recorder before and during a recording. `state` is the store's glasses state; `recording` is optional. */
export function GlassesRecorderView({state, target, recording, errorCode, onStart, onStop}) {
  const styles = useStyles();
  const {getText} = useLocale();
  const navigation = useNavigation();
  const {top} = useSafeAreaInsets();
  const {glasses} = useServices();
  const status = recording?.status ?? 'idle';
  const isRunning = status === 'recording' || status === 'stopping';
  const startedAtMs = isRunning ? recording.startedAtMs : null;
  // Disconnected glasses stop at the limit without reporting it.
  const getElapsedSec = useCallback(
    () => (startedAtMs ? Math.min((Date.now() - startedAtMs) / 1000, MAX_DURATION_SEC) : 0),
    [startedAtMs],
  );
  const markerCount = recording?.markerSecs.length ?? 0;
  const hasSteps = target.kind === 'attempt';
  const hasNextStep = markerCount + 1 < (hasSteps ? target.steps.length : MAX_STEP_COUNT);
  const isConnected = state.connectionStatus === 'connected';

  return (
    <View style={styles.screen}>
      <FocusedStatusBar />
      <Row style={[styles.bar, {paddingTop: top + SPACING.sm}]}>
        <RecorderButton
          icon="close"
          background="mediaControl"
          label={getText('common.close')}
          onPress={() => navigation.goBack()}
        />
        <RecorderTimer getElapsedSec={getElapsedSec} isRunning={status === 'recording'} />
        <View style={styles.barSpacer} />
      </Row>
      <ScrollView tabIndex={0} style={styles.body} contentContainerStyle={styles.bodyContent}>
        <Status state={state} recording={isRunning ? recording : null} errorCode={errorCode} isCompact={hasSteps} />
        {hasSteps && <CurrentStep steps={target.steps} index={markerCount} onPrevious={glasses.removeLastMarker} />}
      </ScrollView>
      <RecorderControls
        status={status}
        markerCount={markerCount}
        hint={markerCount > 0 && !hasSteps ? getText('recording.markerHint', {position: markerCount + 1}) : undefined}
        onStart={status === 'idle' ? onStart : undefined}
        onStop={isConnected ? onStop : undefined}
        onNextStep={hasNextStep ? glasses.addMarker : undefined}
        onUndoStep={hasSteps ? undefined : glasses.removeLastMarker}
      />
    </View>
  );
}

// `isCompact` leaves the space to a trainee's current step, unless the connection needs attention.
function Status({state, recording, errorCode, isCompact}) {
  const styles = useStyles();
  const locale = useLocale();
  const {getText} = locale;
  const {height} = useWindowDimensions();
  const {glasses} = useServices();
  const isConnected = state.connectionStatus === 'connected';
  const problem = errorCode && getProblemTexts(errorCode, getText);
  const {title, message} = recording
    ? getRecordingTexts(recording, locale)
    : {title: getText('glasses.readyTitle'), message: getText('glasses.readyMessage')};
  useAnnouncement(title);

  return (
    <Column gap="md" style={styles.status}>
      {height >= MIN_HEIGHT_WITH_ILLUSTRATION && (
        <GlassesIllustration width={isCompact ? 150 : 240} isRecording={recording !== null} isDimmed={!isConnected} />
      )}
      <ConnectionChip style={styles.chip} />
      {(!isCompact || !isConnected) && (
        <Column gap="xs">
          <Text variant="heading" isCentered>
            {title}
          </Text>
          <Text color="secondaryText" isCentered>
            {message}
          </Text>
        </Column>
      )}
      {!isConnected && (
        <Button
          icon="refresh"
          variant="outline"
          label={getText('common.retry')}
          isLoading={state.connectionStatus === 'connecting'}
          onPress={() => glasses.reconnect()}
        />
      )}
      {problem && (
        <Banner isAlert tone="error" message={problem.title} detail={problem.message} style={styles.banner} />
      )}
      {isBatteryLow(state.deviceStatus) && (
        <Banner isAlert icon="battery-low" message={getText('glasses.batteryWarning')} style={styles.banner} />
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  screen: {flex: 1, backgroundColor: colors.surface},
  bar: {justifyContent: 'space-between', paddingHorizontal: SPACING.md},
  barSpacer: {width: TARGET_SIZE.large},
  body: {flex: 1},
  bodyContent: {flexGrow: 1, justifyContent: 'center', gap: SPACING.lg, paddingVertical: SPACING.md},
  status: {alignItems: 'center', paddingHorizontal: SPACING.lg},
  chip: {alignSelf: 'center'},
  banner: {alignSelf: 'stretch'},
}));
