// The strings kept beside a game or promotion, each a tag and a value. They are a stored format.
import { foldText } from '@firstfans/contract';

export const TAGS = {
  /** A day, start and title that it was once published under. */
  formerForm: 'was',
  /** A field that the curator typed, which nothing derived may overwrite. */
  typedField: 'typed',
  /** The id by which another file knows the game. */
  otherId: 'also',
  /** What a JSON file said of this side of a game while changing the other side. */
  overruled: 'overruled',
};

export const tagged = (tag, value) => `${tag} ${value}`;

export const valuesTagged = (tag, identities) =>
  identities.filter((text) => text.startsWith(`${tag} `)).map((text) => text.slice(tag.length + 1));

// "$1.50 Beer" is not "$150 Beer", nor is "🌭 Night" "🍺 Night".
const TELLING_MARKS = /(?<=\d)[./](?=\d)|\p{Emoji_Presentation}/gu;

const spellOut = (mark) => `u${mark.codePointAt(0)}`;

/** What two spellings of one title share: all but case, spaces and punctuation. */
export const titleKey = (title) =>
  foldText(title.replace(TELLING_MARKS, spellOut)).replaceAll(' ', '') || title;

export const writeForm = ({ date, startUtc = '', title = '' }) =>
  `${date}|${startUtc}|${title && titleKey(title)}`;

export const readForm = (text) => {
  const [date, startUtc, ...title] = text.split('|');
  return { date, startUtc: startUtc || undefined, title: title.join('|') };
};
