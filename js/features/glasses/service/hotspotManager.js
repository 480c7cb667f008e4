import pLimit from 'p-limit';
import {ignoreError} from '../async';
import {GlassesError} from '../GlassesError';
import {glassesActions, selectGlasses} from '../glassesSlice';

// The glasses turn the hotspot off after 120 s without a request.
const KEEP_ALIVE_INTERVAL_MS = 30_000;
const NETWORK_ERROR_CODES = ['hotspot_unreachable', 'transfer_interrupted'];

const ERROR_CODES_BY_JOIN_ERROR = {
  userDenied: 'join_declined',
  couldNotEnableWifi: 'wifi_off',
  locationServicesOff: 'location_services_off',
  locationPermissionDenied: 'location_denied',
  locationPermissionMissing: 'location_denied',
  locationPermissionRestricted: 'location_denied',
};

/**
 * Keeps the phone on the glasses' hotspot while anything retains it. The hotspot has no internet access, so uploads
 * pause for that time.
 */
export function createHotspotManager({driver, connections, wifi, permissions, uploadQueue, store}) {
  const serialize = pLimit(1);
  let retainCount = 0;
  let operationCount = 0;
  let fileClient = null;
  let resumeUploads = null;
  let keepAliveTimer = null;

  async function joinNetwork({ssid, password}) {
    store.dispatch(glassesActions.joinedSsidChanged(ssid));
    await wifi.join({ssid, password}).catch((error) => {
      const code = ERROR_CODES_BY_JOIN_ERROR[error.code] ?? 'join_failed';
      throw new GlassesError(code, `joining the hotspot failed with code ${error.code}`, {cause: error});
    });
  }

  async function leaveNetwork() {
    const {joinedSsid} = selectGlasses(store.getState());
    if (joinedSsid) {
      await wifi.leave(joinedSsid).catch(ignoreError);
      store.dispatch(glassesActions.joinedSsidChanged(null));
    }
  }

  // A running operation may be saturating the link, and reports its own network errors.
  function checkHealth() {
    fileClient.checkHealth().catch(() => serialize(() => operationCount === 0 && closeHotspot()));
  }

  async function openHotspot() {
    const connection = connections.getConnection();
    const permission = await permissions.check('location');
    if (permission !== 'granted') {
      const code = permission === 'denied' ? 'location_required' : 'location_denied';
      throw new GlassesError(code, `location permission is ${permission}`);
    }
    resumeUploads = uploadQueue.pause();
    try {
      const hotspot = await connection.startHotspot();
      await joinNetwork(hotspot);
      fileClient = await driver.openFileClient(hotspot.address);
    } catch (error) {
      await closeHotspot();
      throw error;
    }
    keepAliveTimer = setInterval(checkHealth, KEEP_ALIVE_INTERVAL_MS);
    return fileClient;
  }

  async function stopHotspot() {
    await connections.getConnection().stopHotspot();
  }

  async function closeHotspot() {
    clearInterval(keepAliveTimer);
    fileClient = null;
    await leaveNetwork();
    if (resumeUploads) {
      resumeUploads();
      resumeUploads = null;
      // Glasses that cannot be reached turn the hotspot off by themselves.
      await stopHotspot().catch(ignoreError);
    }
  }

  /** Keeps an open hotspot open, which spares the user the system's prompt for each join. Returns `release`. */
  function retainHotspot() {
    retainCount += 1;
    return () => {
      retainCount -= 1;
      serialize(() => retainCount === 0 && closeHotspot());
    };
  }

  /** Calls `operation(fileClient)` on the hotspot, and leaves afterwards unless something else retains it. */
  async function runOnHotspot(operation) {
    const release = retainHotspot();
    operationCount += 1;
    try {
      return await operation(await serialize(() => fileClient ?? openHotspot()));
    } catch (error) {
      if (NETWORK_ERROR_CODES.includes(error.code)) {
        await serialize(closeHotspot);
      }
      throw error;
    } finally {
      operationCount -= 1;
      release();
    }
  }

  driver.events.on('hotspotStopped', () => fileClient && serialize(closeHotspot));

  return {retainHotspot, runOnHotspot, closeHotspot: () => serialize(closeHotspot)};
}
