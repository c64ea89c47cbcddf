export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const LIMITS = {
  idLength: 200,
  nameLength: 200,
  titleLength: 500,
  noteLength: 4000,
  urlLength: 2000,
  listLength: 500,
  searchMinLength: 2,
  searchMaxLength: 100,
  keptPastDays: 7,
};
