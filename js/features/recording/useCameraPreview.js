import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {usePlatform} from '../../base/platform/PlatformContext';

const READY_TIMEOUT_MS = 10000;

/**
 * Tracks the camera behind a `Preview`: `camera` is its controller once it runs. A camera that reports an error or
 * never starts has failed, and `restart` mounts a new one.
 */
export function useCameraPreview({isRecording}) {
  const {appState, crashReports} = usePlatform();
  const isFocused = useIsFocused();
  const [isForeground, setIsForeground] = useState(true);
  const [{camera, hasFailed, previewKey}, setState] = useState({camera: null, hasFailed: false, previewKey: 0});
  const updateState = (changes) => setState((state) => ({...state, ...changes}));
  // The session outlives the foreground until the recording's file is closed.
  const isActive = isRecording || (isFocused && isForeground);

  useEffect(() => appState.subscribe(setIsForeground), [appState]);

  useEffect(() => {
    if (camera || !isActive) {
      return undefined;
    }
    const timer = setTimeout(() => updateState({hasFailed: true}), READY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [camera, isActive, previewKey]);

  return {
    camera,
    hasFailed,
    previewKey,
    restart: () => setState({camera: null, hasFailed: false, previewKey: previewKey + 1}),
    previewProps: {
      isActive,
      onReady: (controller) => updateState({camera: controller, hasFailed: false}),
      onError(error) {
        crashReports.recordError(error);
        updateState({hasFailed: true});
      },
    },
  };
}
