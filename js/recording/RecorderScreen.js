import {useEffect} from 'react';
import {usePreventRemove} from '@react-navigation/native';
import {Screen, TitleBar} from '../components';
import {useLocale} from '../i18n';
import {useKeepAwake} from '../platform/useKeepAwake';
import {ThemeProvider} from '../theme';
import {PermissionsNotice} from './PermissionsNotice';
import {useCapturePermissions} from './useCapturePermissions';
import {useConfirmDiscard} from './useConfirmDiscard';
import {useRecorder} from './useRecorder';
import {Viewfinder} from './Viewfinder';

/** Records a video for `route.params.target`, then continues to its title form or submit confirmation. */
export function RecorderScreen({navigation, route}) {
  const {target} = route.params;
  const {getText} = useLocale();
  const confirmDiscard = useConfirmDiscard();
  const {statusByKind, isGranted, requestPermissions} = useCapturePermissions();
  const {recorder, status, markerSecs, problem, draftId} = useRecorder(target);
  useKeepAwake();

  usePreventRemove(status === 'recording' || status === 'paused', async ({data}) => {
    if (await confirmDiscard({cancelLabel: getText('recording.keepRecording')})) {
      await recorder.discard();
      // The recording may have ended by itself, and moved on to its form, while the question was open.
      if (recorder.getState().status === 'idle') {
        navigation.dispatch(data.action);
      }
    }
  });

  useEffect(() => {
    if (status === 'finished') {
      navigation.replace('RecordingDetails', {draftId});
    }
  }, [status, draftId, navigation]);

  if (statusByKind && !isGranted) {
    return <PermissionsNotice statusByKind={statusByKind} onRequest={requestPermissions} />;
  }
  return (
    <ThemeProvider scheme="dark">
      {isGranted ? (
        <Viewfinder
          recorder={recorder}
          status={status === 'finished' ? 'stopping' : status}
          markerCount={markerSecs.length}
          problem={problem}
          steps={target.steps}
        />
      ) : (
        <Screen header={<TitleBar isModal />} />
      )}
    </ThemeProvider>
  );
}
