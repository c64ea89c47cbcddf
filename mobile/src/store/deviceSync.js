import { createReminderSync } from '../features/reminders/reminderSync';
import { createWidgetSync } from '../features/widgets/widgetSync';
import { oneAtATime } from '../utils/oneAtATime';
import { watchSlices } from './watchSlices';

/** Each step makes one part of the device match its planner, and names the slices it reads. */
const STEPS = [
  { create: createReminderSync, slices: ['follows', 'reminders', 'permission', 'saving'] },
  { create: createWidgetSync, slices: ['follows'] },
];

/** Runs the steps now and whenever their inputs change. Returns a function that runs them all. */
export const keepDeviceInStep = (runtime) => {
  const { services, cache, store } = runtime;

  const runs = STEPS.map(({ create, slices }) => {
    const step = oneAtATime(create(runtime));
    // A step that fails is tried again at the next change or foreground.
    const run = () => step().catch((error) => console.warn(error));
    watchSlices(store, slices, run);
    return run;
  });

  const syncDevice = () => Promise.all(runs.map((run) => run()));
  cache.subscribe(syncDevice);
  services.clock.subscribe(syncDevice);
  syncDevice();
  return syncDevice;
};
