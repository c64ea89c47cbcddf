import { createSlice } from '@reduxjs/toolkit';
import { replaceEqualDeep } from '@tanstack/react-query';

/** The saved copy of the log (see reminderLog.js). Only the reconcile step writes it. */
const reminderLogSlice = createSlice({
  name: 'reminderLog',
  initialState: { records: [] },
  reducers: {
    logWritten: (state, { payload: records }) => ({ records }),
  },
});

export const selectReminderLog = (state) => state.reminderLog.records;

/** A log that says nothing new causes no save. */
export const writeLog = (records) => (dispatch, getState) => {
  const before = selectReminderLog(getState());
  const after = replaceEqualDeep(before, records);
  if (after !== before) dispatch(reminderLogSlice.actions.logWritten(after));
};

export default reminderLogSlice.reducer;
