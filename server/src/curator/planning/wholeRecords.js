import { createRepeatMerger } from './repeats.js';
import { checkStartIsOnItsDay, slotOf } from './when.js';

/** Checks the games or promotions of catalog JSON, and hands each sound one to `apply`. */
export const applyWholeRecords = (kind, records, { draft, findings }, apply) => {
  const merge = createRepeatMerger();
  return findings.tryEach(records, (listed) => {
    const { origin, identities, isFromBackup } = listed;
    const record = merge(listed.values.id, origin, listed.values);
    const published = draft.stored[kind].get(record.id);
    const wasPublishedSo = published
      ? published.date === record.date && published.startUtc === record.startUtc
      : isFromBackup;
    draft.check(kind, record);
    if (!wasPublishedSo) checkStartIsOnItsDay(slotOf(record, draft));
    for (const identity of identities) draft.addIdentity(kind, record.id, identity);
    apply(record, origin);
    return listed;
  });
};
