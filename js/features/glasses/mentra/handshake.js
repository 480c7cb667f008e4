import uuid from 'react-native-uuid';
import {ignoreError} from '../async';
import {GlassesError} from '../GlassesError';

const PAIRING_PROTOCOL_VERSION = 4;
const PROBE_INTERVAL_MS = 2_500;
// Covers the glasses' boot and the time that the user needs for the system's pairing prompt.
const HANDSHAKE_TIMEOUT_MS = 60_000;
const MAX_UNBOOTABLE_BATTERY_PERCENT = 20;

/**
 * Performs the pairing and readiness exchanges, and resolves with the `glasses_ready` message.
 * `isPairing` claims ownership, so it is true only after an explicit choice of the user.
 */
export async function performHandshake(channel, {isSecure, isPairing}) {
  const [, readyMessage] = await Promise.all([
    isSecure && sendPairingMessages(channel, isPairing),
    waitUntilReady(channel, isPairing),
  ]);
  return readyMessage;
}

function sendPairingMessages(channel, isPairing) {
  const hello = channel.sendUnacknowledged({type: 'phone_hello', pairing_protocol: PAIRING_PROTOCOL_VERSION});
  if (!isPairing) {
    return hello;
  }
  const isCommitted = (message) => message.type === 'pairing_info' && message.owner_committed === true;
  return Promise.all([
    hello,
    channel.sendUnacknowledged({type: 'pair_select'}),
    channel.waitForMessage(isCommitted, HANDSHAKE_TIMEOUT_MS),
  ]);
}

async function waitUntilReady(channel, isPairing) {
  const readyId = uuid.v4();
  const isReady = (message) => message.type === 'glasses_ready' && (message.readyId ?? readyId) === readyId;
  const isFinal = (message) => isReady(message) || (isPairing && isBatteryTooLowToBoot(message));
  // The next probe repeats whatever is lost here, and a closed link rejects waitForMessage.
  const sendProbe = () => channel.sendControllerCommand('cs_hrt').catch(ignoreError);
  const unsubscribe = channel.subscribe((message) => {
    if (message.type === 'sr_hrt' && message.body?.ready === 1) {
      channel.sendMessage({type: 'phone_ready', timestamp: Date.now(), readyId}).catch(ignoreError);
    }
  });
  const probeTimer = setInterval(sendProbe, PROBE_INTERVAL_MS);
  try {
    const [message] = await Promise.all([channel.waitForMessage(isFinal, HANDSHAKE_TIMEOUT_MS), sendProbe()]);
    if (!isReady(message)) {
      throw new GlassesError('battery_low', `glasses are not ready at battery level ${message.body.pt}%`);
    }
    return message;
  } finally {
    clearInterval(probeTimer);
    unsubscribe();
  }
}

function isBatteryTooLowToBoot({type, body}) {
  return type === 'sr_hrt' && body?.ready === 0 && body.pt >= 1 && body.pt <= MAX_UNBOOTABLE_BATTERY_PERCENT;
}
