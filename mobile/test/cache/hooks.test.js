import { act, renderHook, waitFor } from '@testing-library/react-native';
import CatalogProvider from '../../src/api/CatalogProvider';
import { useCatalog } from '../../src/api/useCatalog';
import { useRefresh } from '../../src/api/useRefresh';
import ClockProvider from '../../src/services/ClockProvider';
import { ServicesContext } from '../../src/services/ServicesContext';
import { createSignal } from '../../src/utils/createSignal';
import { createCacheRig } from './cacheRig';

const PATIENT = { timeout: 20_000 };

// The query library leaves timers running for minutes.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

const usePromos = () => useCatalog((catalog) => catalog.promosOf('bulls'), []);

const mount = async (rig, useHook) => {
  const cache = await rig.launchAndRefresh();
  const network = createSignal();
  const services = { network, clock: { ...createSignal(), now: () => rig.now } };
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <ClockProvider>
        <CatalogProvider cache={cache}>{children}</CatalogProvider>
      </ClockProvider>
    </ServicesContext>
  );
  const drawn = [];
  renderHook(() => drawn.push(useHook()), { wrapper });
  await act(cache.refresh);
  return { cache, network, drawn };
};

test('a screen redraws once for news of its own, and not for any other', async () => {
  const rig = createCacheRig();
  const { cache, drawn } = await mount(rig, usePromos);
  drawn.length = 0;
  rig.feed.edit('promotions', 'fiesta', { title: 'Of another team' });
  await act(cache.refresh);
  rig.feed.edit('promotions', 'bobblehead', { title: 'Renamed' });
  await act(cache.refresh);
  expect(drawn).toMatchObject([{ status: 'ready', value: [{ title: 'Renamed' }] }]);
});

test('a piece that can never be read is downloaded again once, not without end', async () => {
  const rig = createCacheRig();
  rig.gate = ({ type, keys }) => {
    if (type === 'read' && keys[0]?.startsWith('team/')) throw new Error('Unreadable');
  };
  const { cache, drawn } = await mount(rig, usePromos);
  const refresh = jest.spyOn(rig.feed, 'fetchCatalog');
  await act(cache.refresh);
  refresh.mockClear();
  await act(cache.refresh);
  await waitFor(() => expect(drawn.at(-1).status).toBe('absent'), PATIENT);
  expect(refresh).toHaveBeenCalledTimes(1);
});

test('pull to refresh ends when the connection is lost', async () => {
  const rig = createCacheRig();
  const { network, drawn } = await mount(rig, useRefresh);
  rig.feed.tamper = () => new Promise(() => {});
  const pulled = drawn.at(-1)();
  network.emit(false);
  await expect(pulled).resolves.toBeUndefined();
});
