import {expireSession, selectToken} from './sessionSlice';
import {throwIfAborted} from '../platform/abort';
import {ApiError} from './ApiError';
import {setIsReachable} from './connectionSlice';
import {SESSION_REJECTED_STATUSES} from './createApiClient';

/** @typedef {import('./schema').Upload} RemoteUpload */

// A proxy's error page is not JSON.
function parseBody(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** The requests of the upload queue. Each takes the local upload (js/features/uploads/uploadsSlice.js) and rejects with an ApiError. */
export function createUploadApi({api, store, files}) {
  const getToken = (upload) => upload.uploadToken ?? selectToken(store.getState());
  const getHeaders = (upload) => ({Authorization: `Bearer ${getToken(upload)}`});

  return {
    /** Creates the SOP or attempt. For an attempt, the result has its `uploadToken`. */
    async createParent({id, kind, ownerId, title, description, inviteToken, revision, markerSecs}, signal) {
      if (kind === 'sop') {
        return (await api.post('/sops', {id, title, description, markerSecs}, {signal})).data;
      }
      // An attempt recorded while signed out must not join the account of whoever signs in next.
      const headers = ownerId === null ? {Authorization: false} : {};
      return (await api.post('/attempts', {id, inviteToken, revision, markerSecs}, {headers, signal})).data;
    },

    async deleteSop(id, signal) {
      await api.delete(`/sops/${id}`, {signal});
    },

    /** @returns {Promise<RemoteUpload>} The existing upload when it has been created before. */
    async createUpload(upload, signal) {
      const {id: parentId, kind, file} = upload;
      const body = {id: file.uploadId, kind, parentId, sizeBytes: file.sizeBytes};
      return (await api.post('/uploads', body, {headers: getHeaders(upload), signal})).data;
    },

    /** @returns {Promise<RemoteUpload>} */
    async fetchUpload(upload, signal) {
      return (await api.get(`/uploads/${upload.file.uploadId}`, {headers: getHeaders(upload), signal})).data;
    },

    /**
     * Native code sends the bytes, so this request bypasses axios and repeats what its interceptors do.
     * @returns {Promise<RemoteUpload>}
     */
    async sendChunk(upload, {start, end, onProgress, signal}) {
      const token = getToken(upload);
      const url = api.getUri({url: `/uploads/${upload.file.uploadId}`});
      const headers = {...getHeaders(upload), 'Content-Type': 'application/octet-stream', 'Upload-Offset': start};
      const response = await files
        .uploadRange({name: upload.file.name, start, end, url, headers, onProgress, signal})
        .catch(() => null);
      throwIfAborted(signal);

      store.dispatch(setIsReachable(response !== null));
      if (SESSION_REJECTED_STATUSES.includes(response?.status)) {
        store.dispatch(expireSession(token));
      }
      const body = parseBody(response?.body);
      if (response?.status !== 200 || !body) {
        throw new ApiError({status: response?.status, body});
      }
      return body;
    },
  };
}
