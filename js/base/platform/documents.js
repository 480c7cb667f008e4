import {toByteArray} from 'base64-js';

/** The system document picker. `library` is the @react-native-documents/picker module. */
export function createDocuments({library, blobUtil}) {
  async function readBytes(uri) {
    const [copy] = await library.keepLocalCopy({files: [{uri, fileName: 'document'}], destination: 'cachesDirectory'});
    if (copy.status !== 'success') {
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    const path = decodeURIComponent(copy.localUri.replace(/^file:\/\//, ''));
    try {
      return toByteArray(await blobUtil.fs.readFile(path, 'base64'));
    } finally {
      await blobUtil.fs.unlink(path);
    }
  }

  return {
    /**
     * Resolves with null when the user cancels. Every file type is offered, because providers label CSV inconsistently.
     * @returns {Promise<{size: number | null, readBytes: () => Promise<Uint8Array>} | null>}
     */
    async pickFile() {
      try {
        const [{uri, size}] = await library.pick();
        return {size, readBytes: () => readBytes(uri)};
      } catch (error) {
        if (error.code === library.errorCodes.OPERATION_CANCELED) {
          return null;
        }
        throw error;
      }
    },
  };
}
