import { createSlice } from '@reduxjs/toolkit';

// Never saved. It is here, not in the screen, because the screen moves between panes on rotation.
const discoverSlice = createSlice({
  name: 'discover',
  initialState: { typed: '', sport: null, position: null },
  reducers: {
    discoverChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { discoverChanged } = discoverSlice.actions;

export const selectDiscover = (state) => state.discover;

export default discoverSlice.reducer;
