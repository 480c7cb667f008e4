import {createVideoBytes} from '../platform/memoryVideo';
import {createSimulatedBluetooth} from './bluetooth';
import {createSampleCaptures} from './captures';
import {createDeviceState} from './deviceState';
import {createFirmware} from './firmware';
import {createHttpServer} from './httpServer';
import {createTransmitter} from './transmitter';
import {createSimulatedWifi} from './wifi';

/** A sample whose bytes the memory platform accepts as a video. */
export function createMemorySample({durationSec, sizeBytes = 200_000}) {
  const content = {video: createVideoBytes({durationSec, sizeBytes}), thumbnail: new Uint8Array(200).fill(0xff)};
  return {durationSec, load: async () => content};
}

/**
 * Mentra Live glasses that exchange the real protocol's bytes with the real client, through stand-ins for the BLE and
 * Wi-Fi adapters.
 *
 * @param {object} options
 * @param {object} options.files The platform's files, with `readBytes` and `writeBytes`.
 * @param {{durationSec: number, load: () => Promise<{video: Uint8Array, thumbnail: Uint8Array}>}[]} [options.samples]
 *   The gallery starts with these videos. Every new recording has the content of the first.
 * @param {object} [options.initialState] Overrides of the fields in deviceState.js.
 */
export function createSimulatedGlasses({
  files,
  samples = [30, 75, 134].map((durationSec) => createMemorySample({durationSec})),
  initialState,
}) {
  const device = createDeviceState({captures: createSampleCaptures(samples), ...initialState});
  const {getState, setState, subscribe} = device;
  const transmitter = createTransmitter(device);
  const firmware = createFirmware({device, samples, sendMessage: transmitter.sendMessage});
  const {camera, hotspot} = firmware;
  const bluetooth = createSimulatedBluetooth({device, transmitter, firmware});
  const wifi = createSimulatedWifi({device, files, hotspot, handleRequest: createHttpServer({device, samples})});

  const controls = {
    getState,
    setState,
    subscribe,
    pressButton: camera.pressButton,
    enterPairingMode: bluetooth.enterPairingMode,
    corruptRecording: camera.corruptRecording,
    restartFirmware: firmware.restart,
    sendMessage: transmitter.sendMessage,
    setInRange: (isInRange) => setState({isInRange}),
    setStorageFull: (isStorageFull) => setState({isStorageFull}),
    setBluetoothState: (bluetoothState) => setState({bluetoothState}),
    /** @param {null | 'start' | 'join' | 'declined' | 'wifi_off'} hotspotFault */
    setHotspotFault: (hotspotFault) => setState({hotspotFault}),
    /** @param {?number} transferFault The fraction of the next download at which the phone loses the hotspot. */
    setTransferFault: (transferFault) => setState({transferFault}),
    /** With this fault, the first file of each deletion stays. */
    setDeleteFault: (hasDeleteFault) => setState({hasDeleteFault}),
    setBatteryPercent(batteryPercent) {
      setState({batteryPercent});
      transmitter.sendMessage({type: 'battery_status', percent: batteryPercent});
    },
    executedMessages: firmware.executedMessages,
    receivedRequests: wifi.receivedRequests,
    dispose() {
      camera.dispose();
      hotspot.dispose();
    },
  };

  return {platform: {bluetooth: bluetooth.adapter, wifi: wifi.adapter}, controls};
}
