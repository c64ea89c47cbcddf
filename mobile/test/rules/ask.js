import { CHICAGO } from '../../../test/support/chicago';
import { createCacheRig } from '../cache/cacheRig';

/** Runs a rule on the Chicago catalog, with any of its kinds replaced, as the real cache holds it. */
export const ask = async (records, rule) =>
  (await createCacheRig({ ...CHICAGO, ...records }).launchAndRefresh()).read(rule);
