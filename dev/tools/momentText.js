import { venueDay } from '@firstfans/contract';
import { dayText, timeText } from '@firstfans/mobile/src/utils/dateText';

export const momentText = (instant, zone) =>
  `${dayText(venueDay(instant, zone))} at ${timeText(instant, zone, zone)}`;
