import {selectIsReachable} from '../../../base/api/connectionSlice';
import {createError} from './createUploadServer';
import {
  failRequest,
  flushQueue,
  interceptOnce,
  loseResponse,
  MEGABYTE,
  repeatRequest,
  settleQueue,
  setUpQueue,
  stallRequest,
} from './setUpQueue';

const listOffsets = (server) => server.listRequests('PUT').map(({headers}) => headers['Upload-Offset'] / MEGABYTE);

describe('a successful upload', () => {
  test('creates the SOP with its title and markers, and stores the compressed video', async () => {
    const {queue, server, recordDraft, hasStoredVideo} = await setUpQueue();
    const {id, compressed} = await recordDraft();

    await queue.submitDraft(id, {title: 'Replace the filter', markerSecs: [4.5]});
    await settleQueue();

    expect(server.parents.get(id)).toMatchObject({title: 'Replace the filter', markerSecs: [4.5]});
    expect(hasStoredVideo(id, compressed)).toBe(true);
  });

  test('keeps the recording while the server has received but not stored it', async () => {
    const {server, submitRecording, listFiles} = await setUpQueue();
    server.getJobResult = () => ({status: 'received'});

    const {fileName} = await submitRecording();
    await settleQueue();

    expect(await listFiles()).toContain(fileName);
  });

  test('deletes the upload and its files once the server has stored it', async () => {
    const {queue, submitRecording, listFiles} = await setUpQueue();

    const {id} = await submitRecording();
    await settleQueue();

    expect(queue.getUpload(id)).toBeUndefined();
    expect(await listFiles()).toEqual([]);
  });

  test('sends the next recording while the server still checks the first', async () => {
    const {server, submitRecording, hasStoredVideo} = await setUpQueue();
    const first = await submitRecording();
    server.getJobResult = ({parentId}) => ({status: parentId === first.id ? 'received' : 'stored'});

    const second = await submitRecording();
    await settleQueue();

    expect(hasStoredVideo(second.id, second.compressed)).toBe(true);
  });

  test('sends a 500 MB file only as ranges of at most 4 MB', async () => {
    const {platform, submitRecording} = await setUpQueue();
    const rangeSizes = [];
    platform.files.getSize = async () => 500 * MEGABYTE;
    platform.files.uploadRange = async ({start, end}) => {
      rangeSizes.push(end - start);
      return {status: 200, body: JSON.stringify({offset: end, status: end < 500 * MEGABYTE ? 'receiving' : 'stored'})};
    };

    await submitRecording();
    await settleQueue();

    expect(rangeSizes).toEqual(Array(125).fill(4 * MEGABYTE));
  });
});

describe('resuming', () => {
  test("adopts the server's offset when a chunk is stored but its response is lost", async () => {
    const {server, submitRecording, hasStoredVideo} = await setUpQueue();
    interceptOnce(server, {method: 'PUT'}, loseResponse);

    const {id, compressed} = await submitRecording({uploadBytes: 5 * MEGABYTE});
    await settleQueue();

    expect(listOffsets(server)).toEqual([0, 4]);
    expect(hasStoredVideo(id, compressed)).toBe(true);
    expect(server.jobCount).toBe(1);
  });

  test("adopts the server's offset after a 409", async () => {
    const {server, submitRecording, hasStoredVideo} = await setUpQueue();
    interceptOnce(server, {method: 'PUT'}, repeatRequest);

    const {id, compressed} = await submitRecording({uploadBytes: 5 * MEGABYTE});
    await settleQueue();

    expect(hasStoredVideo(id, compressed)).toBe(true);
  });

  test('continues from the stored offset after a restart', async () => {
    const {server, submitRecording, restartApp, hasStoredVideo} = await setUpQueue();
    interceptOnce(server, {method: 'PUT', occurrence: 2}, stallRequest);
    const {id, compressed} = await submitRecording({uploadBytes: 5 * MEGABYTE});
    await flushQueue();

    await restartApp();
    await settleQueue();

    expect(listOffsets(server)).toEqual([0, 4, 4]);
    expect(hasStoredVideo(id, compressed)).toBe(true);
  });

  test('starts again from its own copy when the server has deleted the upload', async () => {
    const {server, submitRecording, hasStoredVideo} = await setUpQueue();
    interceptOnce(server, {method: 'PUT', occurrence: 2}, (_request, respond) => {
      server.uploads.clear();
      return respond();
    });

    const {id, compressed} = await submitRecording({uploadBytes: 5 * MEGABYTE});
    await settleQueue();

    expect(listOffsets(server)).toEqual([0, 4, 0, 4]);
    expect(hasStoredVideo(id, compressed)).toBe(true);
  });

  test('starts again from its own copy when the server reports the upload as expired', async () => {
    const {server, submitRecording, hasStoredVideo} = await setUpQueue();
    server.getJobResult = () =>
      server.jobCount === 1 ? {status: 'rejected', errorCode: 'upload_expired'} : {status: 'stored'};

    const {id, compressed} = await submitRecording();
    await settleQueue();

    expect(hasStoredVideo(id, compressed)).toBe(true);
  });

  test('sends the video again when the server loses an upload that it had received', async () => {
    const {server, submitRecording, hasStoredVideo} = await setUpQueue();
    const {id, compressed} = await submitRecording();
    await flushQueue();

    server.uploads.clear();
    await settleQueue();

    expect(hasStoredVideo(id, compressed)).toBe(true);
  });

  test('gets through a connection that drops every chunk above 512 KB', async () => {
    const {server, submitRecording, hasStoredVideo} = await setUpQueue();
    server.intercept = ({body}, respond) => (body?.length > MEGABYTE / 2 ? failRequest() : respond());

    const {id, compressed} = await submitRecording({uploadBytes: 2 * MEGABYTE});
    await settleQueue();

    expect(hasStoredVideo(id, compressed)).toBe(true);
  });

  test.each([
    ['a 500', createError(500, 'internal_error')],
    ['a 507', createError(507, 'storage_full')],
  ])('retries a chunk after %s', async (_description, response) => {
    const {server, submitRecording, hasStoredVideo} = await setUpQueue();
    interceptOnce(server, {method: 'PUT'}, () => response);

    const {id, compressed} = await submitRecording();
    await settleQueue();

    expect(hasStoredVideo(id, compressed)).toBe(true);
  });
});

