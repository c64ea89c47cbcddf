import notifee, { EventType } from '@notifee/react-native';
import { summaryFor } from './notifeeContent';

const linkOf = (notification) => notification?.data?.link;

const needsSummary = ({ android }) => android?.groupId && !android.groupSummary;

/**
 * Taps on notifications, as a source of incoming links. notifee takes one background handler, so
 * this also posts Android's group summaries: made on delivery, they use none of the 50 slots.
 */
export const notificationTaps = {
  initial: async () => linkOf((await notifee.getInitialNotification())?.notification),
  subscribe: (listener) => {
    const handle = async ({ type, detail: { notification } }) => {
      if (type === EventType.PRESS && linkOf(notification)) listener(linkOf(notification));
      if (type === EventType.DELIVERED && needsSummary(notification)) {
        await notifee.displayNotification(summaryFor(notification)).catch(console.warn);
      }
    };
    notifee.onForegroundEvent(handle);
    notifee.onBackgroundEvent(handle);
  },
};
