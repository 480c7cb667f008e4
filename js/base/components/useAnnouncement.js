import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/**
 * Has the screen reader speak `message` when it appears or changes, unless it is empty or its screen is covered.
 * `aria-live` is no substitute: iOS has no live regions, and Text ignores the prop on Android too.
 */
export function useAnnouncement(message) {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (message && (navigation?.isFocused() ?? true)) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, navigation]);
}
