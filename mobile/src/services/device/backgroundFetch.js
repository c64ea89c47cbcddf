import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { isAppVisible, onAppVisibility } from '../appActivity';

const SCHEDULE = {
  minimumFetchInterval: 3 * 60, // minutes
  enableHeadless: true,
  startOnBoot: true,
  stopOnTerminate: false,
};

const onceVisible = (action) => {
  const stop = onAppVisibility((isVisible) => {
    if (!isVisible) return;
    stop();
    action();
  });
};

/** Has the system run `refresh` now and then, whether or not the app has been left open. */
export const registerBackgroundFetch = (refresh) => {
  const finish = (taskId) => BackgroundFetch.finish(taskId);
  const run = (taskId) =>
    refresh()
      .catch((error) => console.warn(error))
      .then(() => finish(taskId));

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finish(taskId) : run(taskId),
  );
  // This rejects when the fan has turned background refresh off, which nothing depends on.
  const schedule = () => BackgroundFetch.configure(SCHEDULE, run, finish).catch(() => {});
  // Android also starts the app just to draw a widget, and scheduling then would restart the job.
  if (Platform.OS === 'android' && !isAppVisible()) onceVisible(schedule);
  else schedule();
};
