import { conflict } from '#platform/errors.js';

const MOST_NAMED = 20;

/** Refuses if there are any `records`, with the message that `explain` makes of their references. */
export function refuseOver(records, explain) {
  if (records.length === 0) return;
  const names = records.slice(0, MOST_NAMED).map(({ reference }) => reference);
  if (records.length > MOST_NAMED) names.push(`${records.length - MOST_NAMED} more`);
  throw conflict(explain(new Intl.ListFormat('en-GB').format(names)));
}
