import { createSelector, createSlice, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

// Item actions carry `{ gameId, item }`, with the item as the checklist shows it.
const storedCopy = (state, { gameId: shownGameId, item }) => {
  const { id, gameId = shownGameId, text, done, isDefault, position } = item;
  const isSame = (other) => other.id === id && other.gameId === gameId;
  if (!state.items.some(isSame)) state.items.push({ id, gameId, text, done, isDefault, position });
  return state.items.find(isSame);
};

const gameDaySlice = createSlice({
  name: 'gameDay',
  initialState: { choice: null, items: [], keptItems: [], nextPosition: 0 },
  reducers: {
    gameChosen: (state, { payload: { gameId, teamId, date } }) => {
      state.choice = { gameId, teamId, date };
    },
    choiceCleared: (state) => {
      state.choice = null;
    },
    itemAdded: (state, { payload: { gameId, id, text } }) => {
      state.items.push({
        id,
        gameId,
        text,
        done: false,
        isDefault: false,
        position: state.nextPosition,
      });
      state.nextPosition += 1;
    },
    itemToggled: (state, { payload }) => {
      const item = storedCopy(state, payload);
      item.done = !item.done;
    },
    /** An item kept for every game is reworded in all of them. */
    itemEdited: (state, { payload }) => {
      const item = storedCopy(state, payload);
      const kept = state.keptItems.find(({ id }) => id === item.id);
      const copies = kept ? [kept, ...state.items.filter(({ id }) => id === item.id)] : [item];
      for (const copy of copies) copy.text = payload.text;
    },
    /** A default is marked rather than removed, or it would be suggested again. */
    itemDeleted: (state, { payload }) => {
      const item = storedCopy(state, payload);
      if (item.isDefault) item.isDeleted = true;
      else state.items.splice(state.items.indexOf(item), 1);
    },
    itemRestored: (state, { payload }) => {
      delete storedCopy(state, payload).isDeleted;
    },
    itemKept: (state, { payload }) => {
      const item = storedCopy(state, payload);
      const { id, text, position } = item;
      item.isDefault = true;
      if (!state.keptItems.some((kept) => kept.id === id))
        state.keptItems.push({ id, text, position });
    },
    /** The item stays on this game's list, and on any other where the fan has touched it. */
    itemReleased: (state, { payload }) => {
      const { id } = storedCopy(state, payload);
      state.keptItems = state.keptItems.filter((kept) => kept.id !== id);
    },
  },
});

export const {
  gameChosen,
  choiceCleared,
  itemAdded,
  itemToggled,
  itemEdited,
  itemDeleted,
  itemRestored,
  itemKept,
  itemReleased,
} = gameDaySlice.actions;

export const selectChecklists = (state) => state.gameDay;

export const selectChoice = (state) => state.gameDay.choice;

export const selectTouchedKeys = createSelector(
  (state) => state.gameDay.items,
  (items) => [...new Set(items.map(({ gameId }) => gameId))],
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export default gameDaySlice.reducer;
