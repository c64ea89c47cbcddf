import { SECOND } from '@firstfans/contract';
import notifee, { AlarmType, AuthorizationStatus, TriggerType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { CHANNEL, notificationFor } from './notifeeContent';

const ASKED_KEY = 'notifications.asked';
// notifee refuses a time that has passed, and iOS never fires one that passes on its way there.
const TOO_SOON_TO_SCHEDULE = 2 * SECOND;

// Android 14 silently drops an exact alarm, which is what notifee sets unless told otherwise.
const triggerAt = (timestamp) => ({
  type: TriggerType.TIMESTAMP,
  timestamp,
  alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
});

/** @returns {import('../reminderScheduler').ReminderScheduler} */
export const createNotifeeScheduler = (storage) => {
  let hasAsked = false;
  let request;

  const wasAsked = async () => hasAsked || (await storage.getItem(ASKED_KEY).catch(() => null));

  const permissionStatus = async () => {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'unasked';
    if (authorizationStatus === AuthorizationStatus.DENIED) {
      // Android also says this of a fan who has never been asked.
      return Platform.OS === 'android' && !(await wasAsked()) ? 'unasked' : 'denied';
    }
    return (await notifee.isChannelBlocked(CHANNEL.id)) ? 'denied' : 'granted';
  };

  const askOnce = async () => {
    if ((await permissionStatus()) === 'unasked') {
      await notifee.requestPermission({ badge: false, carPlay: false });
      hasAsked = true;
      // If this is lost, the fan is only asked once more.
      await storage.setItem(ASKED_KEY, 'true').catch(() => {});
    }
    return permissionStatus();
  };

  return {
    schedule: async (promotionId, fireAt, text) => {
      // Decided now: if the app is suspended below, the trigger being replaced may fire meanwhile.
      const isAhead = fireAt > Date.now() + TOO_SOON_TO_SCHEDULE;
      if ((await permissionStatus()) !== 'granted') return 'denied';
      await notifee.createChannel(CHANNEL);
      const notification = notificationFor(promotionId, text);
      if (isAhead) {
        await notifee.createTriggerNotification(notification, triggerAt(fireAt));
      } else {
        await notifee.cancelTriggerNotification(promotionId);
        await notifee.displayNotification(notification);
      }
      return 'scheduled';
    },
    cancel: async (promotionId) => notifee.cancelTriggerNotification(promotionId),
    pendingIds: () => notifee.getTriggerNotificationIds(),
    permissionStatus,
    requestPermission: () => {
      request ??= askOnce().finally(() => {
        request = undefined;
      });
      return request;
    },
  };
};
