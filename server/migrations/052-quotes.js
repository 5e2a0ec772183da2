import {
  boolean,
  day,
  id,
  instant,
  integer,
  json,
  nullable,
  reference,
  scaled,
  text,
  timestamps,
} from '#platform/database/columns.js';

export default {
  name: '052-quotes',
  async up({ context: schema }) {
    await schema.createTable('quotes', {
      id: id(),
      rfqId: reference('rfqs'),
      supplierCompanyId: reference('companies'),
      arrival: integer(),
      revision: integer(),
      isLatest: boolean(),
      status: text(),
      withdrawnAt: nullable(instant()),
      currency: text(),
      validUntil: day(),
      leadDays: integer(),
      deliveryTerms: nullable(text()),
      note: nullable(text()),
      taxPercent: nullable(scaled()),
      charges: json(),
      total: scaled(),
      payable: scaled(),
      ...timestamps(),
    });
    await schema.addIndex('quotes', ['rfqId', 'supplierCompanyId', 'revision'], { unique: true });
    await schema.addIndex('quotes', ['supplierCompanyId', 'createdAt']);

    await schema.createTable('quote_lines', {
      quoteId: { ...reference('quotes'), primaryKey: true },
      position: { ...integer(), primaryKey: true },
      rfqLineId: reference('rfq_lines'),
      available: boolean(),
      unitPrice: nullable(scaled()),
      qty: nullable(scaled()),
      amount: nullable(scaled()),
      substitute: nullable(text()),
      note: nullable(text()),
    });
    await schema.addIndex('quote_lines', ['rfqLineId']);
  },
};
