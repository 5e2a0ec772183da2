import { id, instant, nullable, text, uuid } from '#platform/database/columns.js';
import { whenDatabaseOpens } from '#platform/database/connection.js';
import { defineModel } from '#platform/database/defineModel.js';
import { Company, User } from './accounts.js';

/** Its thread has the same id. */
export const Ticket = defineModel('tickets', {
  id: id(),
  reference: text(),
  kind: text(),
  status: text('open'),
  subject: text(),
  userId: uuid(),
  companyId: nullable(uuid()),
  // The other party to a dispute.
  respondentId: nullable(uuid()),
  linkedType: nullable(text()),
  linkedId: nullable(uuid()),
  linkedReference: nullable(text()),
  // For a dispute, since it was raised. For others, since the first message that staff have not answered.
  waitingSince: instant(),
  ruling: nullable(text()),
  outcome: nullable(text()),
  resolvedAt: nullable(instant()),
});

whenDatabaseOpens(() => {
  Ticket.belongsTo(User, { as: 'user' });
  Ticket.belongsTo(Company, { as: 'company' });
  Ticket.belongsTo(Company, { as: 'respondent' });
});
