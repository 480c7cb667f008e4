import {createCamera} from './camera';
import {loadCaptures} from './captures';
import {createHotspot} from './hotspot';

const AWAKE_DURATION_MS = 15_000;
const DUPLICATE_WINDOW_MS = 10_000;

/** The glasses' application processor: it sleeps, acknowledges messages, suppresses duplicates and runs commands. */
export function createFirmware({device, samples, sendMessage}) {
  const {getState, setState} = device;
  const receivedAtMsByMessageId = new Map();
  const executedMessages = [];
  const camera = createCamera({device, sendMessage, sendGalleryStatus});
  const hotspot = createHotspot({device, sendMessage});
  let lastReadyId = null;

  async function sendGalleryStatus() {
    const {activeRecording, captures} = getState();
    const listed = activeRecording ? [] : await loadCaptures(captures, samples);
    const videoCount = listed.filter((capture) => capture.isVideo).length;
    sendMessage({
      type: 'gallery_status',
      photos: listed.length - videoCount,
      videos: videoCount,
      total: listed.length,
      total_size: listed.reduce((sum, capture) => sum + capture.bytes.length, 0),
      has_content: listed.length > 0,
      camera_busy: activeRecording ? 'video' : undefined,
    });
  }

  function handlePhoneReady({readyId}) {
    const {processId, byteOrder} = getState();
    const wire_caps = byteOrder === 'little' ? {k900_le: true} : undefined;
    sendMessage({type: 'glasses_ready', timestamp: Date.now(), sid: processId, readyId, wire_caps});
    if (readyId !== lastReadyId) {
      lastReadyId = readyId;
      sendMessage({type: 'stream_status', status: 'stopped'});
      hotspot.sendStatus();
    }
  }

  function sendVersion() {
    sendMessage({type: 'version_info_1', app_version: '3.5.0', device_model: 'Mentra Live', sid: getState().processId});
  }

  const handlers = {
    ...camera.handlers,
    ...hotspot.handlers,
    phone_ready: handlePhoneReady,
    ping: () => sendMessage({type: 'pong'}),
    request_version: sendVersion,
    query_gallery_status: sendGalleryStatus,
  };

  function isDuplicate(messageId) {
    const previousMs = receivedAtMsByMessageId.get(messageId) ?? -Infinity;
    receivedAtMsByMessageId.set(messageId, Date.now());
    return Date.now() - previousMs < DUPLICATE_WINDOW_MS;
  }

  function receiveMessage(message) {
    if (Date.now() >= getState().awakeUntilMs) {
      return;
    }
    if (message.mId !== undefined && message.type !== 'msg_ack') {
      sendMessage({type: 'msg_ack', mId: message.mId, timestamp: Date.now()});
      if (isDuplicate(message.mId)) {
        return;
      }
    }
    executedMessages.push(message);
    handlers[message.type]?.(message);
  }

  return {
    camera,
    hotspot,
    executedMessages,
    receiveMessage,
    wake: () => setState({awakeUntilMs: Date.now() + AWAKE_DURATION_MS}),
    restart() {
      setState({processId: Date.now().toString(16)});
      sendVersion();
    },
  };
}
