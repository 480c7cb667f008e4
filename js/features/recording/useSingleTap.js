import {useThrottledCallback} from 'use-debounce';

const DOUBLE_TAP_MS = 700;

/** Returns a handler that calls `onPress` for the first tap of a double tap only. */
export function useSingleTap(onPress) {
  return useThrottledCallback(() => onPress(), DOUBLE_TAP_MS, {trailing: false});
}
