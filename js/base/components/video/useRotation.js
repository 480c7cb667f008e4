import {useEffect, useId} from 'react';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {usePlatform} from '../../platform/PlatformContext';
import {useIsCovered} from './useIsCovered';

/** Lets the phone rotate while the component's screen is the top one. */
export function useRotation() {
  const {orientation, crashReports} = usePlatform();
  const {width, height} = useSafeAreaFrame();
  const holderId = useId();
  const isCovered = useIsCovered();

  useEffect(() => {
    if (isCovered) {
      return undefined;
    }
    orientation.allowRotation(holderId).catch(crashReports.recordError);
    return () => {
      orientation.disallowRotation(holderId).catch(crashReports.recordError);
    };
  }, [orientation, crashReports, holderId, isCovered]);

  return {isLandscape: width > height};
}
