import {Button, EmptyState, Screen, TitleBar} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {ThemeProvider} from '../../base/theme';
import {GlassesIllustration} from './GlassesIllustration';
import {GlassesRecorderView} from './GlassesRecorderView';
import {isInProgress} from './glassesSlice';
import {ImportProgress} from './ImportProgress';
import {getConnectionErrorCode} from './problems';
import {ProblemState} from './ProblemState';
import {getRecordingTexts} from './recordingTexts';
import {useGlassesRecorder} from './useGlassesRecorder';
import {useGlassesState} from './useGlassesState';

/** Route parameters: `target`, and `shouldImport` to import a stopped recording without asking again. */
export function GlassesRecorderScreen({route}) {
  return (
    <ThemeProvider scheme="dark">
      <GlassesRecorder {...route.params} />
    </ThemeProvider>
  );
}

function GlassesRecorder({target, shouldImport}) {
  const {getText} = useLocale();
  const state = useGlassesState();
  const recorder = useGlassesRecorder({target, shouldImport});
  const {recording, importer, commandErrorCode} = recorder;
  const connectionErrorCode = getConnectionErrorCode(state);

  // Returns what replaces the recorder's controls, or null.
  function renderNotice() {
    const {currentImport} = importer;
    if (currentImport && !currentImport.errorCode) {
      return <ImportProgress progress={currentImport.progress} onCancel={importer.cancelImport} />;
    }
    if (isInProgress(recording)) {
      return null;
    }
    if (currentImport) {
      const dismissal = {
        label: getText(recording ? 'glasses.notNow' : 'glasses.recordAgain'),
        onPress: importer.cancelImport,
      };
      return <ProblemState code={currentImport.errorCode} onRetry={importer.retryImport} dismissal={dismissal} />;
    }
    if (connectionErrorCode) {
      return <ProblemState code={connectionErrorCode} />;
    }
    if (recording?.status === 'stopped') {
      return (
        <ImportOffer recording={recording} onImport={recorder.importRecording} onDismiss={recorder.dismissRecording} />
      );
    }
    if (recording?.status === 'failed') {
      const dismissal = {label: getText('glasses.recordAgain'), onPress: recorder.dismissRecording};
      return <ProblemState code="recording_failed" dismissal={dismissal} />;
    }
    const dismissal = {label: getText('glasses.notNow'), onPress: recorder.clearCommandProblem};
    return (
      commandErrorCode && (
        <ProblemState code={commandErrorCode} onRetry={recorder.startRecording} dismissal={dismissal} />
      )
    );
  }

  const notice = renderNotice();
  return notice ? (
    <Screen header={<TitleBar isModal title={getText('glasses.recordTitle')} />}>{notice}</Screen>
  ) : (
    <GlassesRecorderView
      state={state}
      target={target}
      recording={recording}
      errorCode={commandErrorCode}
      onStart={recorder.startRecording}
      onStop={recorder.stopRecording}
    />
  );
}

function ImportOffer({recording, onImport, onDismiss}) {
  const locale = useLocale();
  return (
    <EmptyState illustration={<GlassesIllustration />} {...getRecordingTexts(recording, locale)}>
      <Button icon="download" label={locale.getText('glasses.import')} onPress={onImport} />
      <Button variant="text" label={locale.getText('glasses.leaveOnGlasses')} onPress={onDismiss} />
    </EmptyState>
  );
}
