import {useEffect, useState} from 'react';
import {usePlatform} from '../../base/platform/PlatformContext';

export function useIsForeground() {
  const {appState} = usePlatform();
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => appState.subscribe(setIsForeground), [appState]);
  return isForeground;
}
