import {ApiError} from '../../../base/errors.js';

/** A longer request is stored as several chunks, so that most of it survives a crash of this process. */
export const MAX_CHUNK_BYTES = 8 * 1024 * 1024;

/** Yields the buffers of `source`. A broken connection ends them without an error. */
async function* readBuffers(source) {
  try {
    yield* source;
  } catch (error) {
    if (!['ECONNRESET', 'ERR_STREAM_PREMATURE_CLOSE'].includes(error.code)) {
      throw error;
    }
  }
}

/**
 * Splits a request's body into non-empty chunks of about MAX_CHUNK_BYTES. Each chunk is an
 * async iterable that must be read to its end before the next one, and throws if the total exceeds `maxBytes`.
 */
export async function* splitIntoChunks(source, maxBytes) {
  const buffers = readBuffers(source);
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
