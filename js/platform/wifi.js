import axios from 'axios';
import {Platform} from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import WifiManager from 'react-native-wifi-reborn';

// On Android this includes the time that the user needs for the system's confirmation.
const JOIN_TIMEOUT_SEC = 45;
const DOWNLOAD_TIMEOUT_MS = 20_000;
const PROGRESS_INTERVAL_MS = 250;

/** Joins a device's hotspot and sends HTTP requests to the device. */
export function createWifi({files}) {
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
    if (Platform.OS === 'ios') {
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

  /**
   * Streams the response body to `fileName`. `onStatus` runs when the headers arrive, so the caller knows what a
   * partial file holds if the promise then rejects.
   */
  async function download({url, headers, fileName, signal, onStatus, onProgress}) {
    const options = {path: files.getPath(fileName), timeout: DOWNLOAD_TIMEOUT_MS};
    const task = ReactNativeBlobUtil.config(options).fetch('GET', url, headers);
    const cancelTask = () => task.cancel();
    task.stateChange(({status}) => onStatus(status));
    task.progress({interval: PROGRESS_INTERVAL_MS}, (receivedBytes) => onProgress(receivedBytes));
    signal.addEventListener('abort', cancelTask);
    try {
      onStatus((await task).info().status);
    } finally {
      signal.removeEventListener('abort', cancelTask);
    }
  }

  return {join, leave, request, download};
}
