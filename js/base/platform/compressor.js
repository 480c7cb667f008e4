import {cancelOnAbort, throwIfAborted} from './abort';

const PROBE_TIMEOUT_MS = 15000;
const IDLE_TIMEOUT_MS = 120000;

// 2 Mbit/s keeps 20 minutes near 320 MB. The library reads `bitrate` only in manual mode.
const COMPRESSION_OPTIONS = {compressionMethod: 'manual', maxSize: 1280, bitrate: 2000000, progressDivider: 2};

// The background task only buys time. iOS rejects its start while one is active, and its end after it has expired.
const ignoreError = () => {};

/** Video compression and inspection on react-native-compressor, whose module is `library`. */
export function createCompressor({library, fileSystem}) {
  const {Video} = library;

  /** Resolves with the output's path. A native encoder that stalls never settles, and would block the whole queue. */
  function runCompression({sourceUrl, onProgress, signal}) {
    let cancellationId;
    let idleTimer;
    let hasProgressed = false;
    const options = {...COMPRESSION_OPTIONS, getCancellationId: (id) => (cancellationId = id)};
    const cancelCompression = () => Video.cancelCompression(cancellationId);

    const compression = new Promise((resolve, reject) => {
      function handleProgress(fraction) {
        hasProgressed = true;
        onProgress?.(fraction);
      }
      idleTimer = setInterval(() => {
        if (!hasProgressed) {
          reject(new Error(`no compression progress within ${IDLE_TIMEOUT_MS} ms`));
          cancelCompression();
        }
        hasProgressed = false;
      }, IDLE_TIMEOUT_MS);
      Video.compress(sourceUrl, options, handleProgress).then(resolve, reject);
    });
    return cancelOnAbort(compression, signal, cancelCompression).finally(() => clearInterval(idleTimer));
  }

  return {
    /** Writes `targetName`, unless the library declines to compress. The source is never modified. */
    async compress({sourceName, targetName, onProgress, signal}) {
      await Video.activateBackgroundTask().catch(ignoreError);
      try {
        throwIfAborted(signal);
        const output = await runCompression({sourceUrl: fileSystem.getFileUrl(sourceName), onProgress, signal});
        if (!output.endsWith(sourceName)) {
          await fileSystem.moveFromPath(output, targetName);
        }
      } finally {
        await Video.deactivateBackgroundTask().catch(ignoreError);
      }
    },

    /** Rejects unless `name` has a readable video track. */
    probe(name) {
      return new Promise((resolve, reject) => {
        // On iOS the library's promise never settles for a file without a video track.
        const timer = setTimeout(
          () => reject(new Error(`no video metadata within ${PROBE_TIMEOUT_MS} ms`)),
          PROBE_TIMEOUT_MS,
        );
        library
          .getVideoMetaData(fileSystem.getFileUrl(name))
          .then(({duration}) => resolve({durationSec: duration}), reject)
          .finally(() => clearTimeout(timer));
      });
    },

    async createThumbnail({sourceName, targetName}) {
      const {path} = await library.createVideoThumbnail(fileSystem.getFileUrl(sourceName));
      await fileSystem.moveFromPath(path, targetName);
    },
  };
}
