import { setImmediate } from 'node:timers/promises';

const SLICE_MS = 15;

/** Visits every item, pausing now and then so that waiting requests are answered. */
export const forEachInSlices = async (items, visit) => {
  let pauseAt = performance.now() + SLICE_MS;
  for (const item of items) {
    visit(item);
    if (performance.now() < pauseAt) continue;
    await setImmediate();
    pauseAt = performance.now() + SLICE_MS;
  }
};
