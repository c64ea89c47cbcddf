import { aGame, aPromotion, aTeam, aVenue } from '../../../test/support/records.js';

const venue = (id, name, city, lat, lng, more) => aVenue({ id, name, city, lat, lng, ...more });
const team = (id, name, city, venueId, more) =>
  aTeam({ id, name, city, venueId, abbreviation: undefined, ...more });
const promo = (id, teamId, day, title, category, more) =>
  aPromotion({ id, teamId, date: `2027-01-${day}`, title, item: title, category, ...more });

export const searchCatalog = {
  venues: [
    aVenue(),
    venue('wrigley', 'Wrigley Field', 'Chicago', 41.95, -87.66, { aliases: ['Friendly Confines'] }),
    venue('highmark', 'Highmark Stadium', 'Orchard Park', 42.77, -78.79),
    venue('citi', 'Citi Field', 'New York', 40.76, -73.85),
    venue('barclays', 'Barclays Center', 'New York', 40.68, -73.98),
    venue('bell', 'Centre Bell', 'Montréal', 45.5, -73.57),
    venue('moda', 'Moda Center', 'Portland', 45.53, -122.67),
    venue('hadlock', 'Hadlock Field', 'Portland', 43.66, -70.28),
    venue('coca-cola', 'Coca-Cola Park', 'Allentown', 40.63, -75.45),
    venue('accor', 'Accor Arena', 'Paris', 48.84, 2.38, { timezone: 'Europe/Paris' }),
  ],
  teams: [
    aTeam(),
    team('cubs', 'Chicago Cubs', 'Chicago', 'wrigley', { sport: 'baseball', abbreviation: 'CHC' }),
    team('bills', 'Buffalo Bills', 'Buffalo', 'highmark'),
    team('mets', 'New York Mets', 'New York', 'citi'),
    team('nets', 'Brooklyn Nets', 'Brooklyn', 'barclays'),
    team('canadiens', 'Montréal Canadiens', 'Montreal', 'bell', { aliases: ['Habs'] }),
    team('blazers', 'Portland Trail Blazers', 'Portland', 'moda'),
    team('sea-dogs', 'Portland Sea Dogs', 'Portland', 'hadlock'),
    team('ironpigs', 'Lehigh Valley IronPigs', 'Allentown', 'coca-cola'),
  ],
  games: [
    aGame({ id: 'in-paris', venueId: 'accor' }),
    aGame({ id: 'rained-off', status: 'postponed' }),
  ],
  promotions: [
    promo('cubs-late', 'cubs', 30, 'Bobble Bonanza', 'bobblehead'),
    promo('cubs-soon', 'cubs', 12, 'Shortstop Bobblehead', 'bobblehead'),
    promo('bills-figure', 'bills', 20, 'Quarterback Nodder', 'bobblehead'),
    promo('today', 'bulls', 10, 'Scarf Night', 'theme'),
    promo('yesterday', 'bulls', '09', 'Scarf Night', 'theme'),
    promo('cancelled', 'nets', 14, 'Scarf Night', 'theme', { status: 'cancelled' }),
    promo('postponed', 'bulls', 14, 'Scarf Night', 'theme', { gameId: 'rained-off' }),
    promo('beret', 'bulls', 14, 'Soirée française', 'theme', { gameId: 'in-paris', item: 'Beret' }),
    promo('shirt', 'canadiens', 11, 'Retro T-Shirt', 'jersey_shirt'),
    promo('jersey', 'mets', 25, 'Replica Jersey', 'jersey_shirt'),
    promo('hot-dogs', 'ironpigs', 13, 'Dollar Dogs & Soda', 'food_drink'),
    promo('capes', 'nets', 15, 'Superhero Capes', 'kids_family'),
    promo('cap', 'nets', 16, "Father's Day Cap 1986", 'theme'),
  ],
  sponsoredCards: [],
};
