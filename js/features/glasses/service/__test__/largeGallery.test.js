import {createCaptureId} from '../../../../../dev/glasses/captures';
import {
  createImportOptions,
  importRecording,
  recordFor,
  runUntilSettled,
  startPairedService,
} from '../../../../../dev/testing/glassesHelpers';
import {INITIAL_DETAIL_COUNT} from '../fileManager';

const CAPTURE_COUNT = 450;
const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function createCaptures(durationMs = 30_000) {
  return Array.from({length: CAPTURE_COUNT}, (_value, index) => {
    const timestamp = Date.now() - (index + 1) * HOUR_MS;
    return {captureId: createCaptureId('VID', timestamp), isVideo: true, sampleIndex: 0, durationMs, timestamp};
  });
}

/** Returns a function that counts the thumbnails that the glasses send from now on. */
function observeThumbnails({platform}) {
  const request = jest.spyOn(platform.wifi, 'request');
  return async function countThumbnails() {
    const responses = await Promise.all(request.mock.results.map(({value}) => value));
    return responses.flatMap(({body}) => body.data?.captures ?? []).filter((capture) => capture.thumbnail_data).length;
  };
}

test('lists every file, newest first, across manifest pages', async () => {
  const captures = createCaptures();
  const {service} = await startPairedService({initialState: {captures}});

  const {files} = await runUntilSettled(service.listFiles());

  expect(files.map(({fileId}) => fileId)).toEqual(captures.map(({captureId}) => captureId));
});

test('a listing transfers only the newest thumbnails', async () => {
  const context = await startPairedService({initialState: {captures: createCaptures()}});
  const countThumbnails = observeThumbnails(context);

  await runUntilSettled(context.service.listFiles());

  expect(await countThumbnails()).toBe(INITIAL_DETAIL_COUNT);
});

test('the import of a new recording transfers no thumbnail of another file', async () => {
  const context = await recordFor(10_000, {captures: createCaptures()});
  await runUntilSettled(context.service.stopRecording());
  const countThumbnails = observeThumbnails(context);

  await importRecording(context);

  expect(await countThumbnails()).toBe(1);
});

test('refuses a long video that was listed without its duration', async () => {
  const {service} = await startPairedService({initialState: {captures: createCaptures(1_500_000)}});
  const {files} = await runUntilSettled(service.listFiles());

  const result = runUntilSettled(service.importFile(files.at(-1), createImportOptions()));

  await expect(result).rejects.toMatchObject({code: 'too_long'});
});
