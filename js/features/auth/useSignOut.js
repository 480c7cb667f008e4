import {revokeSession} from '../../base/api/account';
import {useServices} from '../../base/ServicesContext';
import {endSession, selectToken} from '../../base/api/sessionSlice';

/** Returns a function that signs out at once, also offline: a token that was not revoked expires unused. */
export function useSignOut() {
  const {api, store} = useServices();
  return function signOut() {
    const token = selectToken(store.getState());
    store.dispatch(endSession());
    revokeSession(api, token).catch(() => {});
  };
}
