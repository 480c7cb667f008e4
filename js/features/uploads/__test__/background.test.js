import {endSession} from '../../../base/api/sessionSlice';
import {cancelOnAbort} from '../../../base/platform/abort';
import {failRequest, flushQueue, interceptOnce, MEGABYTE, settleQueue, setUpQueue, stallRequest} from './setUpQueue';

const listRequestSizes = (server) => server.listRequests('PUT').map(({body}) => body.length / MEGABYTE);

describe('the background task', () => {
  async function setUpStalledUpload() {
    const context = await setUpQueue();
    interceptOnce(context.server, {method: 'PUT', occurrence: 2}, stallRequest);
    await context.submitRecording({uploadBytes: 5 * MEGABYTE});
    await flushQueue();
    return context;
  }

  test('shows the progress of the upload', async () => {
    const {platform} = await setUpStalledUpload();

    expect(platform.background.notification).toEqual({
      title: 'Uploading your video',
      message: 'Replace the filter · 4 MB of 5 MB',
      fraction: 0.8,
    });
  });

  test('runs while the upload waits for a connection', async () => {
    const {server, platform, submitRecording} = await setUpQueue();
    server.intercept = failRequest;

    await submitRecording();
    await settleQueue();

    expect(platform.background.notification.message).toBe('Replace the filter · Saved on this phone');
  });

  test('ends when the server has every byte', async () => {
    const {server, platform} = await setUpStalledUpload();
    server.getJobResult = () => ({status: 'received'});

    await settleQueue();

    expect(platform.background.notification).toBeNull();
  });

  test('ends when the owner signs out', async () => {
    const {store, platform} = await setUpStalledUpload();

    store.dispatch(endSession());

    expect(platform.background.notification).toBeNull();
  });
});

describe('on a system that suspends the app', () => {
  async function setUpSuspendingQueue() {
    const context = await setUpQueue();
    context.platform.background.suspendsApp = true;
    return context;
  }

  test('the whole file goes in one request', async () => {
    const {server, submitRecording} = await setUpSuspendingQueue();

    await submitRecording({uploadBytes: 5 * MEGABYTE});
    await settleQueue();

    expect(listRequestSizes(server)).toEqual([5]);
  });

  test('a broken request is followed by one with the rest', async () => {
    const {server, submitRecording, hasStoredVideo} = await setUpSuspendingQueue();
    interceptOnce(server, {method: 'PUT'}, (request, respond) => {
      request.body = request.body.subarray(0, MEGABYTE);
      respond();
      failRequest();
    });

    const {id, compressed} = await submitRecording({uploadBytes: 6 * MEGABYTE});
    await settleQueue();

    expect(listRequestSizes(server)).toEqual([1, 5]);
    expect(hasStoredVideo(id, compressed)).toBe(true);
  });

  test("a proxy's limit on request bodies leads to chunks", async () => {
    const {server, submitRecording, hasStoredVideo} = await setUpSuspendingQueue();
    server.intercept = ({body}, respond) => (body?.length > 4 * MEGABYTE ? {status: 413, text: '<html>'} : respond());

    const {id, compressed} = await submitRecording({uploadBytes: 5 * MEGABYTE});
    await settleQueue();

    expect(hasStoredVideo(id, compressed)).toBe(true);
  });

  test('a suspension does not count towards the idle timeout', async () => {
    const {server, submitRecording} = await setUpSuspendingQueue();
    interceptOnce(server, {method: 'PUT'}, stallRequest);
    await submitRecording();
    await flushQueue();

    jest.setSystemTime(Date.now() + 60 * 60_000);
    await jest.advanceTimersToNextTimerAsync();

    expect(server.listRequests('PUT').map(({signal}) => signal.aborted)).toEqual([false]);
  });

  test('locking the phone during the compression sends the original at once', async () => {
    const {server, platform, submitRecording} = await setUpSuspendingQueue();
    platform.compressor.compress = ({signal}) => cancelOnAbort(new Promise(() => {}), signal, () => {});
    await submitRecording({uploadBytes: MEGABYTE});
    await flushQueue();

    platform.controls.setForeground(false);
    await flushQueue();

    expect(listRequestSizes(server)).toEqual([2]);
  });
});
