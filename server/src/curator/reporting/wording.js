const QUOTED_LENGTH = 80;

export const NOUNS = {
  venues: 'venue',
  teams: 'team',
  games: 'game record',
  promotions: 'promotion',
  sponsoredCards: 'sponsored card',
};

export const formatCount = new Intl.NumberFormat('en-US').format;

export const countOf = (count, noun) => `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;

/** People's text on one short line, with control characters escaped. */
export const quote = (text) =>
  JSON.stringify(text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text);

/** Describes the first `limit` items and counts the rest. */
export const abridge = (items, limit, describe = String) => [
  ...items.slice(0, limit).map((item) => describe(item)),
  ...(items.length > limit ? [`and ${formatCount(items.length - limit)} more`] : []),
];
