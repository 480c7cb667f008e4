import {createSlice} from '@reduxjs/toolkit';

/**
 * @typedef {object} Recording A recording on the glasses that this phone has not imported yet.
 * @property {string} localId Identifies the recording in the store.
 * @property {?string} recordingId Identifies it on the glasses. Null if the phone did not observe its start.
 * @property {object} target
 * @property {?string} userId
 * @property {'starting' | 'recording' | 'stopping' | 'stopped' | 'failed'} status
 * @property {number} startedAtMs
 * @property {number[]} markerSecs
 * @property {boolean} wasInterrupted The link closed, or the app ended, while the glasses were recording.
 * @property {'stopped' | 'limit' | 'battery_low'} [endReason] Absent while the phone does not know why it ended.
 */

const initialState = {
  /** `unknown`, `permission_required`, `unauthorized`, `unsupported`, `off` or `on`. */
  bluetoothState: 'unknown',
  /** The paired glasses: `{id, name, isSecure}`. */
  device: null,
  /** `disconnected`, `connecting`, `connected` or `refused`. */
  connectionStatus: 'disconnected',
  /** What the connected glasses have reported: batteryPercent, isCharging, firmwareVersion, fileCount, usedBytes. */
  deviceStatus: {},
  /** @type {Recording[]} Oldest first. At most one is in progress. */
  recordings: [],
  /** Persisted, so that the next launch leaves a hotspot that the app could not leave before it ended. */
  joinedSsid: null,
};

export function isInProgress(recording) {
  return ['starting', 'recording', 'stopping'].includes(recording?.status);
}

function interruptRecording(state) {
  // Whether a pending start or stop took effect is unknown until the glasses are asked.
  state.recordings = state.recordings.map((recording) =>
    isInProgress(recording) ? {...recording, status: 'recording', wasInterrupted: true} : recording,
  );
}

const slice = createSlice({
  name: 'glasses',
  initialState,
  reducers: {
    stateRestored(state, {payload}) {
      Object.assign(state, payload);
      interruptRecording(state);
    },
    bluetoothStateChanged(state, {payload}) {
      state.bluetoothState = payload;
    },
    devicePaired(state, {payload: {id, name, isSecure}}) {
      state.device = {id, name, isSecure};
    },
    // Recordings are kept, because pairing again is the remedy for glasses that refuse the phone.
    deviceForgotten(state) {
      Object.assign(state, {device: null, connectionStatus: 'disconnected', deviceStatus: {}});
      interruptRecording(state);
    },
    connectionStatusChanged(state, {payload}) {
      if (state.connectionStatus === 'connected' && payload !== 'connected') {
        state.deviceStatus = {};
        interruptRecording(state);
      }
      state.connectionStatus = payload;
    },
    deviceStatusChanged(state, {payload}) {
      Object.assign(state.deviceStatus, payload);
    },
    recordingCreated(state, {payload}) {
      const isReplaced = (recording) => recording.status === 'failed' && isRecordingOwnedBy(recording, payload);
      state.recordings = state.recordings.filter((recording) => !isReplaced(recording));
      state.recordings.push({markerSecs: [], wasInterrupted: false, ...payload});
    },
    recordingUpdated(state, {payload: {localId, changes}}) {
      state.recordings = state.recordings.map((recording) =>
        recording.localId === localId ? {...recording, ...changes} : recording,
      );
    },
    recordingRemoved(state, {payload: localId}) {
      state.recordings = state.recordings.filter((recording) => recording.localId !== localId);
    },
    joinedSsidChanged(state, {payload}) {
      state.joinedSsid = payload;
    },
  },
});

export const glassesReducer = slice.reducer;
export const glassesActions = slice.actions;
export const selectGlasses = (state) => state.glasses;
export const selectRecordings = (state) => state.glasses.recordings;

/** An SOP recording belongs to its account, and an attempt to its assessment, whichever link opened that. */
export function isRecordingOwnedBy(recording, {target, userId}) {
  if (recording.target.kind !== target.kind) {
    return false;
  }
  if (target.kind === 'sop') {
    return recording.userId === userId;
  }
  const {assessmentId, inviteToken} = recording.target;
  return inviteToken === target.inviteToken || (assessmentId !== undefined && assessmentId === target.assessmentId);
}
