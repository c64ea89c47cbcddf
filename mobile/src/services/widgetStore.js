/**
 * Where the home screen widgets get their snapshot.
 *
 * @typedef {object} WidgetStore
 * @property {() => Promise<string | null>} read The stored text, or null before the first write.
 * @property {(text: string) => Promise<void>} write Stores the text and redraws the widgets.
 * @property {(widgetName: string) => Promise<boolean>} [requestPin] Asks the launcher to add a
 *   widget, and resolves to whether it takes such requests. Absent where no launcher does.
 */

/** These are also the Android providers' class names and the iOS widget kinds. */
export const WIDGET_NAMES = { next: 'NextPromoWidget', week: 'WeekWidget' };
