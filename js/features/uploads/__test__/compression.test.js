import {createVideoBytes} from '../../../../dev/platform/memoryVideo';
import {flushQueue, MEGABYTE, settleQueue, setUpQueue} from './setUpQueue';

const createCompressorWriting =
  (bytes) =>
  (platform) =>
  async ({targetName}) =>
    platform.controls.writeFile(targetName, bytes);

const FAULTY_COMPRESSORS = [
  ['returns its input', () => async () => {}],
  ['throws, as on Dolby Vision', () => () => Promise.reject(new Error('unsupported codec'))],
  ['writes a file without a video track', createCompressorWriting(new Uint8Array(100))],
  ['writes a truncated video', createCompressorWriting(createVideoBytes({durationSec: 12, sizeBytes: 100}))],
];

describe.each(FAULTY_COMPRESSORS)('when the compressor %s', (_description, createCompress) => {
  test('an original of at most 500 MB is uploaded', async () => {
    const {platform, submitRecording, hasStoredVideo} = await setUpQueue();
    platform.compressor.compress = createCompress(platform);

    const {id, original} = await submitRecording();
    await settleQueue();

    expect(hasStoredVideo(id, original)).toBe(true);
  });

  test('an original above 500 MB fails with compression_failed and is kept', async () => {
    const {queue, platform, submitRecording, listFiles} = await setUpQueue();
    const {getSize} = platform.files;
    platform.compressor.compress = createCompress(platform);
    platform.files.getSize = async (name) => (name.endsWith('original.mp4') ? 501 * MEGABYTE : getSize(name));

    const {id, fileName} = await submitRecording();
    await settleQueue();

    expect(queue.getUpload(id)).toMatchObject({status: 'failed', errorCode: 'compression_failed'});
    expect(await listFiles()).toContain(fileName);
  });
});

test('uploads the original when it is smaller than the compressed copy', async () => {
  const {platform, submitRecording, hasStoredVideo} = await setUpQueue();
  platform.compressor.compress = createCompressorWriting(createVideoBytes({durationSec: 30, sizeBytes: 5000}))(
    platform,
  );

  const {id, original} = await submitRecording({uploadBytes: 512});
  await settleQueue();

  expect(hasStoredVideo(id, original)).toBe(true);
});

test('uploads the original after the process has ended during two compressions', async () => {
  const {server, platform, submitRecording, hasStoredVideo} = await setUpQueue();
  // The queue of a process that crashes is never stopped, and never continues.
  platform.compressor.compress = () => new Promise(() => {});
  const {id, original} = await submitRecording();
  await flushQueue();
  await setUpQueue({server, platform});
  await flushQueue();

  await setUpQueue({server, platform});
  await settleQueue();

  expect(hasStoredVideo(id, original)).toBe(true);
});

test('Retry sends the original after the server rejects the compressed copy', async () => {
  const {queue, server, submitRecording, hasStoredVideo} = await setUpQueue();
  server.getJobResult = () => ({status: 'rejected', errorCode: 'not_a_video'});
  const {id, original} = await submitRecording();
  await settleQueue();
  server.getJobResult = () => ({status: 'stored'});

  await queue.retryUpload(id);
  await settleQueue();

  expect(hasStoredVideo(id, original)).toBe(true);
});

test.each([
  ['the original when only the compressed copy is silent', (name) => name.includes('original'), 'original'],
  ['the compressed copy of a silent original', () => false, 'compressed'],
])('uploads %s', async (_description, hasAudio, expectedFile) => {
  const {platform, submitRecording, hasStoredVideo} = await setUpQueue();
  platform.compressor.hasAudio = async (name) => hasAudio(name);

  const recording = await submitRecording();
  await settleQueue();

  expect(hasStoredVideo(recording.id, recording[expectedFile])).toBe(true);
});

test('keeps the screen awake only during the compression', async () => {
  const {platform, submitRecording} = await setUpQueue();
  let tagCountDuringCompression;
  platform.compressor.compress = async () => (tagCountDuringCompression = platform.controls.keepAwakeTags.size);

  await submitRecording();
  await settleQueue();

  expect([tagCountDuringCompression, platform.controls.keepAwakeTags.size]).toEqual([1, 0]);
});
