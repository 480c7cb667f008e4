import {useEffect, useState, useSyncExternalStore} from 'react';
import {usePlatform} from '../../base/platform/PlatformContext';
import {useServices} from '../../base/ServicesContext';
import {createRecorder} from './createRecorder';

/** Returns a recorder for `target` and its state. Leaving the foreground or unmounting ends a recording and keeps it. */
export function useRecorder(target) {
  const platform = usePlatform();
  const {uploadQueue} = useServices();
  const [recorder] = useState(() => createRecorder({target, uploadQueue, platform}));
  const state = useSyncExternalStore(recorder.subscribe, recorder.getState);

  useEffect(() => {
    const unsubscribe = platform.appState.subscribe((isForeground) => !isForeground && recorder.interrupt());
    return () => {
      unsubscribe();
      recorder.interrupt();
    };
  }, [platform, recorder]);

  return {recorder, ...state};
}
