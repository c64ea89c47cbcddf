import {
  color,
  day,
  degrees,
  findMismatch,
  flag,
  imageAddress,
  instant,
  link,
  listOf,
  oneOf,
  optional,
  shape,
  text,
  timeZone,
} from './fieldTypes.js';
import { LIMITS } from './limits.js';

export const SPORTS = ['baseball', 'basketball', 'football', 'hockey', 'soccer'];
export const CATEGORIES = ['bobblehead', 'jersey_shirt', 'theme', 'kids_family', 'food_drink'];
export const GAME_STATUSES = ['scheduled', 'postponed', 'final', 'cancelled'];
export const PROMOTION_STATUSES = ['announced', 'changed', 'cancelled'];
export const PLACEMENTS = ['home', 'discover'];

const id = text(LIMITS.idLength);
const name = text(LIMITS.nameLength);
const title = text(LIMITS.titleLength);
const position = { lat: degrees(90), lng: degrees(180) };
const aliases = optional(listOf(name));
const externalRefs = listOf(shape({ provider: name, id }));
const infoBlock = optional(shape({ text: text(LIMITS.noteLength), sourceUrl: link, readAt: day }));

/** Each kind of record, listed after the kinds it refers to. Absent optional fields are omitted. */
export const RECORD_SHAPES = {
  venues: shape({
    id,
    name,
    city: name,
    ...position,
    timezone: timeZone,
    checked: flag,
    bagPolicy: infoBlock,
    parking: infoBlock,
    accessibility: infoBlock,
    parkingLots: listOf(
      shape({ id, name, ...position, note: optional(title), partnerUrl: optional(link) }),
    ),
    stands: listOf(shape({ id, name, level: name, section: name, offerings: listOf(name) })),
    aliases,
    externalRefs: optional(externalRefs),
  }),
  teams: shape({
    id,
    name,
    city: name,
    sport: oneOf(SPORTS),
    league: name,
    venueId: id,
    externalRefs,
    abbreviation: optional(text(5)),
    color: optional(color),
    imageUrl: optional(imageAddress),
    ticketsUrl: optional(link),
    gearUrl: optional(link),
    aliases,
  }),
  games: shape({
    id,
    teamId: id,
    opponent: name,
    venueId: id,
    date: day,
    startUtc: optional(instant),
    gatesOpenUtc: optional(instant),
    isHome: flag,
    status: oneOf(GAME_STATUSES),
    fixtureId: optional(id),
  }),
  promotions: shape({
    id,
    teamId: id,
    gameId: optional(id),
    date: day,
    startUtc: optional(instant),
    opponent: optional(name),
    title,
    category: oneOf(CATEGORIES),
    item: title,
    eligibility: optional(title),
    highlighted: flag,
    ticketPackage: optional(flag),
    status: oneOf(PROMOTION_STATUSES),
    updatedAt: instant,
    sourceUrl: link,
  }),
  sponsoredCards: shape({
    id,
    title: name,
    imageUrl: imageAddress,
    targetUrl: link,
    placement: oneOf(PLACEMENTS),
  }),
};

export const KINDS = Object.keys(RECORD_SHAPES);

/** `{ venues: valueFor('venues'), teams: … }` */
export const byKind = (valueFor) => Object.fromEntries(KINDS.map((kind) => [kind, valueFor(kind)]));

/** What is wrong with a record, such as "date is missing", or undefined when it is sound. */
export const recordProblem = (kind, record) => {
  const mismatch = findMismatch(RECORD_SHAPES[kind], record);
  return mismatch && `${mismatch.path.join('.') || 'the record'} ${mismatch.cause}`;
};
