import {sleep} from '../../js/features/glasses/async';
import {throwIfAborted} from '../../js/base/platform/abort';
import {HOTSPOT} from './hotspot';

const BASE_URL = `http://${HOTSPOT.address}:8089`;
const JOIN_DELAY_MS = 400;
const SEGMENT_DELAY_MS = 100;
const JOIN_ERROR_CODES_BY_FAULT = {join: 'timeoutOccurred', declined: 'userDenied', wifi_off: 'couldNotEnableWifi'};

function parseUrl(url) {
  const [path, queryText = ''] = url.slice(BASE_URL.length).split('?');
  return {path, query: Object.fromEntries(queryText.split('&').map((pair) => pair.split('=').map(decodeURIComponent)))};
}

/** The phone's Wi-Fi adapter (js/base/platform/wifi.js), wired to the glasses' HTTP server. It opens no socket. */
export function createSimulatedWifi({device, files, hotspot, handleRequest}) {
  const {getState, setState} = device;
  const receivedRequests = [];

  async function join({ssid, password}) {
    await sleep(JOIN_DELAY_MS);
    const {hotspotFault, isHotspotOn, isInRange} = getState();
    const canJoin = isHotspotOn && isInRange && ssid === HOTSPOT.ssid && password === HOTSPOT.password;
    const code = JOIN_ERROR_CODES_BY_FAULT[hotspotFault] ?? (canJoin ? null : 'didNotFindNetwork');
    if (code) {
      throw Object.assign(new Error(`cannot join ssid ${ssid}`), {code});
    }
    setState({isJoined: true});
  }

  async function request({method, url, headers = {}, body}) {
    const {isJoined, isInRange} = getState();
    if (!isJoined || !isInRange || !url.startsWith(`${BASE_URL}/`)) {
      throw new Error(`url ${url} is not reachable`);
    }
    const parsedRequest = {method, ...parseUrl(url), headers, body};
    receivedRequests.push(parsedRequest);
    hotspot.recordActivity();
    return handleRequest(parsedRequest);
  }

  async function appendBytes(name, bytes) {
    const existingBytes = (await files.getSize(name)) ? await files.readBytes(name) : [];
    const joinedBytes = new Uint8Array(existingBytes.length + bytes.length);
    joinedBytes.set(existingBytes);
    joinedBytes.set(bytes, existingBytes.length);
    await files.writeBytes(name, joinedBytes);
  }

  async function download({url, name, headers, append, onProgress, signal}) {
    do {
      await sleep(SEGMENT_DELAY_MS);
      throwIfAborted(signal);
    } while (getState().isTransferStalled);
    const {status, body, offset, totalBytes} = await request({method: 'GET', url, headers});
    if (status === 200 || status === 206) {
      const {transferFault} = getState();
      if (transferFault !== null && offset + body.length > transferFault * totalBytes) {
        setState({transferFault: null, isJoined: false});
        throw new Error(`connection lost at fraction ${transferFault}`);
      }
      await (append && status === 206 ? appendBytes(name, body) : files.writeBytes(name, body));
      onProgress?.(body.length);
    }
    return {status, headers: {}};
  }

  return {adapter: {join, leave: async () => setState({isJoined: false}), request, download}, receivedRequests};
}
