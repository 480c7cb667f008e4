import {sleep} from '../../js/features/glasses/async';
import {GATT_PROFILE} from '../../js/features/glasses/mentra/connection';
import {parseJsonObject} from '../../js/features/glasses/mentra/envelopes';
import {decodeFrame} from '../../js/features/glasses/mentra/frames';
import {createMessageDecoder} from '../../js/features/glasses/mentra/messageDecoder';
import {DEVICE_ID} from './deviceState';

const ADVERTISING_INTERVAL_MS = 300;
const CONNECT_DELAY_MS = 300;
const PAIRING_WINDOW_MS = 120_000;
const MAX_WRITE_BYTES = 253;

function createManufacturerData(isInPairingMode) {
  return Uint8Array.of(0x22, 0xb8, 0, 0, 0, 0, 0, Number(isInPairingMode), 4, 0x09, 0x11, 0xe5, 0x4d, 0x50, 7, 1);
}

/** The phone's BLE adapter (js/base/platform/bluetooth.js), wired to the glasses' Bluetooth controller. */
export function createSimulatedBluetooth({device, transmitter, firmware}) {
  const {getState, setState} = device;
  const isReachable = () => getState().isInRange && getState().bluetoothState === 'on';
  const isInPairingMode = () => Date.now() < getState().pairingWindowEndMs;

  function dropLink() {
    const link = transmitter.getLink();
    if (link) {
      transmitter.setLink(null);
      Promise.resolve().then(link.onDisconnect);
    }
  }

  function enterPairingMode() {
    setState({pairingWindowEndMs: Date.now() + PAIRING_WINDOW_MS});
    transmitter.sendMessage({type: 'entering_pairing_mode', window_ms: PAIRING_WINDOW_MS, window_id: 7});
    dropLink();
  }

  function answerProbe() {
    const {bootProbeCount, batteryPercent, isSecure, owner} = getState();
    // A probe follows the pairing messages, so a phone that is not the owner by now has not claimed the glasses.
    if (isSecure && (owner !== 'this_phone' || isInPairingMode())) {
      dropLink();
      return;
    }
    setState({bootProbeCount: Math.max(0, bootProbeCount - 1)});
    transmitter.sendControllerReply('sr_hrt', {ready: Number(bootProbeCount === 0), pt: batteryPercent, charg: 0});
  }

  function commitOwner() {
    if (isInPairingMode()) {
      setState({owner: 'this_phone', pairingWindowEndMs: 0});
      transmitter.sendMessage({type: 'pairing_info', secure_pairing_capable: true, owner_committed: true});
    }
  }

  const controllerHandlers = {
    cs_hrt: answerProbe,
    pair_select: commitOwner,
    unpair: () => setState({owner: 'none'}),
  };

  function receiveFrame(bytes, decoder) {
    const {payload} = decodeFrame(bytes);
    if (parseJsonObject(payload).W === 1) {
      firmware.wake();
    }
    const message = decoder.decodePayload(payload)?.message;
    if (message) {
      (controllerHandlers[message.type] ?? firmware.receiveMessage)(message);
    }
  }

  async function connect(deviceId, {serviceUuid, onData, onDisconnect}) {
    await sleep(CONNECT_DELAY_MS);
    if (deviceId !== DEVICE_ID || serviceUuid !== GATT_PROFILE.serviceUuid || !isReachable()) {
      throw new Error(`deviceId ${deviceId} is not reachable`);
    }
    const link = {onData, onDisconnect};
    const decoder = createMessageDecoder();
    const isCurrentLink = () => transmitter.getLink() === link;
    dropLink();
    transmitter.setLink(link);
    return {
      disconnect: async () => isCurrentLink() && transmitter.setLink(null),
      async write(bytes) {
        if (!isCurrentLink() || bytes.length > MAX_WRITE_BYTES) {
          throw new Error(`write of ${bytes.length} bytes failed; isConnected is ${isCurrentLink()}`);
        }
        receiveFrame(bytes, decoder);
      },
    };
  }

  function startScan(onAdvertisement) {
    // Real glasses without an owner open the window when they boot.
    if (getState().owner === 'none') {
      enterPairingMode();
    }
    const timer = setInterval(() => {
      if (isReachable() && !getState().isConnected) {
        const {isSecure} = getState();
        const manufacturerData = isSecure ? createManufacturerData(isInPairingMode()) : null;
        onAdvertisement({id: 'simulated-headphones', name: 'Headphones', manufacturerData: null});
        onAdvertisement({id: DEVICE_ID, name: 'Mentra_Live_E511', manufacturerData});
      }
    }, ADVERTISING_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  function subscribeToState(listener) {
    let reportedState = getState().bluetoothState;
    listener(reportedState);
    return device.subscribe(({bluetoothState}) => {
      if (bluetoothState !== reportedState) {
        reportedState = bluetoothState;
        listener(bluetoothState);
      }
    });
  }

  device.subscribe(() => !isReachable() && dropLink());

  return {adapter: {subscribeToState, startScan, connect}, enterPairingMode};
}
