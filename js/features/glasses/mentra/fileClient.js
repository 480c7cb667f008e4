import {throwIfAborted} from '../../../base/platform/abort';
import {retryOperation} from '../async';
import {GlassesError} from '../GlassesError';

const HTTP_PORT = 8089;
const HEALTH_TIMEOUT_MS = 2_000;
// The first requests fail while iOS shows its Local Network prompt.
const HEALTH_ATTEMPT_COUNT = 15;
const HEALTH_INTERVAL_MS = 1_000;
const REQUEST_TIMEOUT_MS = 60_000;
// The glasses read each file's duration, and generate its missing thumbnail, before they answer.
const DETAIL_TIMEOUT_PER_FILE_MS = 1_000;
const MANIFEST_PAGE_SIZE = 200;
const DOWNLOAD_IDLE_TIMEOUT_MS = 20_000;
// A broken transfer loses the segment in flight, so segments are smaller than the 16 MiB that the glasses recommend.
const MAX_SEGMENT_BYTES = 4 * 1024 * 1024;
const BUTTON_RECORDING_PREFIX = 'local_video_';
const ERROR_CODES_BY_DOWNLOAD_STATUS = {403: 'camera_busy', 404: 'file_missing', 409: 'file_missing'};

/**
 * Waits for the glasses' HTTP server and returns a client for it. Requests use `wifi`, not the backend's HTTP client,
 * so they carry no token and their status cannot end the user's session.
 */
export async function openFileClient({wifi, address}) {
  const baseUrl = `http://${address}:${HTTP_PORT}`;

  async function sendRequest(path, {method = 'GET', body, timeoutMs = REQUEST_TIMEOUT_MS, signal} = {}) {
    const response = await wifi.request({method, url: baseUrl + path, body, timeoutMs, signal}).catch((error) => {
      throwIfAborted(signal);
      throw new GlassesError('hotspot_unreachable', `${method} ${path} failed: ${error.message}`, {cause: error});
    });
    if (response.status !== 200) {
      // Firmware 2.x has no /api/v3 routes, and firmware after 3.5 may have retired them.
      const code = response.status === 404 ? 'firmware_unsupported' : 'no_response';
      throw new GlassesError(code, `${method} ${path} returned status ${response.status}`);
    }
    return response.body.data;
  }

  const checkHealth = () => sendRequest('/api/health', {timeoutMs: HEALTH_TIMEOUT_MS});

  /** Resolves with every file, newest first, without details. */
  async function listFiles() {
    const listedFiles = [];
    let cursorParameter = '';
    do {
      const page = await sendRequest(`/api/v3/manifest?limit=${MANIFEST_PAGE_SIZE}${cursorParameter}`);
      listedFiles.push(...page.captures.map(parseCapture));
      cursorParameter = page.has_more ? `&cursor=${encodeURIComponent(page.next_cursor)}` : '';
    } while (cursorParameter);
    return listedFiles;
  }

  /**
   * Resolves with `listedFiles`, each with its preview and duration. Only /api/sync returns durations. It has no
   * paging, so the reply covers every file from the oldest of `listedFiles` on.
   */
  async function addDetails(listedFiles, signal) {
    if (listedFiles.length === 0) {
      return [];
    }
    const sinceMs = Math.min(...listedFiles.map((file) => file.capturedAtMs)) - 1;
    const {captures} = await sendRequest(
      `/api/sync?client_id=stepwright&last_sync_time=${sinceMs}&include_thumbnails=true`,
      {timeoutMs: REQUEST_TIMEOUT_MS + listedFiles.length * DETAIL_TIMEOUT_PER_FILE_MS, signal},
    );
    const detailsById = new Map(captures.map((capture) => [capture.capture_id, parseDetails(capture)]));
    return listedFiles.map((file) => ({...file, ...detailsById.get(file.fileId), hasDetails: true}));
  }

  async function fetchStorage() {
    const status = await sendRequest('/api/status');
    return {freeBytes: status.available_space, totalBytes: status.total_space};
  }

  async function fetchEtag(file) {
    const {captures} = await sendRequest(`/api/v3/manifest?capture_id=${encodeURIComponent(file.fileId)}`);
    const entry = captures.flatMap((capture) => capture.files).find(({name}) => name === file.name);
    if (!entry) {
      throw new GlassesError('file_missing', `the manifest does not list fileId ${file.fileId}`);
    }
    return entry.etag;
  }

  /** Appends the segment at `offset` to the local file `name`. If `etag` is stale, the whole file replaces it. */
  async function downloadSegment(file, {offset, etag, name, onProgress, signal}) {
    const range = `bytes=${offset}-${Math.min(offset + segmentBytes, file.sizeBytes) - 1}`;
    const {status} = await wifi
      .download({
        url: `${baseUrl}/api/download?file=${encodeURIComponent(file.name)}`,
        headers: {Range: range, 'If-Range': etag},
        name,
        append: true,
        timeoutMs: DOWNLOAD_IDLE_TIMEOUT_MS,
        onProgress,
        signal,
      })
      .catch((error) => {
        throwIfAborted(signal);
        throw new GlassesError('transfer_interrupted', `range ${range} failed: ${error.message}`, {cause: error});
      });
    if (status !== 200 && status !== 206) {
      const code = ERROR_CODES_BY_DOWNLOAD_STATUS[status] ?? 'no_response';
      throw new GlassesError(code, `range ${range} of fileId ${file.fileId} returned status ${status}`);
    }
  }

  async function deleteFiles(files) {
    const body = {files: files.map((file) => file.name)};
    const {results} = await sendRequest('/api/delete-files', {method: 'POST', body});
    const deletedNames = new Set(results.filter((result) => result.success).map((result) => result.file));
    return {
      deletedFiles: files.filter((file) => deletedNames.has(file.name)),
      failedFiles: files.filter((file) => !deletedNames.has(file.name)),
    };
  }

  await retryOperation(checkHealth, {
    attemptCount: HEALTH_ATTEMPT_COUNT,
    intervalMs: HEALTH_INTERVAL_MS,
    isRetryable: (error) => error.code === 'hotspot_unreachable',
  });
  const capabilities = await sendRequest('/api/v3/capabilities');
  const segmentBytes = Math.min(capabilities.recommended_segment_bytes ?? Infinity, MAX_SEGMENT_BYTES);

  return {checkHealth, listFiles, addDetails, fetchStorage, fetchEtag, downloadSegment, deleteFiles};
}

function parseCapture(capture) {
  const primaryFile = capture.files.find((file) => file.role === 'primary') ?? capture.files[0];
  return {
    fileId: capture.capture_id,
    name: primaryFile.name,
    isVideo: capture.type === 'video',
    sizeBytes: primaryFile.size,
    // The capture's own timestamp can be that of a later sidecar file, and /api/sync filters by each file's time.
    capturedAtMs: primaryFile.modified,
    recordingId: capture.request_id ?? capture.capture_id.replace(/^VID_/, BUTTON_RECORDING_PREFIX),
    hasDetails: false,
    durationSec: null,
    previewUri: null,
  };
}

function parseDetails({duration, thumbnail_data}) {
  return {
    durationSec: duration ? duration / 1000 : null,
    // The glasses insert line breaks in Base64, which a data URI does not allow.
    previewUri: thumbnail_data ? `data:image/jpeg;base64,${thumbnail_data.replace(/\s/g, '')}` : null,
  };
}
