import {NavigationContext} from '@react-navigation/native';
import {useCallback, useContext, useSyncExternalStore} from 'react';

/** True while another screen is above this one. Unlike useIsFocused it works in a sheet, outside the navigator. */
export function useIsCovered() {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener) => {
      const unsubscribers = ['focus', 'blur'].map((eventName) => navigation?.addListener(eventName, listener));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() === false);
}
