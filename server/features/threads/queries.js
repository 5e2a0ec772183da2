import { documentsOf } from '#features/documents/queries.js';
import { Company } from '#models/accounts.js';
import { Message } from '#models/threads.js';
import { selectRows } from '#platform/database/connection.js';
import { findRowPage } from '#platform/http/paging.js';
import { kindOf } from './kinds.js';
import { findThread } from './policy.js';
import { presentMessage, WITH_NAMES } from './presenter.js';

/** How many messages by others the actor has not read, in one query, as a Map from each thread's id. */
export async function unreadCounts({ userId }, threadIds) {
  const counts = new Map(threadIds.map((id) => [id, 0]));
  if (counts.size === 0) return counts;
  const ids = Object.fromEntries(threadIds.map((id, index) => [`thread${index}`, id]));
  const rows = await selectRows(
    `SELECT threads.id, COUNT(*) AS unread FROM threads
     LEFT JOIN read_marks ON read_marks."threadId" = threads.id AND read_marks."userId" = $userId
     JOIN messages ON messages."threadId" = threads.id AND messages.position > COALESCE(read_marks.position, 0)
     WHERE threads.id IN (${Object.keys(ids)
       .map((name) => `$${name}`)
       .join(', ')})
       AND (messages."userId" IS NULL OR messages."userId" <> $userId)
     GROUP BY threads.id`,
    { ...ids, userId },
  );
  for (const { id, unread } of rows) counts.set(id, unread);
  return counts;
}

async function presentMessages(messages) {
  const documents = await documentsOf(
    'message',
    messages.map(({ id }) => id),
  );
  return messages.map((message) => presentMessage(message, documents.get(message.id)));
}

async function otherCompanyNames({ companyId }, { readers: { companyIds = [] } }) {
  const where = { id: companyIds.filter((id) => id !== companyId) };
  return (await Company.findAll({ where, attributes: ['name'], order: ['name'], raw: true })).map(({ name }) => name);
}

/** A page of messages, newest first, with the `thread` beside them so that a chat opens in one round trip. */
export async function listMessages(actor, threadId, query) {
  const thread = await findThread(actor, threadId);
  const { id, kind, title, linkedType, linkedId } = thread;
  const { takesFiles, closedReason, countsUnread } = kindOf(thread);
  const options = { where: { threadId }, include: WITH_NAMES, order: [['position', 'DESC']] };
  return {
    ...(await findRowPage(Message, query, options, presentMessages)),
    thread: {
      id,
      kind,
      title,
      linkedType,
      linkedId,
      otherCompanies: await otherCompanyNames(actor, thread),
      takesFiles,
      closedReason: (await closedReason?.(thread)) || null,
      unread: countsUnread ? (await unreadCounts(actor, [id])).get(id) : 0,
    },
  };
}
