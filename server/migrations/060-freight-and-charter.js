import { Op } from 'sequelize';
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

const record = () => ({ id: id(), status: text(), ...timestamps() });

const request = () => ({ ...record(), reference: text(), timeZone: text(), cargo: text(), note: nullable(text()) });

const bid = (requests) => ({
  ...record(),
  requestId: reference(requests),
  bidderId: reference('companies'),
  sentBy: reference('users'),
  currency: text(),
  validUntil: nullable(day()),
  timeZone: text(),
  isLatest: boolean(true),
});

async function addFreight(schema) {
  await schema.createTable('freight_requests', {
    ...request(),
    shipperId: reference('companies'),
    mode: text(),
    origin: text(),
    destination: text(),
    originName: text(),
    destinationName: text(),
    weightKg: scaled(),
    volumeM3: nullable(scaled()),
    readyDate: day(),
    incoterm: nullable(text()),
    packages: nullable(integer()),
    containerType: nullable(text()),
    containerCount: nullable(integer()),
    dangerousGoods: boolean(),
    dangerousGoodsDetails: nullable(text()),
  });
  // These cover the lists' filters and search, so that a count reads no table row.
  const filterFields = ['mode', 'destinationName', 'originName', 'cargo', 'reference'];
  await schema.addIndex('freight_requests', ['shipperId', 'createdAt', 'id', 'status', ...filterFields], {
    name: 'freight_requests_by_shipper',
  });
  await schema.addIndex('freight_requests', ['status', 'createdAt', 'id', 'shipperId', 'readyDate', ...filterFields], {
    name: 'freight_requests_inbox',
  });
  await schema.addIndex('freight_requests', ['createdAt', 'id'], {
    name: 'freight_requests_decided',
    where: { status: { [Op.ne]: 'open' } },
  });

  await schema.createTable('freight_quotes', {
    ...bid('freight_requests'),
    price: scaled(),
    transitDays: integer(),
    includes: json(),
    carrier: nullable(text()),
    note: nullable(text()),
  });
  await schema.addIndex('freight_quotes', ['requestId']);
  await schema.addIndex('freight_quotes', ['bidderId', 'requestId']);

  await schema.createTable('shipments', {
    ...record(),
    reference: text(),
    requestId: reference('freight_requests'),
    freightQuoteId: reference('freight_quotes'),
    shipperId: reference('companies'),
    forwarderId: reference('companies'),
    bookedBy: reference('users'),
    step: text(),
    expectedOn: day(),
    eta: nullable(day()),
    carrier: nullable(text()),
    documentNumber: nullable(text()),
    deliveredAt: nullable(instant()),
    mode: text(),
    subject: text(),
  });
  await schema.addIndex('shipments', ['freightQuoteId'], { unique: true });
  await schema.addIndex('shipments', ['requestId']);
  // These cover the list's filters and search, so that a count reads no table row.
  for (const side of ['shipper', 'forwarder']) {
    const fields = [`${side}Id`, 'createdAt', 'id', 'status', 'mode', 'subject', 'reference', 'documentNumber'];
    await schema.addIndex('shipments', fields, { name: `shipments_by_${side}` });
  }
}

async function addCharter(schema) {
  await schema.createTable('charter_listings', {
    ...record(),
    vesselId: reference('vessels'),
    ownerId: reference('companies'),
    openPort: text(),
    openDate: day(),
    note: nullable(text()),
  });
  await schema.addIndex('charter_listings', ['vesselId'], { unique: true, where: { status: 'open' } });
  await schema.addIndex('charter_listings', ['status', 'openDate', 'id', 'vesselId', 'ownerId']);
  await schema.addIndex('charter_listings', ['ownerId', 'status']);

  await schema.createTable('charter_requests', {
    ...request(),
    chartererId: reference('companies'),
    loadPort: text(),
    dischargePort: text(),
    laycanFrom: day(),
    laycanTo: day(),
    minDwt: integer(),
    maxDwt: integer(),
    vesselType: nullable(text()),
    cargoTonnes: nullable(integer()),
    durationDays: nullable(integer()),
  });
  await schema.addIndex('charter_requests', ['chartererId', 'createdAt', 'id']);
  // Covers the market's filters, so that a count reads no table row.
  await schema.addIndex(
    'charter_requests',
    ['status', 'laycanTo', 'id', 'chartererId', 'loadPort', 'dischargePort', 'minDwt', 'maxDwt', 'vesselType'],
    { name: 'charter_requests_market' },
  );

  await schema.createTable('charter_invitations', {
    id: id(),
    requestId: reference('charter_requests'),
    vesselId: reference('vessels'),
    ownerId: reference('companies'),
    createdAt: instant(),
  });
  await schema.addIndex('charter_invitations', ['requestId', 'vesselId'], { unique: true });
  await schema.addIndex('charter_invitations', ['ownerId']);

  await schema.createTable('charter_offers', {
    ...bid('charter_requests'),
    vesselId: reference('vessels'),
    rate: scaled(),
    rateBasis: text(),
    terms: nullable(text()),
  });
  await schema.addIndex('charter_offers', ['requestId', 'bidderId']);
  await schema.addIndex('charter_offers', ['bidderId', 'isLatest', 'createdAt', 'id']);
  await schema.addIndex('charter_offers', ['vesselId']);

  await schema.createTable('fixtures', {
    ...record(),
    reference: text(),
    requestId: reference('charter_requests'),
    offerId: reference('charter_offers'),
    vesselId: reference('vessels'),
    ownerId: reference('companies'),
    chartererId: reference('companies'),
    fixedBy: reference('users'),
    laycanFrom: day(),
    laycanTo: day(),
    vesselParticulars: json(),
  });
  await schema.addIndex('fixtures', ['offerId'], { unique: true });
  await schema.addIndex('fixtures', ['requestId']);
  await schema.addIndex('fixtures', ['vesselId', 'laycanTo']);
  await schema.addIndex('fixtures', ['ownerId', 'createdAt', 'id', 'status']);
  await schema.addIndex('fixtures', ['chartererId', 'createdAt', 'id', 'status']);
}

export default {
  name: '060-freight-and-charter',
  async up({ context: schema }) {
    await addFreight(schema);
    await addCharter(schema);
  },
};
