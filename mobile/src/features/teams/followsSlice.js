import { SECOND, toIso } from '@firstfans/contract';
import { createSelector, createSlice, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

const UNDO_WINDOW = 5 * SECOND;

/** Milliseconds left to undo a removal. A clock set back ends the window instead of stretching it. */
export const undoTimeLeft = ({ removedAt }, now) => {
  const elapsed = now - Date.parse(removedAt);
  return elapsed < 0 ? 0 : Math.max(UNDO_WINDOW - elapsed, 0);
};

const findFollow = (state, teamId) => state.teams.find((follow) => follow.teamId === teamId);

const forget = (state, teamId) => {
  state.teams = state.teams.filter((follow) => follow.teamId !== teamId);
};

const followsSlice = createSlice({
  name: 'follows',
  initialState: { teams: [] },
  reducers: {
    /** Also undoes a removal, keeping the team's reminder settings, while its window is open. */
    teamFollowed: (state, { payload: { teamId, now } }) => {
      const follow = findFollow(state, teamId);
      if (follow && (!follow.removedAt || undoTimeLeft(follow, now) > 0)) {
        delete follow.removedAt;
      } else {
        forget(state, teamId);
        const bell = { bellOn: false, highlightedOnly: false, muted: false };
        state.teams.push({ teamId, followedAt: toIso(now), ...bell });
      }
    },
    teamRemoved: (state, { payload: { teamId, now } }) => {
      const follow = findFollow(state, teamId);
      if (follow) follow.removedAt ??= toIso(now);
    },
    removalFinished: (state, { payload: { teamId } }) => {
      if (findFollow(state, teamId)?.removedAt) forget(state, teamId);
    },
    /** Takes any of `bellOn`, `highlightedOnly` and `muted`. */
    teamBellChanged: (state, { payload: { teamId, ...settings } }) => {
      const follow = findFollow(state, teamId);
      if (follow) Object.assign(follow, settings);
    },
  },
});

export const { teamFollowed, teamRemoved, removalFinished, teamBellChanged } = followsSlice.actions;

const selectAll = (state) => state.follows.teams;

export const selectFollows = createSelector(selectAll, (all) =>
  all.filter((follow) => !follow.removedAt),
);

export const selectRemovedFollows = createSelector(selectAll, (all) =>
  all.filter((follow) => follow.removedAt),
);

export const selectFollowedTeamIds = createSelector(
  selectFollows,
  (follows) => follows.map(({ teamId }) => teamId),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export const selectFollow = (state, teamId) =>
  selectFollows(state).find((follow) => follow.teamId === teamId);

export default followsSlice.reducer;
