import { patch } from '../collections.js';
import { createRepeatMerger } from './repeats.js';
import { checkStartIsOnItsDay, slotOf } from './when.js';

/** The fields that the catalog keeps up by itself, where a record leaves them out. */
const upkeepOf = (kind, published, publishedAt) =>
  kind === 'games'
    ? { status: published?.status ?? 'scheduled' }
    : { status: published?.status ?? 'announced', updatedAt: published?.updatedAt ?? publishedAt };

/** Checks the games or promotions of catalog JSON, and hands each sound one to `apply`. */
export const applyWholeRecords = (kind, records, { draft, findings, publishedAt }, apply) => {
  const merge = createRepeatMerger();
  return findings.tryEach(records, (listed) => {
    const { origin, values, identities, isFromBackup } = listed;
    const published = draft.stored[kind].get(values.id);
    const record = patch(upkeepOf(kind, published, publishedAt), merge(values.id, origin, values));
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
