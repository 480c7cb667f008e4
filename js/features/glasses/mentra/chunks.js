import {encodedLength} from '@stablelib/utf8';
import {FRAME_OVERHEAD_BYTES} from './frames';

const MAX_UNCHUNKED_PAYLOAD_BYTES = 200;
const MAX_SLICE_BYTES = 80;
const MIN_SLICE_BYTES = 4;
const MAX_INCOMPLETE_MESSAGES = 10;
const INCOMPLETE_MESSAGE_TTL_MS = 30_000;

/**
 * Returns the payloads that carry one message: a single payload if it is short, and otherwise one per chunk.
 *
 * @param {string} messageText
 * @param {object} options
 * @param {(text: string, index: number) => string} options.wrap Builds the envelope of the payload at `index`.
 * @param {string} options.chunkId
 * @param {number} [options.messageId] Repeated in the last chunk.
 * @param {number} options.maxFrameBytes
 * @returns {string[]}
 */
export function createPayloads(messageText, {wrap, chunkId, messageId, maxFrameBytes}) {
  const singlePayload = wrap(messageText, 0);
  if (encodedLength(singlePayload) <= MAX_UNCHUNKED_PAYLOAD_BYTES) {
    return [singlePayload];
  }
  // JSON escaping enlarges a slice by an amount that depends on its text.
  for (let sliceBytes = MAX_SLICE_BYTES; sliceBytes >= MIN_SLICE_BYTES; sliceBytes -= 1) {
    const slices = sliceText(messageText, sliceBytes);
    const payloads = slices.map((slice, index) => {
      const mId = index === slices.length - 1 ? messageId : undefined;
      return wrap(JSON.stringify({t: 'ck', id: chunkId, c: index, n: slices.length, d: slice, mId}), index);
    });
    if (payloads.every((payload) => encodedLength(payload) + FRAME_OVERHEAD_BYTES <= maxFrameBytes)) {
      return payloads;
    }
  }
  throw new RangeError(`chunks with chunkId ${chunkId} do not fit maxFrameBytes ${maxFrameBytes}`);
}

export function isChunk(message) {
  return message.t === 'ck' || message.type === 'chunked_msg';
}

/** `addChunk(message)` returns the text of the whole message once its last missing chunk arrives, and otherwise null. */
export function createReassembler() {
  const incompleteMessages = new Map();

  function findOrCreateMessage({id, count}) {
    for (const [key, {createdAtMs}] of incompleteMessages) {
      if (Date.now() - createdAtMs > INCOMPLETE_MESSAGE_TTL_MS) {
        incompleteMessages.delete(key);
      }
    }
    if (incompleteMessages.get(id)?.count !== count) {
      incompleteMessages.set(id, {count, slices: new Map(), createdAtMs: Date.now()});
    }
    if (incompleteMessages.size > MAX_INCOMPLETE_MESSAGES) {
      const [oldestId] = incompleteMessages.keys();
      incompleteMessages.delete(oldestId);
    }
    return incompleteMessages.get(id);
  }

  function addChunk(message) {
    const chunk = parseChunk(message);
    if (!chunk) {
      return null;
    }
    const {slices} = findOrCreateMessage(chunk);
    slices.set(chunk.index, chunk.slice);
    if (slices.size < chunk.count) {
      return null;
    }
    incompleteMessages.delete(chunk.id);
    return Array.from({length: chunk.count}, (_, index) => slices.get(index)).join('');
  }

  return {addChunk};
}

function parseChunk(message) {
  const id = message.id ?? message.chunkId;
  const index = message.c ?? message.chunk;
  const count = message.n ?? message.total;
  const slice = message.d ?? message.data;
  const isValid =
    Number.isInteger(index) && Number.isInteger(count) && index >= 0 && index < count && typeof slice === 'string';
  return isValid ? {id, index, count, slice} : null;
}

function sliceText(text, maxSliceBytes) {
  const slices = [];
  let slice = '';
  for (const codePoint of text) {
    if (encodedLength(slice + codePoint) > maxSliceBytes) {
      slices.push(slice);
      slice = '';
    }
    slice += codePoint;
  }
  return [...slices, slice];
}
