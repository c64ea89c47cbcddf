import { createSlice } from '@reduxjs/toolkit';

const savingSlice = createSlice({
  name: 'saving',
  initialState: { hasFailed: false },
  reducers: {
    saveEnded: (state, { payload: { hasFailed } }) => {
      state.hasFailed = hasFailed;
    },
  },
});

export const { saveEnded } = savingSlice.actions;

export const selectHasSaveFailed = (state) => state.saving.hasFailed;

export default savingSlice.reducer;
