import {createSlice} from '@reduxjs/toolkit';

/**
 * @typedef {object} Recording A recording on the glasses that this phone has not imported yet.
 * @property {?string} recordingId Null if the recording started while the phone was not connected.
 * @property {object} target
 * @property {?string} userId
 * @property {'starting' | 'recording' | 'stopping' | 'stopped' | 'failed'} status
 * @property {number} startedAtMs
 * @property {number[]} markerSecs
 * @property {boolean} wasInterrupted The link closed, or the app ended, while the glasses were recording.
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
  /** @type {?Recording} */
  recording: null,
  /** Persisted, so that the next launch leaves a hotspot that the app could not leave before it ended. */
  joinedSsid: null,
};

export function isInProgress(recording) {
  return ['starting', 'recording', 'stopping'].includes(recording?.status);
}

function interruptRecording(state) {
  if (isInProgress(state.recording)) {
    // Whether a pending start or stop took effect is unknown until the glasses are asked.
    Object.assign(state.recording, {status: 'recording', wasInterrupted: true});
  }
}

const slice = createSlice({
  name: 'glasses',
  initialState,
  reducers: {
    stateRestored(state, {payload}) {
      Object.assign(state, payload, {recording: payload.recording && {...payload.recording}});
      interruptRecording(state);
    },
    bluetoothStateChanged(state, {payload}) {
      state.bluetoothState = payload;
    },
    devicePaired(state, {payload: {id, name, isSecure}}) {
      state.device = {id, name, isSecure};
    },
    deviceForgotten(state) {
      Object.assign(state, {device: null, connectionStatus: 'disconnected', deviceStatus: {}, recording: null});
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
      state.recording = {markerSecs: [], wasInterrupted: false, ...payload};
    },
    recordingUpdated(state, {payload}) {
      if (state.recording) {
        Object.assign(state.recording, payload);
      }
    },
    recordingCleared(state) {
      state.recording = null;
    },
    joinedSsidChanged(state, {payload}) {
      state.joinedSsid = payload;
    },
  },
});

export const glassesReducer = slice.reducer;
export const glassesActions = slice.actions;
export const selectGlasses = (state) => state.glasses;

/** An SOP recording belongs to its account, and an attempt to its invite. */
export function isRecordingOwnedBy(recording, {target, userId}) {
  if (recording?.target.kind !== target.kind) {
    return false;
  }
  return target.kind === 'attempt' ? recording.target.inviteToken === target.inviteToken : recording.userId === userId;
}
