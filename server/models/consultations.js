import { id, instant, nullable, text, uuid } from '#platform/database/columns.js';
import { whenDatabaseOpens } from '#platform/database/connection.js';
import { defineModel } from '#platform/database/defineModel.js';
import { Company, User } from './accounts.js';

export const Consultation = defineModel('consultations', {
  id: id(),
  userId: uuid(),
  companyId: uuid(),
  topic: text(),
  question: nullable(text()),
  slot: instant(),
  endsAt: instant(),
  timeZone: text(),
  status: text('requested'),
  // The staff member who holds it.
  hostId: nullable(uuid()),
  // An address, a phone number or a meeting's link.
  place: nullable(text()),
  cancelReason: nullable(text()),
});

whenDatabaseOpens(() => {
  Consultation.belongsTo(User, { as: 'user' });
  Consultation.belongsTo(User, { as: 'host' });
  Consultation.belongsTo(Company, { as: 'company' });
});
