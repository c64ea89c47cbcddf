const promo = (teamId, promotionId) => ({ teamId, promotionId });

/** Where the sample catalog shows each state, on whichever day it is generated. */
export const SHOWCASE = {
  highlighted: promo('nba-chicago-bulls', 'sample-highlighted'),
  ordinary: promo('nba-chicago-bulls', 'sample-ordinary'),
  changed: promo('nba-los-angeles-lakers', 'sample-changed'),
  cancelled: promo('nhl-boston-bruins', 'sample-cancelled'),
  missingDetails: promo('mls-seattle-sounders-fc', 'sample-missing-details'),
  specialTicket: promo('mlb-los-angeles-dodgers', 'sample-special-ticket'),
  doubleheader: promo('mlb-chicago-cubs', 'sample-doubleheader'),
  doubleheaderNightcap: promo('mlb-chicago-cubs', 'sample-doubleheader-nightcap'),
  postponed: promo('mlb-new-york-yankees', 'sample-postponed'),
  ninePromos: promo('mlb-atlanta-braves', 'sample-nine-promos'),
  longTitle: promo('nfl-kansas-city-chiefs', 'sample-long-title'),
  noPromos: { teamId: 'nfl-green-bay-packers' },
  awayOnly: { teamId: 'nfl-jacksonville-jaguars' },
  checkedVenue: { teamId: 'nba-chicago-bulls', venueId: 'united-center' },
  uncheckedVenue: { teamId: 'mls-seattle-sounders-fc', venueId: 'lumen-field' },
};
