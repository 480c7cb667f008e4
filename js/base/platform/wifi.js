import axios from 'axios';

// On Android this includes the time that the user needs for the system's confirmation.
const JOIN_TIMEOUT_SEC = 45;
// Before Android 10 the library saves the hotspot as an ordinary network, and does not bind the process to it.
const MIN_ANDROID_API_WITH_NETWORK_REQUESTS = 29;

/** Joins a device's hotspot with react-native-wifi-reborn, and sends HTTP requests to the device. */
export function createWifi({WifiManager, files, os, osVersion}) {
  const isLegacyAndroid = os === 'android' && osVersion < MIN_ANDROID_API_WITH_NETWORK_REQUESTS;
  // An instance of its own has neither the backend's token nor its sign-out interceptor.
  const httpClient = axios.create({validateStatus: null});

  /** Rejects with an error whose `code` is one of react-native-wifi-reborn's CONNECT_ERRORS. */
  async function join({ssid, password}) {
    await WifiManager.connectToProtectedWifiSSID({
      ssid,
      password,
      isWEP: false,
      isHidden: false,
      timeout: JOIN_TIMEOUT_SEC,
    });
    if (isLegacyAndroid) {
      // Without the binding, requests use mobile data. Not awaited: it never settles if the hotspot is lost.
      WifiManager.forceWifiUsageWithOptions(true, {noInternet: true}).catch(() => {});
    }
  }

  async function leave(ssid) {
    if (os === 'ios') {
      await WifiManager.disconnectFromSSID(ssid);
      return;
    }
    try {
      // On legacy Android, `disconnect` would keep the saved hotspot and drop whichever network is current.
      await (isLegacyAndroid ? WifiManager.isRemoveWifiNetwork(ssid) : WifiManager.disconnect());
    } finally {
      // Joining bound the whole process to the hotspot.
      await WifiManager.forceWifiUsageWithOptions(false, {noInternet: true});
    }
  }

  /** Resolves with `{status, body}` for every status. Both bodies are JSON values. */
  async function request({method, url, body, timeoutMs, signal}) {
    const response = await httpClient.request({method, url, data: body, timeout: timeoutMs, signal});
    return {status: response.status, body: response.data};
  }

  return {join, leave, request, download: files.download};
}
