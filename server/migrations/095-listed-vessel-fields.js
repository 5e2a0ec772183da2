import { boolean, integer, text } from '#platform/database/columns.js';

export default {
  name: '095-listed-vessel-fields',
  async up({ context: schema }) {
    await schema.addColumn('charter_listings', 'vesselType', text(''));
    await schema.addColumn('charter_listings', 'dwt', integer(0));
    await schema.addColumn('charter_listings', 'isVesselIdle', boolean());
    await schema.sequelize.query(`
      UPDATE charter_listings
      SET "vesselType" = v.type, dwt = v.dwt, "isVesselIdle" = (v.status = 'idle' AND v."deletedAt" IS NULL)
      FROM vessels v WHERE v.id = charter_listings."vesselId"`);

    // Covers the market's filters, so that a count reads no table row.
    await schema.removeIndex('charter_listings', ['status', 'openDate', 'id', 'vesselId', 'ownerId']);
    await schema.addIndex(
      'charter_listings',
      ['status', 'isVesselIdle', 'openDate', 'id', 'dwt', 'vesselType', 'openPort', 'ownerId'],
      { name: 'charter_listings_market' },
    );

    // Finds the owners to notify of a new charter request.
    await schema.removeIndex('vessels', ['id', 'status', 'deletedAt', 'dwt', 'type']);
    await schema.addIndex('vessels', ['dwt', 'status', 'deletedAt', 'type', 'companyId']);
  },
};
