import {createCipheriv} from 'node:crypto';
import {existsSync, readdirSync, statSync} from 'node:fs';
import {request as createHttpRequest} from 'node:http';
import {join} from 'node:path';
import {waitUntil} from './waitUntil.js';

/** The same pseudo-random bytes on every call, so that a misplaced range changes the content. */
export function createVideoBytes(sizeBytes) {
  return createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16)).update(Buffer.alloc(sizeBytes));
}

/**
 * Starts a PUT of `body` on its own connection, and sends only the first `sentByteCount` bytes.
 * `status` resolves to the response's status, or to null when the connection ends without one.
 */
export async function openPartialChunk({url}, {token}, upload, {offset, body, sentByteCount}) {
  const request = createHttpRequest(`${url}/uploads/${upload.id}`, {
    method: 'PUT',
    agent: false,
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/octet-stream',
      'Content-Length': body.length,
      'Upload-Offset': offset,
    },
  });
  const status = new Promise((resolve) => {
    request.on('response', (response) => resolve(response.resume().statusCode)).on('error', () => resolve(null));
  });
  await new Promise((resolve) => request.write(body.subarray(0, sentByteCount), resolve));
  return {
    status,
    drop: () => request.destroy(),
    finish() {
      request.end(body.subarray(sentByteCount));
      return status;
    },
  };
}

/** Waits until the API has written the bytes of a partial chunk to the media directory, and returns the file's path. */
export function waitForPartialFile({mediaDirectory}, sizeBytes) {
  const directory = join(mediaDirectory, '.incomplete');
  const hasSize = (path) => statSync(path, {throwIfNoEntry: false})?.size === sizeBytes;
  return waitUntil(
    () =>
      existsSync(directory) &&
      readdirSync(directory)
        .map((name) => join(directory, name))
        .find(hasSize),
  );
}
