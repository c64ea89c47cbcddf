import { shallowEqual } from 'react-redux';
import { isAppVisible } from '../../services/appActivity';
import { permissionSeen } from './permissionSlice';
import { planReminders } from './planReminders';
import { createReconciler } from './reconciler';
import { selectChoices } from './remindersSlice';

/** The step that makes the device's notifications match the planner. */
export const createReminderSync = (runtime) => {
  const { services, cache, store } = runtime;
  const { clock, reminderScheduler } = services;
  const { readLog, reconcile } = createReconciler(runtime);
  let returns = 0;
  let matched;

  // While the fan was away the time, the zone or the permission may have changed.
  clock.subscribe(() => {
    returns += 1;
  });

  const planFromCache = async (fan) => {
    const { isOn, requests } = fan.choices;
    // With these read first, the planner has no cause to search the cache for a promo by its id.
    if (isOn)
      await cache.read((catalog) => requests.forEach(({ teamId }) => catalog.promosOf(teamId)));
    return cache.read((catalog) => planReminders(catalog, fan, clock.now()));
  };

  return async () => {
    const choices = selectChoices(store.getState());
    const inputs = [choices, store.getState().permission, cache.getState(), returns];
    if (isAppVisible() && shallowEqual(inputs, matched)) return;
    matched = undefined;

    const permission = await reminderScheduler.permissionStatus();
    store.dispatch(permissionSeen(permission));
    const deviceZone = clock.timezone();
    const fan = {
      choices: { ...choices, isOn: choices.isOn && permission === 'granted' },
      log: await readLog(deviceZone),
      deviceZone,
    };
    const planned = await planFromCache(fan);
    const reminders = planned ?? planReminders(undefined, fan, clock.now());
    const hasCatalog = planned !== undefined && !cache.getState().isDamaged;
    if (await reconcile(reminders, { hasCatalog })) matched = inputs;
  };
};
