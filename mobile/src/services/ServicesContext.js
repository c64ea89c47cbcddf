import { createContext, useContext } from 'react';

/**
 * Everything the app needs from outside itself. The entry point hands one of each to <App>.
 *
 * @typedef {object} Services
 * @property {object} catalogClient `fetchCatalog(since)` and `search(query, signal)`.
 * @property {object} fanStorage What the fan made. AsyncStorage's methods.
 * @property {object} cacheStorage The catalog cache, kept apart. AsyncStorage's methods.
 * @property {object} clock `now()`, `timezone()`, and `subscribe(listener)`, which calls back
 *   when either may have jumped.
 * @property {object} network `subscribe(listener)`, called with whether the device is online.
 * @property {import('./reminderScheduler').ReminderScheduler} reminderScheduler
 * @property {import('./widgetStore').WidgetStore} widgetStore
 * @property {object} incomingLinks `initial()` resolves to the link that launched the app, if any;
 *   `subscribe(listener)` reports later ones. Widget and notification taps both arrive here.
 * @property {object} links `open(url)` and `openSettings()`. Both reject when they fail.
 * @property {object} maps `directions(place)` and `findParking(place)`, for `{ lat, lng, name }`.
 *   Both reject when they fail.
 * @property {object} share `text({ title, message })`. Backing out of the share sheet is no failure.
 * @property {object} haptics `tick()` and `success()`.
 * @property {object} location `approximate()` asks if need be, and resolves to `{ lat, lng }`, or
 *   to undefined when refused.
 * @property {Function} Shimmer A component that animates the placeholder shapes it wraps.
 */
export const ServicesContext = createContext();

/** @returns {Services} */
export const useServices = () => useContext(ServicesContext);
