import { randomUUID } from 'node:crypto';
import { openSocket } from './socket.js';

/** `ask(body)` sends a question over the account's socket and resolves to the reply frame. */
export async function connectAssistant(account) {
  const { threadId } = await account.get('/assistant');
  const socket = await openSocket(account);
  function ask(body) {
    const id = randomUUID();
    socket.send({ type: 'message', id, threadId, body });
    return socket.next('message', ({ questionId }) => questionId === id);
  }
  return { threadId, ask, close: socket.close };
}

export async function askAssistant(account, body) {
  const { ask, close } = await connectAssistant(account);
  return ask(body).finally(close);
}
