import WidgetLayout from '../layouts/WidgetLayout';
import { entryAt, nextChangeAfter, openSnapshot } from '../snapshot';
import { createAndroidKit } from './androidKit';

/** From a snapshot's stored `text`: the widget to show `now`, and when that next changes. */
export const renderAndroidWidget = ({ text, now, ...place }) => {
  const snapshot = openSnapshot(text);
  return {
    widget: <WidgetLayout {...place} createKit={createAndroidKit} entry={entryAt(snapshot, now)} />,
    changesAt: nextChangeAfter(snapshot, now),
  };
};
