import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectUserId} from '../../base/api/sessionSlice';
import {useKeepAwake} from '../../base/platform/useKeepAwake';
import {useServices} from '../../base/ServicesContext';
import {isInProgress, isRecordingOwnedBy, selectGlasses, selectRecordings} from './glassesSlice';
import {getErrorCode} from './problems';
import {useImport} from './useImport';
import {useIsForeground} from './useIsForeground';

/**
 * The newest recording of `target` and its import. A recording whose end this screen observes is imported at once,
 * and an earlier one only with `shouldImport` or on request.
 */
export function useGlassesRecorder({target, shouldImport = false}) {
  const {glasses} = useServices();
  const userId = useSelector(selectUserId);
  const recording = useSelector(selectRecordings).findLast((known) => isRecordingOwnedBy(known, {target, userId}));
  const isConnected = useSelector((state) => selectGlasses(state).connectionStatus === 'connected');
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const importer = useImport();
  const [commandErrorCode, setCommandErrorCode] = useState(null);
  const dueLocalIdRef = useRef(shouldImport ? recording?.localId : null);
  useKeepAwake(isInProgress(recording));

  // The invite's link may have been replaced since the recording.
  const importRecording = () =>
    importer.startImport((options) =>
      glasses.importRecording({...recording, target: {...recording.target, inviteToken: target.inviteToken}}, options),
    );
  const handleImportDue = useEffectEvent(importRecording);

  useEffect(
    () => (isFocused ? glasses.attachRecorder({target, userId}) : undefined),
    [glasses, isFocused, target, userId],
  );

  useEffect(() => {
    // A phone joins a hotspot only for the app in the foreground.
    const canImport = recording?.status === 'stopped' && isConnected && isForeground;
    if (isInProgress(recording)) {
      dueLocalIdRef.current = recording.wasInterrupted ? null : recording.localId;
    } else if (canImport && recording.localId === dueLocalIdRef.current) {
      dueLocalIdRef.current = null;
      handleImportDue();
    }
  }, [recording, isConnected, isForeground]);

  async function runCommand(command) {
    setCommandErrorCode(null);
    try {
      await command();
    } catch (error) {
      setCommandErrorCode(getErrorCode(error));
    }
  }

  return {
    recording,
    importer,
    commandErrorCode,
    importRecording,
    startRecording: () => runCommand(glasses.startRecording),
    stopRecording: () => runCommand(glasses.stopRecording),
    dismissRecording: () => glasses.dismissRecording(recording),
    clearCommandProblem: () => setCommandErrorCode(null),
  };
}
