import { widgetBridge } from './widgetBridge';

/** @type {import('../widgetStore').WidgetStore} */
export const iosWidgetStore = {
  read: async () => (await widgetBridge.readSnapshot()) ?? null,
  write: (text) => widgetBridge.writeSnapshot(text),
};
