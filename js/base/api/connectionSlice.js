import {createSlice} from '@reduxjs/toolkit';
import {useSelector} from 'react-redux';

const connectionSlice = createSlice({
  name: 'connection',
  initialState: {isReachable: true},
  reducers: {
    setIsReachable(state, {payload}) {
      state.isReachable = payload;
    },
  },
  selectors: {selectIsReachable: (state) => state.isReachable},
});

export const connectionReducer = connectionSlice.reducer;
export const {setIsReachable} = connectionSlice.actions;
export const {selectIsReachable} = connectionSlice.selectors;

/** True while the last request to the server received no response. */
export function useIsOffline() {
  return !useSelector(selectIsReachable);
}
