import {toByteArray} from 'base64-js';
import uuid from 'react-native-uuid';
import {cancelOnAbort, throwIfAborted} from './abort';
import {sanitizeFileName} from './fileName';
import {withImageCache} from './imageCache';

const IDLE_TIMEOUT_MS = 60000;
const PROGRESS_INTERVAL_MS = 250;
// On iOS, blob-util holds all that one call reads in memory.
const COPY_BYTES = 8 * 1024 * 1024;

// blob-util sends a falsy header value, such as an offset of 0, as an empty string.
export const stringifyValues = (headers) =>
  Object.fromEntries(Object.entries(headers).map(([key, value]) => [key, String(value)]));

const lowerCaseKeys = (headers) =>
  Object.fromEntries(Object.entries(headers).map(([key, value]) => [key.toLowerCase(), value]));

/** Local files and their transfer, on react-native-blob-util. Videos never pass through JavaScript. */
export function createFiles({blobUtil, fileSystem}) {
  const {fs} = blobUtil;
  const {getPath, getFileUrl, removePath, preparePath, moveFromPath} = fileSystem;

  async function withTemporaryPath(callback) {
    const path = `${fs.dirs.CacheDir}/transfer-${uuid.v4()}`;
    try {
      return await callback(path);
    } finally {
      await removePath(path);
    }
  }

  const getSize = async (name) =>
    (await fs.exists(getPath(name))) ? Number((await fs.stat(getPath(name))).size) : null;

  /** Calls `callback` with the path of a copy of bytes `start` to `end` (exclusive). */
  function withSlice({name, start, end}, callback) {
    return withTemporaryPath(async (slicePath) => {
      await fs.slice(getPath(name), slicePath, start, end);
      return callback(slicePath);
    });
  }

  /** Replaces `targetName` with the bytes of `sourceName` from `start`. */
  async function copyRemainder({sourceName, targetName, start, onProgress, signal}) {
    const sizeBytes = await getSize(sourceName);
    await removePath(getPath(targetName));
    await fs.writeFile(getPath(targetName), '', 'utf8');
    for (let position = start; position < sizeBytes; position += COPY_BYTES) {
      throwIfAborted(signal);
      const range = {name: sourceName, start: position, end: Math.min(position + COPY_BYTES, sizeBytes)};
      await withSlice(range, (slicePath) => fs.appendFile(getPath(targetName), slicePath, 'uri'));
      onProgress();
    }
    // blob-util reports no error when the disk fills up during a slice.
    const copiedBytes = await getSize(targetName);
    if (copiedBytes !== sizeBytes - start) {
      throw new Error(`file ${targetName} has ${copiedBytes} bytes, expected ${sizeBytes - start}`);
    }
  }

  /** Sends bytes `start` to `end` (exclusive) with PUT. Resolves for every HTTP status. */
  function uploadRange({name, start, end, url, headers, onProgress, signal}) {
    return withSlice({name, start, end}, async (chunkPath) => {
      throwIfAborted(signal);
      const task = blobUtil
        .config({timeout: IDLE_TIMEOUT_MS})
        .fetch('PUT', url, stringifyValues(headers), blobUtil.wrap(chunkPath));
      task.uploadProgress({interval: PROGRESS_INTERVAL_MS}, (sentBytes) => onProgress?.(Number(sentBytes)));
      const response = await cancelOnAbort(task, signal, () => task.cancel());
      return {status: response.info().status, body: await response.text()};
    });
  }

  /** Writes a complete 2xx body to `name`. With `append`, a 206 body extends the file instead of replacing it. */
  function download({url, name, headers = {}, append = false, onProgress, signal, timeoutMs = IDLE_TIMEOUT_MS}) {
    return withTemporaryPath(async (bodyPath) => {
      throwIfAborted(signal);
      const task = blobUtil.config({path: bodyPath, timeout: timeoutMs}).fetch('GET', url, stringifyValues(headers));
      task.progress({interval: PROGRESS_INTERVAL_MS}, (receivedBytes) => onProgress?.(Number(receivedBytes)));
      const info = (await cancelOnAbort(task, signal, () => task.cancel())).info();
      if (append && info.status === 206 && (await fs.exists(getPath(name)))) {
        await fs.appendFile(await preparePath(name), bodyPath, 'uri');
      } else if (info.status >= 200 && info.status < 300) {
        await moveFromPath(bodyPath, name);
      }
      return {status: info.status, headers: lowerCaseKeys(info.headers)};
    });
  }

  return withImageCache({
    uploadRange,
    download,
    getSize,
    copyRemainder,
    readRange: (name, start, end) =>
      withSlice({name, start, end}, async (slicePath) => toByteArray(await fs.readFile(slicePath, 'base64'))),
    readText: (name) => fs.readFile(getPath(name), 'utf8'),
    writeText: async (name, text) => fs.writeFile(await preparePath(name), text, 'utf8'),
    getUri: async (name) => getFileUrl(name),
    remove: (name) => removePath(getPath(name)),
    move: (sourceName, targetName) => moveFromPath(getPath(sourceName), targetName),

    async getFreeBytes() {
      // iOS reports `free`; Android reports `internal_free`, as a string.
      const space = await fs.df();
      return Number(space.free ?? space.internal_free);
    },

    async list(directory) {
      const entries = (await fs.exists(getPath(directory))) ? await fs.ls(getPath(directory)) : [];
      return entries.map((entry) => `${directory}/${entry}`);
    },

    async readDataUri(name, mimeType = 'image/jpeg') {
      return `data:${mimeType};base64,${await fs.readFile(getPath(name), 'base64')}`;
    },

    /** Writes to the cache directory, the only private one that react-native-share can expose on Android. */
    async writeSharedFile({fileName, text}) {
      const extensionIndex = fileName.lastIndexOf('.');
      const baseName = sanitizeFileName(fileName.slice(0, extensionIndex));
      const path = `${fs.dirs.CacheDir}/${baseName}${fileName.slice(extensionIndex)}`;
      await fs.writeFile(path, text, 'utf8');
      return `file://${path}`;
    },
  });
}
