import { day, id, instant, integer, nullable, reference, text, timestamps } from '#platform/database/columns.js';

export default {
  name: '030-fleet',
  async up({ context: schema }) {
    await schema.createTable('vessels', {
      id: id(),
      companyId: reference('companies'),
      name: text(),
      imo: text(),
      type: text(),
      flag: text(),
      dwt: integer(),
      status: text(),
      statusBeforeCharter: nullable(text()),
      deletedAt: nullable(instant()),
      ...timestamps(),
    });
    await schema.addIndex('vessels', ['companyId', 'imo'], { unique: true, where: { deletedAt: null } });
    await schema.addIndex('vessels', ['companyId', 'name']);
    // Covers the join with which the charter market counts listings.
    await schema.addIndex('vessels', ['id', 'status', 'deletedAt', 'dwt', 'type']);

    await schema.createTable('port_calls', {
      id: id(),
      vesselId: reference('vessels'),
      port: text(),
      eta: day(),
      etd: day(),
      berth: nullable(text()),
      agent: nullable(text()),
      agentPhone: nullable(text()),
      ...timestamps(),
    });
    await schema.addIndex('port_calls', ['vesselId', 'etd']);
  },
};
