/** Foreground state on React Native's AppState. */
export function createAppState({AppState}) {
  return {
    isForeground: () => AppState.currentState !== 'background',

    /** Calls `listener(isForeground)` on each change. iOS's `inactive`, as under a notification, is no change. */
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state !== 'inactive') {
          listener(state === 'active');
        }
      });
      return () => subscription.remove();
    },
  };
}
