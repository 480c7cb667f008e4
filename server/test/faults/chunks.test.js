import assert from 'node:assert/strict';
import {once} from 'node:events';
import {connect} from 'node:net';
import {text as readText} from 'node:stream/consumers';
import {after, before, describe, test} from 'node:test';
import fc from 'fast-check';
import {MAX_CHUNKS_IN_FLIGHT} from '../../src/features/videos/uploads/chunksInFlight.js';
import {createDeployment} from '../support/deployment.js';
import {createUser, sendChunk} from '../support/factories.js';
import {holdLock, waitForBlockedQueries} from '../support/locks.js';
import {createVideoBytes, openPartialChunk, waitForPartialFile} from '../support/partialChunk.js';
import {waitUntil} from '../support/waitUntil.js';
import {assertServedVideo, createOpenUpload, fetchOffset} from './support.js';

const VIDEO = createVideoBytes(1_000_000);
const CHUNK_BYTES = 400_000;

describe('an interrupted upload', () => {
  let deployment;
  let api;

  before(async () => {
    deployment = await createDeployment();
    [api] = await Promise.all([deployment.startApi(), deployment.startWorker()]);
  });
  after(() => deployment.close());

  async function createUploadWithFirstChunk() {
    const user = await createUser(deployment);
    const {sop, upload} = await createOpenUpload(user, VIDEO);
    await sendChunk(user.api, upload, {offset: 0, body: VIDEO.subarray(0, CHUNK_BYTES)}).expect(200);
    return {user, sop, upload};
  }

  async function resumeUpload(user, upload) {
    const offset = await fetchOffset(user, upload);
    if (offset < VIDEO.length) {
      await sendChunk(user.api, upload, {offset, body: VIDEO.subarray(offset)}).expect(200);
    }
  }

  /** Returns `user` with a client of the new process. */
  async function restartApi(user) {
    api = await deployment.startApi();
    return {...user, api: api.request(user.token)};
  }

  test('stores the sent bytes after the API is killed while it receives a chunk', async () => {
    const {user, sop, upload} = await createUploadWithFirstChunk();
    const chunk = {offset: CHUNK_BYTES, body: VIDEO.subarray(CHUNK_BYTES), sentByteCount: 123_456};
    await openPartialChunk(api, user, upload, chunk);
    await waitForPartialFile(deployment, chunk.sentByteCount);

    await api.kill('SIGKILL');

    const reconnectedUser = await restartApi(user);
    assert.equal(await fetchOffset(reconnectedUser, upload), CHUNK_BYTES);
    await resumeUpload(reconnectedUser, upload);
    await assertServedVideo(reconnectedUser, sop, VIDEO);
  });

  test('stores the sent bytes after the API is killed while it commits the last chunk', async () => {
    const {user, sop, upload} = await createUploadWithFirstChunk();
    const lock = await holdLock(deployment.knex, 'select from uploads where id = ? for no key update', [upload.id]);
    const body = VIDEO.subarray(CHUNK_BYTES);
    await openPartialChunk(api, user, upload, {offset: CHUNK_BYTES, body, sentByteCount: body.length});
    await waitForBlockedQueries(deployment.knex, 1);

    await api.kill('SIGKILL');
    await lock.release();

    const reconnectedUser = await restartApi(user);
    assert.equal(await fetchOffset(reconnectedUser, upload), CHUNK_BYTES);
    await resumeUpload(reconnectedUser, upload);
    await assertServedVideo(reconnectedUser, sop, VIDEO);
  });

  test('ignores a half-open chunk that finishes after another process completed the upload', async (context) => {
    const {user, sop, upload} = await createUploadWithFirstChunk();
    const staleChunk = {offset: CHUNK_BYTES, body: Buffer.alloc(CHUNK_BYTES), sentByteCount: 7777};
    const staleApi = api;
    const halfOpenChunk = await openPartialChunk(staleApi, user, upload, staleChunk);
    await waitForPartialFile(deployment, staleChunk.sentByteCount);
    const reconnectedUser = await restartApi(user);
    context.after(() => staleApi.kill());
    await resumeUpload(reconnectedUser, upload);
    await deployment.drainJobs();

    assert.equal(await halfOpenChunk.finish(), 409);

    await assertServedVideo(reconnectedUser, sop, VIDEO);
    assert.deepEqual(
      (await deployment.listFiles()).filter((file) => file.includes('/chunks/')),
      [],
    );
  });

  test('closes the oldest of too many half-open chunks, and can still be resumed', async () => {
    const {user, sop, upload} = await createUploadWithFirstChunk();
    const halfOpenChunks = [];
    for (let index = 0; index <= MAX_CHUNKS_IN_FLIGHT; index++) {
      const chunk = {offset: CHUNK_BYTES, body: VIDEO.subarray(CHUNK_BYTES), sentByteCount: 1000 + index};
      halfOpenChunks.push(await openPartialChunk(api, user, upload, chunk));
      await waitForPartialFile(deployment, chunk.sentByteCount);
    }

    assert.equal(await halfOpenChunks[0].finish(), null);

    await waitUntil(async () => (await fetchOffset(user, upload)) > CHUNK_BYTES);
    await resumeUpload(user, upload);
    await assertServedVideo(user, sop, VIDEO);
    halfOpenChunks.forEach((chunk) => chunk.drop());
  });

  // A reverse proxy often sends "Connection: close", and answers 502 when it cannot write the whole body.
  test('reads the rest of a refused chunk before it closes the connection', async () => {
    const {user, upload} = await createUploadWithFirstChunk();
    const body = Buffer.alloc(16_000_000);
    const socket = connect(new URL(api.url).port, '127.0.0.1');
    const headerLines = [
      `PUT /uploads/${upload.id} HTTP/1.1`,
      'Host: localhost',
      'Connection: close',
      `Authorization: Bearer ${user.token}`,
      'Content-Type: application/octet-stream',
      `Content-Length: ${body.length}`,
      'Upload-Offset: 0',
    ];
    socket.write(`${headerLines.join('\r\n')}\r\n\r\n`);

    socket.write(body);

    await once(socket, 'drain');
    assert.match(await readText(socket), /^HTTP\/1.1 409 /);
  });

  /** What a faulty client or network does, given the stored offset and a generated length. */
  const FAULTS = {
    async drop(user, upload, {offset, length}) {
      const body = VIDEO.subarray(offset);
      (await openPartialChunk(api, user, upload, {offset, body, sentByteCount: length})).drop();
    },
    async loseResponse(user, upload, {offset, length}) {
      const body = VIDEO.subarray(offset, offset + length);
      (await openPartialChunk(api, user, upload, {offset, body, sentByteCount: length})).drop();
    },
    append: (user, upload, {offset, length}) =>
      sendChunk(user.api, upload, {offset, body: VIDEO.subarray(offset, offset + length)}),
    repeat: (user, upload, {length}) =>
      sendChunk(user.api, upload, {offset: 0, body: Buffer.alloc(length)}).expect(409),
    skip: (user, upload, {length}) =>
      sendChunk(user.api, upload, {offset: VIDEO.length - 1, body: Buffer.alloc(length)}).expect(409),
    async overrun(user, upload, {offset, length}) {
      const {status} = await sendChunk(user.api, upload, {offset, body: Buffer.alloc(VIDEO.length - offset + length)});
      // A chunk whose response was lost can still be committed after `offset` was read.
      assert.ok([409, 413].includes(status), `status ${status}`);
    },
  };

  test('stores the sent bytes after any sequence of dropped, repeated, skipped and overrun chunks', async () => {
    const fault = fc.record({name: fc.constantFrom(...Object.keys(FAULTS)), length: fc.integer({min: 1, max: 70_000})});

    async function uploadWithFaults(faults) {
      const {user, sop, upload} = await createUploadWithFirstChunk();
      for (const {name, length} of faults) {
        await FAULTS[name](user, upload, {offset: await fetchOffset(user, upload), length});
      }
      let offset = await fetchOffset(user, upload);
      while (offset < VIDEO.length) {
        const response = await sendChunk(user.api, upload, {offset, body: VIDEO.subarray(offset)});
        assert.ok([200, 409].includes(response.status), response.text);
        ({offset} = response.body);
      }
      await assertServedVideo(user, sop, VIDEO);
    }

    await fc.assert(fc.asyncProperty(fc.array(fault, {minLength: 4, maxLength: 8}), uploadWithFaults), {
      seed: 1,
      numRuns: 12,
      endOnFailure: true,
    });
  });
});
