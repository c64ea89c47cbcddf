import { useMemo } from 'react';
import { useSelector, useStore } from 'react-redux';
import { v4 as uuid } from 'uuid';
import { useToast } from '../../components/ToastProvider';
import { useServices } from '../../services/ServicesContext';
import { checklistFor, problemAddingTo, problemKeeping, readItemText } from './checklistRules';
import {
  itemAdded,
  itemDeleted,
  itemEdited,
  itemKept,
  itemReleased,
  itemRestored,
  itemToggled,
  selectChecklists,
} from './gameDaySlice';
import { gameKey } from './gameRules';

export const useChecklistItems = (trip) => {
  const checklists = useSelector(selectChecklists);
  return useMemo(() => checklistFor(trip, checklists), [trip, checklists]);
};

/** What a fan can do to a trip's checklist. An action that refuses returns the problem. */
export const useChecklistActions = (trip) => {
  const { haptics } = useServices();
  const { dispatch, getState } = useStore();
  const showToast = useToast();
  const gameId = gameKey(trip.game);

  const currentItems = () => checklistFor(trip, selectChecklists(getState()));
  const offerUndo = (message, onPress) =>
    showToast({ message, action: { title: 'Undo', onPress } });

  const restore = (item) => {
    const problem = problemAddingTo(currentItems());
    if (problem) showToast({ message: problem });
    else dispatch(itemRestored({ gameId, item }));
  };

  const release = (item) => dispatch(itemReleased({ gameId, item }));

  return {
    add: (typed) => {
      const { text, problem = problemAddingTo(currentItems()) } = readItemText(typed);
      if (!problem) dispatch(itemAdded({ gameId, id: uuid(), text }));
      return problem;
    },
    edit: (item, typed) => {
      const { text, problem } = readItemText(typed);
      if (!problem && text !== item.text) dispatch(itemEdited({ gameId, item, text }));
      return problem;
    },
    toggle: (item) => {
      dispatch(itemToggled({ gameId, item }));
      if (currentItems().every(({ done }) => done)) haptics.success();
      else haptics.tick();
    },
    remove: (item) => {
      dispatch(itemDeleted({ gameId, item }));
      offerUndo(`Deleted “${item.text}”`, () => restore(item));
    },
    keep: (item) => {
      const problem = problemKeeping(selectChecklists(getState()).keptItems);
      if (problem) return problem;
      dispatch(itemKept({ gameId, item }));
      offerUndo('Kept for every game', () => release(item));
      return undefined;
    },
    release: (item) => void release(item),
  };
};
