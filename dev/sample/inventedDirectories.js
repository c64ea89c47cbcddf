import { foldText } from '@firstfans/contract';
import { phrases } from './phrases.js';
import { randomFor } from './random.js';

const TOWN_STARTS = phrases(`
  Alder | Ash | Bay | Birch | Bridge | Brook | Cedar | Clear | Copper | Crest | Elm | Fair | Fox
  Glen | Granite | Hazel | High | Iron | Lake | Maple | Mill | North | Oak | Pine | Red | River
  Rose | Silver | Spring | Stone | West | Willow`);

const TOWN_ENDS = [
  ...phrases('bury | dale | field | ford | haven | mont | port | ton | view | ville | wood'),
  ...phrases('City | Falls | Harbor | Heights | Valley').map((word) => ` ${word}`),
];

const NICKNAMES = phrases(`
  Admirals | Anglers | Aviators | Badgers | Bandits | Barons | Bison | Blizzard | Bobcats | Captains
  Cobras | Condors | Cougars | Coyotes | Cyclones | Dragons | Drillers | Express | Firebirds
  Foresters | Gators | Gold Sox | Gulls | Huskies | Ironmen | Jackrabbits | Kestrels | Lancers
  Lumberjacks | Marauders | Meteors | Miners | Monarchs | Moose | Mustangs | Navigators | Night Owls
  Ospreys | Otters | Outlaws | Pilots | Pioneers | Prospectors | Railers | Rattlers | River Hawks
  Scorpions | Sea Lions | Stallions | Stingrays | Surge | Tritons | Vipers | Voyagers | Wranglers`);

const VENUE_NAMESAKES = phrases(`
  Memorial | Civic | Municipal | Veterans | Riverfront | Heritage | Union | Founders | Gateway
  Credit Union | Energy | Health | Mutual | Fairgrounds | Depot | Lakeside`);

const VENUE_KINDS = phrases('Arena | Stadium | Park | Field | Center | Coliseum');

const slug = (name) => foldText(name).replaceAll(' ', '-');

/**
 * `count` directories shaped like `model` (its leagues, zones and shared arenas), in made-up
 * towns. No two of their teams or venues share a name.
 */
export const inventDirectories = (model, count, seed) => {
  const random = randomFor(seed, 'directories');
  const takenNames = new Set();
  const claimName = (town, drawEnding) => {
    const name = `${town} ${drawEnding()}`;
    if (takenNames.has(name)) return claimName(town, drawEnding);
    takenNames.add(name);
    return name;
  };
  const drawVenueEnding = () => `${random.pick(VENUE_NAMESAKES)} ${random.pick(VENUE_KINDS)}`;
  const shifted = (degrees) => Number((degrees + random.between(-500, 500) / 1000).toFixed(4));

  const inventVenue = ({ lat, lng, timezone }) => {
    const city = random.pick(TOWN_STARTS) + random.pick(TOWN_ENDS);
    const name = claimName(city, drawVenueEnding);
    return {
      id: slug(name),
      name,
      city,
      lat: shifted(lat),
      lng: shifted(lng),
      timezone,
      checked: false,
      parkingLots: [],
      stands: [],
    };
  };

  const inventTeam = ({ sport, league, color }, { id: venueId, city }) => {
    const name = claimName(city, () => random.pick(NICKNAMES));
    return {
      id: slug(`${league} ${name}`),
      name,
      city,
      sport,
      league,
      venueId,
      externalRefs: [],
      abbreviation: city.slice(0, 3).toUpperCase(),
      color,
      aliases: [name.slice(city.length + 1)],
    };
  };

  return Array.from({ length: count }, () => {
    const venues = new Map(model.venues.map((venue) => [venue.id, inventVenue(venue)]));
    return {
      venues: [...venues.values()],
      teams: model.teams.map((team) => inventTeam(team, venues.get(team.venueId))),
    };
  });
};
