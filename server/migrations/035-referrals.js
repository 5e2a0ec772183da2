import { id, instant, key, nullable, reference, text, timestamps } from '#platform/database/columns.js';

export default {
  name: '035-referrals',
  async up({ context: schema }) {
    await schema.createTable('referral_codes', { code: key(), userId: reference('users') });
    await schema.addIndex('referral_codes', ['userId'], { unique: true });

    await schema.createTable('referrals', {
      id: id(),
      inviterId: reference('users'),
      inviteeEmail: nullable(text()),
      inviteeCompanyId: nullable(reference('companies')),
      status: text(),
      mailedAt: nullable(instant()),
      ...timestamps(),
    });
    await schema.addIndex('referrals', ['inviterId', 'createdAt']);
    await schema.addIndex('referrals', ['inviteeEmail']);
    await schema.addIndex('referrals', ['inviteeCompanyId'], { unique: true });
  },
};
