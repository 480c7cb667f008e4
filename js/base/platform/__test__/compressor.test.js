import {createCompressor} from '../compressor';
import {createFileSystem} from '../fileSystem';
import {createFakeBlobUtil} from './createFakeBlobUtil';

const NAMES = {sourceName: 'videos/original.mp4', targetName: 'videos/compressed.mp4'};

function setUp() {
  const blobUtil = createFakeBlobUtil();
  blobUtil.contentsByPath.set('/documents/videos/original.mp4', 'original').set('/cache/output', 'output');
  const library = {
    Video: {
      compress: jest.fn(async () => 'file:///cache/output'),
      cancelCompression: jest.fn(),
    },
    getVideoMetaData: jest.fn(),
    createVideoThumbnail: jest.fn(),
  };
  const compressor = createCompressor({library, fileSystem: createFileSystem({blobUtil, os: 'ios'})});
  return {compressor, library, contentsByPath: blobUtil.contentsByPath};
}

afterEach(() => jest.useRealTimers());

test('moves the output out of the cache directory and keeps the source', async () => {
  const {compressor, contentsByPath} = setUp();

  await compressor.compress(NAMES);

  expect(Object.fromEntries(contentsByPath)).toEqual({
    '/documents/videos/original.mp4': 'original',
    '/documents/videos/compressed.mp4': 'output',
  });
});

test('keeps the source in place when the library returns its input path', async () => {
  const {compressor, library, contentsByPath} = setUp();
  library.Video.compress.mockImplementation(async (sourceUrl) => sourceUrl);

  await compressor.compress(NAMES);

  expect(contentsByPath.get('/documents/videos/original.mp4')).toBe('original');
  expect(contentsByPath.has('/documents/videos/compressed.mp4')).toBe(false);
});

test('cancels the native compression when the signal aborts', async () => {
  const {compressor, library} = setUp();
  const controller = new AbortController();
  library.Video.compress.mockImplementation((_url, {getCancellationId}) => {
    getCancellationId('job-1');
    Promise.resolve().then(() => controller.abort());
    return new Promise(() => {});
  });

  await expect(compressor.compress({...NAMES, signal: controller.signal})).rejects.toThrow('aborted');

  expect(library.Video.cancelCompression).toHaveBeenCalledWith('job-1');
});

test('rejects when the native compression stalls', async () => {
  jest.useFakeTimers();
  const {compressor, library} = setUp();
  library.Video.compress.mockReturnValue(new Promise(() => {}));

  const outcome = compressor.compress(NAMES).catch((error) => error);
  await jest.advanceTimersByTimeAsync(5 * 60_000);

  expect((await outcome).message).toMatch('no progress');
});

test('lets a slow compression run while it reports progress', async () => {
  jest.useFakeTimers();
  const {compressor, library} = setUp();
  library.Video.compress.mockImplementation((_url, _options, onProgress) => {
    setInterval(() => onProgress(0.5), 60_000);
    return new Promise(() => {});
  });

  compressor.compress(NAMES);
  await jest.advanceTimersByTimeAsync(30 * 60_000);

  expect(library.Video.cancelCompression).not.toHaveBeenCalled();
});

test('probe rejects when the library never answers, as on iOS for a file without a video track', async () => {
  jest.useFakeTimers();
  const {compressor, library} = setUp();
  library.getVideoMetaData.mockReturnValue(new Promise(() => {}));

  const probing = compressor.probe(NAMES.sourceName);
  jest.runAllTimers();

  await expect(probing).rejects.toThrow('no video metadata');
});

test.each([
  ['a path, as on iOS', '/cache/output'],
  ['a file URL, as on Android', 'file:///cache/output'],
])('createThumbnail accepts %s', async (_form, path) => {
  const {compressor, library, contentsByPath} = setUp();
  library.createVideoThumbnail.mockResolvedValue({path});

  await compressor.createThumbnail({...NAMES, targetName: 'videos/thumbnail.jpg'});

  expect(contentsByPath.get('/documents/videos/thumbnail.jpg')).toBe('output');
});
