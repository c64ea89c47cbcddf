// Guide blocks, parking lots and stands, which all live inside their venue's record.
import { foldText } from '@firstfans/contract';
import { patch } from '../../collections.js';
import { Refusal } from '../../Refusal.js';
import { GUIDE_TOPICS, SHEET_KINDS } from '../../sheets/sheetKinds.js';
import { slugOf, unusedId } from '../ids.js';
import { atMostOne, createVenueFinder } from '../names.js';
import { createRepeatMerger } from '../repeats.js';

/** `toldApartBy` identifies a row with no id: one stand's name may repeat around a concourse. */
export const VENUE_LISTS = {
  lots: { field: 'parkingLots', toldApartBy: ['name'], required: ['name', 'lat', 'lng'] },
  stands: {
    field: 'stands',
    toldApartBy: ['name', 'level', 'section'],
    required: ['name', 'level', 'section'],
    defaults: { offerings: [] },
  },
};

export const withChecked = (venue) => ({
  ...venue,
  checked: GUIDE_TOPICS.some((topic) => topic in venue),
});

const checkFilled = (kind, values, fields) => {
  const missing = fields.find((field) => values[field] === undefined);
  if (missing) throw new Refusal(`${SHEET_KINDS[kind].columns[missing].label} is missing.`);
};

export const planGuides = ({ rows }, { draft, findings }) => {
  const findVenue = createVenueFinder(draft.venues);
  const merge = createRepeatMerger();
  findings.tryEach(rows, ({ origin, values }) => {
    checkFilled('guides', values, Object.keys(SHEET_KINDS.guides.columns));
    const { venue, topic, ...block } = values;
    const { id } = findVenue(venue);
    const guide = { [topic]: merge(`${id} ${topic}`, origin, block) };
    draft.put('venues', withChecked({ ...draft.venues.get(id), ...guide }));
  });
};

const idFor = (kind, values, entries) => {
  const { toldApartBy } = VENUE_LISTS[kind];
  checkFilled(kind, values, ['name']);
  const given = toldApartBy.filter((field) => values[field]);
  const isSame = (entry) =>
    given.every((field) => foldText(entry[field]) === foldText(values[field]));
  const words = given.map((field) => values[field]).join(' ');
  return (
    atMostOne(entries.filter(isSame), values.name)?.id ??
    unusedId(slugOf(words), new Set(entries.map(({ id }) => id)))
  );
};

export const planVenueList = (kind, { rows }, { draft, findings }) => {
  const { field, required, defaults } = VENUE_LISTS[kind];
  const findVenue = createVenueFinder(draft.venues);
  const merge = createRepeatMerger();
  findings.tryEach(rows, ({ origin, values: { venue: venueName, ...values } }) => {
    if (!venueName) throw new Refusal('venue is missing.');
    const venue = draft.venues.get(findVenue(venueName).id);
    const entries = [...venue[field]];
    const id = values.id ?? idFor(kind, values, entries);
    const at = entries.findIndex((entry) => entry.id === id);
    const entry = patch(entries[at] ?? { id }, merge(`${venue.id} ${id}`, origin, values));
    checkFilled(kind, entry, required);
    entries[at < 0 ? entries.length : at] = { ...defaults, ...entry };
    draft.put('venues', { ...venue, [field]: entries });
  });
};
