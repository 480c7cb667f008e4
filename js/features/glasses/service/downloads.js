import {throwIfAborted} from '../../../base/platform/abort';
import {retryOperation} from '../async';
import {GlassesError} from '../GlassesError';

const DOWNLOAD_DIRECTORY = 'glasses';
const SEGMENT_ATTEMPT_COUNT = 3;
const SEGMENT_RETRY_INTERVAL_MS = 1_000;
// Compression writes a second file of up to a third of the original's size.
const COMPRESSED_SIZE_RATIO = 1 / 3;

const toFileNamePart = (text) => text.replace(/[^\w-]/g, '_');
const getNamePrefix = (file) => `${DOWNLOAD_DIRECTORY}/${toFileNamePart(file.fileId)}.`;
const isDownloadOf = (name, file) => name?.startsWith(getNamePrefix(file));

/**
 * Downloads `file` and returns its local name. The name contains the ETag and the offset is the stored size, so a
 * later call resumes the same version of the file with no other state. Only the latest partial download is kept.
 */
export async function downloadFile(file, {fileClient, files, onProgress, signal}) {
  throwIfAborted(signal);
  const etag = await fileClient.fetchEtag(file);
  const name = `${getNamePrefix(file)}${toFileNamePart(etag)}.mp4`;
  const otherNames = (await files.list(DOWNLOAD_DIRECTORY)).filter((otherName) => otherName !== name);
  await Promise.all(otherNames.map((otherName) => files.remove(otherName)));

  const getOffset = async () => (await files.getSize(name)) ?? 0;
  await assertFreeSpace(files, file.sizeBytes - (await getOffset()) + file.sizeBytes * COMPRESSED_SIZE_RATIO);

  // Every attempt reads the offset, because a failed attempt may have appended a part of its segment.
  async function downloadNextSegment() {
    const offset = await getOffset();
    throwIfAborted(signal);
    onProgress(offset);
    if (offset < file.sizeBytes) {
      const handleProgress = (receivedBytes) => onProgress(Math.min(offset + receivedBytes, file.sizeBytes));
      await fileClient.downloadSegment(file, {offset, etag, name, signal, onProgress: handleProgress});
    }
  }

  while ((await getOffset()) < file.sizeBytes) {
    await retryOperation(downloadNextSegment, {
      attemptCount: SEGMENT_ATTEMPT_COUNT,
      intervalMs: SEGMENT_RETRY_INTERVAL_MS,
      isRetryable: (error) => error.code === 'transfer_interrupted',
    });
  }
  throwIfAborted(signal);
  return name;
}

/** Resolves with `listedFiles`, each with `downloadedBytes`: the size of its partial download, or 0. */
export async function addDownloadedBytes(listedFiles, files) {
  const [name] = await files.list(DOWNLOAD_DIRECTORY);
  const sizeBytes = name && (await files.getSize(name));
  return listedFiles.map((file) => ({...file, downloadedBytes: isDownloadOf(name, file) ? sizeBytes : 0}));
}

/** Removes the partial download if it belongs to one of `listedFiles`. */
export async function removePartialDownload(listedFiles, files) {
  const [name] = await files.list(DOWNLOAD_DIRECTORY);
  if (listedFiles.some((file) => isDownloadOf(name, file))) {
    await files.remove(name);
  }
}

async function assertFreeSpace(files, requiredBytes) {
  const freeBytes = await files.getFreeBytes();
  if (freeBytes < requiredBytes) {
    throw new GlassesError('phone_storage_full', `freeBytes ${freeBytes} is below requiredBytes ${requiredBytes}`);
  }
}
