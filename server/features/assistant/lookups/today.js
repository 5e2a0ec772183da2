import { countOf } from '#domain/countOf.js';
import { displayDay } from '#domain/days.js';
import { readRoute } from './api.js';
import { capitaliseText, combineAnswers, formatEnum, joinTitle } from './format.js';
import { shipments } from './freight.js';
import { invoices } from './invoices.js';
import { orders } from './orders.js';

const MAX_NEEDS = 12;

const NEED_TITLES = {
  order_at_risk: 'Will miss the ship',
  delivery_to_sign: 'Sign for a delivery',
  order_to_confirm: 'Confirm an order',
  order_to_deliver: 'Delivery due',
  order_arriving: 'Stores come today',
  order_late: 'Late order',
  shipment_overdue: 'Overdue shipment',
  quotes_to_compare: 'Quotes to compare',
  charter_offers_to_compare: 'Charter offers to compare',
  freight_quotes_to_compare: 'Freight quotes to compare',
  order_short: 'Arrived short',
  shortfall_to_carry: 'Carry a shortfall to the next port',
  requisition: 'Requisition from the ship',
  request_unanswered: 'Request with no quote',
  request_invited: 'Invitation to quote',
  request_at_port: 'New request at your port',
  charter_invitation: 'Invitation to offer a vessel',
  freight_to_quote: 'Freight to quote',
  order_to_invoice: 'Invoice a delivery',
  payment_to_confirm: 'Payments to confirm',
  invoice_to_pay: 'Overdue invoices to pay',
  invoice_due_soon: 'Invoices due within a week',
  invoice_to_chase: 'Overdue invoices to chase',
  shipment_to_close: 'Close a delivered shipment',
  draft_to_hand_over: 'Send a draft to the office',
};

const RECORD_SCREENS = {
  order: 'Order',
  rfq: 'Request',
  shipment: 'Shipment',
  freight_request: 'FreightRequest',
  charter_request: 'CharterRequest',
};

function presentNeed({
  type,
  total,
  linkedType,
  linkedId,
  reference,
  subject,
  vesselName,
  companyName,
  expectedOn,
  dueOn,
}) {
  const title = NEED_TITLES[type] ?? capitaliseText(formatEnum(type));
  if (total) return { title, text: `${total} waiting`, link: { screen: 'Home' } };
  const day = expectedOn ?? dueOn;
  return {
    title,
    text: joinTitle(reference ?? subject, vesselName, companyName, day && `due ${displayDay(day)}`),
    link: RECORD_SCREENS[linkedType]
      ? { screen: RECORD_SCREENS[linkedType], params: { id: linkedId } }
      : { screen: 'Home' },
  };
}

export const today = {
  description: 'What needs the user’s attention today, most urgent first.',
  async run(actor) {
    const rowsByKey = new Map();
    for (const role of actor.isCrew ? [undefined] : actor.roles) {
      const { needs } = await readRoute(actor, '/home', { role });
      for (const need of needs) rowsByKey.set(`${need.type} ${need.linkedId}`, presentNeed(need));
    }
    return {
      source: 'records',
      text:
        rowsByKey.size > 0
          ? `You have ${countOf(rowsByKey.size, 'thing')} to see to today.`
          : 'Nothing is waiting for you today.',
      rows: [...rowsByKey.values()].slice(0, MAX_NEEDS),
      links: [{ screen: 'Home' }],
    };
  },
};

export const overdue = {
  description: 'Everything that is overdue: invoices, orders and shipments.',
  async run(actor) {
    const tradesStores = actor.roles.some((role) => ['owner', 'supplier'].includes(role));
    const answers = [
      tradesStores && !actor.isCrew && (await invoices.run(actor, { state: 'overdue' })),
      tradesStores && (await orders.run(actor, { state: 'late' })),
      !actor.isCrew && (await shipments.run(actor, { state: 'late' })),
    ].filter(Boolean);
    return combineAnswers(answers);
  },
};
