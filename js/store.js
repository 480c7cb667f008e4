import {configureStore} from '@reduxjs/toolkit';
import {connectionReducer} from './base/api/connectionSlice';
import {sessionReducer} from './base/api/sessionSlice';
import {signOutsReducer} from './features/auth/signOuts';
import {glassesReducer} from './features/glasses/glassesSlice';
import {preferencesReducer} from './features/settings/preferencesSlice';
import {sopDraftsReducer} from './features/sops/editor/draftsSlice';
import {uploadsReducer} from './features/uploads/uploadsSlice';

export function createStore() {
  return configureStore({
    reducer: {
      connection: connectionReducer,
      preferences: preferencesReducer,
      session: sessionReducer,
      signOuts: signOutsReducer,
      sopDrafts: sopDraftsReducer,
      uploads: uploadsReducer,
      glasses: glassesReducer,
    },
  });
}
