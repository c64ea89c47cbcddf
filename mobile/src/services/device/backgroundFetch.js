import BackgroundFetch from 'react-native-background-fetch';

const SCHEDULE = {
  minimumFetchInterval: 3 * 60, // minutes
  enableHeadless: true,
  startOnBoot: true,
  stopOnTerminate: false,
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
  BackgroundFetch.configure(SCHEDULE, run, finish).catch(() => {});
};
