import {observeStore} from '../observeStore';
import {selectIsReachable} from './connectionSlice';

const PROBE_INTERVAL_MS = 10_000;

/**
 * Keeps `isReachable` current and refreshes the screens' data after an outage or a return to the foreground.
 * The system's connectivity is only a reason to probe: it can be wrong in both directions.
 * @returns {() => void} Stops monitoring.
 */
export function monitorConnection({api, store, queryClient, platform}) {
  let probeTimer;
  // The API client records the outcome in the store.
  const probeServer = () => api.get('/health').catch(() => {});

  const unsubscribers = [
    observeStore(store, selectIsReachable, (isReachable) => {
      clearInterval(probeTimer);
      if (isReachable) {
        // Refetching the others too would loop when one request keeps failing while they succeed.
        queryClient.invalidateQueries({predicate: ({state}) => state.error !== null}, {cancelRefetch: false});
      } else {
        probeTimer = setInterval(probeServer, PROBE_INTERVAL_MS);
      }
    }),
    platform.connectivity.subscribe((isOnline) => {
      if (isOnline !== selectIsReachable(store.getState())) {
        probeServer();
      }
    }),
    platform.appState.subscribe((isForeground) => isForeground && queryClient.invalidateQueries()),
  ];

  return () => {
    clearInterval(probeTimer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
