import { removeDocuments } from '#features/documents/commands/removeDocuments.js';
import { Message, Thread } from '#models/threads.js';

/** Deletes threads with their messages, files and read marks. */
export async function deleteThreads(threadIds) {
  const messages = await Message.findAll({ where: { threadId: threadIds }, attributes: ['id'], raw: true });
  await removeDocuments({ parentType: 'message', parentId: messages.map(({ id }) => id) });
  await Thread.destroy({ where: { id: threadIds } });
}
