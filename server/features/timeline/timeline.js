import { v7 as createOrderedId } from 'uuid';
import { TimelineEntry } from '#models/timeline.js';
import { findRows } from '#platform/database/plainRows.js';
import { insertRows } from '#platform/database/rowWrites.js';

/** Notes a step on a record's timeline. All who see the record see `details`, crew too, so they hold no price. */
export const addToTimeline = (recordId, actor, action, details = {}) =>
  insertRows(TimelineEntry, [
    { id: createOrderedId(), recordId, userId: actor?.userId ?? null, action, details, at: new Date() },
  ]);

/** Oldest first. The name is read now, so that a deleted user's steps show no name of theirs. */
export async function readTimeline(recordId) {
  const entries = await findRows(TimelineEntry, {
    where: { recordId },
    include: [{ association: 'user', attributes: ['name'] }],
    order: ['at', 'id'],
  });
  return entries.map(({ id, action, details, user, at }) =>
    Object.assign(details, { id, action, by: user?.name ?? null, at }),
  );
}
