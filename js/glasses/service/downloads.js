import {throwIfAborted} from '../../platform/abort';
import {retryOperation} from '../async';
import {GlassesError} from '../GlassesError';

const DOWNLOAD_DIRECTORY = 'glasses';
const SEGMENT_ATTEMPT_COUNT = 3;
const SEGMENT_RETRY_INTERVAL_MS = 1_000;
// Compression writes a second file of up to a third of the original's size.
const COMPRESSED_SIZE_RATIO = 1 / 3;

const toFileNamePart = (text) => text.replace(/[^\w-]/g, '_');
const getNamePrefix = (file) => `${DOWNLOAD_DIRECTORY}/${toFileNamePart(file.fileId)}.`;

/**
 * Downloads `file` and returns its local name. The name contains the ETag and the offset is the stored size, so a
 * later call resumes the same version of the file with no other state. Only the latest partial download is kept.
 */
export async function downloadFile(file, {fileClient, files, onProgress, signal}) {
  const etag = await fileClient.fetchEtag(file);
  const name = `${getNamePrefix(file)}${toFileNamePart(etag)}.mp4`;
  const otherNames = (await files.list(DOWNLOAD_DIRECTORY)).filter((otherName) => otherName !== name);
  await Promise.all(otherNames.map((otherName) => files.remove(otherName)));

  const getOffset = async () => (await files.getSize(name)) ?? 0;
  let offset = await getOffset();
  await assertFreeSpace(files, file.sizeBytes - offset + file.sizeBytes * COMPRESSED_SIZE_RATIO);

  function downloadNextSegment() {
    throwIfAborted(signal);
    const handleProgress = (receivedBytes) => onProgress(Math.min(offset + receivedBytes, file.sizeBytes));
    return fileClient.downloadSegment(file, {offset, etag, name, signal, onProgress: handleProgress});
  }

  for (; offset < file.sizeBytes; offset = await getOffset()) {
    onProgress(offset);
    await retryOperation(downloadNextSegment, {
      attemptCount: SEGMENT_ATTEMPT_COUNT,
      intervalMs: SEGMENT_RETRY_INTERVAL_MS,
      isRetryable: (error) => error.code === 'transfer_interrupted',
    });
  }
  throwIfAborted(signal);
  return name;
}

/** Returns the size of the partial download of `file`, or 0. */
export async function getDownloadedBytes(file, files) {
  const name = await findPartialDownload(file, files);
  return name ? files.getSize(name) : 0;
}

export async function removePartialDownload(file, files) {
  const name = await findPartialDownload(file, files);
  if (name) {
    await files.remove(name);
  }
}

async function findPartialDownload(file, files) {
  return (await files.list(DOWNLOAD_DIRECTORY)).find((name) => name.startsWith(getNamePrefix(file)));
}

async function assertFreeSpace(files, requiredBytes) {
  const freeBytes = await files.getFreeBytes();
  if (freeBytes < requiredBytes) {
    throw new GlassesError('phone_storage_full', `freeBytes ${freeBytes} is below requiredBytes ${requiredBytes}`);
  }
}
