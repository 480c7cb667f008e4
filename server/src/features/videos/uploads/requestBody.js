import {ApiError} from '../../../base/errors.js';

/** A longer request is stored as several chunks, so that most of it survives a crash of this process. */
export const MAX_CHUNK_BYTES = 8 * 1024 * 1024;

/** Yields the buffers of `source` after its first `skipBytes`. A broken connection ends them without an error. */
async function* readBuffers(source, skipBytes) {
  let position = 0;
  try {
    for await (const buffer of source) {
      if (position + buffer.length > skipBytes) {
        yield buffer.subarray(Math.max(0, skipBytes - position));
      }
      position += buffer.length;
    }
  } catch (error) {
    if (!['ECONNRESET', 'ERR_STREAM_PREMATURE_CLOSE'].includes(error.code)) {
      throw error;
    }
  }
}

/**
 * Splits a request's body, without its first `skipBytes`, into non-empty chunks of about MAX_CHUNK_BYTES. Each chunk
 * is an async iterable that must be read to its end before the next one, and throws if the total exceeds `maxBytes`.
 */
export async function* splitIntoChunks(source, {skipBytes, maxBytes}) {
  const buffers = readBuffers(source, skipBytes);
  let totalBytes = 0;

  async function* readChunk(firstBuffer) {
    const endBytes = totalBytes + MAX_CHUNK_BYTES;
    for (let buffer = firstBuffer; buffer; buffer = (await buffers.next()).value) {
      totalBytes += buffer.length;
      if (totalBytes > maxBytes) {
        throw new ApiError('chunk_too_large', `request body is longer than the remaining ${maxBytes} bytes`);
      }
      yield buffer;
      // The last chunk reads on, so that a body that is too long never completes the upload.
      if (totalBytes >= endBytes && totalBytes < maxBytes) {
        return;
      }
    }
  }

  for await (const firstBuffer of buffers) {
    yield readChunk(firstBuffer);
  }
}
