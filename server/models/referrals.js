import { id, instant, key, nullable, text, uuid } from '#platform/database/columns.js';
import { whenDatabaseOpens } from '#platform/database/connection.js';
import { defineModel } from '#platform/database/defineModel.js';
import { Company, User } from './accounts.js';

export const ReferralCode = defineModel('referral_codes', { code: key(), userId: uuid() }, { timestamps: false });

export const Referral = defineModel('referrals', {
  id: id(),
  inviterId: uuid(),
  inviteeEmail: nullable(text()),
  inviteeCompanyId: nullable(uuid()),
  status: text(),
  mailedAt: nullable(instant()),
});

whenDatabaseOpens(() => {
  Referral.belongsTo(User, { as: 'inviter' });
  Referral.belongsTo(Company, { as: 'inviteeCompany' });
});
