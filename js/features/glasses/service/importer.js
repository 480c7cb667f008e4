import pLimit from 'p-limit';
import {throwIfAborted} from '../../../base/platform/abort';
import {MAX_DURATION_SEC} from '../../../base/limits';
import {retryOperation} from '../async';
import {getDurationErrorCode} from '../durationLimits';
import {GlassesError} from '../GlassesError';
import {glassesActions, isRecordingOwnedBy, selectRecordings} from '../glassesSlice';
import {downloadFile} from './downloads';
import {fetchEndReason} from './endReasons';

// A capture is listed only after the glasses have checked the integrity of the whole file.
const LOOKUP_ATTEMPT_COUNT = 30;
const LOOKUP_INTERVAL_MS = 2_000;
const PERMANENT_ERROR_CODES = ['too_short', 'too_long', 'file_missing'];

/** Turns videos on the glasses into drafts of the upload queue. An import never deletes its source. */
export function createImporter({hotspot, files, uploadQueue, store}) {
  // An aborted import must finish its last write before the next import reads the offset.
  const serializeDownload = pLimit(1);

  async function fetchDurationSec(file, signal) {
    const [detailedFile] = await hotspot.runOnHotspot((fileClient) => fileClient.addDetails([file], signal));
    return detailedFile.durationSec;
  }

  async function createDraft(file, {target, markerSecs, endReason, onProgress, signal}) {
    const durationSec = file.hasDetails ? file.durationSec : await fetchDurationSec(file, signal);
    const durationErrorCode = getDurationErrorCode({durationSec});
    if (durationErrorCode) {
      throw new GlassesError(durationErrorCode, `durationSec ${durationSec} is outside the limits`);
    }
    const handleProgress = (receivedBytes) => onProgress({receivedBytes, totalBytes: file.sizeBytes});
    const sourceName = await serializeDownload(() =>
      hotspot.runOnHotspot((fileClient) => downloadFile(file, {fileClient, files, signal, onProgress: handleProgress})),
    );
    // A marker set during a disconnection can be later than the end of the video.
    const validMarkerSecs = markerSecs.filter((markerSec) => markerSec < (durationSec ?? MAX_DURATION_SEC));
    return uploadQueue.importDraft({target, sourceName, durationSec, markerSecs: validMarkerSecs, endReason});
  }

  /**
   * Downloads `file` and resolves with the id of its draft. `onProgress` receives `{receivedBytes, totalBytes}`.
   * If the file is a recording that `userId` made for `target`, the draft gets its markers.
   */
  async function importFile(file, {target, userId, onProgress, signal}) {
    const recording = selectRecordings(store.getState()).find(
      (known) => known.recordingId === file.recordingId && isRecordingOwnedBy(known, {target, userId}),
    );
    const draftId = await createDraft(file, {target, markerSecs: recording?.markerSecs ?? [], onProgress, signal});
    if (recording) {
      store.dispatch(glassesActions.recordingRemoved(recording.localId));
    }
    return draftId;
  }

  /** Imports a stopped `recording` of the store, like `importFile`. It stays in the store while a retry can succeed. */
  async function importRecording(recording, {onProgress, signal}) {
    const {localId, target, markerSecs} = recording;
    try {
      const draftId = await hotspot.runOnHotspot(async (fileClient) => {
        const file = await waitForCapture(fileClient, recording, signal);
        const endReason = await fetchEndReason(recording, fileClient);
        return createDraft(file, {target, markerSecs, endReason, onProgress, signal});
      });
      store.dispatch(glassesActions.recordingRemoved(localId));
      return draftId;
    } catch (error) {
      if (PERMANENT_ERROR_CODES.includes(error.code)) {
        store.dispatch(glassesActions.recordingRemoved(localId));
      }
      throw error;
    }
  }

  return {importFile, importRecording};
}

function waitForCapture(fileClient, recording, signal) {
  async function findCapture() {
    throwIfAborted(signal);
    // The listing is newest first, so the last match is the first capture that ended after the start.
    const capture = (await fileClient.listFiles()).findLast((file) => isCaptureOf(file, recording));
    if (!capture) {
      throw new GlassesError('recording_missing', `no capture has recordingId ${recording.recordingId}`);
    }
    return capture;
  }

  return retryOperation(findCapture, {
    attemptCount: LOOKUP_ATTEMPT_COUNT,
    intervalMs: LOOKUP_INTERVAL_MS,
    isRetryable: (error) => error.code === 'recording_missing',
  });
}

function isCaptureOf(file, {recordingId, startedAtMs}) {
  return file.isVideo && (recordingId ? file.recordingId === recordingId : file.capturedAtMs >= startedAtMs);
}
