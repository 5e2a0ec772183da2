import { Op } from 'sequelize';

export default {
  name: '051-open-requests',
  // A request stays `ordered` for good, so its status alone does not keep years of history out of Home's way.
  up: ({ context: schema }) =>
    schema.addIndex('rfqs', ['buyerCompanyId', 'status'], { where: { openLineCount: { [Op.gt]: 0 } } }),
};
