import {createMemorySample} from '../../../../../dev/glasses/createSimulatedGlasses';
import {
  advanceTime,
  createImportOptions,
  restartService,
  runUntilSettled,
  startPairedService,
} from '../../../../../dev/testing/glassesHelpers';

const SIZE_BYTES = 1_000_000;
const LONGEST_SAMPLE = createMemorySample({durationSec: 1200.8, sizeBytes: SIZE_BYTES});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function listFiles({service}) {
  const {files} = await runUntilSettled(service.listFiles());
  await advanceTime(0);
  return files;
}

async function startWithFile(sample = LONGEST_SAMPLE) {
  const context = await startPairedService({samples: [sample]});
  const [file] = await listFiles(context);
  return {...context, file};
}

const importFile = ({service}, file, options) =>
  runUntilSettled(service.importFile(file, createImportOptions(options)));
const getRanges = ({controls}) => controls.receivedRequests.map(({headers}) => headers.Range).filter(Boolean);

async function expectImportedBytes({platform, uploadQueue}) {
  const importedBytes = platform.controls.readFile(uploadQueue.drafts[0].sourceName);
  expect(Buffer.compare(importedBytes, (await LONGEST_SAMPLE.load()).video)).toBe(0);
}

async function breakImportAt(context, fraction) {
  context.controls.setTransferFault(fraction);
  await expect(importFile(context, context.file)).rejects.toMatchObject({code: 'transfer_interrupted'});
}

test('lists files newest first, with preview, duration and size', async () => {
  const files = await listFiles(await startPairedService());

  expect(files.map((file) => file.durationSec)).toEqual([30, 75, 134]);
  expect(files[0]).toMatchObject({
    sizeBytes: 200_000,
    previewUri: expect.stringMatching(/^data:image\/jpeg;base64,\S+$/),
  });
});

test('an import leaves its source on the glasses', async () => {
  const context = await startWithFile();

  await importFile(context, context.file);

  await expectImportedBytes(context);
  expect(await listFiles(context)).toHaveLength(1);
});

test('an import broken at 60% resumes at that offset and gives identical bytes', async () => {
  const context = await startWithFile();
  await breakImportAt(context, 0.6);
  const [listedFile] = await listFiles(context);
  const previousRangeCount = getRanges(context).length;

  await importFile(context, listedFile);

  expect(listedFile.downloadedBytes).toBe(0.6 * SIZE_BYTES);
  expect(getRanges(context)[previousRangeCount]).toMatch(/^bytes=600000-/);
  await expectImportedBytes(context);
});

test('a broken import resumes after an app restart', async () => {
  const firstRun = await startWithFile();
  await breakImportAt(firstRun, 0.6);
  const secondRun = await restartService(firstRun);
  await advanceTime(1_000);

  await importFile(secondRun, firstRun.file);

  expect(getRanges(secondRun).filter((range) => range.startsWith('bytes=0-'))).toHaveLength(1);
  await expectImportedBytes(secondRun);
});

test('a broken import starts over when the file has changed', async () => {
  const context = await startWithFile();
  await breakImportAt(context, 0.6);
  const [capture] = context.controls.getState().captures;
  context.controls.setState({captures: [{...capture, timestamp: capture.timestamp + 1}]});

  await importFile(context, context.file);

  expect(getRanges(context).filter((range) => range.startsWith('bytes=0-'))).toHaveLength(2);
  await expectImportedBytes(context);
});

test('an import gives identical bytes after a segment is only partly written', async () => {
  const context = await startWithFile();
  const {wifi} = context.platform;
  const {download} = wifi;
  jest.spyOn(wifi, 'download').mockImplementationOnce(async (options) => {
    await download({...options, headers: {...options.headers, Range: 'bytes=0-999'}});
    throw new Error('write failed');
  });

  await importFile(context, context.file);

  await expectImportedBytes(context);
});

test('a cancelled import creates no draft', async () => {
  const context = await startWithFile();
  const abortController = new AbortController();
  const onProgress = ({receivedBytes}) => receivedBytes > 0 && abortController.abort();

  const result = importFile(context, context.file, {signal: abortController.signal, onProgress});

  await expect(result).rejects.toMatchObject({name: 'AbortError'});
  expect(context.uploadQueue.drafts).toEqual([]);
});

test.each([
  ['too_short', 4.9],
  ['too_long', 1203],
])('refuses a video as %s before downloading it', async (code, durationSec) => {
  const context = await startWithFile(createMemorySample({durationSec}));

  await expect(importFile(context, context.file)).rejects.toMatchObject({code});
  expect(getRanges(context)).toEqual([]);
});

test('refuses a video that does not fit on the phone', async () => {
  const context = await startWithFile();
  context.platform.files.getFreeBytes = async () => SIZE_BYTES;

  await expect(importFile(context, context.file)).rejects.toMatchObject({code: 'phone_storage_full'});
});

test('reports which files a deletion left on the glasses', async () => {
  const context = await startPairedService();
  const [firstFile, secondFile, thirdFile] = await listFiles(context);
  context.controls.setDeleteFault(true);

  const result = await runUntilSettled(context.service.deleteFiles([firstFile, secondFile]));

  expect(result).toEqual({failedFiles: [firstFile], deletedFiles: [secondFile]});
  expect(await listFiles(context)).toEqual([firstFile, thirdFile]);
});

test('deleting a file removes its partial download', async () => {
  const context = await startWithFile();
  await breakImportAt(context, 0.6);

  await runUntilSettled(context.service.deleteFiles([context.file]));

  expect(await context.platform.files.list('glasses')).toEqual([]);
});
