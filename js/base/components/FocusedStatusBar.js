import {useIsFocused} from '@react-navigation/native';
import {StatusBar} from 'react-native';
import {useTheme} from '../theme';

/** Sets the status bar's text color while its screen is focused. */
export function FocusedStatusBar({isOnDark = false}) {
  const {isDark} = useTheme();
  const isFocused = useIsFocused();
  return isFocused ? <StatusBar barStyle={isOnDark || isDark ? 'light-content' : 'dark-content'} /> : null;
}
