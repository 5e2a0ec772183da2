import {
  boolean,
  day,
  id,
  instant,
  integer,
  key,
  nullable,
  reference,
  scaled,
  text,
  timestamps,
} from '#platform/database/columns.js';

export default {
  name: '050-rfqs',
  async up({ context: schema }) {
    await schema.createTable('rfqs', {
      id: id(),
      reference: text(),
      buyerCompanyId: reference('companies'),
      createdById: reference('users'),
      status: text(),
      version: integer(),
      vesselId: nullable(reference('vessels')),
      portCallId: nullable(reference('port_calls', 'SET NULL')),
      port: nullable(text()),
      requiredBy: nullable(day()),
      quoteBy: nullable(day()),
      title: nullable(text()),
      buyerReference: nullable(text()),
      lineCount: integer(),
      openLineCount: integer(),
      quoteCount: integer(),
      draftedByCrew: boolean(),
      handedOverAt: nullable(instant()),
      linkCode: text(),
      sentAt: nullable(instant()),
      timeZone: nullable(text()),
      openToAll: boolean(),
      toldSupplierCount: integer(),
      ...timestamps(),
    });
    await schema.addIndex('rfqs', ['buyerCompanyId', 'createdAt', 'id']);
    await schema.addIndex('rfqs', ['vesselId', 'status']);
    await schema.addIndex('rfqs', ['status', 'requiredBy']);
    await schema.addIndex('rfqs', ['portCallId']);
    await schema.addIndex('rfqs', ['linkCode'], { unique: true });

    await schema.createTable('rfq_lines', {
      id: id(),
      rfqId: reference('rfqs', 'CASCADE'),
      position: integer(),
      itemCode: nullable(text()),
      name: text(),
      description: text(),
      qty: nullable(scaled()),
      unit: text(),
      remark: nullable(text()),
    });
    await schema.addIndex('rfq_lines', ['rfqId', 'position']);

    await schema.createTable('rfq_suppliers', {
      rfqId: { ...reference('rfqs', 'CASCADE'), primaryKey: true },
      supplierId: { ...reference('companies'), primaryKey: true },
      invited: boolean(),
      picked: boolean(),
      joinedByLink: boolean(),
      threadId: nullable(reference('threads', 'SET NULL')),
      openedAt: nullable(instant()),
      declinedAt: nullable(instant()),
      declineReason: nullable(text()),
    });
    await schema.addIndex('rfq_suppliers', ['supplierId', 'invited', 'rfqId']);

    await schema.createTable('item_matches', {
      companyId: { ...reference('companies'), primaryKey: true },
      descriptionHash: key(),
      itemCode: text(),
    });
  },
};
