import {glassesActions} from '../glassesSlice';

const STATES_BY_PERMISSION = {blocked: 'unauthorized', unavailable: 'unsupported'};

/** Keeps `bluetoothState` current. The radio is observed only with permission, because observing it prompts on iOS. */
export function createBluetoothMonitor({bluetooth, permissions, store, onStateChange}) {
  let unsubscribe = null;

  function setState(state) {
    store.dispatch(glassesActions.bluetoothStateChanged(state));
    onStateChange();
  }

  function stop() {
    unsubscribe?.();
    unsubscribe = null;
  }

  function applyPermission(status) {
    if (status === 'granted') {
      unsubscribe ??= bluetooth.subscribeToState(setState);
    } else {
      stop();
      setState(STATES_BY_PERMISSION[status] ?? 'permission_required');
    }
  }

  async function checkPermission() {
    const status = await permissions.check('bluetooth');
    // Android's check reports a blocked permission as denied, which must not replace what a request has revealed.
    const isKnownToBeBlocked = status === 'denied' && store.getState().glasses.bluetoothState === 'unauthorized';
    applyPermission(isKnownToBeBlocked ? 'blocked' : status);
  }

  async function requestPermission() {
    applyPermission(await permissions.request('bluetooth'));
  }

  return {checkPermission, requestPermission, stop};
}
