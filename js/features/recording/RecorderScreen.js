import {useEffect} from 'react';
import {StackActions, usePreventRemove} from '@react-navigation/native';
import {Screen, TitleBar} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {useKeepAwake} from '../../base/platform/useKeepAwake';
import {ThemeProvider} from '../../base/theme';
import {PermissionsNotice} from './PermissionsNotice';
import {useCapturePermissions} from './useCapturePermissions';
import {useConfirmDiscard} from '../uploads/useConfirmDiscard';
import {useRecorder} from './useRecorder';
import {Viewfinder} from './Viewfinder';

/** Records a video for `route.params.target`, then continues to its title form or submit confirmation. */
export function RecorderScreen({navigation, route}) {
  const {target} = route.params;
  const {getText} = useLocale();
  const confirmDiscard = useConfirmDiscard();
  const {statusByKind, isGranted, requestPermissions} = useCapturePermissions();
  const {recorder, status, markerSecs, errorCode, draftId} = useRecorder(target);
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

  useEffect(() => navigation.addListener('blur', recorder.interrupt), [navigation, recorder]);

  useEffect(() => {
    const stack = navigation.getState();
    // A screen that was closed stays mounted while it slides away.
    if (status === 'finished' && stack.routes.some(({key}) => key === route.key)) {
      // Without `target`, the action replaces the top screen, which an incoming link may have opened.
      navigation.dispatch({...StackActions.replace('RecordingDetails', {draftId}), target: stack.key});
    }
  }, [status, draftId, navigation, route.key]);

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
          errorCode={errorCode}
          steps={target.steps}
        />
      ) : (
        <Screen header={<TitleBar isModal />} />
      )}
    </ThemeProvider>
  );
}
