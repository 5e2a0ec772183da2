export default {
  name: '091-order-search',
  async up({ context: schema }) {
    await schema.sequelize.query(`ALTER TABLE orders ADD COLUMN "searchText" TEXT NOT NULL DEFAULT ''`);
    await schema.sequelize.query(`
      UPDATE orders SET "searchText" = reference || (
        SELECT ' ' || r.reference || ' ' || COALESCE(r.title, '') || ' ' || COALESCE(r."buyerReference", '')
        FROM rfqs r WHERE r.id = orders."rfqId")`);
    // Covering indexes: the count of a search reads every order of a company, and with these no table row.
    await schema.addIndex('orders', ['buyerId', 'vesselId', 'supplierId', 'searchText', 'id']);
    await schema.addIndex('orders', ['supplierId', 'vesselId', 'buyerId', 'searchText', 'id']);
  },
};
