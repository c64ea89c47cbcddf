// Sound records to build fixtures from. By default they fit together: one game and one promo at
// 7 PM in Chicago on Thursday, January 14, 2027. A field given as undefined is left out.
const builder = (defaults) => (fields) =>
  Object.fromEntries(
    Object.entries({ ...defaults, ...fields }).filter(([, value]) => value !== undefined),
  );

export const aVenue = builder({
  id: 'united-center',
  name: 'United Center',
  city: 'Chicago',
  lat: 41.8807,
  lng: -87.6742,
  timezone: 'America/Chicago',
  checked: false,
  parkingLots: [],
  stands: [],
});

export const anInfoBlock = builder({
  text: 'Small bags only. No backpacks.',
  sourceUrl: 'https://example.com/guide',
  readAt: '2027-01-04',
});

export const aTeam = builder({
  id: 'bulls',
  name: 'Chicago Bulls',
  city: 'Chicago',
  sport: 'basketball',
  league: 'NBA',
  venueId: 'united-center',
  externalRefs: [],
  abbreviation: 'CHI',
  color: '#CE1141',
});

export const aGame = builder({
  id: 'bulls-jan-14',
  teamId: 'bulls',
  opponent: 'Minnesota Timberwolves',
  venueId: 'united-center',
  date: '2027-01-14',
  startUtc: '2027-01-15T01:00:00.000Z',
  isHome: true,
  status: 'scheduled',
});

export const aPromotion = builder({
  id: 'bobblehead',
  teamId: 'bulls',
  date: '2027-01-14',
  title: 'Mascot Bobblehead Night',
  category: 'bobblehead',
  item: 'Mascot bobblehead',
  highlighted: false,
  status: 'announced',
  updatedAt: '2027-01-01T12:00:00.000Z',
  sourceUrl: 'https://example.com/promotions',
});

export const aSponsoredCard = builder({
  id: 'seat-cushions',
  title: 'Seat cushions for the long innings',
  imageUrl: 'https://example.com/cushions.png',
  targetUrl: 'https://example.com/cushions',
  placement: 'home',
});
