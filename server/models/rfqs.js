import { randomBytes } from 'node:crypto';
import { literal, Op } from 'sequelize';
import { boolean, day, id, instant, integer, key, nullable, scaled, text, uuid } from '#platform/database/columns.js';
import { whenDatabaseOpens } from '#platform/database/connection.js';
import { defineModel } from '#platform/database/defineModel.js';
import { Company } from './accounts.js';
import { PortCall, Vessel } from './fleet.js';

export const newLinkCode = () => randomBytes(16).toString('hex');

export const Rfq = defineModel('rfqs', {
  id: id(),
  reference: text(),
  buyerCompanyId: uuid(),
  createdById: uuid(),
  status: text('draft'),
  version: integer(0),
  vesselId: nullable(uuid()),
  portCallId: nullable(uuid()),
  port: nullable(text()),
  requiredBy: nullable(day()),
  quoteBy: nullable(day()),
  title: nullable(text()),
  buyerReference: nullable(text()),
  lineCount: integer(0),
  // Lines that are on no live order.
  openLineCount: integer(0),
  // Suppliers whose latest quote is not withdrawn.
  quoteCount: integer(0),
  draftedByCrew: boolean(),
  handedOverAt: nullable(instant()),
  // The secret of the invitation link.
  linkCode: text(newLinkCode),
  // These four are fixed on Send.
  sentAt: nullable(instant()),
  timeZone: nullable(text()),
  openToAll: boolean(),
  toldSupplierCount: integer(0),
});

export const RfqLine = defineModel(
  'rfq_lines',
  {
    id: id(),
    rfqId: uuid(),
    position: integer(),
    itemCode: nullable(text()),
    // The catalogue's name when the line was written, or else the description.
    name: text(),
    description: text(),
    qty: nullable(scaled()),
    unit: text(),
    remark: nullable(text()),
  },
  { timestamps: false },
);

/** Where one supplier stands with a request. */
export const RfqSupplier = defineModel(
  'rfq_suppliers',
  {
    rfqId: { ...uuid(), primaryKey: true },
    supplierId: { ...uuid(), primaryKey: true },
    // Picked by the buyer, or come by the invitation link.
    invited: boolean(),
    picked: boolean(),
    joinedByLink: boolean(),
    // The private thread with the buyer, from when the request is sent.
    threadId: nullable(uuid()),
    openedAt: nullable(instant()),
    declinedAt: nullable(instant()),
    declineReason: nullable(text()),
  },
  { timestamps: false },
);

/** The code that a company last chose for a description. */
export const ItemMatch = defineModel(
  'item_matches',
  { companyId: { ...uuid(), primaryKey: true }, descriptionHash: key(), itemCode: text() },
  { timestamps: false },
);

whenDatabaseOpens(() => {
  Rfq.belongsTo(Company, { as: 'buyer', foreignKey: 'buyerCompanyId' });
  Rfq.belongsTo(Vessel, { as: 'vessel' });
  Rfq.belongsTo(PortCall, { as: 'portCall' });
  RfqSupplier.belongsTo(Company, { as: 'supplier' });
});

/** The condition of a partial index. With a bound value, SQLite would prepare the statement again on each call. */
export const HAS_OPEN_LINES = { openLineCount: { [Op.gt]: literal('0') } };
