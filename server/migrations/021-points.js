import { Op } from 'sequelize';
import { id, instant, integer, key, nullable, reference, text } from '#platform/database/columns.js';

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
      takenBackAt: nullable(instant()),
    });
    await schema.addIndex('points_entries', ['action', 'record'], { unique: true, where: { takenBackAt: null } });
    await schema.addIndex('points_entries', ['userId', 'at', 'takenBackAt', 'points']);
    await schema.addIndex('points_entries', ['companyId', 'action'], { where: { takenBackAt: null } });

    await schema.createTable('points_totals', {
      period: key(),
      companyId: { ...reference('companies'), primaryKey: true },
      points: integer(),
    });
    await schema.addIndex('points_totals', ['period', 'points', 'companyId']);
    await schema.addIndex('companies', ['id'], { name: 'companies_closed', where: { closedAt: { [Op.ne]: null } } });
  },
};
