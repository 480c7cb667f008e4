import axios from 'axios';

// On Android this includes the time that the user needs for the system's confirmation.
const JOIN_TIMEOUT_SEC = 45;

/** Joins a device's hotspot with react-native-wifi-reborn, and sends HTTP requests to the device. */
export function createWifi({WifiManager, files, os}) {
  // An instance of its own has neither the backend's token nor its sign-out interceptor.
  const httpClient = axios.create({validateStatus: null});

  /** Rejects with an error whose `code` is one of react-native-wifi-reborn's CONNECT_ERRORS. */
  function join({ssid, password}) {
    return WifiManager.connectToProtectedWifiSSID({
      ssid,
      password,
      isWEP: false,
      isHidden: false,
      timeout: JOIN_TIMEOUT_SEC,
    });
  }

  async function leave(ssid) {
    if (os === 'ios') {
      await WifiManager.disconnectFromSSID(ssid);
      return;
    }
    try {
      await WifiManager.disconnect();
    } finally {
      // Joining bound the whole process to the hotspot.
      await WifiManager.forceWifiUsageWithOptions(false, {noInternet: true});
    }
  }

  /** Resolves with `{status, body}` for every status. Both bodies are JSON values. */
  async function request({method, url, body, timeoutMs}) {
    const response = await httpClient.request({method, url, data: body, timeout: timeoutMs});
    return {status: response.status, body: response.data};
  }

  return {join, leave, request, download: files.download};
}
