import { createSignal } from '@firstfans/mobile/src/utils/createSignal';

const KEY = 'widget-snapshot';

/** A WidgetStore for the home screen page, which already holds both widgets. */
export const createBrowserWidgetStore = () => {
  const writes = createSignal();
  const storedText = () => localStorage.getItem(KEY);
  return {
    read: async () => storedText(),
    write: async (text) => {
      localStorage.setItem(KEY, text);
      writes.emit();
    },
    requestPin: async () => {
      window.preview.openPage('widgets');
      return true;
    },
    storedText,
    subscribe: writes.subscribe,
  };
};
