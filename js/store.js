import {configureStore} from '@reduxjs/toolkit';
import {connectionReducer} from './api/connectionSlice';
import {sessionReducer} from './auth/sessionSlice';
import {glassesReducer} from './glasses/glassesSlice';
import {preferencesReducer} from './settings/preferencesSlice';
import {sopDraftsReducer} from './sops/editor/draftsSlice';
import {uploadsReducer} from './uploads/uploadsSlice';

export function createStore() {
  return configureStore({
    reducer: {
      connection: connectionReducer,
      preferences: preferencesReducer,
      session: sessionReducer,
      sopDrafts: sopDraftsReducer,
      uploads: uploadsReducer,
      glasses: glassesReducer,
    },
  });
}

/** Calls `listener(value, previousValue)` whenever the selected value changes. Returns the unsubscribe function. */
export function observeStore(store, selectValue, listener) {
  let value = selectValue(store.getState());
  return store.subscribe(() => {
    const previousValue = value;
    value = selectValue(store.getState());
    if (value !== previousValue) {
      listener(value, previousValue);
    }
  });
}
