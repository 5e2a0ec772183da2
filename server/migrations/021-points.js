import { id, instant, integer, nullable, reference, text } from '#platform/database/columns.js';

export default {
  name: '021-points',
  async up({ context: schema }) {
    await schema.createTable('points_entries', {
      id: id(),
      userId: reference('users'),
      companyId: nullable(reference('companies')),
      action: text(),
      record: text(),
      points: integer(),
      at: instant(),
    });
    await schema.addIndex('points_entries', ['action', 'record'], { unique: true });
    await schema.addIndex('points_entries', ['userId', 'at', 'points']);
  },
};
