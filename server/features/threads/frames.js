import { messageFrameSchema } from '#domain/schemas/threads.js';
import { inTransaction } from '#platform/database/transaction.js';
import { sendMessage } from './commands/sendMessage.js';

export default [
  {
    type: 'message',
    schema: messageFrameSchema,
    handle: ({ actor, frame }) => inTransaction(() => sendMessage(actor, frame.threadId, frame)),
  },
];
