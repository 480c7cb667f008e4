import {createSlice} from '@reduxjs/toolkit';

/**
 * `workspaceId` is the selected workspace, or null for the user's own, whose id is the user's id.
 * `workspaces` are the user's as last listed, and empty until the first listing.
 * `isResettingPassword` lasts from a sign-in with a password reset mail until the new password is saved.
 * `isSetupPending` is true while a new account is asked for its name and password.
 */
const INITIAL_STATE = {
  token: null,
  user: null,
  workspaceId: null,
  workspaces: [],
  isExpired: false,
  isResettingPassword: false,
  isSetupPending: false,
};

const getWorkspaceId = (state) => state.workspaceId ?? state.user?.id ?? null;

const sessionSlice = createSlice({
  name: 'session',
  initialState: INITIAL_STATE,
  reducers: {
    restoreSession: (state, {payload}) => ({...state, ...payload, isExpired: false}),
    startSession(state, {payload: {token, user, isPasswordReset = false}}) {
      const isSetupPending = isPasswordReset || !user.displayName;
      return {
        ...INITIAL_STATE,
        token,
        user,
        workspaceId: user.workspaceId ?? null,
        isResettingPassword: isPasswordReset,
        isSetupPending,
      };
    },
    endSession: () => INITIAL_STATE,
    /** The payload is the token that the server rejected. A late rejection of a previous token is ignored. */
    expireSession: (state, {payload}) => (payload === state.token ? {...INITIAL_STATE, isExpired: true} : state),
    setUser(state, {payload}) {
      if (payload.id === state.user?.id) {
        state.user = payload;
      }
    },
    setWorkspaceId(state, {payload}) {
      state.workspaceId = payload;
    },
    /** When the selected workspace is not among them, the first is selected, which is the user's default. */
    setWorkspaces(state, {payload}) {
      state.workspaces = payload;
      if (!payload.some(({id}) => id === getWorkspaceId(state))) {
        state.workspaceId = payload[0].id;
      }
    },
    completeSetup: (state) => ({...state, isResettingPassword: false, isSetupPending: false}),
  },
  selectors: {
    selectSession: (state) => state,
    selectToken: (state) => state.token,
    selectUser: (state) => state.user,
    selectUserId: (state) => state.user?.id ?? null,
    selectWorkspaceId: getWorkspaceId,
    selectWorkspace: (state) => state.workspaces.find(({id}) => id === getWorkspaceId(state)) ?? null,
    selectWorkspaces: (state) => state.workspaces,
    selectIsSetupPending: (state) => state.isSetupPending,
  },
});

export const sessionReducer = sessionSlice.reducer;
export const {
  restoreSession,
  startSession,
  endSession,
  expireSession,
  setUser,
  setWorkspaceId,
  setWorkspaces,
  completeSetup,
} = sessionSlice.actions;
export const {
  selectSession,
  selectToken,
  selectUser,
  selectUserId,
  selectWorkspaceId,
  selectWorkspace,
  selectWorkspaces,
  selectIsSetupPending,
} = sessionSlice.selectors;
