import { instant, nullable, text } from '#platform/database/columns.js';

export default {
  name: '073-session-hand-over',
  async up({ context: schema }) {
    await schema.addColumn('sessions', 'handOverHash', nullable(text()));
    await schema.addColumn('sessions', 'handOverEndsAt', nullable(instant()));
    await schema.addColumn('sessions', 'parentKeyHash', {
      ...nullable(text()),
      references: { model: 'sessions', key: 'keyHash' },
      onDelete: 'CASCADE',
    });
    await schema.addIndex('sessions', ['handOverHash']);
    await schema.addIndex('sessions', ['parentKeyHash']);
  },
};
