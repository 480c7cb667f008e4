import {useEffect, useId} from 'react';
import {usePlatform} from './PlatformContext';

/** Keeps the screen on while the component is mounted and `isEnabled` is true. */
export function useKeepAwake(isEnabled = true) {
  const {keepAwake, crashReports} = usePlatform();
  const tag = useId();

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    keepAwake.activate(tag).catch(crashReports.recordError);
    return () => {
      keepAwake.deactivate(tag).catch(crashReports.recordError);
    };
  }, [keepAwake, crashReports, tag, isEnabled]);
}
