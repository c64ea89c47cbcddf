import { addDays, comparePromos, DAY, toIso, venueInstant } from '@firstfans/contract';
import gallery from '@firstfans/mobile/ios/FirstFansWidgets/Gallery.json';
import { CACHE_SHOWN_FOR } from '@firstfans/mobile/src/api/catalogCache';
import { planWidgets } from '@firstfans/mobile/src/features/widgets/planWidgets';
import { noticeSnapshot, snapshotOf } from '@firstfans/mobile/src/features/widgets/snapshot';
import { NOTICES } from '@firstfans/mobile/src/features/widgets/widgetCards';

const ZONE = 'America/Chicago';
const TODAY = '2027-01-13';
const NOW = venueInstant(TODAY, '10:00', ZONE);

const team = (city, nickname, abbreviation, color) => ({
  id: abbreviation,
  name: `${city} ${nickname}`,
  city,
  abbreviation,
  color,
});
const BULLS = team('Chicago', 'Bulls', 'CHI', '#CE1141');
const BUCKS = team('Milwaukee', 'Bucks', 'MIL', '#00471B');
const WOLVES = team('Minnesota', 'Timberwolves', 'MIN', '#236192');
const WARRIORS = team('Golden State', 'Warriors', 'GSW', '#FFC72C');

const promo = (days, owner, title, fields) => ({
  id: `${owner.id} ${days} ${title.slice(0, 20)}`,
  teamId: owner.id,
  team: owner,
  venue: { timezone: ZONE },
  date: addDays(TODAY, days),
  startAt: venueInstant(addDays(TODAY, days), '19:00', ZONE),
  title,
  category: 'bobblehead',
  highlighted: false,
  status: 'announced',
  updatedAt: toIso(NOW),
  ...fields,
});

const stored = (snapshot) => ({ text: JSON.stringify(snapshot), now: NOW });

const planned = (...promos) =>
  stored(
    planWidgets(
      { promosOf: (id) => promos.filter(({ teamId }) => teamId === id).sort(comparePromos) },
      {
        teamIds: [BULLS, BUCKS, WOLVES, WARRIORS].map(({ id }) => id),
        now: NOW,
        deviceZone: ZONE,
        shownUntil: NOW + CACHE_SHOWN_FOR,
      },
    ),
  );

const LATER = [
  promo(3, BUCKS, '$2 Hot Dog Night'),
  promo(4, BULLS, 'Kids Day', { startAt: undefined }),
  promo(6, WOLVES, 'Scarf Giveaway'),
  promo(6, WOLVES, 'Student Night'),
  promo(6, WOLVES, 'Winter Hat Giveaway'),
];
const BOBBLEHEAD = promo(1, BULLS, 'Mascot Bobblehead Night');
const LONG_TITLE = 'Championship Anniversary Celebration Weekend with Fireworks and '.repeat(6);

/** Every designed state, as a snapshot's stored `text` and the instant at which to draw it. */
export const WIDGET_STATES = {
  'A busy week': planned(BOBBLEHEAD, ...LATER),
  Today: planned(promo(0, BUCKS, 'Dollar Dogs', { category: 'food_drink' }), LATER[1]),
  Changed: planned({ ...BOBBLEHEAD, status: 'changed' }, ...LATER),
  'Special ticket': planned(
    promo(1, WOLVES, 'Retro Jersey Giveaway', { category: 'jersey_shirt', ticketPackage: true }),
    ...LATER,
  ),
  'Time TBA': planned(promo(2, BULLS, 'Kids Day', { category: 'kids_family', startAt: undefined })),
  'Very long title': planned(
    promo(0, WARRIORS, LONG_TITLE, {
      category: 'theme',
      venue: { timezone: 'America/Los_Angeles' },
      status: 'changed',
      ticketPackage: true,
    }),
    promo(2, BULLS, LONG_TITLE),
    ...LATER,
  ),
  'An empty week': planned(promo(15, BULLS, 'Mascot Bobblehead Night')),
  'No promos': planned(),
  'No follows': stored(noticeSnapshot(NOTICES.noFollows)),
  'Never opened': { text: null, now: NOW },
  Unreadable: { text: '{"version":1,"entr', now: NOW },
  'Over 7 days old': { ...planned(BOBBLEHEAD), now: NOW + 8 * DAY },
  'In the picker': stored(snapshotOf([gallery])),
};
