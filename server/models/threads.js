import { id, instant, integer, json, nullable, text, uuid } from '#platform/database/columns.js';
import { whenDatabaseOpens } from '#platform/database/connection.js';
import { defineModel } from '#platform/database/defineModel.js';
import { Company, User } from './accounts.js';

export const Thread = defineModel('threads', {
  id: id(),
  kind: text(),
  title: nullable(text()),
  // An audience, as for live frames: `{userIds, companyIds, crewOf, staff}`.
  readers: json(),
  linkedType: nullable(text()),
  linkedId: nullable(uuid()),
  messageCount: integer(0),
});

export const Message = defineModel(
  'messages',
  {
    id: id(),
    threadId: uuid(),
    // From 1, in the order in which the server took them.
    position: integer(),
    // `user`, `staff`, `assistant` or `system`.
    author: text(),
    userId: nullable(uuid()),
    companyId: nullable(uuid()),
    body: text(),
    details: json({}),
    at: instant(),
  },
  { createdAt: 'at', updatedAt: false },
);

/** How far a user has read in a thread. */
export const ReadMark = defineModel(
  'read_marks',
  { threadId: { ...uuid(), primaryKey: true }, userId: { ...uuid(), primaryKey: true }, position: integer() },
  { timestamps: false },
);

whenDatabaseOpens(() => {
  Message.belongsTo(User, { as: 'user' });
  Message.belongsTo(Company, { as: 'company' });
});
