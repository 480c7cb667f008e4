/** Network state on NetInfo. It is a hint: only a failed request proves that the server is unreachable. */
export function createConnectivity({NetInfo, apiUrl}) {
  // The default reachability test polls a third party, and its result is unused: a site's network may reach only the API.
  NetInfo.configure({reachabilityUrl: `${apiUrl}/health`, reachabilityShouldRun: () => false});

  return {
    /** Calls `listener(isOnline)` with the current state and on each change. */
    subscribe(listener) {
      let wasOnline;
      return NetInfo.addEventListener(({isConnected}) => {
        const isOnline = isConnected !== false;
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
