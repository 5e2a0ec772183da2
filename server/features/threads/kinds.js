import { Thread } from '#models/threads.js';
import { signedIn } from '#platform/http/policies.js';

const kinds = new Map();

/**
 * Declares a feature's kind of thread, and gives `open({id?, readers, title?, linkedType?, linkedId?})`.
 *
 * - `onMessage({thread, message, actor})` runs in the transaction of each message that a person sends.
 * - `closedReason(thread)` gives the reason why nobody can write any more, if there is one.
 * - `policy` is for writing, as on a route. `takesFiles: false` refuses attachments.
 * - `countsUnread: false` reports nothing as unread, so the app sends no read marks.
 */
export function threadKind(kind, behaviour = {}) {
  kinds.set(kind, { policy: signedIn, takesFiles: true, countsUnread: true, ...behaviour });
  return { open: (fields) => Thread.create({ ...fields, kind }) };
}

export const kindOf = (thread) => kinds.get(thread.kind);
