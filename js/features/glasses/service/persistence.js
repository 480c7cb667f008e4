import {glassesActions, selectGlasses} from '../glassesSlice';

const STORAGE_KEY = 'glasses';
const FORMAT_VERSION = 1;
const PERSISTED_FIELDS = ['device', 'recordings', 'joinedSsid'];

/** Rejects, and leaves the initial state, if the stored entry is unreadable or has another format. */
export async function restoreState({store, storage}) {
  const text = await storage.getItem(STORAGE_KEY);
  if (text === null) {
    return;
  }
  const {version, state} = JSON.parse(text);
  if (version !== FORMAT_VERSION) {
    throw new Error(`storage key ${STORAGE_KEY} has version ${version}, expected ${FORMAT_VERSION}`);
  }
  store.dispatch(glassesActions.stateRestored(state));
}

/** Saves the persisted fields after each change. Returns a function that stops saving. */
export function persistState({store, storage, onError}) {
  let savedState = selectGlasses(store.getState());
  return store.subscribe(() => {
    const currentState = selectGlasses(store.getState());
    if (PERSISTED_FIELDS.some((field) => currentState[field] !== savedState[field])) {
      savedState = currentState;
      const state = Object.fromEntries(PERSISTED_FIELDS.map((field) => [field, currentState[field]]));
      storage.setItem(STORAGE_KEY, JSON.stringify({version: FORMAT_VERSION, state})).catch(onError);
    }
  });
}
