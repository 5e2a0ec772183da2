import { countOf } from '#domain/countOf.js';
import { dayOf, displayDay, displayLocalTime, todayIn } from '#domain/days.js';
import { groupThousands } from '#domain/decimal.js';
import { freightRoute } from '#domain/freight.js';
import { isShipmentOverdue, UNDER_WAY } from '#domain/shipments.js';
import { readRoute } from './api.js';
import { formatAmount, formatEnum, formatLines, joinLimited, joinPhrases, joinSentences, joinTitle } from './format.js';
import { BY_CREATION_DAY, defineListLookup } from './listLookup.js';

const BY_ARRIVAL_DAY = { label: 'expected', getDay: ({ eta, expectedOn }) => dayOf(eta ?? expectedOn) };

const formatFreightTitle = (freight) => joinTitle(freight.reference, freightRoute(freight), freight.cargo);

const listFreightTexts = (freight) => [
  ...[freight.reference, freightRoute(freight), freight.cargo, freight.mode, freight.carrier, freight.documentNumber],
  ...[freight.shipper.name, freight.forwarder?.name],
  freight.dangerousGoods ? 'dangerous goods' : null,
  freight.containerType ? 'container' : null,
];

const describeCargo = ({ mode, weightKg, volumeM3, chargeableWeightKg, incoterm, dangerousGoods }) =>
  [
    `By ${mode}, ${groupThousands(weightKg)} kg`,
    volumeM3 && `${volumeM3} m³`,
    chargeableWeightKg && `chargeable ${groupThousands(chargeableWeightKg)} kg`,
    incoterm,
    dangerousGoods && 'dangerous goods',
  ]
    .filter(Boolean)
    .join(', ');

const listDocuments = async (actor, { id }) => (await readRoute(actor, '/shipments/:id/documents', { id })).items;

const isTransportDocument = ({ kind }) => ['bill_of_lading', 'air_waybill'].includes(kind);

const isOpenShipment = ({ status }) => !['closed', 'cancelled'].includes(status);

async function readShipmentDetails(actor, { id }) {
  const shipment = await readRoute(actor, '/shipments/:id', { id });
  const documents = await listDocuments(actor, { id });
  const { status, at, place, note } = shipment.milestones.at(-1);
  const day = displayDay(todayIn(actor.timeZone, at));
  return joinSentences(
    joinPhrases(`Last milestone: ${formatEnum(status)} on ${day}`, place && `at ${place}`, note && `(${note})`),
    describeCargo(shipment),
    documents.length > 0 ? `Documents: ${joinLimited(documents.map(({ name }) => name))}` : 'It has no documents yet',
  );
}

export const SHIPMENT_SOURCE = {
  description: 'Freight shipments, as shipper or forwarder: status, ETA, carrier, price, milestones and documents.',
  noun: 'shipment',
  path: '/shipments',
  listLink: { screen: 'Shipments' },
  isSearchable: true,
  dating: { ...BY_CREATION_DAY, label: 'booked' },
  defaultStates: ['under_way', 'all'],
  upcomingState: 'under_way',
  states: {
    all: {},
    under_way: { label: 'under way', query: { status: 'under_way' }, dating: BY_ARRIVAL_DAY, isSoonestFirst: true },
    late: { label: 'past the ETA', query: { status: 'under_way' }, includes: isShipmentOverdue },
    without_eta: { label: 'under way with no ETA', query: { status: 'under_way' }, includes: ({ eta }) => !eta },
    without_documents: {
      label: 'open with no documents',
      includes: isOpenShipment,
      verify: async (actor, shipment) => (await listDocuments(actor, shipment)).length === 0,
    },
    without_transport_document: {
      label: 'open with no bill of lading or air waybill',
      includes: isOpenShipment,
      verify: async (actor, shipment) => !(await listDocuments(actor, shipment)).some(isTransportDocument),
    },
    booked: { label: 'waiting for pick-up', query: { status: 'booked' } },
    in_transit: { label: 'in transit', query: { status: 'in_transit' } },
    arrived: { label: 'arrived and not yet delivered', query: { status: 'arrived' } },
    closed: { label: 'closed', query: { status: 'closed' } },
    delivered: { label: 'delivered', includes: ({ deliveredAt }) => Boolean(deliveredAt) },
    to_close: { label: 'delivered and not yet closed', query: { status: 'delivered' } },
    disputed: { label: 'in dispute', query: { status: 'disputed' } },
    cancelled: { label: 'cancelled', query: { status: 'cancelled' } },
  },
  listTexts: listFreightTexts,
  getAmount: ({ price, currency }) => ({ amount: price, currency }),
  presentRow: (shipment) => ({
    title: formatFreightTitle(shipment),
    text: joinSentences(
      formatEnum(shipment.status),
      UNDER_WAY.includes(shipment.status) &&
        (shipment.eta ? `ETA ${displayLocalTime(shipment.eta)}` : `Expected ${displayDay(shipment.expectedOn)}`),
      shipment.side === 'shipper' ? `Forwarder ${shipment.forwarder.name}` : `For ${shipment.shipper.name}`,
      shipment.carrier && `Carrier ${shipment.carrier}`,
      shipment.documentNumber && `Document number ${shipment.documentNumber}`,
      formatAmount(shipment.price, shipment.currency),
    ),
    link: { screen: 'Shipment', params: { id: shipment.id } },
  }),
  readDetails: readShipmentDetails,
};

