import {endSession, selectToken} from '../../base/api/sessionSlice';
import {useServices} from '../../base/ServicesContext';
import {queueSignOut} from './signOuts';

/** Returns a function that signs out at once. The token is revoked as soon as the server can be reached. */
export function useSignOut() {
  const {store} = useServices();
  return function signOut() {
    const token = selectToken(store.getState());
    store.dispatch(endSession());
    store.dispatch(queueSignOut(token));
  };
}
