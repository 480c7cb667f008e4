import {throwIfAborted} from '../platform/abort';
import {withIdleTimeout} from '../platform/withIdleTimeout';
import {ApiError} from './ApiError';
import {setIsReachable} from './connectionSlice';
import {SESSION_REJECTED_STATUSES} from './createApiClient';
import {expireSession, selectToken} from './sessionSlice';

/** @typedef {import('./schema').Upload} RemoteUpload */

const IDLE_TIMEOUT_MS = 60_000;

// A proxy's error page is not JSON.
function parseBody(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

// An upload stays in its workspace, whichever is selected now.
const getWorkspaceHeaders = ({workspaceId}) => (workspaceId ? {'Workspace-Id': workspaceId} : {});

/** The requests of the upload queue. Each takes an Upload (js/features/uploads/uploadMachine.js) and rejects with an ApiError. */
export function createUploadApi({api, store, platform: {files, background}}) {
  const getToken = (upload) => upload.uploadToken ?? selectToken(store.getState());
  const getHeaders = (upload) => ({Authorization: `Bearer ${getToken(upload)}`, ...getWorkspaceHeaders(upload)});

  function putBytes(upload, {start, end, onProgress, signal}) {
    const url = api.getUri({url: `/uploads/${upload.file.uploadId}`, params: end ? {} : {skipStored: true}});
    const headers = {...getHeaders(upload), 'Content-Type': 'application/octet-stream', 'Upload-Offset': start};
    const request = {name: upload.file.name, start, url, headers};
    return withIdleTimeout({timeoutMs: IDLE_TIMEOUT_MS, onProgress, signal}, (options) =>
      end ? files.uploadRange({...request, ...options, end}) : background.uploadRemainder({...request, ...options}),
    );
  }

  return {
    /** Creates the SOP or attempt. For an attempt, the result has its `uploadToken`. */
    async createParent(upload) {
      const {id, kind, ownerId, title, description, outline, inviteToken, revision, markerSecs} = upload;
      if (kind === 'sop') {
        const body = {id, title, description, markerSecs, outline: outline || undefined};
        return (await api.post('/sops', body, {headers: getHeaders(upload)})).data;
      }
      // An attempt recorded while signed out must not join the account of whoever signs in next.
      const headers = ownerId === null ? {Authorization: false} : {};
      return (await api.post('/attempts', {id, inviteToken, revision, markerSecs}, {headers})).data;
    },

    /** Rejects with `video_exists` when the server already has the video. */
    async discardUpload(upload, signal) {
      const {id: parentId, kind} = upload;
      const options = {headers: getHeaders(upload), signal};
      if (!upload.replacedSopId) {
        await api.post('/uploads/discard', {kind, parentId}, options);
      } else if (upload.file) {
        await api.delete(`/uploads/${upload.file.uploadId}`, options);
      }
    },

    /** @returns {Promise<RemoteUpload>} The existing upload when it has been created before. */
    async createUpload(upload, signal) {
      const {id: parentId, kind, file, replacedSopId, markerSecs} = upload;
      const [url, fields] = replacedSopId
        ? [`/sops/${replacedSopId}/replacements`, {markerSecs}]
        : ['/uploads', {kind, parentId}];
      const body = {id: file.uploadId, sizeBytes: file.sizeBytes, ...fields};
      return (await api.post(url, body, {headers: getHeaders(upload), signal})).data;
    },

    /** @returns {Promise<RemoteUpload>} */
    async fetchUpload(upload, signal) {
      return (await api.get(`/uploads/${upload.file.uploadId}`, {headers: getHeaders(upload), signal})).data;
    },

    /**
     * Sends the bytes from `start` to `end`; with a null `end`, the system sends all the rest in the background.
     * Native code sends them, so this request bypasses axios and repeats what its interceptors do.
     * @returns {Promise<RemoteUpload>}
     */
    async sendBytes(upload, range) {
      const token = getToken(upload);
      const response = await putBytes(upload, range).catch(() => null);
      throwIfAborted(range.signal);

      const body = parseBody(response?.body);
      const isFromServer = response !== null && (response.status >= 300 || body !== null);
      store.dispatch(setIsReachable(isFromServer));
      if (SESSION_REJECTED_STATUSES.includes(response?.status)) {
        store.dispatch(expireSession(token));
      }
      if (!isFromServer || response.status !== 200) {
        throw new ApiError(isFromServer ? {status: response.status, body} : {});
      }
      return body;
    },
  };
}
