// Only notifee's native module is replaced, so every call goes through its real validators.
import { HOUR } from '@firstfans/contract';
import { createTestStorage } from '../support/testStorage';

const [NOT_DETERMINED, DENIED, AUTHORIZED] = [-1, 0, 1];
const LINK = 'firstfans://promo/cap';
const TEXT = {
  title: 'Bulls: <b>Caps</b> & more',
  body: 'Kids <12\nThu',
  link: LINK,
  group: 'game',
};

const onPhone = (os, status = AUTHORIZED) => {
  jest.resetModules();
  const { AppRegistry, DeviceEventEmitter, NativeModules, Platform } = require('react-native');
  const resolving = (value) => jest.fn(async () => value);
  const native = {
    ANDROID_API_LEVEL: 35,
    addListener: () => {},
    removeListeners: () => {},
    getNotificationSettings: resolving({ authorizationStatus: status }),
    requestPermission: resolving({}),
    isChannelBlocked: resolving(false),
    createChannel: resolving(),
    createTriggerNotification: resolving(),
    displayNotification: resolving(),
    cancelTriggerNotification: resolving(),
    cancelAllNotificationsWithIds: resolving(),
    getTriggerNotificationIds: resolving(['cap']),
    getInitialNotification: resolving(null),
  };
  Platform.OS = os;
  NativeModules.NotifeeApiModule = native;
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const { createNotifeeScheduler } = require('../../src/services/device/notifeeScheduler');
  const storage = createTestStorage(new Map(), () => {});
  return {
    ...require('@notifee/react-native'),
    ...require('../../src/services/device/notifeeEvents'),
    native,
    scheduler: createNotifeeScheduler(storage),
    relaunch: () => createNotifeeScheduler(storage),
    inFront: (event) => DeviceEventEmitter.emit('app.notifee.notification-event', event),
    inBackground: (event) =>
      os === 'ios'
        ? DeviceEventEmitter.emit('app.notifee.notification-event-background', event)
        : register.mock.lastCall[1]()(event),
  };
};

afterEach(() => jest.restoreAllMocks());

test('Android gets a channel first, an inexact alarm and escaped text', async () => {
  const { scheduler, native, AlarmType } = onPhone('android');
  const timestamp = Date.now() + HOUR;
  native.createChannel.mockImplementation(async () =>
    expect(native.createTriggerNotification).not.toHaveBeenCalled(),
  );
  expect(await scheduler.schedule('cap', timestamp, TEXT)).toBe('scheduled');
  expect(native.createChannel.mock.lastCall).toMatchObject([{ id: 'reminders', sound: 'default' }]);
  expect(native.createTriggerNotification.mock.lastCall).toMatchObject([
    {
      id: 'cap',
      title: 'Bulls: &lt;b&gt;Caps&lt;/b&gt; &amp; more',
      body: 'Kids &lt;12<br>Thu',
      data: { link: LINK },
      android: {
        channelId: 'reminders',
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
        groupId: 'game',
        style: { text: 'Kids &lt;12<br>Thu' },
      },
    },
    { timestamp, alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE } },
  ]);
  expect(native.cancelAllNotificationsWithIds).not.toHaveBeenCalled();
});

test('iOS gets a sound, a thread and the text as it is', async () => {
  const { scheduler, native } = onPhone('ios');
  const timestamp = Date.now() + HOUR;
  await scheduler.schedule('cap', timestamp, TEXT);
  expect(native.createTriggerNotification.mock.lastCall).toMatchObject([
    { id: 'cap', title: TEXT.title, body: TEXT.body, ios: { sound: 'default', threadId: 'game' } },
    { timestamp },
  ]);
});

