import {fromByteArray} from 'base64-js';
import {throwIfAborted} from '../../js/base/platform/abort';
import {withImageCache} from '../../js/base/platform/imageCache';

const FREE_BYTES = 8e9;

const toBytes = (body) => (typeof body === 'string' ? new TextEncoder().encode(body) : body);
const toText = (body) => (typeof body === 'string' ? body : new TextDecoder().decode(body));

function concatenateBytes(first, second) {
  const bytes = new Uint8Array(first.length + second.length);
  bytes.set(first);
  bytes.set(second, first.length);
  return bytes;
}

export async function sendWithFetch({method, url, headers, body, signal}) {
  const response = await fetch(url, {method, headers, body, signal});
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    body: new Uint8Array(await response.arrayBuffer()),
  };
}

/**
 * The files service (js/base/platform/files.js) on `store`, which maps names to Uint8Arrays with the `get`, `set`,
 * `delete` and `keys` of a Map, each optionally asynchronous. It adds `readBytes` and `writeBytes` for simulators.
 */
export function createStoredFiles({store, sendRequest, createUri}) {
  async function readFile(name) {
    const bytes = await store.get(name);
    if (!bytes) {
      throw new Error(`file ${name} does not exist`);
    }
    return bytes;
  }

  const list = async (directory) => [...(await store.keys())].filter((name) => name.startsWith(`${directory}/`));

  return withImageCache({
    list,
    readBytes: readFile,
    writeBytes: async (name, bytes) => store.set(name, bytes),
    readText: async (name) => toText(await readFile(name)),
    writeText: async (name, text) => store.set(name, toBytes(text)),
    getFreeBytes: async () => FREE_BYTES,
    getUri: async (name) => createUri(name, await store.get(name)),
    getSize: async (name) => (await store.get(name))?.length ?? null,
    readDataUri: async (name, mimeType = 'image/jpeg') =>
      `data:${mimeType};base64,${fromByteArray(await readFile(name))}`,

    async remove(name) {
      await Promise.all([name, ...(await list(name))].map((entry) => store.delete(entry)));
    },

    async move(sourceName, targetName) {
      await store.set(targetName, await readFile(sourceName));
      await store.delete(sourceName);
    },

    async uploadRange({name, start, end, url, headers, onProgress, signal}) {
      const body = (await readFile(name)).slice(start, end);
      throwIfAborted(signal);
      const response = await sendRequest({method: 'PUT', url, headers, body, signal});
      onProgress?.(body.length);
      return {status: response.status, body: toText(response.body)};
    },

    async download({url, name, headers = {}, append = false, onProgress, signal}) {
      throwIfAborted(signal);
      const response = await sendRequest({method: 'GET', url, headers, signal});
      if (response.status >= 200 && response.status < 300) {
        const body = toBytes(response.body);
        const existing = append && response.status === 206 ? await store.get(name) : null;
        await store.set(name, existing ? concatenateBytes(existing, body) : body);
        onProgress?.(body.length);
      }
      return {status: response.status, headers: response.headers};
    },

    async writeSharedFile({fileName, text}) {
      const name = `shared/${fileName}`;
      await store.set(name, toBytes(text));
      return createUri(name, toBytes(text));
    },
  });
}
