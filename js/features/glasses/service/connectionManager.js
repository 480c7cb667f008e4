import pLimit from 'p-limit';
import {ignoreError} from '../async';
import {GlassesError} from '../GlassesError';
import {glassesActions, selectGlasses} from '../glassesSlice';

const RECONNECT_DELAYS_MS = [1_000, 2_000, 5_000, 15_000, 30_000];
// A weak signal also closes a link early, so only repeated refusals mean that another phone owns the glasses.
const MAX_REFUSAL_COUNT = 5;
const PAIRING_WINDOW_MARGIN_MS = 30_000;

/** Owns the one connection to the paired glasses, and reopens it with backoff. */
export function createConnectionManager({driver, store, onConnected}) {
  const serialize = pLimit(1);
  let connection = null;
  let reconnectTimer = null;
  let failureCount = 0;
  let refusalCount = 0;
  let suspendedUntilMs = 0;
  let isStopped = false;

  const getState = () => selectGlasses(store.getState());
  const setStatus = (status) => store.dispatch(glassesActions.connectionStatusChanged(status));

  function getConnection() {
    if (!connection) {
      throw new GlassesError('not_connected', `connectionStatus is ${getState().connectionStatus}`);
    }
    return connection;
  }

  async function openConnection(device, {isPairing}) {
    const opened = await driver.openConnection(device, {isPairing});
    const isStillPaired = isPairing || getState().device?.id === device.id;
    if (isStopped || !isStillPaired) {
      await opened.disconnect();
      return;
    }
    connection = opened;
    failureCount = 0;
    refusalCount = 0;
    store.dispatch(glassesActions.devicePaired(device));
    setStatus('connected');
    onConnected();
  }

  function scheduleReconnect() {
    clearTimeout(reconnectTimer);
    if (!isStopped) {
      const backoffMs = RECONNECT_DELAYS_MS[Math.min(failureCount, RECONNECT_DELAYS_MS.length - 1)];
      reconnectTimer = setTimeout(reconnect, Math.max(backoffMs, suspendedUntilMs - Date.now()));
    }
  }

  function handleConnectFailure(error) {
    failureCount += 1;
    refusalCount = error.code === 'pairing_refused' ? refusalCount + 1 : 0;
    if (refusalCount >= MAX_REFUSAL_COUNT || error.code === 'stale_pairing') {
      setStatus('refused');
    } else {
      setStatus('disconnected');
      scheduleReconnect();
    }
  }

  /** Connects to the paired glasses now, unless an attempt is under way. Never rejects. */
  async function reconnect() {
    const {device, bluetoothState, connectionStatus} = getState();
    if (isStopped || connection || !device || bluetoothState !== 'on' || connectionStatus === 'connecting') {
      return;
    }
    clearTimeout(reconnectTimer);
    setStatus('connecting');
    await serialize(() => !connection && openConnection(device, {isPairing: false})).catch((error) => {
      if (getState().connectionStatus === 'connecting') {
        handleConnectFailure(error);
      }
    });
  }

  function pairDevice(device) {
    return serialize(() => openConnection(device, {isPairing: true}));
  }

  async function forgetDevice() {
    clearTimeout(reconnectTimer);
    const previousConnection = connection;
    connection = null;
    store.dispatch(glassesActions.deviceForgotten());
    await previousConnection?.unpair().catch(ignoreError);
    await previousConnection?.disconnect();
  }

  async function stop() {
    isStopped = true;
    clearTimeout(reconnectTimer);
    await connection?.disconnect();
  }

  driver.events.on('disconnected', () => {
    if (connection) {
      connection = null;
      setStatus('disconnected');
      scheduleReconnect();
    }
  });
  driver.events.on('statusChanged', (status) => store.dispatch(glassesActions.deviceStatusChanged(status)));
  // The wearer is pairing another phone, and a reconnection would occupy the glasses' only link.
  driver.events.on('pairingWindowOpened', ({durationMs}) => {
    suspendedUntilMs = Date.now() + durationMs + PAIRING_WINDOW_MARGIN_MS;
  });

  return {getConnection, reconnect, pairDevice, forgetDevice, stop};
}
