/** Matches any of the comma-separated words or patterns, whole, singular or plural. */
const anyOf = (words) =>
  new RegExp(`(?<![a-z])(${words.trim().split(/,\s+/).join('|')})(?:e?s)?(?![a-z])`, 'i');

export const GIVEAWAY = anyOf('give[ -]?a[ -]?way');

export const BOBBLEHEAD = anyOf('bobble[ -]head, [a-z]*bobble[a-z]*?');

export const TOP = anyOf(`
  (?<!new )jersey(?! (?:shore|mike|city|boys|diner|devil|girl|patch|cow|retire)), shirt, t-?shirt,
  (?<!par-)tee(?![ -](?:ball|time|off|it)), shirsey, shersey, hoodie, hoody, sweatshirt, crewneck,
  pullover, tank top, quarter[ -]zip, polo(?= give), sweater(?= (?:give|vest)), jacket(?= give)`);

const KEEPSAKE = anyOf(`
  hat, cap, beanie, visor, helmet, scarf, towel, blanket, bag, tote, backpack, fanny pack, poster,
  magnet, pennant, calendar, mug, tumbler, pint glass, bottle, koozie, sunglasses, figurine, gnome,
  plush, card set, trading card, baseball card, replica ring, championship ring, pin, keychain,
  lunch ?box, umbrella, ornament, apron, jacket, team photo, mini bat`);

export const THINGS = [BOBBLEHEAD, TOP, KEEPSAKE];

/** The thing is sold, worn by players or brought by fans, so nobody is handed one. */
export const NOT_HANDED_OUT = anyOf(`
  auction, raffle, sale, drive, toss, swap, exchange, retire(?:d|ment), debut, unveil(?:ing)?,
  reveal, off (?:our|their|the|your) back`);

export const WORN_AT_THE_GAME = anyOf(`
  on[ -]field, game[ -]worn, special(?:i?ty)? jersey, themed? jersey, alternate, wear(?:ing)?,
  worn, uniform, red shirt friday`);

export const CHILDREN = anyOf(`
  kid, kiddo, child(?! abuse), children(?!['’]?s? (?:hospital|health|pediatric|miracle)), niño,
  (?<!gold star )famil(?:y|ies)(?! (?:vineyard|dent|medic|health|insur|credit|dollar)), toddler,
  (?<!old |high |charter |public |county )school(?! (?:suppl|of|employee)), homeschool, youth,
  education(?:al)?, little league, scout, camp(?:er)? day, summer camp, sleepover, princess,
  s\\.?t\\.?e\\.?(?:a\\.?)?m, reading (?:day|night|program|club), play ball weekend,
  (?<!pups |dogs |adults |seniors )runs? the bases, touch[ -]a[ -]truck, egg hunt, petting zoo,
  trick[ -]or[ -]treat(?:ing)?, face paint(?:ing)?, bounce house, bluey, paw patrol, blippi,
  sesame street, peppa pig, daniel tiger, cocomelon, spongebob, nickelodeon`);

export const FOOD_OFFER = anyOf(`
  thirsty, thirstday, happy hour, all[ -]you[ -]can[ -](?:eat|drink), eats? (?:for )?free, buffet,
  picnic, brunch, tasting, food(?! (?:drive|bank|city|lion|allerg|pantry|fight)), beverage,
  (?:drink|beer)(?! (?:sleeve|stein|mug|run)), (?:dollar|value) menu,
  concession, brew, brewfest, beerfest, wine, winesday, whiske?y, bourbon, margarita, mimosa,
  seltzer, tequila, cocktail, pint(?! glass), tall ?boy, belly buster, feast, dinner, breakfast,
  (?:dollar|dime|buck[ -]a|cent|\\$[\\d.]+)[ -](?:hot )?dog`);

/** Clubs also play under the names of dishes, so a dish counts only beside a sign of a deal. */
export const DISH = anyOf(`
  hot ?dog, corny? dog, taco, pizza, burger, wing, nacho, brat, w(?:ie|ei|ee)n(?:er|ie), ice cream,
  soda, popcorn, pretzel, bbq, barbecue, draft, slice, meal, fries, lunch, chicken, snack,
  cheese`);

export const DEAL = anyOf(`
  \\$[\\d.]+, \\d+¢, dollar, buck, cent, free, half[ -](?:price|off), bogo, 2[ -]for[ -]1, deal,
  special, discount(?:ed)?, fest(?:ival)?, (?:mon|tues|wednes|thurs|fri|satur|sun)day`);

export const SPECIAL_TICKET = anyOf(`
  ticket (?:offer|package|pack|bundle|required), (?:special|themed?|special event) ticket,
  (?<!care |prize )package(?! give), add-on`);
