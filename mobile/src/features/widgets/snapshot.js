// What the widgets read: `{ version, entries }`, each entry `{ startsAt, next, week?, weekCard? }`.
// ios/FirstFansWidgets/Snapshot.swift declares the same shapes.
import { NOTICES } from './widgetCards';

export const SNAPSHOT_VERSION = 1;

export const snapshotOf = (entries) => ({ version: SNAPSHOT_VERSION, entries });

export const noticeSnapshot = (card) => snapshotOf([{ startsAt: 0, next: card }]);

const isEntry = ({ startsAt, next }) => Number.isFinite(startsAt) && typeof next.title === 'string';

/** The snapshot in stored text, or one that asks the fan to open the app. */
export const openSnapshot = (text) => {
  if (text === null) return noticeSnapshot(NOTICES.neverOpened);
  try {
    const { version, entries } = JSON.parse(text);
    const isReadable =
      version === SNAPSHOT_VERSION && entries[0].startsAt === 0 && entries.every(isEntry);
    return isReadable ? snapshotOf(entries) : noticeSnapshot(NOTICES.outOfDate);
  } catch {
    return noticeSnapshot(NOTICES.outOfDate);
  }
};

export const entryAt = ({ entries }, now) => entries.findLast(({ startsAt }) => startsAt <= now);

export const nextChangeAfter = ({ entries }, now) =>
  entries.find(({ startsAt }) => startsAt > now)?.startsAt;
