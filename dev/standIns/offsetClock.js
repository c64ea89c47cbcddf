import { clock } from '@firstfans/mobile/src/services/device/clock';
import { createSignal } from '@firstfans/mobile/src/utils/createSignal';

/** The device's clock, set to another time. A move lasts across reloads, until the launcher stops. */
export const createOffsetClock = ({ clockOffset, runId }) => {
  const jumps = createSignal();
  const moved = JSON.parse(localStorage.getItem('clock'));
  let offset = moved?.runId === runId ? moved.offset : clockOffset;
  clock.subscribe(jumps.emit);

  return {
    now: () => clock.now() + offset,
    timezone: clock.timezone,
    subscribe: jumps.subscribe,
    moveTo: (instant) => {
      offset = instant - clock.now();
      localStorage.setItem('clock', JSON.stringify({ runId, offset }));
      jumps.emit();
    },
  };
};
