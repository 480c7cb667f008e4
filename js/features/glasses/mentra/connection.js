import {ignoreError} from '../async';
import {GlassesError} from '../GlassesError';
import {createChannel} from './channel';
import {createCommands} from './commands';
import {translateMessage} from './events';
import {performHandshake} from './handshake';

export const GATT_PROFILE = {
  serviceUuid: '00004860-0000-1000-8000-00805f9b34fb',
  notifyUuids: ['000070ff-0000-1000-8000-00805f9b34fb', '000071ff-0000-1000-8000-00805f9b34fb'],
  writeUuid: '000071ff-0000-1000-8000-00805f9b34fb',
  mtu: 512,
};
const HEARTBEAT_INTERVAL_MS = 30_000;

/** Opens the BLE link, performs the handshake and emits the glasses' events on `events` until the link closes. */
export async function openConnection({bluetooth, events, device, isPairing}) {
  let link = null;
  let heartbeatTimer = null;
  let processId = null;
  const channel = createChannel((bytes) => link.write(bytes));
  const {configureSession, ...commands} = createCommands(channel);

  function handleDisconnect() {
    channel.close();
    if (heartbeatTimer !== null) {
      clearInterval(heartbeatTimer);
      heartbeatTimer = null;
      events.emit('disconnected');
    }
  }

  async function disconnect() {
    handleDisconnect();
    await link.disconnect().catch(ignoreError);
  }

  function handleMessage(message) {
    // A new `sid` means that the glasses' application restarted. Reconnecting repeats the handshake.
    const hasRestarted = processId && message.sid && message.sid !== processId;
    if (hasRestarted || message.type === 'sr_shut') {
      disconnect();
      return;
    }
    const event = translateMessage(message);
    if (event) {
      events.emit(...event);
    }
  }

  // The controller answers `cs_hrt` with the battery level, even while the application processor sleeps.
  function sendHeartbeat() {
    channel.sendUnacknowledged({type: 'ping'}).catch(ignoreError);
    channel.sendControllerCommand('cs_hrt').catch(ignoreError);
  }

  channel.subscribe(handleMessage);
  try {
    link = await bluetooth.connect(device.id, {
      ...GATT_PROFILE,
      onData: (bytes) => link && channel.receiveBytes(bytes),
      onDisconnect: handleDisconnect,
    });
  } catch (error) {
    const code = error.code === 'stale_pairing' ? error.code : 'not_connected';
    throw new GlassesError(code, `BLE connection failed: ${error.message}`, {cause: error});
  }

  try {
    processId = (await performHandshake(channel, {isSecure: device.isSecure, isPairing})).sid;
    await configureSession();
  } catch (error) {
    await disconnect();
    // Android's BLE library reports no disconnect reason, so a refusal shows only as a link that closes early.
    const isRefusal = device.isSecure && error.code === 'not_connected';
    throw isRefusal ? new GlassesError('pairing_refused', 'BLE link closed during the handshake') : error;
  }
  heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  return {...commands, disconnect};
}
