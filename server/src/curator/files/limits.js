import { Refusal } from '../Refusal.js';
import { formatCount } from '../reporting/wording.js';

export const MAX_ROWS = 200_000;
export const MAX_MEGABYTES = 50;

// A backup has to load however much the catalog has grown. Node's longest string sets this limit.
export const MAX_BACKUP_MEGABYTES = 500;

export const checkRowCount = (count) => {
  if (count > MAX_ROWS) {
    throw new Refusal(`has more than ${formatCount(MAX_ROWS)} rows. Split it into smaller files.`);
  }
};

export const checkSize = (bytes, megabytes) => {
  if (bytes > megabytes * 1_000_000) {
    throw new Refusal(`is larger than ${megabytes} MB. Split it into smaller files.`);
  }
};
