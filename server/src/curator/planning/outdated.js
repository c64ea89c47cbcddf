import { describeRecord } from '../reporting/describeRecord.js';

/** Tells the curator that a row describes a record as it used to be, and so was not applied. */
export const skipOutdated = ({ draft, findings }, origin, kind, record) => {
  draft.touched[kind].add(record.id);
  const now = describeRecord(kind, record, draft);
  findings.notices.add(origin, `is out of date and was skipped. It is now ${now}.`);
};
