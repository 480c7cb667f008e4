import EventEmitter from 'eventemitter3';
import pLimit from 'p-limit';
import {ignoreError, retryOperation} from '../async';
import {GlassesError} from '../GlassesError';
import {createPayloads} from './chunks';
import {wrapMessage} from './envelopes';
import {decodeFrame, encodeFrame} from './frames';
import {createMessageDecoder} from './messageDecoder';

const MAX_FRAME_BYTES = 253;
const ACK_TIMEOUT_MS = 2_000;
const CHUNKED_ACK_TIMEOUT_MS = 4_000;
const SEND_ATTEMPT_COUNT = 4;
const REPLY_TIMEOUT_MS = 10_000;

/**
 * Exchanges messages over one BLE link, with framing, chunking, acknowledgements and retries.
 *
 * @param {(bytes: Uint8Array) => Promise<void>} writeBytes
 */
export function createChannel(writeBytes) {
  const emitter = new EventEmitter();
  const decoder = createMessageDecoder();
  const serializeWrite = pLimit(1);
  let byteOrder = 'big';
  let prefersLittleEndian = false;
  let isClosed = false;
  // The glasses' duplicate cache outlives a connection, so identifiers must not restart at a fixed value.
  let nextMessageId = Date.now();

  function receiveBytes(bytes) {
    const frame = decodeFrame(bytes);
    const decoded = frame && decoder.decodePayload(frame.payload);
    if (!decoded || isClosed) {
      return;
    }
    const {message, text} = decoded;
    const isReset = message.type === 'glasses_ready';
    prefersLittleEndian = message.wire_caps?.k900_le === true || (prefersLittleEndian && !isReset);
    byteOrder = isReset ? 'big' : (frame.byteOrder ?? byteOrder);
    if (message.mId !== undefined && message.type !== 'msg_ack') {
      acknowledgeMessage(text);
    }
    emitter.emit('message', message);
  }

  // The glasses' identifiers are 63-bit integers, so the digits are copied without parsing them.
  function acknowledgeMessage(messageText) {
    const digits = /"mId"\s*:\s*(-?\d+)/.exec(messageText)?.[1];
    if (digits) {
      writePayloads([wrapMessage(`{"type":"msg_ack","mId":${digits}}`, false)]).catch(ignoreError);
    }
  }

  function writePayloads(payloads) {
    return serializeWrite(async () => {
      try {
        for (const payload of payloads) {
          await writeBytes(encodeFrame(payload, prefersLittleEndian ? 'little' : byteOrder));
        }
      } catch (error) {
        throw new GlassesError('not_connected', `BLE write failed: ${error.message}`, {cause: error});
      }
    });
  }

  /** Resolves with the next message that satisfies `isMatch`. Rejects on timeout and when the link closes. */
  function waitForMessage(isMatch, timeoutMs) {
    return new Promise((resolve, reject) => {
      const handleMessage = (message) => isMatch(message) && settle(resolve, message);
      const handleClose = () => settle(reject, new GlassesError('not_connected', 'BLE link is closed'));
      const timer = setTimeout(() => {
        settle(reject, new GlassesError('no_response', `no matching message within timeoutMs ${timeoutMs}`));
      }, timeoutMs);

      function settle(callback, value) {
        clearTimeout(timer);
        emitter.off('message', handleMessage).off('close', handleClose);
        callback(value);
      }

      emitter.on('message', handleMessage).on('close', handleClose);
      if (isClosed) {
        handleClose();
      }
    });
  }

  /** Sends `message` with an identifier, and repeats it until the glasses acknowledge it. */
  function sendMessage(message) {
    const messageId = nextMessageId++;
    const payloads = createPayloads(JSON.stringify({...message, mId: messageId}), {
      wrap: (text, index) => wrapMessage(text, index === 0),
      chunkId: `${messageId}_${Date.now()}`,
      messageId,
      maxFrameBytes: MAX_FRAME_BYTES,
    });
    const isAck = (reply) => reply.type === 'msg_ack' && reply.mId === messageId;
    const timeoutMs = payloads.length > 1 ? CHUNKED_ACK_TIMEOUT_MS : ACK_TIMEOUT_MS;
    return retryOperation(() => Promise.all([waitForMessage(isAck, timeoutMs), writePayloads(payloads)]), {
      attemptCount: SEND_ATTEMPT_COUNT,
      intervalMs: 0,
      isRetryable: (error) => error.code === 'no_response',
    });
  }

  /** Sends `message` and resolves with its reply, which may arrive although the acknowledgement is lost. */
  function sendRequest(message, isReply, timeoutMs = REPLY_TIMEOUT_MS) {
    const reply = waitForMessage(isReply, timeoutMs);
    return Promise.race([reply, sendMessage(message).then(() => reply)]);
  }

  return {
    receiveBytes,
    waitForMessage,
    sendMessage,
    sendRequest,
    sendUnacknowledged: (message, {shouldWake = false} = {}) =>
      writePayloads([wrapMessage(JSON.stringify(message), shouldWake)]),
    sendControllerCommand: (name) => writePayloads([JSON.stringify({C: name, B: ''})]),
    subscribe(listener) {
      emitter.on('message', listener);
      return () => emitter.off('message', listener);
    },
    close() {
      isClosed = true;
      emitter.emit('close');
    },
  };
}
