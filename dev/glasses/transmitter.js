import {createPayloads} from '../../js/features/glasses/mentra/chunks';
import {encodeFrame} from '../../js/features/glasses/mentra/frames';

const MAX_FRAME_BYTES = 240;

// The glasses' JSON serializer escapes slashes.
const wrapMessage = (text) => JSON.stringify({C: text, V: 1, B: {}}).replace(/\//g, '\\/');

/** Turns the glasses' messages into BLE notifications. Without a link they are lost, as on the device. */
export function createTransmitter(device) {
  let link = null;
  let sequenceNumber = 0;

  function sendPayload(payload) {
    const frame = encodeFrame(payload, device.getState().byteOrder);
    const currentLink = link;
    Promise.resolve().then(() => currentLink?.onData(frame));
  }

  function sendMessage(message) {
    const {lostMessageTypes} = device.getState();
    const lostIndex = lostMessageTypes.findIndex((type) => type === message.type || type === message.status);
    if (lostIndex !== -1) {
      device.setState({lostMessageTypes: lostMessageTypes.filter((_, index) => index !== lostIndex)});
      return;
    }
    sequenceNumber += 1;
    const options = {wrap: wrapMessage, chunkId: `-1_${Date.now()}_${sequenceNumber}`, maxFrameBytes: MAX_FRAME_BYTES};
    createPayloads(JSON.stringify(message), options).forEach(sendPayload);
  }

  return {
    sendMessage,
    sendControllerReply: (name, body) => sendPayload(JSON.stringify({C: name, B: body})),
    getLink: () => link,
    setLink(nextLink) {
      link = nextLink;
      device.setState({isConnected: link !== null});
    },
  };
}
