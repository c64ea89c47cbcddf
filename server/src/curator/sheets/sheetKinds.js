import {
  CATEGORIES,
  GAME_STATUSES,
  PLACEMENTS,
  PROMOTION_STATUSES,
  SPORTS,
} from '@firstfans/contract';
import { readDate, readDayAlone, readTime } from '../values/times.js';
import {
  choiceOf,
  readCode,
  readColor,
  readDegrees,
  readDetail,
  readExternalRefs,
  readFlag,
  readList,
  readOpponent,
  squash,
} from '../values/words.js';

export const GUIDE_TOPICS = ['bagPolicy', 'parking', 'accessibility'];

/** `names` are the headers it goes by, best first. */
const column = (names, read = String) => ({
  label: names.split(',')[0],
  names: names.split(',').map(squash),
  read,
});

/** In a row with an id, an empty cell of this column clears the stored value. */
const clearable = (names, read = readDetail) => ({ ...column(names, read), isClearable: true });

const CANCELLED = 'canceled, cancel, called off';
const VENUE_NAMES = 'venue name, arena, stadium, ballpark, park';

const readCategory = choiceOf(CATEGORIES, {
  bobblehead: 'bobbleheads',
  jersey_shirt: 'jersey, jerseys, shirt, shirts, t-shirt, jerseys and shirts, jersey or shirt',
  theme: 'themes, theme night, theme nights',
  kids_family: 'kids, family, kids day',
  food_drink: 'food, drink, drinks, food and drinks',
});
const readGameStatus = choiceOf(GAME_STATUSES, {
  postponed: 'ppd, rained out, rainout',
  final: 'played, completed',
  cancelled: CANCELLED,
});
const readPromotionStatus = choiceOf(PROMOTION_STATUSES, {
  announced: 'scheduled, confirmed, active',
  cancelled: CANCELLED,
});
const readTopic = choiceOf(GUIDE_TOPICS, { bagPolicy: 'bag, bags', accessibility: 'access, ada' });

const venue = column(`venue, venue id, ${VENUE_NAMES}, home venue, location`);
const city = column('city, town');
const league = column('league');
const sourceUrl = column('source, source url, source link, url, link');
const aliases = clearable('aliases, alias, other names, former names', readList);
const externalRefs = clearable('external refs, external ids', readExternalRefs);
const position = {
  lat: column('lat, latitude', readDegrees),
  lng: column('lng, longitude, lon, long', readDegrees),
};
const when = {
  date: column(
    'date, game date, promo date, promotion date, event date, start date, day',
    readDate,
  ),
  time: clearable(
    'time, start, start time, game time, local time, date time, first pitch, tip off, kick off, puck drop',
    readTime,
  ),
};

/** A sheet is of a kind when it has all the columns of one of its `signs`. */
export const SHEET_KINDS = {
  promotions: {
    signs: [
      ['team', 'date', 'title'],
      ['team', 'time', 'title'],
    ],
    columns: {
      id: column('id, promotion id, promo id', readCode),
      team: column('team, team id, team name, club, home team, home'),
      league,
      ...when,
      title: column(
        'title, promotion, promo, promotion title, promo title, promotion name, promo name, name, event, event name, giveaway',
      ),
      category: column('category, type, promo type, promotion type', readCategory),
      item: column('item, giveaway, giveaway item, what you get', readDetail),
      eligibility: clearable('eligibility, eligible, who, who gets one, distribution'),
      highlighted: column('highlighted, highlight, featured', readFlag),
      ticketPackage: column('ticket package, special ticket, ticket offer', readFlag),
      opponent: clearable('opponent, opp, vs, away team, away, visitor', readOpponent),
      status: column('status, promo status', readPromotionStatus),
      sourceUrl,
    },
  },
  games: {
    signs: [
      ['home', 'away', 'date'],
      ['home', 'away', 'time'],
    ],
    columns: {
      id: column('id, game id, fixture id', readCode),
      home: column('home, home team, home team name, home team id, host'),
      away: column(
        'away, away team, away team name, away team id, visitor, visiting team, road team',
      ),
      league,
      ...when,
      gates: clearable('gates, gates open, gate time, gates time, doors, doors open', readTime),
      venue,
      status: column('status, game status', readGameStatus),
    },
  },
  guides: {
    signs: [['venue', 'topic', 'text']],
    columns: {
      venue,
      topic: column('topic, block, section, kind, type, guide', readTopic),
      text: column('text, details, policy, description'),
      sourceUrl,
      readAt: column(
        'read, read at, read on, read date, date read, checked on, date',
        readDayAlone,
      ),
    },
  },
  stands: {
    signs: [['venue', 'name', 'section']],
    columns: {
      id: column('id, stand id', readCode),
      venue,
      name: column('stand, stand name, name, concession'),
      level: column('level, floor, concourse', readCode),
      section: column('section, sections, sec', readCode),
      offerings: clearable('offerings, menu, serves, items, food', readList),
    },
  },
  sponsoredCards: {
    signs: [['title', 'placement']],
    columns: {
      id: column('id, card id', readCode),
      title: column('title, headline, name'),
      imageUrl: column('image, image url, picture'),
      targetUrl: column('link, target, target url, url'),
      placement: column('placement, screen', choiceOf(PLACEMENTS)),
    },
  },
  teams: {
    signs: [
      ['name', 'sport', 'venue'],
      ['name', 'ticketsUrl'],
      ['name', 'gearUrl'],
    ],
    columns: {
      id: column('id, team id', readCode),
      name: column('name, team, team name, club'),
      city,
      sport: column('sport', choiceOf(SPORTS, { hockey: 'ice hockey' })),
      league,
      venue,
      abbreviation: clearable('abbreviation, abbr, abbrev, code'),
      color: clearable('color, colour, team color', readColor),
      imageUrl: clearable('image, image url, logo'),
      ticketsUrl: clearable('tickets, tickets url, tickets link'),
      gearUrl: clearable('gear, gear url, gear link, shop'),
      aliases,
      externalRefs,
    },
  },
  venues: {
    signs: [
      ['name', 'city', 'lat', 'lng'],
      ['name', 'timezone'],
    ],
    columns: {
      id: column('id, venue id', readCode),
      name: column(`name, venue, ${VENUE_NAMES}`),
      city,
      ...position,
      timezone: column('timezone, tz, zone'),
      aliases,
      externalRefs,
    },
  },
  lots: {
    signs: [['venue', 'name', 'lat', 'lng']],
    columns: {
      id: column('id, lot id', readCode),
      venue,
      name: column('lot, lot name, parking lot, name'),
      ...position,
      note: clearable('note, notes'),
      partnerUrl: clearable('partner link, partner url, link, url'),
    },
  },
};
