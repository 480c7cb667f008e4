import {listTrackTypes} from './mp4Tracks';
import {withIdleTimeout} from './withIdleTimeout';

const PROBE_TIMEOUT_MS = 15000;
const IDLE_TIMEOUT_MS = 120000;

// 2 Mbit/s keeps 20 minutes near 320 MB. The library reads `bitrate` only in manual mode.
const COMPRESSION_OPTIONS = {compressionMethod: 'manual', maxSize: 1280, bitrate: 2000000, progressDivider: 2};

/** Video compression and inspection on react-native-compressor, whose module is `library`. */
export function createCompressor({library, fileSystem, files}) {
  const {Video} = library;

  function runCompression(sourceName, {onProgress, signal}) {
    let cancellationId;
    signal.addEventListener('abort', () => Video.cancelCompression(cancellationId));
    const options = {...COMPRESSION_OPTIONS, getCancellationId: (id) => (cancellationId = id)};
    return Video.compress(fileSystem.getFileUrl(sourceName), options, onProgress);
  }

  return {
    /** Writes `targetName`, unless the library declines to compress. The source is never modified. */
    async compress({sourceName, targetName, onProgress, signal}) {
      // A native encoder that stalls never settles, and would block the whole queue.
      const outputPath = await withIdleTimeout({timeoutMs: IDLE_TIMEOUT_MS, onProgress, signal}, (options) =>
        runCompression(sourceName, options),
      );
      if (!outputPath.endsWith(sourceName)) {
        await fileSystem.moveFromPath(outputPath, targetName);
      }
    },

    /** The library's metadata says nothing about audio. */
    async hasAudio(name) {
      const readRange = (start, end) => files.readRange(name, start, end);
      return (await listTrackTypes(readRange, await files.getSize(name))).includes('soun');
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
