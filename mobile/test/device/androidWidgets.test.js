import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import { AndroidWidget } from 'react-native-android-widget/lib/commonjs/AndroidWidget';
import { WIDGET_STATES } from '../../../dev/widgets/widgetStates';
import { renderAndroidWidget } from '../../src/features/widgets/android/renderAndroidWidget';
import {
  createAndroidWidgetStore,
  registerAndroidWidgets,
} from '../../src/services/device/androidWidgets';
import { widgetBridge } from '../../src/services/device/widgetBridge';
import { WIDGET_NAMES } from '../../src/services/widgetStore';

jest.mock('../../src/services/device/widgetBridge', () => ({
  widgetBridge: { redrawAt: jest.fn() },
}));
jest.mock('@react-native-async-storage/async-storage', () => {
  const storage = {
    getItem: async () => storage.value,
    setItem: async (key, value) => Object.assign(storage, { value }),
  };
  return { createAsyncStorage: () => storage };
});

const { text, now } = WIDGET_STATES.Today;
const MIDNIGHT = Date.parse('2027-01-14T06:00:00Z');
const PLACED = [
  { widgetName: WIDGET_NAMES.next, widgetId: 1, width: 170, height: 170 },
  { widgetName: WIDGET_NAMES.week, widgetId: 2, width: 364, height: 170 },
  { widgetName: WIDGET_NAMES.week, widgetId: 3, width: 364, height: 70 },
];

const storage = createAsyncStorage();
const store = createAndroidWidgetStore(renderAndroidWidget);
let drawn;
let askAsLauncher;

beforeEach(() => {
  drawn = {};
  storage.value = null;
  widgetBridge.redrawAt.mockClear();
  jest.spyOn(Date, 'now').mockReturnValue(now);
  jest
    .spyOn(AndroidWidget, 'getWidgetInfo')
    .mockImplementation(async (name) => PLACED.filter(({ widgetName }) => widgetName === name));
  jest.spyOn(AndroidWidget, 'drawWidgetById').mockImplementation(({ light }, name, id) => {
    drawn[id] = JSON.stringify(light);
  });
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((name, provide) => {
    askAsLauncher = (widgetAction) => provide()({ ...PLACED[0], widgetAction });
  });
  registerAndroidWidgets(renderAndroidWidget);
});

afterEach(() => jest.restoreAllMocks());

test('a write redraws every placed widget at its own size', async () => {
  await store.write(text);
  expect(await store.read()).toBe(text);
  expect(drawn).toEqual({
    1: expect.stringContaining('Dollar Dogs'),
    2: expect.stringContaining('Kids Day'),
    3: expect.stringContaining('+1 more'),
  });
});

test("a drawing books the next for the venue's midnight, which moves the widget on", async () => {
  await store.write(text);
  expect(widgetBridge.redrawAt).toHaveBeenCalledWith(WIDGET_NAMES.next, MIDNIGHT);
  expect(widgetBridge.redrawAt).toHaveBeenCalledWith(WIDGET_NAMES.week, MIDNIGHT);

  Date.now.mockReturnValue(MIDNIGHT);
  await askAsLauncher('WIDGET_UPDATE');
  expect(drawn[1]).toContain('Kids Day');
  expect(widgetBridge.redrawAt.mock.lastCall[1]).toBeGreaterThan(MIDNIGHT);
});

test.each(['WIDGET_ADDED', 'WIDGET_RESIZED'])('%s draws before any launch', async (action) => {
  await askAsLauncher(action);
  expect(drawn[1]).toContain('Open FirstFans to get started');
  expect(widgetBridge.redrawAt).not.toHaveBeenCalled();
});

test('a failed read leaves the last drawing', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('The database is locked.'));
  await askAsLauncher('WIDGET_UPDATE');
  expect(drawn).toEqual({});
});
