import { id, instant, integer, key, nullable, reference, text } from '#platform/database/columns.js';

export default {
  name: '045-account-access',
  async up({ context: schema }) {
    await schema.createTable('account_codes', {
      id: id(),
      userId: reference('users'),
      purpose: text(),
      codeHash: text(),
      sentTo: nullable(text()),
      tries: integer(),
      expiresAt: instant(),
    });
    await schema.addIndex('account_codes', ['userId']);

    await schema.createTable('social_identities', {
      issuer: key(),
      subject: key(),
      userId: reference('users'),
      createdAt: instant(),
    });
    await schema.addIndex('social_identities', ['userId']);

    await schema.createTable('invitations', {
      id: id(),
      code: text(),
      companyId: reference('companies'),
      inviterId: reference('users'),
      email: nullable(text()),
      companyRole: text(),
      vesselId: nullable(reference('vessels')),
      expiresAt: instant(),
      createdAt: instant(),
    });
    await schema.addIndex('invitations', ['code'], { unique: true });
    await schema.addIndex('invitations', ['companyId']);
  },
};
