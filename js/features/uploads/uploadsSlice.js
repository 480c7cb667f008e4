import {createSlice} from '@reduxjs/toolkit';

/**
 * A recording on this phone, from its first frame until the server has stored it.
 * @typedef {object} Upload
 * @property {string} id Also the id of the SOP or attempt that it becomes.
 * @property {'sop' | 'attempt'} kind
 * @property {'recording' | 'draft' | 'queued' | 'failed' | 'cancelled'} status A cancelled upload has no files; it
 *   remains until its SOP has been deleted from the server.
 * @property {string | null} ownerId Null for a signed-out trainee, whose upload belongs to its invite.
 * @property {string} createdAt
 * @property {string} title
 * @property {string} [description]
 * @property {string} [inviteToken]
 * @property {number} [revision]
 * @property {number[]} markerSecs
 * @property {number | null} durationSec Null when the phone cannot read the video.
 * @property {'stopped' | 'limit' | 'interrupted'} [endReason]
 * @property {boolean} [hasThumbnail]
 * @property {{name: string, sizeBytes: number, uploadId: string} | null} [file] The file chosen for sending.
 * @property {number} [unfinishedCompressionCount] Compressions in a row during which the process ended.
 * @property {boolean} [prefersOriginal] The server rejected the compressed file.
 * @property {boolean} [isCreated] The SOP or attempt exists on the server.
 * @property {string} [uploadToken] The bearer token of an attempt's upload.
 * @property {boolean} [isReceived] The server has every byte of `file`.
 * @property {string} [errorCode]
 *
 * @typedef {object} UploadProgress Not persisted.
 * @property {'compressing' | 'sending' | 'verifying' | 'offline' | 'retrying'} phase
 * @property {number} fraction
 */

const slice = createSlice({
  name: 'uploads',
  initialState: {byId: {}, progressById: {}, recoveredDraftIds: []},
  reducers: {
    loadUploads(state, {payload: uploads}) {
      uploads.forEach((upload) => (state.byId[upload.id] = upload));
    },
    addUpload(state, {payload: upload}) {
      state.byId[upload.id] = upload;
    },
    updateUpload(state, {payload: {id, changes}}) {
      if (state.byId[id]) {
        Object.assign(state.byId[id], changes);
      }
      if (changes.status) {
        delete state.progressById[id];
      }
    },
    removeUpload(state, {payload: id}) {
      delete state.byId[id];
      delete state.progressById[id];
    },
    setProgress(state, {payload: {id, ...progress}}) {
      if (state.byId[id]) {
        state.progressById[id] = {fraction: 0, ...state.progressById[id], ...progress};
      }
    },
    setRecoveredDraftIds(state, {payload}) {
      state.recoveredDraftIds = payload;
    },
  },
});

export const uploadsReducer = slice.reducer;
export const uploadActions = slice.actions;

/** Whether `upload` may be shown and sent while `userId`, or nobody (null), is signed in. */
export const isAvailableTo = (upload, userId) => upload.ownerId === null || upload.ownerId === userId;
