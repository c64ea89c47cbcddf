import { createIncomingLinks } from '../../src/services/device/incomingLinks';
import { createSignal } from '../../src/utils/createSignal';

const [CAP, JERSEY] = ['firstfans://promo/cap', 'firstfans://promo/jersey'];

const aSource = (initial = async () => null) => ({ ...createSignal(), initial });

const listenTo = (links) => {
  const heard = [];
  return { heard, stop: links.subscribe((url) => heard.push(url)) };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the launch link comes from whichever source has one, though another fails', async () => {
  const failing = aSource(() => Promise.reject(new Error('No activity.')));
  expect(await createIncomingLinks([aSource(), failing]).initial()).toBeUndefined();
  expect(await createIncomingLinks([failing, aSource(async () => CAP)]).initial()).toBe(CAP);
});

test('a tap that launches the app and is also reported counts once, in either order', async () => {
  const source = aSource(async () => CAP);
  const [launchFirst, reportFirst] = [createIncomingLinks([source]), createIncomingLinks([source])];
  const listeners = [launchFirst, reportFirst].map(listenTo);
  expect(await launchFirst.initial()).toBe(CAP);
  source.emit(CAP);
  expect(await reportFirst.initial()).toBeUndefined();
  expect(listeners.map(({ heard }) => heard)).toEqual([[], [CAP]]);
});

test('a repeat is dropped, but another link or a later tap is not', () => {
  const [widgets, notifications] = [aSource(), aSource()];
  const { heard } = listenTo(createIncomingLinks([widgets, notifications]));
  notifications.emit(CAP);
  notifications.emit(CAP);
  widgets.emit(JERSEY);
  jest.advanceTimersByTime(3000);
  widgets.emit(JERSEY);
  expect(heard).toEqual([CAP, JERSEY, JERSEY]);
});

test('a tap that comes with no screen waits for the next listener, and only that one', () => {
  const source = aSource();
  const links = createIncomingLinks([source]);
  const closed = listenTo(links);
  closed.stop();
  source.emit(CAP);
  jest.advanceTimersByTime(10_000);
  expect([closed.heard, listenTo(links).heard, listenTo(links).heard]).toEqual([[], [CAP], []]);
});
