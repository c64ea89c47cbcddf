import { PROMO_WORDS } from './promoWords.js';

const FIRST_FANS = 'First {crowd} fans';
const FIRST_KIDS = 'First {smallCrowd} kids {age} and under';

// A wording is a title, then the item if something is given away.
const OFFER_KINDS = [
  {
    category: 'bobblehead',
    weight: 3,
    highlightChance: 0.8,
    eligibility: FIRST_FANS,
    wordings: [
      ['{figure} Bobblehead {occasion}', '{figure} Bobblehead'],
      ['{pose} {figure} Bobblehead', '{pose} {figure} Bobblehead with display box'],
      ['{team} {figure} Bobblehead Giveaway', '{figure} Bobblehead'],
      ['{theme} {occasion} with {figure} Bobblehead', '{figure} Bobblehead'],
    ],
  },
  {
    category: 'jersey_shirt',
    weight: 4,
    highlightChance: 0.4,
    eligibility: FIRST_FANS,
    wordings: [
      ['{style} {garment} Giveaway', '{style} {garment}'],
      ['{style} {garment} {occasion}', '{style} {team} {garment}'],
      ['{garment} {weekday}', '{style} {team} {garment}'],
    ],
  },
  {
    category: 'theme',
    weight: 3,
    highlightChance: 0.1,
    eligibility: FIRST_FANS,
    wordings: [
      ['{keepsake} {occasion}', '{team} {keepsake}'],
      ['{team} {keepsake} Giveaway', '{team} {keepsake}'],
    ],
  },
  {
    category: 'theme',
    weight: 1,
    ticketPackage: true,
    eligibility: 'Fans with the theme ticket',
    wordings: [
      ['{theme} {occasion} Ticket Package', '{theme} {keepsake}'],
      ['{heritage} Heritage {occasion} Ticket Offer', '{heritage} Heritage {keepsake}'],
    ],
  },
  {
    category: 'theme',
    weight: 8,
    highlightChance: 0.05,
    wordings: [
      ['{theme} {occasion}'],
      ['{theme} {occasion}'],
      ['{theme} {weekday}'],
      ['{heritage} Heritage {occasion}'],
      ['{honorees} Appreciation {occasion}'],
      ['Postgame {show}'],
      ['{theme} {occasion} and Postgame {show}, Benefiting {cause}'],
    ],
  },
  {
    category: 'kids_family',
    weight: 2,
    highlightChance: 0.1,
    eligibility: FIRST_KIDS,
    wordings: [
      ['Kids {toy} Giveaway', '{team} {toy}'],
      ['{youth} {occasion}: {toy} Giveaway', '{team} {toy}'],
    ],
  },
  {
    category: 'kids_family',
    weight: 2,
    wordings: [
      ['{youth} {occasion}'],
      ['Family Fun {weekday}'],
      ['{youth} {occasion} with Pregame {activity}'],
    ],
  },
  {
    category: 'food_drink',
    weight: 4,
    wordings: [
      ['{price} {snack} {occasion}'],
      ['{price} {snack} {weekday}'],
      ['Half-Price {snack} Happy Hour'],
      ['{feast} Fest'],
      ['Taste of {city}: {feast} {occasion}'],
    ],
  },
];

const WEIGHTED_KINDS = OFFER_KINDS.flatMap((kind) => Array(kind.weight).fill(kind));

const wordOffer = (kind, facts, random) => {
  const blanks = { ...facts };
  const fill = (wording) =>
    wording.replace(/\{(\w+)\}/g, (_, name) => (blanks[name] ??= random.pick(PROMO_WORDS[name])));
  const [title, item = title] = random.pick(kind.wordings).map(fill);
  return {
    title,
    category: kind.category,
    item,
    ...(kind.eligibility && random.chance(0.9) && { eligibility: fill(kind.eligibility) }),
    highlighted: random.chance(kind.highlightChance ?? 0),
    ...(kind.ticketPackage && { ticketPackage: true }),
  };
};

/**
 * What one game offers its fans, at most one offer to a category. `facts` fills the blanks that
 * the game decides: team, city, weekday and occasion (Day or Night).
 */
export const inventOffers = (count, facts, random) => {
  const kinds = new Map();
  while (kinds.size < count) {
    const kind = random.pick(WEIGHTED_KINDS);
    kinds.set(kind.category, kind);
  }
  return [...kinds.values()].map((kind) => wordOffer(kind, facts, random));
};
