import { createMemoryScheduler } from '@firstfans/dev/standIns/memoryScheduler';
import { createSignal } from '../../src/utils/createSignal';
import { NOW } from './smallCatalog';
import { createTestStorage } from './testStorage';

const OFFLINE = { fetchCatalog: () => Promise.reject(new Error('No connection')) };

/** What outlives the app's process. `services(…)` gives the services for one more process. */
export const createTestPhone = ({ fanDisk = [], cacheDisk = [], now = NOW } = {}) => {
  const clock = { ...createSignal(), now: () => now, timezone: () => 'America/Chicago' };
  const phone = {
    fanDisk: new Map(fanDisk),
    cacheDisk: new Map(cacheDisk),
    scheduler: createMemoryScheduler({ clock }),
    services: ({ catalogClient = OFFLINE, gate = () => {} } = {}) => ({
      catalogClient,
      clock,
      fanStorage: createTestStorage(phone.fanDisk, gate),
      cacheStorage: createTestStorage(phone.cacheDisk, gate),
      reminderScheduler: phone.scheduler,
      widgetStore: { read: async () => null, write: async () => {} },
    }),
  };
  phone.scheduler.setPermission('granted');
  return phone;
};

/** The part of the state that the fan made. */
export const madeByFan = (store) => {
  const { follows, reminders, gameDay } = store.getState();
  return { follows, reminders, gameDay };
};

/** Android stops timers in the background, so nothing that saves may wait for one. */
export const stopTimers = () => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
