const DEFAULT_PAIRING_WINDOW_MS = 120_000;

/** Translates a Mentra message into `[eventName, detail]` of the glasses interface, or null if it has no meaning here. */
export function translateMessage(message) {
  switch (message.type) {
    case 'sr_hrt':
      return ['statusChanged', {batteryPercent: message.body?.pt, isCharging: message.body?.charg === 1}];
    case 'battery_status':
      return ['statusChanged', {batteryPercent: message.percent}];
    case 'version_info':
    case 'version_info_1':
      return ['statusChanged', {firmwareVersion: message.app_version}];
    case 'gallery_status':
      // The counts are zero while the camera is busy.
      return message.camera_busy ? null : ['statusChanged', {fileCount: message.total, usedBytes: message.total_size}];
    case 'video_recording_status':
      return translateRecordingStatus(message);
    case 'button_press':
      return message.buttonId === 'camera' ? ['buttonPressed'] : null;
    case 'hotspot_status_update':
      return message.hotspot_enabled ? null : ['hotspotStopped'];
    case 'entering_pairing_mode':
      return ['pairingWindowOpened', {durationMs: message.window_ms ?? DEFAULT_PAIRING_WINDOW_MS}];
    default:
      return null;
  }
}

function translateRecordingStatus({status, requestId = null}) {
  switch (status) {
    case 'recording_started':
      return ['recordingStarted', {recordingId: requestId}];
    case 'recording_stopped':
      return ['recordingStopped', {recordingId: requestId}];
    case 'integrity_failed':
    case 'error':
      return ['recordingFailed', {recordingId: requestId}];
    default:
      return null;
  }
}
