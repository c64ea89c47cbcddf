import { watchRule } from '../../src/api/watchRule';
import { createSignal } from '../../src/utils/createSignal';
import { createCacheRig, titleOf } from './cacheRig';

const getTeamName = (catalog) => catalog.team('bulls').name;

const createWatcherOptions = async () => ({
  cache: await createCacheRig().launchAndRefresh(),
  ticker: { ...createSignal(), minute: () => 0 },
  lastResultRef: {},
});

const waitForValue = (watcher, expectedValue) =>
  new Promise((resolve) => {
    watcher.subscribe(() => {
      if (watcher.getResult().value === expectedValue) resolve();
    });
  });

test("a replaced watcher's pending load does not overwrite the new watcher's result", async () => {
  const options = await createWatcherOptions();
  const replacedWatcher = watchRule({ ...options, rule: titleOf('bobblehead') });
  const pendingLoad = waitForValue(replacedWatcher, 'Mascot Bobblehead Night');
  const newWatcher = watchRule({ ...options, rule: getTeamName });
  newWatcher.getResult();

  await pendingLoad;

  expect(newWatcher.getResult().value).toBe('Chicago Bulls');
});

test("a new watcher returns the replaced watcher's result while its own load is pending", async () => {
  const options = await createWatcherOptions();
  watchRule({ ...options, rule: getTeamName }).getResult();

  const newWatcher = watchRule({ ...options, rule: titleOf('bobblehead') });

  expect(newWatcher.getResult()).toEqual({ status: 'ready', value: 'Chicago Bulls' });
});
