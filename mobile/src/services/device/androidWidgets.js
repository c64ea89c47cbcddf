// `render({ widgetName, text, now, width, height, fontScale })` gives `{ widget, changesAt }`.
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { PixelRatio } from 'react-native';
import {
  getWidgetInfo,
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdateById,
} from 'react-native-android-widget';
import { WIDGET_NAMES } from '../widgetStore';
import { widgetBridge } from './widgetBridge';

const KEY = 'snapshot';
const DRAWN_ON = ['WIDGET_ADDED', 'WIDGET_UPDATE', 'WIDGET_RESIZED'];

const storage = createAsyncStorage('firstfans-widgets');

const read = () => storage.getItem(KEY);

/** Android has no timeline, so each drawing books the next. */
const draw = async ({ render, text, widgetInfo, show }) => {
  const fontScale = PixelRatio.getFontScale();
  const { widget, changesAt } = render({ ...widgetInfo, text, now: Date.now(), fontScale });
  await show(widget);
  if (changesAt) await widgetBridge.redrawAt(widgetInfo.widgetName, changesAt);
};

/** Draws when the launcher asks, often with no screen and nothing else of the app running. */
export const registerAndroidWidgets = (render) =>
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (!DRAWN_ON.includes(widgetAction)) return;
    try {
      await draw({ render, text: await read(), widgetInfo, show: renderWidget });
    } catch (error) {
      // The last drawing stays. A task that rejected would keep the phone awake until it timed out.
      console.warn(error);
    }
  });

/** @returns {import('../widgetStore').WidgetStore} */
export const createAndroidWidgetStore = (render) => ({
  read,
  write: async (text) => {
    await storage.setItem(KEY, text);
    const placed = await Promise.all(Object.values(WIDGET_NAMES).map(getWidgetInfo));
    for (const widgetInfo of placed.flat()) {
      const show = (widget) =>
        requestWidgetUpdateById({ ...widgetInfo, renderWidget: () => widget });
      await draw({ render, text, widgetInfo, show });
    }
  },
  requestPin: (widgetName) => requestPinWidget({ widgetName }),
});
