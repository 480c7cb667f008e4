import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectUserId} from '../auth/sessionSlice';
import {useKeepAwake} from '../platform/useKeepAwake';
import {useServices} from '../ServicesContext';
import {isInProgress, isRecordingOwnedBy, selectGlasses} from './glassesSlice';
import {getProblemCode} from './problems';
import {useImport} from './useImport';
import {useIsForeground} from './useIsForeground';

/**
 * The recording of `target` and its import. A recording whose end this screen observes is imported at once, and an
 * earlier one only with `shouldImport` or on request.
 */
export function useGlassesRecorder({target, shouldImport = false}) {
  const {glasses} = useServices();
  const userId = useSelector(selectUserId);
  const storedRecording = useSelector((state) => selectGlasses(state).recording);
  const recording = isRecordingOwnedBy(storedRecording, {target, userId}) ? storedRecording : null;
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const importer = useImport();
  const [commandProblemCode, setCommandProblemCode] = useState(null);
  const isImportDueRef = useRef(shouldImport);
  useKeepAwake(isInProgress(recording));

  const importRecording = () => importer.startImport(glasses.importRecording);
  const handleImportDue = useEffectEvent(importRecording);

  useEffect(
    () => (isFocused ? glasses.attachRecorder({target, userId}) : undefined),
    [glasses, isFocused, target, userId],
  );

  useEffect(() => {
    if (isInProgress(recording)) {
      isImportDueRef.current = !recording.wasInterrupted;
    } else if (recording?.status === 'stopped' && isImportDueRef.current && isForeground) {
      // A phone joins a hotspot only for the app in the foreground.
      isImportDueRef.current = false;
      handleImportDue();
    }
  }, [recording, isForeground]);

  async function runCommand(command) {
    setCommandProblemCode(null);
    try {
      await command();
    } catch (error) {
      setCommandProblemCode(getProblemCode(error));
    }
  }

  return {
    recording,
    importer,
    commandProblemCode,
    importRecording,
    startRecording: () => runCommand(glasses.startRecording),
    stopRecording: () => runCommand(glasses.stopRecording),
    clearCommandProblem: () => setCommandProblemCode(null),
  };
}
