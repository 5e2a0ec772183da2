import { guardDocuments } from '#features/documents/policy.js';
import { Message, Thread } from '#models/threads.js';
import { conflict, invalidField, notFound } from '#platform/errors.js';
import { kindOf } from './kinds.js';

/** Whether the actor reads the thread in their own right, rather than as staff. */
export const isParty = (actor, { readers: { userIds = [], companyIds = [], crewOf } }) =>
  userIds.includes(actor.userId) ||
  (actor.isCrew
    ? Boolean(crewOf) && crewOf === actor.vesselId
    : Boolean(actor.companyId) && companyIds.includes(actor.companyId));

export async function findThread(actor, id, options) {
  const thread = await Thread.findByPk(id, options);
  if (!thread || !(isParty(actor, thread) || (actor.staff && thread.readers.staff))) throw notFound('thread');
  return thread;
}

export async function findThreadToWrite(actor, id, { hasFile, lock }) {
  const thread = await findThread(actor, id, { lock });
  const { policy, closedReason, takesFiles } = kindOf(thread);
  policy.enforce(actor, { writes: true });
  const reason = await closedReason?.(thread);
  if (reason) throw conflict(reason);
  if (hasFile && !takesFiles) throw invalidField('file', 'Files cannot be sent here.');
  return thread;
}

guardDocuments('message', async (actor, id) => {
  await findThread(actor, (await Message.findByPk(id))?.threadId);
  return { cannotRemove: 'A file stays with the message that it was sent in.' };
});
