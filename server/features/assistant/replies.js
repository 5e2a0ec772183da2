// Replies are not jobs: a slow model would occupy the worker's few slots and delay mail and pushes.
import { addMessage } from '#features/threads/commands/addMessage.js';
import { inTransaction } from '#platform/database/transaction.js';
import { log } from '#platform/log.js';
import { settings } from '#platform/settings.js';

/** `{threadId, controller, promise}` for each unfinished reply in this process, oldest first. */
const pendingReplies = new Set();

async function sendReply(actor, question, signal) {
  try {
    // Imported on first use, because indexing the guides would delay start-up.
    const { composeReply } = await import('./composeReply.js');
    const reply = await composeReply(actor, question, signal);
    await inTransaction(() => addMessage(question.threadId, { author: 'assistant', ...reply }));
  } catch (err) {
    // Status 404: the thread was deleted while the reply was composed.
    if (err.status !== 404) log.error({ err }, 'The assistant reply could not be saved');
  }
}

/** Replies to the message `question` after the thread's earlier replies. The model's timeout includes that wait. */
export async function scheduleReply(actor, question) {
  const { threadId } = question;
  const previous = [...pendingReplies].findLast((reply) => reply.threadId === threadId);
  const controller = new AbortController();
  const timer = settings.assistant && setTimeout(() => controller.abort(), settings.assistant.timeoutSeconds * 1000);
  const promise = Promise.resolve(previous?.promise).then(() => sendReply(actor, question, controller.signal));
  const pending = { threadId, controller, promise };
  pendingReplies.add(pending);
  await promise;
  clearTimeout(timer);
  pendingReplies.delete(pending);
}

/** For shutdown: aborts model calls, so that each waiting question gets its built-in answer. */
export async function flushReplies() {
  const replies = [...pendingReplies];
  for (const { controller } of replies) controller.abort();
  await Promise.all(replies.map(({ promise }) => promise));
}
