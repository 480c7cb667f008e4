/* eslint-env browser */
import {createSimulatedGlasses} from './createSimulatedGlasses';
import {createSamples} from './samples';

const STORAGE_KEY = 'simulatedGlasses';

/**
 * Simulated glasses for the browser preview. Like a real device, they keep their owner, files and running recording
 * when the app restarts. `onWifiChange(isJoined)` reports when the phone is on their hotspot, which has no internet.
 */
export function createPreviewGlasses({files, onWifiChange}) {
  const savedState = JSON.parse(localStorage.getItem(STORAGE_KEY));
  const initialState = {...savedState, isConnected: false, isHotspotOn: false, isJoined: false};
  const glasses = createSimulatedGlasses({files, samples: createSamples((url) => url), initialState});
  let wasJoined = false;

  glasses.controls.subscribe((state) => {
    localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
    if (state.isJoined !== wasJoined) {
      wasJoined = state.isJoined;
      onWifiChange?.(state.isJoined);
    }
  });
  return glasses;
}
