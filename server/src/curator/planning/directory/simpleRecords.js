// Venues, teams and sponsored cards: a row is matched by its id, or else by its name.
import { foldText } from '@firstfans/contract';
import { groupBy, patch } from '../../collections.js';
import { Refusal } from '../../Refusal.js';
import { slugOf, splitById, unusedId } from '../ids.js';
import { atMostOne, createVenueFinder, namesOf, prefer } from '../names.js';
import { createRepeatMerger } from '../repeats.js';
import { withChecked } from './venueDetails.js';

const SAME_PLACE_DEGREES = 0.02;

const fits = (given, stored) => !given || foldText(given) === foldText(stored);

const applyRecords = (kind, { records, rows }, { draft, findings }, rules) => {
  const { nameField = 'name', defaults = {}, isSame, complete = (record) => record } = rules;
  const merge = createRepeatMerger();
  findings.tryEach(records, ({ origin, values }) => {
    const current = draft[kind].get(values.id) ?? defaults;
    const lists = Object.fromEntries(Object.keys(defaults).map((field) => [field, current[field]]));
    draft.put(kind, complete({ ...lists, ...merge(values.id, origin, values) }));
  });
  if (rows.length === 0) return;

  const apply = (id, origin, values) => {
    const record = patch(draft[kind].get(id) ?? { id }, merge(id, origin, values));
    draft.put(kind, complete({ ...defaults, ...record }));
  };
  const [identified, unidentified] = splitById(rows);
  findings.tryEach(identified, ({ origin, values }) => apply(values.id, origin, values));

  const named = groupBy(draft[kind].values(), (one) => namesOf({ ...one, name: one[nameField] }));
  findings.tryEach(unidentified, ({ origin, values }) => {
    const name = values[nameField];
    if (!name) throw new Refusal(`${nameField} is missing.`);
    const namesakes = named.get(foldText(name)) ?? [];
    const same = namesakes.filter((record) => isSame(values, record));
    const known = atMostOne(
      prefer(same, (record) => fits(name, record[nameField])),
      name,
    );
    const id = known?.id ?? unusedId(slugOf(name), draft[kind]);
    // Only a row with an id renames, or an alias would replace the name.
    apply(id, origin, { ...values, [nameField]: known?.[nameField] ?? name });
    if (!known) named.set(foldText(name), [...namesakes, draft[kind].get(id)]);
  });
};

export const planVenues = (input, context) =>
  applyRecords('venues', input, context, {
    defaults: { parkingLots: [], stands: [] },
    isSame: (row, venue) =>
      fits(row.city, venue.city) ||
      Math.hypot(row.lat - venue.lat, row.lng - venue.lng) < SAME_PLACE_DEGREES,
    complete: (venue) => ('checked' in venue ? venue : withChecked(venue)),
  });

export const planTeams = (input, context) => {
  const findVenue = createVenueFinder(context.draft.venues);
  applyRecords('teams', input, context, {
    defaults: { externalRefs: [] },
    isSame: (row, team) =>
      fits(row.sport, team.sport) && (fits(row.city, team.city) || fits(row.league, team.league)),
    complete: ({ venue, ...team }) => {
      const isLikely = ({ id, city }) =>
        team.venueId ? id === team.venueId : fits(team.city, city);
      return venue ? { ...team, venueId: findVenue(venue, isLikely).id } : team;
    },
  });
};

export const planSponsoredCards = (input, context) =>
  applyRecords('sponsoredCards', input, context, {
    nameField: 'title',
    isSame: (row, card) => fits(row.placement, card.placement),
  });
