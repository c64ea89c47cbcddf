import { waitFor } from '@testing-library/react-native';
import { AppRegistry, AppState, DeviceEventEmitter, Platform } from 'react-native';
import native from 'react-native-background-fetch/src/NativeBackgroundFetch';
import { registerBackgroundFetch } from '../../src/services/device/backgroundFetch';

jest.mock('react-native-background-fetch/src/NativeBackgroundFetch', () => ({
  configure: jest.fn(() => Promise.reject(new Error('Background refresh is off.'))),
  finish: jest.fn(),
  addListener: () => {},
  removeListeners: () => {},
}));

const register = (refresh) => {
  const tasks = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});
  registerBackgroundFetch(refresh);
  return tasks.mock.lastCall[1]();
};

beforeEach(() => jest.clearAllMocks());

test('a headless refresh is finished only once it has run', async () => {
  let endRefresh;
  const runHeadless = register(() => new Promise((resolve) => (endRefresh = resolve)));
  const task = runHeadless({ taskId: 'fetch', timeout: false });
  expect(native.finish).not.toHaveBeenCalled();
  endRefresh();
  await task;
  expect(native.finish.mock.calls).toEqual([['fetch']]);
  expect(native.configure).toHaveBeenCalledWith(
    expect.objectContaining({ enableHeadless: true, startOnBoot: true, stopOnTerminate: false }),
  );
});

test('a refresh that fails is finished too', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  register(() => Promise.reject(new Error('Storage failed.')));
  DeviceEventEmitter.emit('fetch', { taskId: 'fetch', timeout: false });
  await waitFor(() => expect(native.finish).toHaveBeenCalledWith('fetch'));
  warn.mockRestore();
});

test('when time runs out the task is finished at once', async () => {
  const refresh = jest.fn();
  await register(refresh)({ taskId: 'headless', timeout: true });
  DeviceEventEmitter.emit('fetch', { taskId: 'open', timeout: true });
  expect(native.finish.mock.calls).toEqual([['headless'], ['open']]);
  expect(refresh).not.toHaveBeenCalled();
});

test('on Android a start with no screen leaves the schedule alone until the app shows', () => {
  const android = jest.replaceProperty(Platform, 'OS', 'android');
  AppState.currentState = 'background';
  register(jest.fn());
  expect(native.configure).not.toHaveBeenCalled();
  const [, onChange] = AppState.addEventListener.mock.lastCall;
  onChange('active');
  expect(native.configure).toHaveBeenCalledTimes(1);
  android.restore();
});
