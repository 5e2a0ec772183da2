import { instant, json, nullable, text, uuid } from '#platform/database/columns.js';
import { whenDatabaseOpens } from '#platform/database/connection.js';
import { defineModel } from '#platform/database/defineModel.js';
import { orderedId } from '#platform/database/ids.js';
import { User } from './accounts.js';

export const TimelineEntry = defineModel(
  'timeline_entries',
  { id: orderedId(), recordId: uuid(), action: text(), details: json({}), userId: nullable(uuid()), at: instant() },
  { createdAt: 'at', updatedAt: false },
);

whenDatabaseOpens(() => TimelineEntry.belongsTo(User, { as: 'user' }));
