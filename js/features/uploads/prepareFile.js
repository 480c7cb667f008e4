import uuid from 'react-native-uuid';
import {MAX_UPLOAD_BYTES} from '../../base/limits';
import {throwIfAborted} from '../../base/platform/abort';
import {getCompressedName} from './fileNames';
import {UploadFailure} from './UploadFailure';

const DURATION_TOLERANCE_SEC = 1;
const MAX_UNFINISHED_COMPRESSIONS = 2;

const createFile = (name, sizeBytes) => ({name, sizeBytes, uploadId: uuid.v4()});

/** Resolves with the original as a `file` to send, or with null when it is missing or too large. */
export async function findSendableOriginal({originalName}, files) {
  const sizeBytes = await files.getSize(originalName);
  return sizeBytes > 0 && sizeBytes <= MAX_UPLOAD_BYTES ? createFile(originalName, sizeBytes) : null;
}

async function requireCompleteCopy(upload, copyName, compressor) {
  const {durationSec} = await compressor.probe(copyName);
  if (durationSec < upload.durationSec - DURATION_TOLERANCE_SEC) {
    throw new Error(`compressed duration ${durationSec} s is shorter than original ${upload.durationSec} s`);
  }
  if (!(await compressor.hasAudio(copyName)) && (await compressor.hasAudio(upload.originalName))) {
    throw new Error('compressed copy has no audio track, but its original has one');
  }
}

/** Resolves with the compressed copy as a `file`, or with null when there is none that can replace the original. */
async function compressOriginal({upload, platform: {files, compressor, crashReports}, onProgress, signal}) {
  const targetName = getCompressedName(upload.id);
  try {
    await files.remove(targetName);
    await compressor.compress({sourceName: upload.originalName, targetName, onProgress, signal});
    const sizeBytes = await files.getSize(targetName);
    if (!sizeBytes) {
      return null;
    }
    await requireCompleteCopy(upload, targetName, compressor);
    return createFile(targetName, sizeBytes);
  } catch (error) {
    if (!signal.aborted) {
      crashReports.recordError(error);
    }
    return null;
  }
}

/** Like `compressOriginal`, but gives up when the app is about to be suspended, which would stop the encoder. */
async function compressInForeground({platform, signal, ...options}) {
  if (!platform.appState.isForeground()) {
    return null;
  }
  const controller = new AbortController();
  const abortCompression = () => controller.abort();
  signal.addEventListener('abort', abortCompression);
  const unsubscribe = platform.appState.subscribe((isForeground) => !isForeground && abortCompression());
  return compressOriginal({...options, platform, signal: controller.signal}).finally(unsubscribe);
}

/** Chooses the `file` to send: a complete, smaller compressed copy, or else the original, which is always kept. */
export async function prepareFile({upload, platform, onProgress, signal}) {
  if (!(await platform.files.getSize(upload.originalName))) {
    throw new UploadFailure('file_missing', `file ${upload.originalName} is missing or empty`);
  }
  const original = await findSendableOriginal(upload, platform.files);
  // The native compressor can hang on a file that it cannot read.
  const isUnreadable = upload.durationSec === null && original !== null;
  // A file that crashes the compressor would otherwise crash the app at every launch.
  const hasCrashed = upload.unfinishedCompressionCount >= MAX_UNFINISHED_COMPRESSIONS;
  const compressVideo = original && platform.background.suspendsApp ? compressInForeground : compressOriginal;
  throwIfAborted(signal);
  const copy = isUnreadable || hasCrashed ? null : await compressVideo({upload, platform, onProgress, signal});
  throwIfAborted(signal);

  const file = copy && copy.sizeBytes < (original?.sizeBytes ?? MAX_UPLOAD_BYTES + 1) ? copy : original;
  if (!file) {
    throw new UploadFailure('compression_failed', `no file of upload ${upload.id} is within ${MAX_UPLOAD_BYTES} bytes`);
  }
  return file;
}
