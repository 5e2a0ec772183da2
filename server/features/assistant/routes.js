import { listQuery } from '#domain/schemas/fields.js';
import { deletePersonalThreads } from '#features/threads/commands/deleteThreads.js';
import { listMessages } from '#features/threads/queries.js';
import { signedIn } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { announceChange } from '#platform/realtime/publish.js';
import { settings } from '#platform/settings.js';
import { listAudiences } from './audiences.js';
import { listSuggestions } from './suggestions.js';
import { findOrCreateThread } from './thread.js';

async function readAssistant(actor, page) {
  const { id: threadId } = await findOrCreateThread(actor);
  const { items } = await listMessages(actor, threadId, page);
  return {
    threadId,
    messages: items.toReversed(),
    suggestions: listSuggestions(await listAudiences(actor)),
    modelTimeoutSeconds: settings.assistant?.timeoutSeconds ?? null,
  };
}

export default [
  route('GET /assistant', {
    summary: 'Read your conversation with the assistant',
    description:
      'Ask over the socket with `{type: "message", threadId, body}`. The reply is a frame with `author: "assistant"`, its whole `body`, the `questionId`, and the same `answer` in parts.',
    answer: '`{threadId, messages, suggestions, modelTimeoutSeconds}`, with the latest messages, oldest first.',
    policy: signedIn,
    query: listQuery(),
    handle: ({ actor, query }) => readAssistant(actor, query),
  }),
  route('DELETE /assistant', {
    summary: 'Delete your conversation with the assistant',
    policy: signedIn,
    status: 204,
    async handle({ actor: { userId } }) {
      await deletePersonalThreads(userId);
      await announceChange({ userIds: [userId] }, 'user', userId);
    },
  }),
];
