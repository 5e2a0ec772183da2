import { removeDocuments } from '#features/documents/commands/removeDocuments.js';
import { Message, Thread } from '#models/threads.js';

/** Deletes threads with their messages, files and read marks. */
export async function deleteThreads(threadIds) {
  const messages = await Message.findAll({ where: { threadId: threadIds }, attributes: ['id'], raw: true });
  await removeDocuments({ parentType: 'message', parentId: messages.map(({ id }) => id) });
  await Thread.destroy({ where: { id: threadIds } });
}

/** Deletes the threads that are linked to a user and not to a record, which is their assistant thread. */
export async function deletePersonalThreads(userId) {
  const threads = await Thread.findAll({
    where: { linkedType: 'user', linkedId: userId },
    attributes: ['id'],
    raw: true,
  });
  if (threads.length > 0) await deleteThreads(threads.map(({ id }) => id));
}