describe.each([
  ['android', DENIED, 'cancelAllNotificationsWithIds', [['cap'], 2, null]],
  ['ios', NOT_DETERMINED, 'cancelTriggerNotification', ['cap']],
])('on %s', (os, whenUnasked, cancel, triggerOnly) => {
  test.each([-HOUR, 0, 500])(
    'one due in %i ms replaces its trigger and shows at once',
    async (wait) => {
      const { scheduler, native } = onPhone(os);
      await scheduler.schedule('cap', Date.now() + wait, { ...TEXT, group: undefined });
      expect(native.createTriggerNotification).not.toHaveBeenCalled();
      expect(native[cancel].mock.calls).toEqual([triggerOnly]);
      expect(native.displayNotification.mock.calls).toMatchObject([[{ id: 'cap' }]]);
    },
  );

  test('triggers are listed and cancelled, leaving shown notifications alone', async () => {
    const { scheduler, native } = onPhone(os);
    expect(await scheduler.pendingIds()).toEqual(['cap']);
    await scheduler.cancel('cap');
    expect(native[cancel].mock.calls).toEqual([triggerOnly]);
  });

  test('a fan is asked once, and a refusal is remembered and schedules nothing', async () => {
    const { scheduler, native, relaunch } = onPhone(os, whenUnasked);
    native.requestPermission.mockImplementation(async () => {
      native.getNotificationSettings.mockResolvedValue({ authorizationStatus: DENIED });
      return {};
    });
    expect(await scheduler.permissionStatus()).toBe('unasked');
    const answers = await Promise.all([
      scheduler.requestPermission(),
      scheduler.requestPermission(),
    ]);
    expect(answers).toEqual(['denied', 'denied']);
    expect(await relaunch().requestPermission()).toBe('denied');
    expect(native.requestPermission).toHaveBeenCalledTimes(1);
    expect(await scheduler.schedule('cap', Date.now() + HOUR, TEXT)).toBe('denied');
    expect(native.createTriggerNotification).not.toHaveBeenCalled();
  });

  test('a tap gives its link at launch, in front and in the background', async () => {
    const { notificationTaps, native, inFront, inBackground, EventType } = onPhone(os);
    const detail = { notification: { data: { link: LINK } } };
    expect(await notificationTaps.initial()).toBeUndefined();
    native.getInitialNotification.mockResolvedValue(detail);
    expect(await notificationTaps.initial()).toBe(LINK);

    const heard = [];
    notificationTaps.subscribe((link) => heard.push(link));
    for (const type of [EventType.PRESS, EventType.DISMISSED, EventType.DELIVERED]) {
      inFront({ type, detail });
      await inBackground({ type, detail });
    }
    await inBackground({ type: EventType.APP_BLOCKED, detail: { blocked: true } });
    expect(heard).toEqual([LINK, LINK]);
  });
});

test('one whose time passes while the app is suspended is not shown a second time', async () => {
  const { scheduler, native } = onPhone('ios');
  const fireAt = Date.now() + HOUR;
  const scheduling = scheduler.schedule('cap', fireAt, TEXT);
  jest.spyOn(Date, 'now').mockReturnValue(fireAt + HOUR);
  await expect(scheduling).rejects.toThrow('must be in the future');
  expect(native.displayNotification).not.toHaveBeenCalled();
});

test('a blocked Android channel counts as denied', async () => {
  const { scheduler, native } = onPhone('android');
  native.isChannelBlocked.mockResolvedValue(true);
  expect(await scheduler.permissionStatus()).toBe('denied');
});

test("an Android delivery posts its game's silent summary, which posts no other", async () => {
  const { scheduler, native, notificationTaps, inBackground, ...notifee } = onPhone('android');
  notificationTaps.subscribe(() => {});
  native.displayNotification.mockImplementation((notification) =>
    inBackground({ type: notifee.EventType.DELIVERED, detail: { notification } }),
  );
  await scheduler.schedule('cap', Date.now(), TEXT);
  const group = { groupId: 'game', groupAlertBehavior: notifee.AndroidGroupAlertBehavior.CHILDREN };
  expect(native.displayNotification.mock.calls).toMatchObject([
    [{ id: 'cap', android: { ...group, groupSummary: false } }],
    [{ data: { link: LINK }, android: { ...group, groupSummary: true } }],
  ]);
});
