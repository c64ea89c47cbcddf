import { SECOND } from '@firstfans/contract';
import { onAppVisibility } from '../appActivity';

const ZONE_TRUSTED_FOR = 10 * SECOND;

let zone;
let zoneReadAt = 0;

// Only a new formatter sees that the phone has travelled, and making one is slow.
const timezone = () => {
  if (Math.abs(Date.now() - zoneReadAt) > ZONE_TRUSTED_FOR) {
    zone = new Intl.DateTimeFormat('en-US').resolvedOptions().timeZone;
    zoneReadAt = Date.now();
  }
  return zone;
};

export const clock = {
  now: () => Date.now(),
  timezone,
  subscribe: (listener) =>
    onAppVisibility((isVisible) => {
      zoneReadAt = 0;
      if (isVisible) listener();
    }),
};
