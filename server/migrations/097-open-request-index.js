import { Op } from 'sequelize';

// A fully ordered request keeps the status `ordered`, so an index of all statuses made each inbox read every past request.
export default {
  name: '097-open-request-index',
  async up({ context: schema }) {
    await schema.removeIndex('rfqs', ['status', 'requiredBy']);
    await schema.addIndex('rfqs', ['status'], { name: 'rfqs_open', where: { openLineCount: { [Op.gt]: 0 } } });
  },
};
