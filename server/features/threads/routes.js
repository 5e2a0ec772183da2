import { LIMITS } from '#domain/limits.js';
import { listQuery } from '#domain/schemas/fields.js';
import { messageSchema, readMarkSchema } from '#domain/schemas/threads.js';
import { prepareDocument, removingRefusedFile } from '#features/documents/commands/addDocument.js';
import { signedIn } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { markRead } from './commands/markRead.js';
import { sendMessage } from './commands/sendMessage.js';
import { findThreadToWrite } from './policy.js';
import { listMessages } from './queries.js';

export default [
  route('GET /threads/:id/messages', {
    summary: 'List a thread’s messages, newest first',
    answer:
      'A list of `{id, threadId, position, author, userId, authorName, companyName, body, documents, at}`, with the `thread`.',
    policy: signedIn,
    query: listQuery(),
    handle: ({ actor, params, query }) => listMessages(actor, params.id, query),
  }),
  route('POST /threads/:id/messages', {
    summary: 'Send a message, as JSON or as multipart with a file',
    answer: 'The message.',
    policy: signedIn,
    upload: { maxBytes: LIMITS.documentBytes, optional: true },
    body: messageSchema,
    status: 201,
    async prepare({ actor, params, file }) {
      if (!file) return null;
      await findThreadToWrite(actor, params.id, { hasFile: true });
      return prepareDocument(file);
    },
    handle: removingRefusedFile(({ actor, params, body, prepared }) => sendMessage(actor, params.id, body, prepared)),
  }),
  route('POST /threads/:id/read', {
    summary: 'Mark a thread as read, up to a message’s position or to its end',
    policy: signedIn,
    body: readMarkSchema,
    status: 204,
    handle: ({ actor, params, body }) => markRead(actor, params.id, body.position),
  }),
];
