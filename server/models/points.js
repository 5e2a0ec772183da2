import { instant, integer, nullable, text, uuid } from '#platform/database/columns.js';
import { defineModel } from '#platform/database/connection.js';
import { orderedId } from '#platform/database/ids.js';

export const PointsEntry = defineModel(
  'points_entries',
  {
    id: orderedId(),
    userId: uuid(),
    companyId: nullable(uuid()),
    action: text(),
    // What the action was about. Each action and record has one entry at most.
    record: text(),
    points: integer(),
    at: instant(),
  },
  { createdAt: 'at', updatedAt: false },
);
