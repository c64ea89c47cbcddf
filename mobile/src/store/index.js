import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { FLUSH, PERSIST, persistReducer, persistStore } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import { asciiJson } from '../api/storedParts';
import { oneAtATime } from '../utils/oneAtATime';
import { setAsideChanged } from './recoverySlice';
import { SAVED_REDUCERS, UNSAVED_REDUCERS } from './reducers';
import { readSavedState, SAVED_STATE, writeSavedText } from './savedState';
import { saveEnded } from './savingSlice';
import { watchSlices } from './watchSlices';

const SAVED_SLICES = Object.keys(SAVED_REDUCERS);
const reducer = combineReducers({ ...SAVED_REDUCERS, ...UNSAVED_REDUCERS });

/**
 * Resolves to `{ store, save }` once the fan's state is read. Every edit is saved at once; `save()`
 * tries again after a failure, and resolves to whether all that the store holds is on disk.
 */
export const openStore = async (services) => {
  const saved = await readSavedState(services, reducer(undefined, { type: 'defaults' }));
  let onDisk = saved.text;
  let latest = saved.text;

  const writeLatest = oneAtATime(async () => {
    const text = latest;
    try {
      if (text !== onDisk) await writeSavedText(services.fanStorage, text);
      onDisk = text;
    } catch {
      onDisk = undefined;
    }
    store.dispatch(saveEnded({ hasFailed: onDisk !== text }));
    return onDisk === text;
  });

  const persistence = {
    ...SAVED_STATE,
    whitelist: SAVED_SLICES,
    timeout: 0,
    stateReconciler: autoMergeLevel2,
    getStoredState: async () => saved.state,
    storage: {
      setItem: (key, text) => {
        latest = asciiJson(text);
        return writeLatest();
      },
    },
  };

  const store = configureStore({
    reducer: persistReducer(persistence, reducer),
    middleware: (defaults) => defaults({ serializableCheck: { ignoredActions: [PERSIST, FLUSH] } }),
  });
  let persistor;
  await new Promise((resolve) => {
    persistor = persistStore(store, null, resolve);
  });

  // redux-persist would write on a timer, and Android stops timers in the background.
  const save = () => {
    persistor.flush();
    return writeLatest();
  };
  watchSlices(store, SAVED_SLICES, save);
  if (saved.wasSetAside) store.dispatch(setAsideChanged(true));

  return { store, save };
};
