import { requireNativeModule } from 'expo';

/** The app's own native module, in modules/widget-bridge. */
export const widgetBridge = requireNativeModule('WidgetBridge');
