import { boolean, id, instant, integer, nullable, reference, text, timestamps } from '#platform/database/columns.js';

export default {
  name: '075-rewards',
  async up({ context: schema }) {
    await schema.createTable('rewards', {
      id: id(),
      name: text(),
      description: nullable(text()),
      cost: integer(),
      onOffer: boolean(true),
      ...timestamps(),
    });

    await schema.createTable('redemptions', {
      id: id(),
      userId: reference('users'),
      companyId: reference('companies'),
      rewardId: reference('rewards'),
      name: text(),
      cost: integer(),
      status: text(),
      note: nullable(text()),
      at: instant(),
    });
    await schema.addIndex('redemptions', ['userId', 'at']);
    await schema.addIndex('redemptions', ['status', 'at']);
    await schema.addIndex('redemptions', ['at']);
  },
};
