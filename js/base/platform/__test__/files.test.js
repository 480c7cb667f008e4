import {createFiles} from '../files';
import {createFileSystem} from '../fileSystem';
import {createFakeBlobUtil} from './createFakeBlobUtil';

const URL = 'http://127.0.0.1/file';
const RANGE = {name: 'videos/a.mp4', start: 2, end: 5, url: URL, headers: {}};

function setUp({response = {status: 200, body: 'new'}, documentDirectory = '/documents'} = {}) {
  const respond = jest.fn(async () => response);
  const blobUtil = createFakeBlobUtil({respond, documentDirectory});
  blobUtil.contentsByPath.set(`${documentDirectory}/videos/a.mp4`, 'abcdefgh');
  const files = createFiles({blobUtil, fileSystem: createFileSystem({blobUtil, os: 'ios'})});
  return {files, blobUtil, respond, readVideo: () => blobUtil.contentsByPath.get('/documents/videos/a.mp4')};
}

describe('uploadRange', () => {
  test('sends only the requested bytes', async () => {
    const {files, respond} = setUp();

    await files.uploadRange(RANGE);

    expect(respond).toHaveBeenCalledWith(expect.objectContaining({method: 'PUT', body: 'cde'}));
  });

  test('finds the file after an app update has moved the documents directory', async () => {
    const {files, respond} = setUp({documentDirectory: '/new-container/documents'});

    await files.uploadRange(RANGE);

    expect(respond.mock.calls[0][0].body).toBe('cde');
  });

  test('sends an offset header of 0 as a string', async () => {
    const {files, respond} = setUp();

    await files.uploadRange({...RANGE, headers: {'Upload-Offset': 0}});

    expect(respond.mock.calls[0][0].headers).toEqual({'Upload-Offset': '0'});
  });

  test('resolves with the status and body of an error response', async () => {
    const {files} = setUp({response: {status: 409, body: '{"offset":4}'}});

    expect(await files.uploadRange(RANGE)).toEqual({status: 409, body: '{"offset":4}'});
  });

  test('cancels the request and deletes the chunk file when the signal aborts', async () => {
    const {files, blobUtil, respond} = setUp();
    const controller = new AbortController();
    respond.mockImplementation(() => new Promise(() => Promise.resolve().then(() => controller.abort())));

    await expect(files.uploadRange({...RANGE, signal: controller.signal})).rejects.toThrow('aborted');

    expect([...blobUtil.contentsByPath.keys()]).toEqual(['/documents/videos/a.mp4']);
  });
});

test('copyRemainder replaces the target with the bytes from the offset', async () => {
  const {files, blobUtil} = setUp();
  await files.writeText('videos/rest', 'stale');

  await files.copyRemainder({sourceName: 'videos/a.mp4', targetName: 'videos/rest', start: 3, onProgress() {}});

  expect(blobUtil.contentsByPath.get('/documents/videos/rest')).toBe('defgh');
});

describe('download', () => {
  test.each([
    ['appends a 206 body', 206, 'abcdefghnew'],
    ['replaces the file with a 200 body', 200, 'new'],
    ['leaves the file unchanged after an error response', 404, 'abcdefgh'],
  ])('with append, %s', async (_behavior, status, expectedContents) => {
    const {files, readVideo} = setUp({response: {status, body: 'new'}});

    await files.download({url: URL, name: 'videos/a.mp4', append: true});

    expect(readVideo()).toBe(expectedContents);
  });

  test('returns header names in lower case', async () => {
    const {files} = setUp({response: {status: 200, body: '', headers: {'Content-Range': 'bytes 0-2/3'}}});

    const {headers} = await files.download({url: URL, name: 'videos/b.mp4'});

    expect(headers).toEqual({'content-range': 'bytes 0-2/3'});
  });

  test('excludes the directory from iOS backups', async () => {
    const {files, blobUtil} = setUp();

    await files.download({url: URL, name: 'imports/b.mp4'});

    expect([...blobUtil.excludedPaths]).toEqual(['/documents/imports']);
  });
});

describe('cacheImage', () => {
  test('downloads an image once for concurrent and later calls', async () => {
    const {files, respond} = setUp();
    const image = {url: URL, name: 'images/1.jpg'};

    await Promise.all([files.cacheImage(image), files.cacheImage(image)]);

    expect(await files.cacheImage(image)).toBe('file:///documents/images/1.jpg');
    expect(respond).toHaveBeenCalledTimes(1);
  });

  test('rejects for an error response and caches nothing', async () => {
    const {files} = setUp({response: {status: 404, body: 'expired'}});

    await expect(files.cacheImage({url: URL, name: 'images/1.jpg'})).rejects.toThrow('status 404');

    expect(await files.getSize('images/1.jpg')).toBeNull();
  });
});

test('writeSharedFile turns the name into one URL-safe path segment', async () => {
  const {files} = setUp();

  const uri = await files.writeSharedFile({fileName: '../Résultats 10/2.csv', text: 'a,b'});

  expect(uri).toBe('file:///cache/Resultats-10-2.csv');
});
