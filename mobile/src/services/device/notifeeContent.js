// What notifee is given to show.
import { AndroidGroupAlertBehavior, AndroidImportance, AndroidStyle } from '@notifee/react-native';
import { Platform } from 'react-native';
import { Colors } from '../../theme/theme';

export const CHANNEL = {
  id: 'reminders',
  name: 'Promo reminders',
  importance: AndroidImportance.DEFAULT,
  sound: 'default',
};

const ANDROID_BASICS = {
  channelId: CHANNEL.id,
  smallIcon: 'ic_notification',
  color: Colors.gold,
  pressAction: { id: 'default' },
};

const inGroup = (groupId) => ({ groupId, groupAlertBehavior: AndroidGroupAlertBehavior.CHILDREN });

const HTML = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '\n': '<br>' };
const asHtml = (text) => text.replace(/[&<>\n]/g, (character) => HTML[character]);

const CONTENT = {
  android: ({ title, body, group }) => ({
    title: asHtml(title),
    body: asHtml(body),
    android: {
      ...ANDROID_BASICS,
      ...(group && inGroup(group)),
      // Android 7 has no channels to take the sound from.
      sound: 'default',
      style: { type: AndroidStyle.BIGTEXT, text: asHtml(body) },
    },
  }),
  ios: ({ title, body, group }) => ({
    title,
    body,
    ios: { sound: 'default', ...(group && { threadId: group }) },
  }),
};

export const notificationFor = (id, text) => ({
  id,
  data: { link: text.link },
  ...CONTENT[Platform.OS](text),
});

/** The silent notification under which Android stacks a delivered one and the rest of its group. */
export const summaryFor = ({ title, data, android: { groupId } }) => ({
  id: `firstfans:group:${groupId}`,
  title,
  data,
  android: { ...ANDROID_BASICS, ...inGroup(groupId), groupSummary: true },
});
