import { MINUTE } from '@firstfans/contract';
import { createSignal } from '../utils/createSignal';
import { isAppVisible, onAppVisibility } from './appActivity';

/** One timer for everything on screen that depends on the time. It rests while the app is hidden. */
export const createMinuteTicker = (clock) => {
  const ticks = createSignal();
  let timer;

  const tick = () => {
    clearTimeout(timer);
    if (!isAppVisible()) return;
    timer = setTimeout(tick, MINUTE - (clock.now() % MINUTE));
    ticks.emit();
  };

  return {
    minute: () => Math.floor(clock.now() / MINUTE) * MINUTE,
    timezone: clock.timezone,
    subscribe: ticks.subscribe,
    start: () => {
      const stops = [clock.subscribe(tick), onAppVisibility(tick), () => clearTimeout(timer)];
      tick();
      return () => stops.forEach((stop) => stop());
    },
  };
};
