import { createSlice } from '@reduxjs/toolkit';

// Saved, because unreadable state may be found by a background task, with no fan there to tell.
const recoverySlice = createSlice({
  name: 'recovery',
  initialState: { wasSetAside: false },
  reducers: {
    setAsideChanged: (state, { payload: wasSetAside }) => {
      state.wasSetAside = wasSetAside;
    },
  },
});

export const { setAsideChanged } = recoverySlice.actions;

export const selectWasSetAside = (state) => state.recovery.wasSetAside;

export default recoverySlice.reducer;
