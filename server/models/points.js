import { instant, integer, key, nullable, text, uuid } from '#platform/database/columns.js';
import { defineModel } from '#platform/database/defineModel.js';
import { orderedId } from '#platform/database/ids.js';

export const PointsEntry = defineModel(
  'points_entries',
  {
    id: orderedId(),
    userId: uuid(),
    // The company whose rank it counts for. Spending counts for none.
    companyId: nullable(uuid()),
    action: text(),
    // The id of what the action was about, or `request:supplier`. Each action and record has one standing entry at most.
    record: text(),
    points: integer(),
    at: instant(),
    takenBackAt: nullable(instant()),
  },
  { timestamps: false },
);

/** The sum of a company's standing entries in a `period`: a month such as `2027-03`, or `all`. */
export const PointsTotal = defineModel(
  'points_totals',
  { period: key(), companyId: { ...uuid(), primaryKey: true }, points: integer() },
  { timestamps: false },
);
