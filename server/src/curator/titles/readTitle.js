import { findEligibility } from './eligibility.js';
import {
  BOBBLEHEAD,
  CHILDREN,
  DEAL,
  DISH,
  FOOD_OFFER,
  GIVEAWAY,
  NOT_HANDED_OUT,
  SPECIAL_TICKET,
  THINGS,
  TOP,
  WORN_AT_THE_GAME,
} from './vocabulary.js';

const SPONSOR =
  /\b((presented|sponsored|powered|provided|brought to you|pres\.) by|courtesy of|benefitt?ing)\b.*?(?= [-–—] | with | featuring |[:(!]|$)/gi;
// "Giveaway Saturday: Dog Leash" says the same as "Dog Leash Giveaway".
const GIVEAWAY_LABEL =
  /^(?:\w+ )?giveaway(?: \w+day)?(?::| [-–—]) ([^:(/|]+?)(?= [-–—(/|]| \w+ by |$)/i;
const SECTION_BREAK = / [/|] |;/;
const PHRASE_BREAK = / [-–—+] |[:!] |\bw\/ ?| (?:with|featuring|feat\.|ft\.) (?:an? )?/i;
const AFTER_AN_EVENT =
  /(?<=\b(?:night|day|weekend|giveaway|auction|raffle|drive|fireworks|jersey(?=\/)))(?:,| &| and| ?\/) ?(?:an? )?/i;
const ITEM_ENDING = new RegExp(`(${GIVEAWAY.source}|${SPECIAL_TICKET.source}).*`, 'i');
const OCCASION = /(^|\s+)(night|weekend|(mon|tues|wednes|thurs|fri|satur|sun)?day|#\d+)$/i;
const NO_ITEM = /^(|exit|gate|mystery|special|premium|fan|free|(pre|post)-?game)$/i;

/** The separate attractions that a title lists, without their sponsors. */
const phrasesOf = (title) =>
  title
    .replace(GIVEAWAY_LABEL, '$1 Giveaway')
    .split(SECTION_BREAK)
    .flatMap((section) => section.replace(SPONSOR, '').split(PHRASE_BREAK))
    .flatMap((phrase) => phrase.split(AFTER_AN_EVENT));

// Fans wear their own to a "Fancy Hats Night".
const isWorn = (phrase) =>
  WORN_AT_THE_GAME.test(phrase) ||
  (OCCASION.test(phrase.replace(/\W+$/, '')) && !BOBBLEHEAD.test(phrase) && !TOP.test(phrase));

const isHandedOut = (phrase, eligibility) =>
  !NOT_HANDED_OUT.test(phrase) && (GIVEAWAY.test(phrase) || eligibility || !isWorn(phrase));

const isFoodOffer = (phrase) =>
  !GIVEAWAY.test(phrase) && (FOOD_OFFER.test(phrase) || (DISH.test(phrase) && DEAL.test(phrase)));

const categoryOf = (phrases, gift = '') => {
  if (BOBBLEHEAD.test(gift)) return 'bobblehead';
  if (TOP.test(gift)) return 'jersey_shirt';
  if (phrases.some((phrase) => CHILDREN.test(phrase))) return 'kids_family';
  if (phrases.some((phrase) => phrase !== gift && isFoodOffer(phrase))) return 'food_drink';
  return 'theme';
};

const itemIn = (phrase) => {
  const words = phrase
    .replace(ITEM_ENDING, '')
    .replace(/\(\W*(\w?[\d,]+\b[^)]*)?(\)|$)/g, '')
    .replace(/^.*\b(receives?|gets?) an? |\b(to|for)( the)?\W*$/gi, '')
    .replace(/^[\s,–—-]+|[\s,.!:–—-]+$/g, '')
    .replace(/^the [^,]+, /, '');
  const namesThing = THINGS.some((thing) => thing.test(words));
  if (!namesThing && (OCCASION.test(words) || NO_ITEM.test(words))) return undefined;
  return words.replace(OCCASION, '');
};

const dissect = (title) => {
  const plain = title.replace(/\s+/g, ' ');
  const eligibility = findEligibility(plain);
  const phrases = phrasesOf(eligibility ? plain.replace(eligibility, '') : plain);
  const offered = phrases.filter((phrase) =>
    isHandedOut(phrase, phrases.length === 1 && eligibility),
  );
  const gift = [...THINGS, GIVEAWAY]
    .flatMap((sign) => offered.filter((phrase) => sign.test(phrase)))
    .find(itemIn);
  return { plain, eligibility, phrases, gift };
};

export const namesAnItem = (title) => Boolean(dissect(title).gift);

/** What a title says about its promotion. A title that names no item is its own item. */
export const readTitle = (title) => {
  const { plain, eligibility, phrases, gift } = dissect(title);
  return {
    category: categoryOf(phrases, gift),
    item: gift ? itemIn(gift) : title,
    eligibility: eligibility?.replace(/^./, (letter) => letter.toUpperCase()),
    ticketPackage: SPECIAL_TICKET.test(plain) || undefined,
  };
};
