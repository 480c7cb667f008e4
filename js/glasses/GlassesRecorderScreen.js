import {Button, EmptyState, Screen, TitleBar} from '../components';
import {useLocale} from '../i18n';
import {useServices} from '../ServicesContext';
import {ThemeProvider} from '../theme';
import {GlassesIllustration} from './GlassesIllustration';
import {GlassesRecorderView} from './GlassesRecorderView';
import {isInProgress} from './glassesSlice';
import {ImportProgress} from './ImportProgress';
import {getConnectionProblemCode, PROBLEMS} from './problems';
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
  const {glasses} = useServices();
  const state = useGlassesState();
  const recorder = useGlassesRecorder({target, shouldImport});
  const {recording, importer, commandProblemCode} = recorder;
  const connectionProblemCode = getConnectionProblemCode(state);

  // Returns what replaces the recorder's controls, or null.
  function renderNotice() {
    if (importer.currentImport) {
      return <RecordingImport importer={importer} />;
    }
    if (recording?.status === 'stopped') {
      return <ImportOffer recording={recording} onImport={recorder.importRecording} />;
    }
    if (recording?.status === 'failed') {
      const dismissal = {label: getText('glasses.recordAgain'), onPress: glasses.dismissRecording};
      return <ProblemState code="recording_failed" dismissal={dismissal} />;
    }
    if (isInProgress(recording)) {
      return null;
    }
    if (connectionProblemCode) {
      return <ProblemState code={connectionProblemCode} />;
    }
    const dismissal = {label: getText('glasses.notNow'), onPress: recorder.clearCommandProblem};
    return (
      commandProblemCode && (
        <ProblemState code={commandProblemCode} onRetry={recorder.startRecording} dismissal={dismissal} />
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
      problemCode={commandProblemCode}
      onStart={recorder.startRecording}
      onStop={recorder.stopRecording}
    />
  );
}

function ImportOffer({recording, onImport}) {
  const locale = useLocale();
  const {glasses} = useServices();
  return (
    <EmptyState illustration={<GlassesIllustration />} {...getRecordingTexts(recording, locale)}>
      <Button icon="download" label={locale.getText('glasses.import')} onPress={onImport} />
      <Button variant="text" label={locale.getText('glasses.leaveOnGlasses')} onPress={glasses.dismissRecording} />
    </EmptyState>
  );
}

function RecordingImport({importer}) {
  const {getText} = useLocale();
  const {glasses} = useServices();
  const {currentImport, cancelImport, retryImport} = importer;
  const {progress, problemCode} = currentImport;
  if (!problemCode) {
    return <ImportProgress progress={progress} onCancel={cancelImport} />;
  }

  function startOver() {
    glasses.dismissRecording();
    cancelImport();
  }

  const dismissal = PROBLEMS[problemCode].remedy
    ? {label: getText('glasses.notNow'), onPress: cancelImport}
    : {label: getText('glasses.recordAgain'), onPress: startOver};
  return <ProblemState code={problemCode} onRetry={retryImport} dismissal={dismissal} />;
}
