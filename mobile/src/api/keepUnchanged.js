import { isPlainObject } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

const keepItems = (old, next) => {
  let oldById;
  const counterpartOf = (item, at) => {
    if (item?.id === old[at]?.id) return old[at];
    oldById ??= new Map(old.map((each) => [each?.id, each]));
    return oldById.get(item?.id);
  };
  return next.map((item, at) => keepUnchanged(counterpartOf(item, at), item));
};

const keepFields = (old, next) =>
  Object.fromEntries(Object.keys(next).map((key) => [key, keepUnchanged(old[key], next[key])]));

/**
 * `next`, with each part that equals its counterpart in `old` replaced by that one. Records are
 * paired by id, not by place as in the query library, so a row that only moves is not redrawn.
 */
export const keepUnchanged = (old, next) => {
  if (old === next) return old;
  let kept;
  if (Array.isArray(old) && Array.isArray(next)) kept = keepItems(old, next);
  else if (isPlainObject(old) && isPlainObject(next) && old.id === next.id)
    kept = keepFields(old, next);
  else return next;
  return shallowEqual(old, kept) ? old : kept;
};
