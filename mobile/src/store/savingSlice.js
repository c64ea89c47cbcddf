import { createSlice } from '@reduxjs/toolkit';

const savingSlice = createSlice({
  name: 'saving',
  initialState: { hasFailed: false, wasSetAside: false },
  reducers: {
    saveEnded: (state, { payload: { hasFailed } }) => {
      state.hasFailed = hasFailed;
    },
    setAsideChanged: (state, { payload: wasSetAside }) => {
      state.wasSetAside = wasSetAside;
    },
  },
});

export const { saveEnded, setAsideChanged } = savingSlice.actions;

export const selectSaving = (state) => state.saving;

export default savingSlice.reducer;
