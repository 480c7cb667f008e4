import {useCallback, useEffect, useState} from 'react';
import {usePlatform} from '../../base/platform/PlatformContext';

const KINDS = ['camera', 'microphone'];

/** Returns the camera and microphone statuses (null until known), rechecked when the user returns from Settings. */
export function useCapturePermissions() {
  const {permissions, appState, crashReports} = usePlatform();
  const [statusByKind, setStatusByKind] = useState(null);

  const collectStatuses = useCallback(
    async (getStatus) => {
      const statuses = {};
      // The system shows one prompt at a time.
      for (const kind of KINDS) {
        statuses[kind] = await getStatus(kind).catch((error) => {
          crashReports.recordError(error);
          return 'denied';
        });
      }
      return statuses;
    },
    [crashReports],
  );

  useEffect(() => {
    async function checkPermissions() {
      const statuses = await collectStatuses(permissions.check);
      // Android's check reports a blocked permission as denied.
      setStatusByKind((previous) =>
        Object.fromEntries(
          KINDS.map((kind) => [
            kind,
            statuses[kind] === 'denied' && previous?.[kind] === 'blocked' ? 'blocked' : statuses[kind],
          ]),
        ),
      );
    }
    checkPermissions();
    return appState.subscribe((isForeground) => isForeground && checkPermissions());
  }, [permissions, appState, collectStatuses]);

  return {
    statusByKind,
    isGranted: KINDS.every((kind) => statusByKind?.[kind] === 'granted'),
    requestPermissions: async () => setStatusByKind(await collectStatuses(permissions.request)),
  };
}
