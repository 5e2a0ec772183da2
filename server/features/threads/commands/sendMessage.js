import { ROW_LOCK } from '#platform/database/transaction.js';
import { invalidField } from '#platform/errors.js';
import { kindOf } from '../kinds.js';
import { findThreadToWrite } from '../policy.js';
import { addMessage } from './addMessage.js';

/** A person's message, whether it came by a route or over the socket. */
export async function sendMessage(actor, threadId, { id, body }, file) {
  const thread = await findThreadToWrite(actor, threadId, { hasFile: Boolean(file), lock: ROW_LOCK });
  if (!body && !file) throw invalidField('body', 'Write a message or attach a file.');
  const message = await addMessage(threadId, { id, actor, body, file });
  await kindOf(thread).onMessage?.({ thread, message, actor });
  return message;
}
