import {createSlice} from '@reduxjs/toolkit';

const preferencesSlice = createSlice({
  name: 'preferences',
  // A null language follows the device.
  initialState: {language: null},
  reducers: {
    restorePreferences: (state, {payload}) => ({...state, ...payload}),
    setLanguage(state, {payload}) {
      state.language = payload;
    },
  },
  selectors: {selectPreferences: (state) => state, selectLanguage: (state) => state.language},
});

export const preferencesReducer = preferencesSlice.reducer;
export const {restorePreferences, setLanguage} = preferencesSlice.actions;
export const {selectPreferences, selectLanguage} = preferencesSlice.selectors;
