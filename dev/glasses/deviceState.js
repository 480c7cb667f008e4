import EventEmitter from 'eventemitter3';

export const DEVICE_ID = 'simulated-mentra-live';

const DEFAULT_STATE = {
  // Firmware
  isSecure: true,
  byteOrder: 'big',
  processId: '2c5ade53',
  hasV3Routes: true,
  // Surroundings
  bluetoothState: 'on',
  isInRange: true,
  // Device
  batteryPercent: 82,
  isStorageFull: false,
  isGalleryModeOn: false,
  /** `none`, `this_phone` or `other_phone`. */
  owner: 'none',
  pairingWindowEndMs: 0,
  /** The number of `cs_hrt` probes that are answered with `ready: 0`. */
  bootProbeCount: 0,
  awakeUntilMs: 0,
  isConnected: false,
  isHotspotOn: false,
  isJoined: false,
  isRecording: false,
  /** `{status, requestId, captureId, startedAtMs, maxDurationMs}`; status is `starting`, `recording` or `stopping`. */
  activeRecording: null,
  /** `{captureId, requestId, isVideo, sampleIndex, durationMs, timestamp}`; `sampleIndex` selects the content. */
  captures: [],
  // Faults
  hotspotFault: null,
  transferFault: null,
  isTransferStalled: false,
  hasDeleteFault: false,
  /** Message types, each of which is lost once on its way to the phone. */
  lostMessageTypes: [],
};

/** The simulated glasses' state: one immutable JSON object, so it can be saved and used as a React snapshot. */
export function createDeviceState(overrides) {
  const emitter = new EventEmitter();
  let state = {...DEFAULT_STATE, ...overrides};

  return {
    getState: () => state,
    setState(changes) {
      state = {...state, ...changes};
      emitter.emit('change', state);
    },
    subscribe(listener) {
      emitter.on('change', listener);
      return () => emitter.off('change', listener);
    },
  };
}
