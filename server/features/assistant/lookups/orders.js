import { countOf } from '#domain/countOf.js';
import { displayDay } from '#domain/days.js';
import { UNDER_WAY } from '#domain/orders.js';
import { OrderLine } from '#models/orders.js';
import { readRoute } from './api.js';
import {
  formatAmount,
  formatEnum,
  formatPortCall,
  joinLimited,
  joinPhrases,
  joinSentences,
  joinTitle,
} from './format.js';
import { BY_CREATION_DAY, defineListLookup } from './listLookup.js';
import { preferMatchingLines } from './selectRecords.js';

const BY_EXPECTED_DAY = { label: 'expected', getDay: ({ expectedOn }) => expectedOn };

const defineUpcomingState = (label, query, includes) => ({
  label,
  query,
  includes,
  dating: BY_EXPECTED_DAY,
  isSoonestFirst: true,
});

export const getCounterparty = ({ side, buyer, supplier }) => (side === 'supplier' ? buyer : supplier);

function describeRisk({ portCall, port }) {
  if (portCall.port !== port) return `At risk: the ship now calls at ${portCall.portName}`;
  return `At risk: the ship sails on ${displayDay(portCall.etd.slice(0, 10))}`;
}

function presentOrderRow(order) {
  const { status, side, deliveredOn, linesDelivered, lineCount } = order;
  const isUnderWay = UNDER_WAY.includes(status);
  return {
    title: joinTitle(order.reference, order.vessel.name, order.title),
    text: joinSentences(
      status === 'placed' ? 'Placed, not yet confirmed' : formatEnum(status),
      order.closedShortAt && 'Closed short',
      isUnderWay && `Expected ${displayDay(order.expectedOn)} at ${order.portName}`,
      !isUnderWay && deliveredOn && `Came on ${displayDay(deliveredOn)} at ${order.portName}`,
      isUnderWay && order.noteCount > 0 && `${linesDelivered} of ${countOf(lineCount, 'line')} delivered`,
      order.atRisk && order.portCall && describeRisk(order),
      order.unsignedNoteCount > 0 && 'Not yet signed for',
      `${side === 'supplier' ? 'For' : 'From'} ${getCounterparty(order).name}`,
      order.payable && formatAmount(order.payable, order.currency),
    ),
    link: { screen: 'Order', params: { id: order.id } },
  };
}

async function readOrderDetails(actor, { id }, { keywords, details, reference, state }) {
  if (!details && !reference && !keywords?.length && !['short', 'disputed'].includes(state)) return null;
  const {
    lines,
    currency,
    portCall,
    status,
    deliveryNotes,
    invoices = [],
  } = await readRoute(actor, '/orders/:id', { id });
  const describeLine = ({ name, qtyOrdered, qtyDelivered, unit, unitPrice }) =>
    `${name} (${joinPhrases(qtyOrdered, unit, unitPrice && `at ${formatAmount(unitPrice, currency)}`)}, ${qtyDelivered} delivered)`;
  const differences = deliveryNotes
    .flatMap((note) => note.differences)
    .map(({ name, qtyDelivered, qtyReceived }) => `${qtyReceived} of ${qtyDelivered} ${name}`);
  return joinSentences(
    portCall && UNDER_WAY.includes(status) && `Port call: ${formatPortCall(portCall)}`,
    `Lines: ${joinLimited(preferMatchingLines(lines, keywords).map(describeLine), 8)}`,
    differences.length > 0 && `The ship signed for ${joinLimited(differences)}`,
    ...invoices.map((invoice) => `Invoice ${invoice.reference} is ${invoice.status === 'paid' ? 'paid' : 'unpaid'}`),
  );
}

export const ORDER_SOURCE = {
  description:
    'Orders for ship stores, bought or sold: status, delivery day and port, risk of missing the ship, lines.',
  noun: 'order',
  path: '/orders',
  listLink: { screen: 'Orders' },
  isSearchable: true,
  lines: { model: OrderLine, parentKey: 'orderId' },
  dating: { ...BY_CREATION_DAY, label: 'placed' },
  defaultStates: ['under_way', 'all'],
  upcomingState: 'under_way',
  states: {
    all: {},
    live: { includes: ({ status }) => status !== 'cancelled' },
    open: { label: 'not yet closed', query: { status: 'open' }, hasTotal: true },
    under_way: { ...defineUpcomingState('under way', { status: 'under_way' }), hasTotal: true },
    at_risk: defineUpcomingState('at risk of missing the ship', { atRisk: 'true' }),
    late: defineUpcomingState(
      'late or at risk',
      { status: 'under_way' },
      (order, today) => order.atRisk || order.expectedOn < today,
    ),
    unconfirmed: defineUpcomingState('waiting for confirmation', { status: 'placed' }),
    confirmed: defineUpcomingState('confirmed and not yet dispatched', { status: 'confirmed' }),
    in_delivery: defineUpcomingState('in delivery', { status: 'in_delivery' }),
    delivered: {
      label: 'delivered',
      includes: ({ deliveredOn }) => Boolean(deliveredOn),
      dating: { label: 'in full', getDay: ({ deliveredOn }) => deliveredOn },
    },
    short: {
      label: 'part-delivered or closed short',
      includes: (order) =>
        Boolean(order.closedShortAt) || (order.noteCount > 0 && order.linesDelivered < order.lineCount),
    },
    to_sign: {
      label: 'with a delivery to sign for',
      query: { status: 'open' },
      includes: (order) => order.unsignedNoteCount > 0,
    },
    to_invoice: {
      label: 'with a delivery not yet invoiced',
      query: { status: 'open' },
      includes: (order) => order.invoiceCount < order.noteCount,
    },
    to_review: {
      label: 'that you can still rate',
      includes: ({ deliveredOn }) => Boolean(deliveredOn),
      verify: async (actor, { id }) =>
        (await readRoute(actor, '/orders/:id/reviews', { id })).actions.includes('review'),
    },
    signed: { label: 'with a signed delivery', includes: (order) => order.noteCount > order.unsignedNoteCount },
    invoiced: { label: 'with an invoice', includes: (order) => order.invoiceCount > 0 },
    disputed: { label: 'in dispute', query: { status: 'disputed' } },
    closed: { label: 'closed', query: { status: 'closed' } },
    cancelled: { label: 'cancelled', query: { status: 'cancelled' } },
  },
  listTexts: (order) => [
    order.reference,
    order.title,
    order.buyerReference,
    order.vessel.name,
    order.portName,
    getCounterparty(order).name,
  ],
  getAmount: ({ payable, currency }) => ({ amount: payable, currency }),
  presentRow: presentOrderRow,
  readDetails: readOrderDetails,
};

export const orders = defineListLookup(ORDER_SOURCE);
