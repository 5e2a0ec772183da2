// Replies are not jobs: a slow model would occupy the worker's few slots and delay mail and pushes.
import { addMessage } from '#features/threads/commands/addMessage.js';
import { inTransaction } from '#platform/database/transaction.js';
import { log } from '#platform/log.js';
import { settings } from '#platform/settings.js';
import { listAudiences } from './audiences.js';
import { answerBuiltIn } from './builtIn/answerBuiltIn.js';
import { answerWithModel } from './model/answerWithModel.js';
import { presentReply } from './presenter.js';

const ERROR_ANSWER = {
  source: 'none',
  text: 'I don’t know: something went wrong while I looked. Ask again, or open a ticket.',
};

/** `{threadId, controller, promise}` for each unfinished reply in this process, oldest first. */
const pendingReplies = new Set();

async function composeReply(actor, question, signal) {
  const audiences = await listAudiences(actor);
  if (settings.assistant) {
    try {
      return presentReply(await answerWithModel(actor, audiences, question, signal), { engine: 'model', question });
    } catch (err) {
      log.warn({ err }, 'The language model failed; using the built-in answer');
    }
  }
  const answer = await answerBuiltIn(actor, audiences, question.body).catch((err) => {
    log.error({ err }, 'The built-in answer failed');
    return ERROR_ANSWER;
  });
  return presentReply(answer, { engine: settings.assistant ? 'fallback' : 'built_in', question });
}

async function sendReply(actor, question, signal) {
  try {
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
