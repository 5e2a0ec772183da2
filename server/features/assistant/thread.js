import { lockOwnAccount } from '#features/accounts/commands/proveIdentity.js';
import { threadKind } from '#features/threads/kinds.js';
import { Thread } from '#models/threads.js';
import { afterCommit, inTransaction } from '#platform/database/transaction.js';
import { scheduleReply } from './replies.js';

const assistantThreads = threadKind('assistant', {
  takesFiles: false,
  countsUnread: false,
  onMessage({ actor, message }) {
    // A user without a company has no time zone.
    afterCommit(() => scheduleReply({ ...actor, timeZone: actor.timeZone ?? 'UTC' }, message));
  },
});

export async function findOrCreateThread(actor) {
  const link = { linkedType: 'user', linkedId: actor.userId };
  const findThread = () => Thread.findOne({ where: { ...link, kind: 'assistant' } });
  async function createThread() {
    await lockOwnAccount(actor);
    return (await findThread()) ?? assistantThreads.open({ ...link, readers: { userIds: [actor.userId] } });
  }
  return (await findThread()) ?? inTransaction(createThread);
}
