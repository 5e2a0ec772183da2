import { boolean, day, id, nullable, text, uuid } from '#platform/database/columns.js';

/** What a freight quote and a charter offer have in common. */
export const bidColumns = () => ({
  id: id(),
  requestId: uuid(),
  bidderId: uuid(),
  sentBy: uuid(),
  currency: text(),
  validUntil: nullable(day()),
  // The request's, in which the bid's last day ends.
  timeZone: text(),
  status: text(),
  // False once a revision has taken its place.
  isLatest: boolean(true),
});
