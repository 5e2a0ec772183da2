import { instant, integer, json, key, nullable, scaled, text, uuid } from '#platform/database/columns.js';
import { whenDatabaseOpens } from '#platform/database/connection.js';
import { defineModel } from '#platform/database/defineModel.js';
import { orderedId } from '#platform/database/ids.js';
import { Company, User } from './accounts.js';

/** The firm that runs this marketplace. The migration makes the one row. */
export const Operator = defineModel(
  'operators',
  {
    id: key(),
    name: text(),
    email: nullable(text()),
    phone: nullable(text()),
    address: nullable(text()),
    bankDetails: nullable(text()),
    currency: text(),
    bannerDayPrice: nullable(scaled()),
    timeZone: text(),
    // Sunday is 0.
    consultationDays: json(),
    consultationsFrom: text(),
    consultationsUntil: text(),
    consultationMinutes: integer(),
  },
  { timestamps: false },
);

export const StaffAction = defineModel(
  'staff_actions',
  {
    id: orderedId(),
    userId: uuid(),
    action: text(),
    companyId: nullable(uuid()),
    subject: nullable(text()),
    note: nullable(text()),
    at: instant(),
  },
  { createdAt: 'at', updatedAt: false },
);

whenDatabaseOpens(() => {
  StaffAction.belongsTo(User, { as: 'user' });
  StaffAction.belongsTo(Company, { as: 'company' });
});
