import { addDocument } from '#features/documents/commands/addDocument.js';
import { describeDocument } from '#features/documents/presenter.js';
import { Message, Thread } from '#models/threads.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { notFound } from '#platform/errors.js';
import { publish } from '#platform/realtime/publish.js';
import { isParty } from '../policy.js';
import { presentMessage, WITH_NAMES } from '../presenter.js';

/**
 * Adds a message and sends it live to the thread's readers, with no check and no `onMessage`. It is by `actor`, or by
 * the `author` `assistant` or `system`. `details` become fields of the message, and `file` is a prepared document.
 */
export async function addMessage(threadId, { id, actor, author, body, details, file }) {
  const thread = await Thread.findByPk(threadId, { lock: ROW_LOCK });
  if (!thread) throw notFound('thread');
  await thread.update({ messageCount: thread.messageCount + 1 });

  const role = author ?? (isParty(actor, thread) ? 'user' : 'staff');
  const message = await Message.create({
    id,
    threadId,
    position: thread.messageCount,
    author: role,
    userId: actor?.userId,
    companyId: role === 'user' ? actor.companyId : null,
    body: body ?? '',
    details,
  });
  const documents = file ? [await addDocument(actor, file, { parentType: 'message', parentId: message.id })] : [];
  const presented = presentMessage(await message.reload({ include: WITH_NAMES }), documents.map(describeDocument));
  await publish(thread.readers, { ...presented, type: 'message' });
  return presented;
}
