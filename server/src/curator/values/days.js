import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { Refusal } from '../Refusal.js';

const WEEKDAY = /\(?\b(sun|mon|tue|wed|thu|fri|sat)(?:s|rs?|(?:s|nes|rs|ur)?day)?\b\.?\)?/i;
const MID_CENTURY = new Date(2050, 0, 1);

// The shape picks the pattern, since date-fns would read "26" as the year 26 under "yyyy".
const PATTERNS = [
  [/^\d{4} \d\d? \d\d?$/, 'yyyy M d'],
  [/^\d{8}$/, 'yyyyMMdd'],
  [/^\d\d? \d\d? \d{4}$/, 'M d yyyy'],
  [/^\d\d? \d\d? \d\d$/, 'M d yy'],
  [/^[a-z]{3,} \d\d? \d{4}$/, 'MMMM d yyyy'],
  [/^[a-z]{3,} \d\d? \d\d$/, 'MMMM d yy'],
  [/^\d\d? [a-z]{3,} \d{4}$/, 'd MMMM yyyy'],
  [/^\d\d? [a-z]{3,} \d\d$/, 'd MMMM yy'],
];

const AMBIGUITIES = [
  [/^(\d\d?[/.-]\d\d?|[a-z]+\W+\d\d?(\s*[-–&]\s*\d\d?)?|\d\d?\W+[a-z]+)$/, 'has no year'],
  [
    /^(1[3-9]|2\d|3[01])[/-](0?\d|1[0-2])[/-]\d+$/,
    'shows that the file is day-first, but slashed dates are read month-first',
  ],
  [/^\d\d?[. ]+\d\d?[. ]+\d+$/, 'could be day-first or month-first'],
  [/^\d{5}(\.\d+)?$/, "is a spreadsheet's day number"],
];

const refuse = (cause) => new Refusal(`${cause}. Write dates like 2026-04-11 or April 11, 2026.`);

/** A written date as 'YYYY-MM-DD'. */
export const readDay = (text) => {
  const written = text
    .toLowerCase()
    .replace(WEEKDAY, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b/, '')
    .replace(/\bsept\b/, 'sep')
    .replace(/\p{Pd}/gu, '-')
    .replace(/^[\s,]+|[\s,]+$/g, '');
  const ambiguity = AMBIGUITIES.find(([shape]) => shape.test(written));
  if (ambiguity) throw refuse(ambiguity[1]);

  const parts = written.replace(/[\s,./-]+/g, ' ');
  const pattern = PATTERNS.find(([shape]) => shape.test(parts))?.[1];
  const date = pattern && parse(parts, pattern, MID_CENTURY);
  if (!isValid(date) || !format(date, 'yyyy').startsWith('20')) throw refuse('is not a date');

  const weekday = WEEKDAY.exec(text)?.[1].toLowerCase();
  if (weekday && weekday !== format(date, 'EEE').toLowerCase()) {
    throw new Refusal('does not fall on that day of the week. Check the date and its year.');
  }
  return format(date, 'yyyy-MM-dd');
};
