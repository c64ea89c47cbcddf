// Plain predicates rather than yup schemas: a phone checks every record of a full catalog, and
// yup is too slow for that.
import { LIMITS } from './limits.js';
import { isHttpsUrl } from './text.js';
import { isDay, isInstant, isTimeZone } from './venueTime.js';

const fieldType = (expected, accepts) => ({ expected, accepts });

const isText = (value, max) =>
  typeof value === 'string' && value.length <= max && value.trim() !== '' && !value.includes('\0');

export const text = (max) =>
  fieldType(`text of 1 to ${max} characters`, (value) => isText(value, max));

export const oneOf = (values) =>
  fieldType(`one of ${values.join(', ')}`, (value) => values.includes(value));

export const degrees = (max) =>
  fieldType(
    `a number from -${max} to ${max}`,
    (value) => typeof value === 'number' && Math.abs(value) <= max,
  );

export const flag = fieldType('true or false', (value) => typeof value === 'boolean');
export const day = fieldType('a day such as 2026-04-11', isDay);
export const instant = fieldType('an instant such as 2026-04-11T23:05:00Z', isInstant);
export const timeZone = fieldType('a time zone such as America/Chicago', isTimeZone);

export const color = fieldType(
  'a colour such as #CE1141',
  (value) => typeof value === 'string' && /^#[0-9a-f]{6}$/i.test(value),
);

export const link = fieldType(
  'an https:// address',
  (value) => isText(value, LIMITS.urlLength) && isHttpsUrl(value),
);

export const imageAddress = fieldType(
  'a web address',
  (value) => isText(value, LIMITS.urlLength) && /^https?:\/\/\S+$/i.test(value),
);

export const shape = (fields) => ({
  ...fieldType('an object', (value) => typeof value === 'object' && value !== null),
  fields,
});

export const listOf = (item) => ({
  ...fieldType(
    `a list of at most ${LIMITS.listLength}`,
    (value) => Array.isArray(value) && value.length <= LIMITS.listLength,
  ),
  item,
});

export const optional = (type) => ({ ...type, optional: true });

/** The first way in which a value is not of a type, as `{ path, cause }`, or undefined. */
export const findMismatch = (type, value) => {
  if (value === undefined) return type.optional ? undefined : { path: [], cause: 'is missing' };
  if (!type.accepts(value)) return { path: [], cause: `must be ${type.expected}` };
  if (!type.fields && !type.item) return undefined;
  for (const key in type.fields ?? value) {
    const inner = findMismatch(type.item ?? type.fields[key], value[key]);
    if (inner) return { ...inner, path: [key, ...inner.path] };
  }
  return undefined;
};