describe.each([200, 404, 413, 502])("a proxy's HTML page with status %i", (status) => {
  test.each([
    ['the creation of the SOP', {method: 'POST'}],
    ['the creation of the upload', {method: 'POST', occurrence: 2}],
    ['a chunk', {method: 'PUT'}],
    ['a status request', {method: 'GET'}],
  ])('only delays %s', async (_description, request) => {
    const {server, submitRecording, hasStoredVideo, listFiles} = await setUpQueue();
    interceptOnce(server, request, () => ({status, text: '<html></html>'}));

    const {id, compressed} = await submitRecording();
    await settleQueue();

    expect(hasStoredVideo(id, compressed)).toBe(true);
    expect(await listFiles()).toEqual([]);
  });
});

test.each(['POST', 'PUT', 'GET'])('a %s request that never settles is sent again', async (method) => {
  const {server, submitRecording, hasStoredVideo} = await setUpQueue();
  interceptOnce(server, {method}, () => new Promise(() => {}));

  const {id, compressed} = await submitRecording();
  await settleQueue();

  expect(hasStoredVideo(id, compressed)).toBe(true);
});

describe('backoff', () => {
  test('tries at most twice a minute during a long outage', async () => {
    const {server, submitRecording} = await setUpQueue();
    server.intercept = failRequest;
    await submitRecording();
    await settleQueue();
    server.requests.length = 0;

    await jest.advanceTimersByTimeAsync(10 * 60000);

    expect(server.requests.length).toBeGreaterThanOrEqual(9);
    expect(server.requests.length).toBeLessThanOrEqual(21);
  });

  test('waits as long as a 429 asks', async () => {
    const {server, submitRecording} = await setUpQueue();
    interceptOnce(server, {method: 'POST'}, () => createError(429, 'rate_limited', {retryAfterSec: 120}));

    await submitRecording();
    await jest.advanceTimersByTimeAsync(119000);

    expect(server.requests).toHaveLength(1);
  });

  test.each([
    ['the connection returns', ({setOnline}) => setOnline(true)],
    ['the app returns to the foreground', ({setForeground}) => setForeground(true)],
  ])('ends at once when %s', async (_description, emitEvent) => {
    const {server, platform, submitRecording} = await setUpQueue();
    interceptOnce(server, {method: 'POST'}, failRequest);
    await submitRecording();
    await flushQueue();

    emitEvent(platform.controls);
    await flushQueue();

    expect(server.jobCount).toBe(1);
  });
});

describe('when the system is wrong about the network', () => {
  test('uploads, with no banner, while NetInfo says offline but the server answers', async () => {
    const {server, store, platform, submitRecording, hasStoredVideo} = await setUpQueue();
    platform.controls.setOnline(false);
    interceptOnce(server, {method: 'PUT'}, failRequest);

    const {id, compressed} = await submitRecording();
    await settleQueue();

    expect(hasStoredVideo(id, compressed)).toBe(true);
    expect(selectIsReachable(store.getState())).toBe(true);
  });

  test('shows the banner while NetInfo says online but a chunk gets no response', async () => {
    const {server, store, submitRecording} = await setUpQueue();
    interceptOnce(server, {method: 'PUT'}, failRequest);

    await submitRecording();
    await flushQueue();

    expect(selectIsReachable(store.getState())).toBe(false);
  });
});

describe('pause', () => {
  test('aborts the chunk in flight and sends nothing until every pause has ended', async () => {
    const {queue, server, submitRecording} = await setUpQueue();
    interceptOnce(server, {method: 'PUT'}, stallRequest);
    await submitRecording();
    await flushQueue();

    const resumeFirst = queue.pause();
    queue.pause();
    resumeFirst();
    await settleQueue();

    expect(server.listRequests('PUT').map(({signal}) => signal.aborted)).toEqual([true]);
  });

  test('sends what was queued meanwhile when it ends', async () => {
    const {queue, submitRecording, hasStoredVideo} = await setUpQueue();
    const resume = queue.pause();
    const {id, compressed} = await submitRecording();

    resume();
    await settleQueue();

    expect(hasStoredVideo(id, compressed)).toBe(true);
  });
});
