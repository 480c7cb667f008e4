import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {usePlatform} from '../../base/platform/PlatformContext';
import {useKeepAwake} from '../../base/platform/useKeepAwake';
import {getErrorCode} from './problems';

/**
 * Runs one import at a time, and opens the details screen of its draft. Leaving the screen cancels the import.
 *
 * `startImport(runImport)` takes `({onProgress, signal}) => Promise<draftId>`. `currentImport` is null or
 * `{runImport, progress, errorCode}`.
 */
export function useImport() {
  const navigation = useNavigation();
  const {crashReports} = usePlatform();
  const [currentImport, setCurrentImport] = useState(null);
  const abortControllerRef = useRef(null);
  useKeepAwake(currentImport !== null && !currentImport.errorCode);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function startImport(runImport) {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const {signal} = abortControllerRef.current;
    const updateImport = (fields) => !signal.aborted && setCurrentImport({runImport, ...fields});
    updateImport({progress: null});
    try {
      const draftId = await runImport({signal, onProgress: (progress) => updateImport({progress})});
      if (!signal.aborted) {
        navigation.replace('RecordingDetails', {draftId});
      }
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (errorCode === 'unknown' && !signal.aborted) {
        crashReports.recordError(error);
      }
      updateImport({errorCode});
    }
  }

  function cancelImport() {
    abortControllerRef.current.abort();
    setCurrentImport(null);
  }

  return {currentImport, startImport, cancelImport, retryImport: () => startImport(currentImport.runImport)};
}