export const shipments = defineListLookup(SHIPMENT_SOURCE);

async function readFreightQuotes(actor, { id }) {
  const { items, currency } = await readRoute(actor, '/freight-requests/:id/quotes', { id });
  const describeQuote = (quote) => {
    const facts = [
      quote.isCheapest && 'cheapest',
      quote.isFastest && 'fastest',
      formatAmount(quote.price, quote.currency),
      quote.currency !== currency && quote.convertedPrice && `or ${formatAmount(quote.convertedPrice, currency)}`,
      countOf(quote.transitDays, 'day'),
      quote.status === 'sent' ? `valid until ${displayDay(quote.validUntil)}` : quote.status,
      `includes ${quote.includes.map(formatEnum).join(', ')}`,
    ];
    return `${quote.forwarder.name}: ${facts.filter(Boolean).join(', ')}`;
  };
  return formatLines(items.map(describeQuote), 5);
}

const defineRequestLookup = ({ describeStanding, ...source }) =>
  defineListLookup({
    ...source,
    noun: 'freight request',
    listLink: { screen: 'Freight' },
    isSearchable: true,
    dating: BY_CREATION_DAY,
    listTexts: listFreightTexts,
    presentRow: (request) => ({
      title: formatFreightTitle(request),
      text: joinSentences(
        describeStanding(request),
        `${describeCargo(request)}, ready ${displayDay(request.readyDate)}`,
      ),
      link: { screen: 'FreightRequest', params: { id: request.id } },
    }),
    readDetails: readFreightQuotes,
  });

export const freightRequests = defineRequestLookup({
  description: 'The company’s own freight requests. With details, their quotes with the cheapest and fastest marked.',
  path: '/freight-requests',
  async listBidders(actor, { id }) {
    const { items } = await readRoute(actor, '/freight-requests/:id/quotes', { id });
    return items.map(({ forwarder }) => forwarder.name);
  },
  defaultStates: ['open', 'all'],
  states: {
    all: {},
    open: { label: 'of yours open', query: { status: 'open' } },
    booked: { label: 'of yours booked', query: { status: 'booked' } },
    cancelled: { label: 'of yours cancelled', query: { status: 'cancelled' } },
    unquoted: { label: 'without a quote', query: { status: 'open' }, includes: ({ liveQuotes }) => liveQuotes === 0 },
  },
  describeStanding: ({ status, liveQuotes }) =>
    status === 'open' ? `Open, with ${countOf(liveQuotes, 'live quote')}` : status,
});

const defineOwnQuoteState = (status) => ({
  label: `open with your quote ${status}`,
  includes: ({ ownQuoteStatus }) => ownQuoteStatus === status,
});

export const freightInbox = defineRequestLookup({
  description: 'For a forwarder: freight requests to quote, and its own freight quotes that are waiting, won or lost.',
  path: '/freight-inbox',
  defaultStates: ['open'],
  historyStates: ['decided'],
  states: {
    open: { label: 'open to you' },
    new: { label: 'waiting for your quote', query: { view: 'new' } },
    quoted: { label: 'with your quote undecided', query: { view: 'quoted' } },
    expired: defineOwnQuoteState('expired'),
    withdrawn: defineOwnQuoteState('withdrawn'),
    decided: { label: 'decided', query: { view: 'decided' } },
    won: {
      label: 'that you won',
      query: { view: 'decided' },
      includes: ({ ownQuoteStatus }) => ownQuoteStatus === 'accepted',
    },
    lost: {
      label: 'that you lost',
      query: { view: 'decided' },
      includes: ({ ownQuoteStatus }) => ownQuoteStatus !== 'accepted',
    },
  },
  describeStanding: ({ shipper, ownQuoteStatus }) =>
    `From ${shipper.name}. ${ownQuoteStatus ? `Your quote is ${ownQuoteStatus}` : 'You have not quoted'}`,
});
