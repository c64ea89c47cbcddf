import { createSlice } from '@reduxjs/toolkit';

// The device profile. It is never sent anywhere.
const profileSlice = createSlice({
  name: 'profile',
  initialState: { isOnboarded: false },
  reducers: {
    deviceSeen: (state, { payload: { installId, timezone } }) => {
      state.installId ??= installId;
      state.timezone = timezone;
    },
    onboardingFinished: (state) => {
      state.isOnboarded = true;
    },
  },
});

export const { deviceSeen, onboardingFinished } = profileSlice.actions;

export const selectIsOnboarded = (state) => state.profile.isOnboarded;

export default profileSlice.reducer;
