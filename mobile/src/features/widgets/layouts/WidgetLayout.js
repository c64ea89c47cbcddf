import { WIDGET_NAMES } from '../../../services/widgetStore';
import CardLayout from './CardLayout';
import WeekLayout from './WeekLayout';

const MAX_ZOOM = 1.5;

/** Each widget is designed at its `usual` size, and can still be read at its `least`. */
export const WIDGET_SIZES = {
  [WIDGET_NAMES.next]: { usual: { width: 170, height: 170 }, least: { width: 130, height: 130 } },
  [WIDGET_NAMES.week]: { usual: { width: 364, height: 170 }, least: { width: 250, height: 110 } },
};

const timesOver = (size, base) => Math.min(size.width / base.width, size.height / base.height);

/** An entry as one of the widgets. It grows on a tablet, and with the fan's text size. */
const WidgetLayout = ({ createKit, widgetName, entry, width, height, fontScale }) => {
  const { usual, least } = WIDGET_SIZES[widgetName];
  // Some launchers report no size at first.
  const size = width > 0 && height > 0 ? { width, height } : usual;
  const zoomForText = Math.min(fontScale, timesOver(size, least));
  const zoom = Math.min(Math.max(1, timesOver(size, usual), zoomForText), MAX_ZOOM);
  const room = { kit: createKit(zoom), width: size.width / zoom, height: size.height / zoom };

  if (widgetName === WIDGET_NAMES.next) return <CardLayout {...room} card={entry.next} />;
  if (entry.week) return <WeekLayout {...room} week={entry.week} />;
  return <CardLayout {...room} card={entry.weekCard ?? entry.next} />;
};

export default WidgetLayout;
