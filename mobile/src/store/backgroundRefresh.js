import { openRuntime } from './runtime';

/** What the app does when the system wakes it with no screen. */
export const refreshInBackground = async (services) => {
  const { cache, syncDevice, save } = await openRuntime(services);
  // The cache comes first: the server may hang, and any damage found is then mended by the refresh.
  await syncDevice();
  await cache.refresh().catch(() => {});
  await syncDevice();
  await save();
};
