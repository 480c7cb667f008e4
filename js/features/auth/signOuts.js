import {createSlice} from '@reduxjs/toolkit';
import {revokeSession} from '../../base/api/account';
import {selectIsReachable} from '../../base/api/connectionSlice';
import {observeStore} from '../../base/observeStore';

/** The tokens of the sessions that were ended on this phone and that the server has not yet revoked. */
const signOutsSlice = createSlice({
  name: 'signOuts',
  initialState: [],
  reducers: {
    restoreSignOuts: (tokens, {payload}) => payload ?? tokens,
    queueSignOut: (tokens, {payload}) => [...tokens, payload],
    completeSignOut: (tokens, {payload}) => tokens.filter((token) => token !== payload),
  },
  selectors: {selectSignOuts: (tokens) => tokens},
});

export const signOutsReducer = signOutsSlice.reducer;
export const {restoreSignOuts, queueSignOut} = signOutsSlice.actions;
export const {selectSignOuts} = signOutsSlice.selectors;

/**
 * Revokes the queued tokens now, and again when the queue changes, the server becomes reachable or the app returns to
 * the foreground.
 * @returns {() => void} Stops sending.
 */
export function sendSignOuts({api, store, platform}) {
  async function revokeToken(token) {
    const error = await revokeSession(api, token).catch((caughtError) => caughtError);
    if (!error || error.status === 401) {
      store.dispatch(signOutsSlice.actions.completeSignOut(token));
    }
  }

  const revokeTokens = () => selectSignOuts(store.getState()).forEach(revokeToken);
  const unsubscribers = [
    observeStore(store, selectSignOuts, revokeTokens),
    observeStore(store, selectIsReachable, (isReachable) => isReachable && revokeTokens()),
    platform.appState.subscribe((isForeground) => isForeground && revokeTokens()),
  ];
  revokeTokens();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
