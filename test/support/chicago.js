// A small catalog for journeys: the Bulls host a bobblehead night on January 14, 2027, and visit
// the Bucks two days later.
import { aGame, anInfoBlock, aPromotion, aTeam, aVenue } from './records.js';

const aStand = (name, level, section, ...offerings) => ({
  id: name,
  name,
  level,
  section,
  offerings,
});

const atMilwaukee = {
  fixtureId: 'jan-16',
  venueId: 'fiserv-forum',
  date: '2027-01-16',
  startUtc: '2027-01-17T01:30:00.000Z',
};

export const CHICAGO = {
  venues: [
    aVenue({
      checked: true,
      bagPolicy: anInfoBlock({ sourceUrl: 'https://www.example.com/bags' }),
      parking: anInfoBlock({
        text: 'Lots open two hours before the game.',
        sourceUrl: 'https://example.com/parking',
        readAt: '2027-01-05',
      }),
      accessibility: anInfoBlock({ text: 'Step-free entry at every gate.', readAt: '2027-01-06' }),
      parkingLots: [
        {
          id: 'k',
          name: 'Lot K',
          lat: 41.8851,
          lng: -87.6742,
          partnerUrl: 'https://example.com/lot-k',
        },
        { id: 'c', name: 'Lot C', lat: 41.8822, lng: -87.6742, note: 'Cards only' },
      ],
      stands: [
        aStand('Upper Cantina', '300 Level', '318', 'Tacos'),
        aStand('Taco Stand', '100 Level', '104A', 'Nachos'),
        aStand('Corner Pizza', '100 Level', '104', 'Deep dish'),
        aStand('Tap Room', '100 Level', '9', 'Local beer'),
      ],
    }),
    aVenue({
      id: 'fiserv-forum',
      name: 'Fiserv Forum',
      city: 'Milwaukee',
      lat: 43.0451,
      lng: -87.9172,
    }),
  ],
  teams: [
    aTeam({ ticketsUrl: 'https://example.com/tickets', gearUrl: 'https://example.com/gear' }),
    aTeam({
      id: 'bucks',
      name: 'Milwaukee Bucks',
      city: 'Milwaukee',
      venueId: 'fiserv-forum',
      abbreviation: 'MIL',
      color: '#00471B',
    }),
  ],
  games: [
    aGame({ gatesOpenUtc: '2027-01-14T23:30:00.000Z' }),
    aGame({ ...atMilwaukee, id: 'bulls-jan-16', opponent: 'Milwaukee Bucks', isHome: false }),
    aGame({ ...atMilwaukee, id: 'bucks-jan-16', teamId: 'bucks', opponent: 'Chicago Bulls' }),
    aGame({ id: 'bulls-jan-24', opponent: 'Utah Jazz', date: '2027-01-24', startUtc: undefined }),
  ],
  promotions: [
    aPromotion({ gameId: 'bulls-jan-14', eligibility: 'First 10,000 fans', highlighted: true }),
    aPromotion({
      id: 'retro-jersey',
      teamId: 'bucks',
      gameId: 'bucks-jan-16',
      date: '2027-01-16',
      title: 'Retro Jersey Night',
      category: 'jersey_shirt',
      item: 'Retro jersey',
      highlighted: true,
      ticketPackage: true,
    }),
    aPromotion({
      id: 'kids-day',
      gameId: 'bulls-jan-24',
      date: '2027-01-24',
      title: 'Kids Day',
      category: 'kids_family',
      item: 'Face painting',
    }),
  ],
  sponsoredCards: [],
};
