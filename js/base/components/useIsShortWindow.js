import {useWindowDimensions} from 'react-native';

const SHORT_WINDOW_HEIGHT = 720;

/** True on small phones, where decoration gives way to content. */
export function useIsShortWindow() {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
