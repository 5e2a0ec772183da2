import { conflict } from './errors.js';

const MAX_NAMED_RECORDS = 20;

/** Throws a conflict if there are any `records`, with the message that `formatMessage` makes of their references. */
export function assertNoRecords(records, formatMessage) {
  if (records.length === 0) return;
  const names = records.slice(0, MAX_NAMED_RECORDS).map(({ reference }) => reference);
  if (records.length > MAX_NAMED_RECORDS) names.push(`${records.length - MAX_NAMED_RECORDS} more`);
  throw conflict(formatMessage(new Intl.ListFormat('en-GB').format(names)));
}
