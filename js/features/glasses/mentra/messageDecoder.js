import {createReassembler, isChunk} from './chunks';
import {parseJsonObject, unwrapPayload} from './envelopes';

/** `decodePayload(payload)` returns `{message, text}`, or null for a malformed payload or an incomplete message. */
export function createMessageDecoder() {
  const reassembler = createReassembler();

  function decodePayload(payload) {
    const unwrapped = unwrapPayload(payload);
    if (!unwrapped || !isChunk(unwrapped.message)) {
      return unwrapped;
    }
    const text = reassembler.addChunk(unwrapped.message);
    const message = parseJsonObject(text);
    return message && {message, text};
  }

  return {decodePayload};
}
