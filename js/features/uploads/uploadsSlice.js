import {createSlice} from '@reduxjs/toolkit';
import {applyEvent} from './uploadMachine';

/**
 * @typedef {object} UploadProgress The progress within an upload's current status. Not persisted.
 * @property {number} [fraction]
 * @property {string | null} [errorCode] Why the last try failed, while the next one is awaited.
 */

const slice = createSlice({
  name: 'uploads',
  initialState: {byId: {}, progressById: {}, recoveredDraftIds: [], keptSopIds: []},
  reducers: {
    addUploads(state, {payload: uploads}) {
      uploads.forEach((upload) => (state.byId[upload.id] = upload));
    },
    applyUploadEvent(state, {payload: {id, event}}) {
      const upload = state.byId[id];
      if (upload) {
        state.byId[id] = applyEvent(upload, event);
        if (state.byId[id].status !== upload.status) {
          delete state.progressById[id];
        }
      }
    },
    removeUpload(state, {payload: id}) {
      delete state.byId[id];
      delete state.progressById[id];
    },
    setProgress(state, {payload: {id, ...progress}}) {
      if (state.byId[id]) {
        state.progressById[id] = {...state.progressById[id], errorCode: null, ...progress};
      }
    },
    /** Records an SOP that the server kept after a Discard, until the user has been asked about it. */
    addKeptSopId(state, {payload: id}) {
      state.keptSopIds.push(id);
    },
    removeKeptSopId(state, {payload: id}) {
      state.keptSopIds = state.keptSopIds.filter((keptId) => keptId !== id);
    },
    setRecoveredDraftIds(state, {payload}) {
      state.recoveredDraftIds = payload;
    },
  },
});

export const uploadsReducer = slice.reducer;
export const uploadActions = slice.actions;
