import fs from 'node:fs';
import { androidTree } from '../../../dev/widgets/androidTree';
import { entryAt, openSnapshot } from '../../src/features/widgets/snapshot';
import { WIDGET_NAMES } from '../../src/services/widgetStore';

// After an update, widgets draw the old release's snapshot until the app next runs.
const VERSION_1 = fs.readFileSync(require.resolve('./formats/snapshot-v1.json'), 'utf8');

test.each([
  ['2027-01-14', 'next', 'Special ticket required'],
  ['2027-01-14', 'week', 'firstfans://promo/kids'],
  ['2027-01-15', 'next', 'Kids Day'],
  ['2027-01-16', 'week', 'Retro Jersey Giveaway'],
  ['2027-01-22', 'week', 'Open FirstFans to refresh'],
])('a stored version 1 snapshot still opens: on %s, %s has "%s"', (day, widget, words) => {
  const now = Date.parse(`${day}T18:00:00Z`);
  const tree = androidTree({ text: VERSION_1, now, widgetName: WIDGET_NAMES[widget] });
  expect(JSON.stringify(tree)).toContain(words);
});

test.each([
  ['empty', ''],
  ['cut off', VERSION_1.slice(0, 200)],
  ['null', 'null'],
  ['from a later release', VERSION_1.replace('"version":1', '"version":2')],
  ['without entries', '{"version":1,"entries":[]}'],
  ['with a hollow entry', '{"version":1,"entries":[{"startsAt":0}]}'],
])('a snapshot that is %s asks the fan to open the app', (what, text) => {
  expect(entryAt(openSnapshot(text), 0).next.title).toBe('Open FirstFans to refresh');
});
