import { Refusal } from '../Refusal.js';
import { formatCount } from '../reporting/wording.js';

export const MAX_ROWS = 200_000;
const MEGABYTE = 1_000_000;
const MAX_MEGABYTES = 50;

// A backup has to load however much the catalog has grown. Node's longest string sets this limit.
const MAX_BACKUP_MEGABYTES = 500;

export const checkRowCount = (count) => {
  if (count > MAX_ROWS) {
    throw new Refusal(`has more than ${formatCount(MAX_ROWS)} rows. Split it into smaller files.`);
  }
};

export const checkSize = async (bytes, isBackup) => {
  if (bytes <= MAX_MEGABYTES * MEGABYTE) return;
  const megabytes = (await isBackup()) ? MAX_BACKUP_MEGABYTES : MAX_MEGABYTES;
  if (bytes > megabytes * MEGABYTE) {
    throw new Refusal(`is larger than ${megabytes} MB. Split it into smaller files.`);
  }
};
