import { boolean, day, id, instant, integer, json, nullable, scaled, text, uuid } from '#platform/database/columns.js';
import { whenDatabaseOpens } from '#platform/database/connection.js';
import { defineModel } from '#platform/database/defineModel.js';
import { Company } from './accounts.js';
import { Rfq } from './rfqs.js';

export const Quote = defineModel('quotes', {
  id: id(),
  rfqId: uuid(),
  supplierCompanyId: uuid(),
  // The order in which the request's quotes came. It tells how many rivals there are, so no supplier sees it.
  arrival: integer(),
  revision: integer(),
  isLatest: boolean(true),
  // Never `expired`, which is worked out on reading.
  status: text('sent'),
  withdrawnAt: nullable(instant()),
  currency: text(),
  validUntil: day(),
  leadDays: integer(),
  deliveryTerms: nullable(text()),
  note: nullable(text()),
  taxPercent: nullable(scaled()),
  // `[{label, amount}]`, each amount a decimal string.
  charges: json(),
  total: scaled(),
  payable: scaled(),
});

// One for every line of the request.
export const QuoteLine = defineModel(
  'quote_lines',
  {
    quoteId: { ...uuid(), primaryKey: true },
    position: { ...integer(), primaryKey: true },
    rfqLineId: uuid(),
    available: boolean(),
    unitPrice: nullable(scaled()),
    qty: nullable(scaled()),
    amount: nullable(scaled()),
    substitute: nullable(text()),
    note: nullable(text()),
  },
  { timestamps: false },
);

whenDatabaseOpens(() => {
  Quote.belongsTo(Rfq, { as: 'rfq' });
  Quote.belongsTo(Company, { as: 'supplier', foreignKey: 'supplierCompanyId' });
});
