// A frame is `##`, a type byte, a 16-bit payload length, a UTF-8 payload and `$$`.
// The codec comes from a library because React Native does not guarantee a TextDecoder.
import {decode as decodeUtf8, encode as encodeUtf8} from '@stablelib/utf8';

const START_BYTE = 0x23;
const END_BYTE = 0x24;
const JSON_FRAME_TYPE = 0x30;
const OPENING_BRACE = 0x7b;
const LENGTH_OFFSET = 3;
const HEADER_BYTES = 5;
const MAX_PAYLOAD_BYTES = 512;

export const FRAME_OVERHEAD_BYTES = 7;

/**
 * @param {string} payload
 * @param {'big' | 'little'} byteOrder Byte order of the length field.
 * @returns {Uint8Array}
 */
export function encodeFrame(payload, byteOrder) {
  const payloadBytes = encodeUtf8(payload);
  if (payloadBytes.length < 1 || payloadBytes.length > MAX_PAYLOAD_BYTES) {
    throw new RangeError(`payload length ${payloadBytes.length} is outside 1 to ${MAX_PAYLOAD_BYTES} bytes`);
  }
  const frame = Uint8Array.of(START_BYTE, START_BYTE, JSON_FRAME_TYPE, 0, 0, ...payloadBytes, END_BYTE, END_BYTE);
  new DataView(frame.buffer).setUint16(LENGTH_OFFSET, payloadBytes.length, byteOrder === 'little');
  return frame;
}

/**
 * Decodes one notification. Firmware versions differ in the byte order of the length, so it is detected per frame.
 *
 * @param {Uint8Array} bytes
 * @returns {{payload: string, byteOrder: 'big' | 'little' | null} | null} `byteOrder` is null for unframed JSON.
 *   The result is null for another frame type and for malformed bytes.
 */
export function decodeFrame(bytes) {
  if (bytes[0] === OPENING_BRACE) {
    return decodePayload(bytes, null);
  }
  const hasHeader = bytes[0] === START_BYTE && bytes[1] === START_BYTE && bytes[2] === JSON_FRAME_TYPE;
  if (!hasHeader || bytes.length <= FRAME_OVERHEAD_BYTES) {
    return null;
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  for (const byteOrder of ['big', 'little']) {
    const payloadEnd = HEADER_BYTES + view.getUint16(LENGTH_OFFSET, byteOrder === 'little');
    if (bytes[payloadEnd] === END_BYTE && bytes[payloadEnd + 1] === END_BYTE) {
      return decodePayload(bytes.subarray(HEADER_BYTES, payloadEnd), byteOrder);
    }
  }
  return null;
}

function decodePayload(payloadBytes, byteOrder) {
  try {
    return {payload: decodeUtf8(payloadBytes), byteOrder};
  } catch {
    return null;
  }
}
