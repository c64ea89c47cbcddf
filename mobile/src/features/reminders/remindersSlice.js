import { addDays, utcDay } from '@firstfans/contract';
import { createSelector, createSlice, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { selectFollows } from '../teams/followsSlice';

// A game rained off in April can be made up in September, and its promos move with it.
const REQUEST_KEPT_DAYS = 200;

const without = (requests, id) => requests.filter(({ promotionId }) => promotionId !== id);

/** The global toggle and each "Remind me". A team's bell is kept with its follow. */
const remindersSlice = createSlice({
  name: 'reminders',
  initialState: { isOn: true, requests: [] },
  reducers: {
    remindersSwitched: (state, { payload: isOn }) => {
      state.isOn = isOn;
    },
    reminderRequested: (state, { payload: { promotionId, teamId, date, now } }) => {
      const oldestKept = addDays(utcDay(now), -REQUEST_KEPT_DAYS);
      state.requests = without(state.requests, promotionId).filter((old) => old.date >= oldestKept);
      state.requests.push({ promotionId, teamId, date });
    },
    reminderWithdrawn: (state, { payload: { promotionId } }) => {
      state.requests = without(state.requests, promotionId);
    },
  },
});

export const { remindersSwitched, reminderRequested, reminderWithdrawn } = remindersSlice.actions;

const selectBells = createSelector(
  selectFollows,
  (follows) => follows.filter(({ bellOn }) => bellOn),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** All that the fan has said about reminders: `{ isOn, requests, bells }`. A star leaves it alone. */
export const selectChoices = createSelector(
  (state) => state.reminders,
  selectBells,
  (reminders, bells) => ({ ...reminders, bells }),
);

export default remindersSlice.reducer;
