import pLimit from 'p-limit';
import {throwIfAborted} from '../../platform/abort';
import {ignoreError, retryOperation} from '../async';
import {getDurationErrorCode} from '../durationLimits';
import {GlassesError} from '../GlassesError';
import {glassesActions, selectGlasses} from '../glassesSlice';
import {downloadFile, getDownloadedBytes, removePartialDownload} from './downloads';

// A capture is listed only after the glasses have checked its integrity.
const LOOKUP_ATTEMPT_COUNT = 6;
const LOOKUP_INTERVAL_MS = 2_000;

/** Lists, imports and deletes the files on the glasses. An import never deletes its source. */
export function createFileManager({hotspot, connections, files, uploadQueue, store}) {
  // An aborted import must finish its last write before the next import reads the offset.
  const serializeImport = pLimit(1);
  const getRecording = () => selectGlasses(store.getState()).recording;

  /** Resolves with `{files, storage: {freeBytes, totalBytes}}`. Each file also has `downloadedBytes`. */
  function listFiles() {
    return hotspot.runOnHotspot(async (fileClient) => {
      const listedFiles = await fileClient.listFiles();
      const addDownloadedBytes = async (file) => ({...file, downloadedBytes: await getDownloadedBytes(file, files)});
      return {files: await Promise.all(listedFiles.map(addDownloadedBytes)), storage: await fileClient.fetchStorage()};
    });
  }

  /** Downloads `file` and resolves with the id of its draft. `onProgress` receives `{receivedBytes, totalBytes}`. */
  async function importFile(file, {target, onProgress, signal}) {
    const durationErrorCode = getDurationErrorCode(file);
    if (durationErrorCode) {
      throw new GlassesError(durationErrorCode, `durationSec ${file.durationSec} is outside the limits`);
    }
    const handleProgress = (receivedBytes) => onProgress({receivedBytes, totalBytes: file.sizeBytes});
    const sourceName = await serializeImport(() =>
      hotspot.runOnHotspot((fileClient) => downloadFile(file, {fileClient, files, signal, onProgress: handleProgress})),
    );
    const recording = getRecording();
    const isPendingRecording = recording?.recordingId === file.recordingId;
    const draftId = await uploadQueue.importDraft({
      target,
      sourceName,
      durationSec: file.durationSec ?? undefined,
      markerSecs: isPendingRecording ? recording.markerSecs : [],
    });
    if (isPendingRecording) {
      store.dispatch(glassesActions.recordingCleared());
    }
    return draftId;
  }

  async function findCapture(fileClient, recording, signal) {
    throwIfAborted(signal);
    // The listing is newest first, so the last match is the first capture that ended after the start.
    const capture = (await fileClient.listFiles()).findLast((file) => isCaptureOf(file, recording));
    if (!capture) {
      throw new GlassesError('recording_missing', `no capture has recordingId ${recording.recordingId}`);
    }
    return capture;
  }

  /** Imports the store's stopped `recording`, like `importFile`. */
  function importRecording({onProgress, signal}) {
    const recording = getRecording();
    return hotspot.runOnHotspot(async (fileClient) => {
      const capture = await retryOperation(() => findCapture(fileClient, recording, signal), {
        attemptCount: LOOKUP_ATTEMPT_COUNT,
        intervalMs: LOOKUP_INTERVAL_MS,
        isRetryable: (error) => error.code === 'recording_missing',
      });
      store.dispatch(glassesActions.recordingUpdated({recordingId: capture.recordingId}));
      return importFile(capture, {target: recording.target, onProgress, signal});
    });
  }

  async function refreshFileCount() {
    await connections.getConnection().requestFileCount();
  }

  /** Resolves with `{deletedFiles, failedFiles}`. */
  async function deleteFiles(selectedFiles) {
    const result = await hotspot.runOnHotspot((fileClient) => fileClient.deleteFiles(selectedFiles));
    await Promise.all(result.deletedFiles.map((file) => removePartialDownload(file, files)));
    if (result.deletedFiles.some((file) => file.recordingId === getRecording()?.recordingId)) {
      store.dispatch(glassesActions.recordingCleared());
    }
    // Without a BLE link, the next connection reads the count.
    refreshFileCount().catch(ignoreError);
    return result;
  }

  return {
    listFiles,
    importFile,
    importRecording,
    deleteFiles,
    getDownloadedBytes: (file) => getDownloadedBytes(file, files),
  };
}

function isCaptureOf(file, {recordingId, startedAtMs}) {
  return file.isVideo && (recordingId ? file.recordingId === recordingId : file.capturedAtMs >= startedAtMs);
}
