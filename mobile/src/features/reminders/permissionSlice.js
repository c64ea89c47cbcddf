import { createSlice } from '@reduxjs/toolkit';

/** What the device last said about notifications. Unknown until it has been asked. */
const permissionSlice = createSlice({
  name: 'permission',
  initialState: { status: undefined },
  reducers: {
    permissionSeen: (state, { payload: status }) => {
      state.status = status;
    },
  },
});

export const { permissionSeen } = permissionSlice.actions;

export const selectPermission = (state) => state.permission.status;

export default permissionSlice.reducer;
