import {RequestError, postJson, sendRequest} from './api.js';
import {getDraftVideo} from './draftStore.js';

const CHUNK_SIZE_BYTES = 1024 * 1024;
const POLL_INTERVAL_MS = 1500;
const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

/** Resolves after `durationMs`, or earlier when the connection returns or `signal` aborts. */
function waitForRetry(durationMs, signal) {
  const listeners = new AbortController();
  return new Promise((resolve) => {
    setTimeout(resolve, durationMs);
    window.addEventListener('online', resolve, {signal: listeners.signal});
    signal.addEventListener('abort', resolve, {signal: listeners.signal});
  }).finally(() => listeners.abort());
}

function isRetryable(error) {
  if (!(error instanceof RequestError)) {
    return false;
  }
  // A response with no code and no 4xx status comes from the network, a proxy or a captive portal.
  const isRefusal = error.status >= 400 && error.status < 500 && ![408, 429].includes(error.status);
  const isUploadExpired = error.status === 404 && error.method !== 'POST';
  return !isRefusal || isUploadExpired || error.code === 'offset_mismatch';
}

/** Both POST requests are idempotent, and the second returns the stored offset, so every retry starts here. */
async function transferDraft({draft, inviteToken, signal, onProgress, onChunkStored, onReceived}) {
  const {attemptId, uploadId, revision, markerSecs} = draft;
  const video = getDraftVideo(draft);
  const {uploadToken} = await postJson({
    path: '/attempts',
    body: {id: attemptId, inviteToken, revision, markerSecs},
    signal,
  });
  const headers = {Authorization: `Bearer ${uploadToken}`};
  const path = `/uploads/${uploadId}`;
  const uploadFields = {id: uploadId, kind: 'attempt', parentId: attemptId, sizeBytes: video.size};
  let upload = await postJson({path: '/uploads', headers, body: uploadFields, signal});

  while (upload.status === 'receiving') {
    const {offset} = upload;
    onProgress(offset / video.size);
    upload = await sendRequest({
      method: 'PUT',
      path,
      headers: {...headers, 'Content-Type': 'application/octet-stream', 'Upload-Offset': offset},
      // Reading the slice first separates an unreadable file from a network failure.
      body: await video.slice(offset, offset + CHUNK_SIZE_BYTES).arrayBuffer(),
      signal,
      onProgress: (sentBytes) => onProgress((offset + sentBytes) / video.size),
    });
    onChunkStored();
  }

  onReceived();
  while (upload.status === 'received') {
    await waitForRetry(POLL_INTERVAL_MS, signal);
    upload = await sendRequest({method: 'GET', path, headers, signal});
  }
  return upload;
}

/**
 * Uploads `draft`, retrying with exponential backoff. Resolves to the upload once it is `stored` or `rejected`.
 * Rejects when the server refuses a request, the video cannot be read, or `signal` aborts.
 */
export async function uploadDraft({draft, inviteToken, signal, onProgress, onWaiting, onReceived}) {
  let backoffMs = INITIAL_BACKOFF_MS;
  const onChunkStored = () => {
    backoffMs = INITIAL_BACKOFF_MS;
  };

  while (true) {
    try {
      return await transferDraft({draft, inviteToken, signal, onProgress, onChunkStored, onReceived});
    } catch (error) {
      if (signal.aborted || !isRetryable(error)) {
        throw error;
      }
      onWaiting();
      await waitForRetry(Math.max(backoffMs, error.retryAfterSec * 1000), signal);
      backoffMs = Math.min(2 * backoffMs, MAX_BACKOFF_MS);
    }
  }
}
