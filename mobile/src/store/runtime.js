import { v4 as uuid } from 'uuid';
import { createCatalogCache } from '../api/catalogCache';
import { deviceSeen } from '../features/onboarding/profileSlice';
import { onAppVisibility } from '../services/appActivity';
import { keepDeviceInStep } from './deviceSync';
import { openStore } from './index';

const start = async (services) => {
  const { clock } = services;
  const cache = createCatalogCache(services);
  const { store, save } = await openStore(services);

  const noteDevice = () =>
    store.dispatch(deviceSeen({ installId: uuid(), timezone: clock.timezone() }));
  noteDevice();
  clock.subscribe(noteDevice);
  onAppVisibility(save);

  const runtime = { services, cache, store, save };
  return { ...runtime, syncDevice: keepDeviceInStep(runtime) };
};

const started = new WeakMap();

/**
 * The app without its screens: `{ services, cache, store, save, syncDevice }`. Background tasks can
 * share a process with the screens, so there is only ever one. After a failure it can be retried.
 */
export const openRuntime = (services) => {
  if (!started.has(services)) {
    const runtime = start(services);
    started.set(services, runtime);
    runtime.catch(() => started.delete(services));
  }
  return started.get(services);
};
