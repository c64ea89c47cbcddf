const COUNT = String.raw`(?:\d{1,3}(?:,\d{3})+|\d+(?:\.\d)?k|\d{2,6})`;
const PEOPLE =
  '(?:(?:paid|paying|ticketed|lucky|youth|adult) )?' +
  '(?:fans?|kids|children|youth|adults|guests|students|women|ladies|men|moms|dads|mothers|' +
  'fathers|seniors|people|attendees|families|dogs)\\b';
const AGE_RANGE =
  String.raw`(?:(?:ages?|aged) )?\d\d?` +
  String.raw`(?:\+|(?: years)?[ -]?(?:&|and|or)[ -]?(?:under|younger|over|older|up)\b|[-–]\d\d?\b)` +
  String.raw`|(?:under|over) \d\d?\b`;
const AGES = String.raw`(?:,? (?:${AGE_RANGE})| \((?:${AGE_RANGE})\))`;
const FIRST = String.raw`\b(?:first|1st) `;

const STATEMENTS = [
  `${FIRST}${COUNT} ${PEOPLE}${AGES}?`,
  // A count with no people must end the phrase: "First 100 Years" is no limit.
  String.raw`${FIRST}${COUNT}${AGES}?(?=\s*(?:[)\]]|$|(?:through|thru|in) the (?:gate|door)))`,
  String.raw`(?<=\()${COUNT} ${PEOPLE}${AGES}?`,
  String.raw`(?<=\()(?:all ${PEOPLE}${AGES}?|${PEOPLE}${AGES}|(?:ages )?(?:18|21)\+)(?=\))`,
].map((pattern) => new RegExp(pattern, 'i'));

/** The words of a title that say who gets one, such as "First 10,000 fans". */
export const findEligibility = (title) =>
  STATEMENTS.map((statement) => statement.exec(title)?.[0]).find(Boolean);
