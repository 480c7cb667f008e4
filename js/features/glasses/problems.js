/**
 * Every failure that a glasses screen shows, by error code. `remedy` names its button in ProblemState; a problem
 * without one cannot be solved by trying again.
 */
export const PROBLEMS = {
  bluetooth_permission_required: {icon: 'bluetooth', tone: 'info', remedy: 'allowBluetooth'},
  bluetooth_unauthorized: {icon: 'bluetooth-off', tone: 'warning', remedy: 'openSettings'},
  bluetooth_unsupported: {icon: 'bluetooth-off', tone: 'neutral'},
  bluetooth_off: {icon: 'bluetooth-off', tone: 'warning'},
  not_paired: {icon: 'glasses', tone: 'info', remedy: 'pair'},
  not_connected: {icon: 'glasses', tone: 'warning', remedy: 'retry'},
  pairing_lost: {icon: 'link-variant-off', tone: 'warning', remedy: 'openPairing'},
  pairing_refused: {icon: 'link-variant-off', tone: 'warning', remedy: 'retry'},
  stale_pairing: {icon: 'link-variant-off', tone: 'warning', remedy: 'retry'},
  scan_failed: {icon: 'bluetooth-off', tone: 'warning', remedy: 'retry'},
  no_response: {icon: 'glasses', tone: 'warning', remedy: 'retry'},
  battery_low: {icon: 'battery-alert-variant-outline', tone: 'warning', remedy: 'retry'},
  storage_full: {icon: 'folder-alert-outline', tone: 'warning', remedy: 'openFiles'},
  camera_busy: {icon: 'video-outline', tone: 'warning', remedy: 'retry'},
  recording_failed: {icon: 'video-off-outline', tone: 'error'},
  recording_missing: {icon: 'video-off-outline', tone: 'warning', remedy: 'retry'},
  location_required: {icon: 'map-marker-outline', tone: 'info', remedy: 'allowLocation'},
  location_denied: {icon: 'map-marker-off-outline', tone: 'warning', remedy: 'openSettings'},
  location_services_off: {icon: 'map-marker-off-outline', tone: 'warning', remedy: 'retry'},
  wifi_off: {icon: 'wifi-off', tone: 'warning', remedy: 'retry'},
  hotspot_failed: {icon: 'wifi-alert', tone: 'error', remedy: 'retry'},
  join_declined: {icon: 'wifi', tone: 'info', remedy: 'retry'},
  join_failed: {icon: 'wifi-alert', tone: 'warning', remedy: 'retry'},
  hotspot_unreachable: {icon: 'wifi-alert', tone: 'warning', remedy: 'retry'},
  firmware_unsupported: {icon: 'update', tone: 'warning'},
  transfer_interrupted: {icon: 'wifi-alert', tone: 'warning', remedy: 'resumeImport'},
  phone_storage_full: {icon: 'cellphone-remove', tone: 'warning', remedy: 'retry'},
  file_missing: {icon: 'video-off-outline', tone: 'warning'},
  too_short: {icon: 'timer-outline', tone: 'warning'},
  too_long: {icon: 'timer-outline', tone: 'warning'},
  unknown: {icon: 'alert-circle-outline', tone: 'error', remedy: 'retry'},
};

export function getErrorCode(error) {
  return error.code in PROBLEMS ? error.code : 'unknown';
}

export function getProblemTexts(code, getText) {
  return {title: getText(`glasses.problems.${code}.title`), message: getText(`glasses.problems.${code}.message`)};
}

/** Returns the problem with the phone's Bluetooth, or null. */
export function getBluetoothErrorCode({bluetoothState}) {
  return bluetoothState === 'on' || bluetoothState === 'unknown' ? null : `bluetooth_${bluetoothState}`;
}

/** Returns the reason why the glasses are not connected, or null if they are. */
export function getConnectionErrorCode(state) {
  if (state.connectionStatus === 'connected') {
    return null;
  }
  if (!state.device) {
    return 'not_paired';
  }
  return getBluetoothErrorCode(state) ?? (state.connectionStatus === 'refused' ? 'pairing_lost' : 'not_connected');
}
