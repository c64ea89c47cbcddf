import discover from '../features/discover/discoverSlice';
import gameDay from '../features/gameday/gameDaySlice';
import profile from '../features/onboarding/profileSlice';
import permission from '../features/reminders/permissionSlice';
import reminderLog from '../features/reminders/reminderLogSlice';
import reminders from '../features/reminders/remindersSlice';
import follows from '../features/teams/followsSlice';
import recovery from './recoverySlice';
import saving from './savingSlice';

export const SAVED_REDUCERS = { profile, follows, reminders, reminderLog, gameDay, recovery };

export const UNSAVED_REDUCERS = { discover, permission, saving };
