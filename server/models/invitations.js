import { id, instant, nullable, text, uuid } from '#platform/database/columns.js';
import { whenDatabaseOpens } from '#platform/database/connection.js';
import { defineModel } from '#platform/database/defineModel.js';
import { Company, User } from './accounts.js';
import { Vessel } from './fleet.js';

// Good for one person: accepting it removes the row. With an `email`, only that address may accept it.
export const Invitation = defineModel(
  'invitations',
  {
    id: id(),
    code: text(),
    companyId: uuid(),
    inviterId: uuid(),
    email: nullable(text()),
    companyRole: text(),
    vesselId: nullable(uuid()),
    expiresAt: instant(),
  },
  { updatedAt: false },
);

whenDatabaseOpens(() => {
  Invitation.belongsTo(Company, { as: 'company' });
  Invitation.belongsTo(Vessel, { as: 'vessel' });
  User.belongsTo(Vessel, { as: 'vessel' });
});
