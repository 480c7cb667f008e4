import EventEmitter from 'eventemitter3';
import {parseAdvertisement} from './advertisement';
import {openConnection} from './connection';
import {openFileClient} from './fileClient';

/**
 * @typedef {object} Device
 * @property {string} id
 * @property {string} name
 * @property {boolean} isSupported
 * @property {boolean} isSecure The glasses accept only their owner's phone.
 * @property {boolean} isPairable
 * @property {?string} pairingCode The code that the glasses speak.
 *
 * @typedef {object} GlassesFile
 * @property {string} fileId
 * @property {string} name
 * @property {boolean} isVideo
 * @property {number} sizeBytes
 * @property {boolean} hasDetails `durationSec` and `previewUri` have been requested. Either can still be null.
 * @property {?number} durationSec
 * @property {?string} previewUri
 * @property {number} capturedAtMs When the capture ended.
 * @property {string} recordingId Equals the `recordingId` of the recording's events.
 */

/**
 * The glasses interface for Mentra Live. Nothing outside this directory knows the wire format, so another model needs
 * only another object of this shape.
 *
 * `events` emits `statusChanged`, `recordingStarted`, `recordingStopped`, `recordingFailed`, `buttonPressed`,
 * `hotspotStopped`, `pairingWindowOpened` and `disconnected`.
 */
export function createMentraGlasses({bluetooth, wifi}) {
  const events = new EventEmitter();

  /** Reports each advertisement as a {@link Device}, and returns a function that stops the scan. */
  function startScan(onDevice, onError) {
    // The name and the manufacturer data can arrive in separate callbacks.
    const advertisementsById = new Map();
    return bluetooth.startScan(({id, name, manufacturerData}) => {
      const previous = advertisementsById.get(id);
      const merged = {
        id,
        name: name ?? previous?.name,
        manufacturerData: manufacturerData ?? previous?.manufacturerData,
      };
      advertisementsById.set(id, merged);
      const device = parseAdvertisement(merged);
      if (device) {
        onDevice(device);
      }
    }, onError);
  }

  return {
    events,
    startScan,
    openConnection: (device, {isPairing}) => openConnection({bluetooth, events, device, isPairing}),
    openFileClient: (address) => openFileClient({wifi, address}),
  };
}
