import { instant, nullable, text, uuid } from '#platform/database/columns.js';
import { defineModel } from '#platform/database/defineModel.js';
import { orderedId } from '#platform/database/ids.js';

export const Notification = defineModel(
  'notifications',
  {
    id: orderedId(),
    userId: uuid(),
    kind: text(),
    title: text(),
    body: text(),
    linkedType: nullable(text()),
    linkedId: nullable(uuid()),
    readAt: nullable(instant()),
    // When it goes out by e-mail if it is still unread. Null once that is settled.
    mailAt: nullable(instant()),
  },
  { updatedAt: false },
);
