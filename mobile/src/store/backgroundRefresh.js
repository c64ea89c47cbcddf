import { openRuntime } from './runtime';

/** What the app does when the system wakes it with no screen. */
export const refreshInBackground = async (services) => {
  const { cache, syncDevice, save } = await openRuntime(services);
  // Without a connection, reminders and widgets are still topped up from the cache.
  await cache.refresh().catch(() => {});
  await syncDevice();
  await save();
};
