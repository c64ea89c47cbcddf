import discover from '../features/discover/discoverSlice';
import gameDay from '../features/gameday/gameDaySlice';
import profile from '../features/onboarding/profileSlice';
import follows from '../features/teams/followsSlice';
import saving from './savingSlice';

export const SAVED_REDUCERS = { profile, follows, gameDay };

export const UNSAVED_REDUCERS = { discover, saving };
