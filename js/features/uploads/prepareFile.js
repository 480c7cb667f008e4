import uuid from 'react-native-uuid';
import {throwIfAborted} from '../../base/platform/abort';
import {MAX_UPLOAD_BYTES} from '../../base/limits';
import {getCompressedName, getOriginalName} from './fileNames';
import {UploadFailure} from './UploadFailure';

const DURATION_TOLERANCE_SEC = 1;
const MAX_UNFINISHED_COMPRESSIONS = 2;

/** Returns the size of the compressed copy, or null when there is none that can replace the original. */
async function compressOriginal({upload, platform: {files, compressor, crashReports}, onProgress, signal}) {
  const targetName = getCompressedName(upload.id);
  try {
    await files.remove(targetName);
    await compressor.compress({sourceName: getOriginalName(upload.id), targetName, onProgress, signal});
    const sizeBytes = await files.getSize(targetName);
    if (!sizeBytes) {
      return null;
    }
    const {durationSec} = await compressor.probe(targetName);
    if (durationSec < upload.durationSec - DURATION_TOLERANCE_SEC) {
      throw new Error(`compressed duration ${durationSec} s is shorter than original ${upload.durationSec} s`);
    }
    return sizeBytes;
  } catch (error) {
    throwIfAborted(signal);
    crashReports.recordError(error);
    return null;
  }
}

/** Chooses the `file` to send: a complete, smaller compressed copy, or else the original, which is always kept. */
export async function prepareFile({upload, platform, onProgress, signal}) {
  const originalName = getOriginalName(upload.id);
  const originalBytes = await platform.files.getSize(originalName);
  if (!originalBytes) {
    throw new UploadFailure('file_missing', `file ${originalName} is missing or empty`);
  }

  // The native compressor can hang on a file that it cannot read.
  const prefersOriginal = (upload.prefersOriginal || upload.durationSec === null) && originalBytes <= MAX_UPLOAD_BYTES;
  // A file that crashes the compressor would otherwise crash the app at every launch.
  const skipsCompression = prefersOriginal || upload.unfinishedCompressionCount >= MAX_UNFINISHED_COMPRESSIONS;
  const compressedBytes = skipsCompression ? null : await compressOriginal({upload, platform, onProgress, signal});
  const file =
    compressedBytes !== null && compressedBytes < originalBytes
      ? {name: getCompressedName(upload.id), sizeBytes: compressedBytes}
      : {name: originalName, sizeBytes: originalBytes};

  if (file.sizeBytes > MAX_UPLOAD_BYTES) {
    throw new UploadFailure('compression_failed', `sizeBytes ${file.sizeBytes} exceeds ${MAX_UPLOAD_BYTES}`);
  }
  return {...file, uploadId: uuid.v4()};
}
