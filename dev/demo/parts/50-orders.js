import { addDays, dayOf, daysBetween, daysFromNow, todayIn } from '#domain/days.js';
import { receiptFields } from '#test/deliveries.js';
import { deliveryFields, quoteFields } from '#test/supply.js';
import { catalogueLines } from '../lines.js';
import { ORDERS, STORES } from '../orderHistory.js';

const USUAL_LEAD_DAYS = 3;
const UNREAD_DAYS = 1.1;

async function place(trade) {
  const { owner, supplier, vessel, port, call, stores, priceLevel } = trade;
  const today = todayIn(owner.company.timeZone);
  const leadDays = Math.max(USUAL_LEAD_DAYS, call ? daysBetween(today, dayOf(call.eta)) : 0);
  const draft = await owner.post('/rfqs', {
    ...{ vesselId: vessel.id, port, portCallId: call?.id, title: stores.title },
    requiredBy: addDays(today, leadDays),
    invitedSupplierIds: [supplier.company.id],
    lines: await catalogueLines(
      owner,
      stores.lines.map(([phrase, qty]) => [phrase, qty]),
    ),
  });
  const rfq = await owner.post(`/rfqs/${draft.id}/send`);
  const prices = stores.lines.map(([, , price]) => (price * priceLevel).toFixed(2));
  const terms = {
    ...{ leadDays, currency: supplier.company.currency, deliveryTerms: 'Delivered on board' },
    charges: [
      { label: port === 'SGSIN' ? 'Launch to anchorage' : 'Transport to berth', amount: port === 'SGSIN' ? 180 : 65 },
    ],
  };
  const quote = await supplier.post(`/rfqs/${rfq.id}/quotes`, quoteFields(rfq, prices, terms));
  trade.order = await owner.post(`/quotes/${quote.id}/accept`);
}

const inFull = ({ lines }) => lines.map(({ qty }) => qty);
const firstLineShort = ({ lines }) => lines.map(({ qty }, index) => (index === 0 ? Math.floor(qty * 0.8) : qty));

const onOrder = (who, step, body) => (trade) => trade[who].post(`/orders/${trade.order.id}/${step}`, body);
const onInvoice = (who, step, body) => (trade) => trade[who].post(`/invoices/${trade.invoice.id}/${step}`, body);

const delivering = (quantities) => async (trade) => {
  trade.note = await onOrder('supplier', 'delivery-notes', deliveryFields(trade.order, quantities(trade.order)))(trade);
};
const signing = (quantities, fields) => (trade) =>
  onOrder('ship', 'receipts', receiptFields(trade.order, quantities(trade.order), fields))(trade);

const STEPS = {
  place,
  confirm: onOrder('supplier', 'confirm'),
  dispatch: onOrder('supplier', 'dispatch', { note: 'Two pallets, shrink-wrapped', contact: 'Dispatch desk, VHF 12' }),
  deliver: delivering(inFull),
  deliverPart: delivering(firstLineShort),
  sign: signing(inFull),
  signShort: signing(firstLineShort, { remark: 'One carton was missing from the pallet.' }),
  closeShort: onOrder('owner', 'close-short', { reason: 'The ship has sailed.' }),
  cancel: onOrder('owner', 'cancel', { reason: 'The crew change is put off.' }),
  async invoice(trade) {
    trade.invoice = await onOrder('supplier', 'invoices', { deliveryNoteId: trade.note.id })(trade);
  },
  credit(trade) {
    const [{ qty, unitPrice }] = trade.order.lines;
    const amount = ((qty - firstLineShort(trade.order)[0]) * unitPrice).toFixed(2);
    return onInvoice('supplier', 'credit-notes', { amount, reason: 'Goods that did not reach the ship.' })(trade);
  },
  reportPayment: onInvoice('owner', 'payment-sent', { paymentReference: 'Batch 0412' }),
  pay: onInvoice('supplier', 'paid'),
};

async function readOldNotifications(account) {
  const { items } = await account.get('/notifications?pageSize=200');
  const old = items.filter(({ createdAt }) => new Date(createdAt) < daysFromNow(-UNREAD_DAYS));
  for (const { id } of old) await account.post(`/notifications/${id}/read`);
}

export default async function addOrders(world) {
  const trades = Object.entries(ORDERS).map(([name, [vesselName, port, supplier, stores, steps]], index) => {
    const vessel = world.vessels[vesselName];
    const calls = steps.place < 4 ? Object.values(world.portCalls) : [];
    return {
      ...{ name, vessel, port, steps, owner: world.owner, supplier: world[supplier], stores: STORES[stores] },
      ship: vesselName === 'polarTern' ? world.crew : world.owner,
      call: calls.find((call) => call.vesselId === vessel.id && call.port === port),
      priceLevel: 0.94 + ((index * 7) % 13) / 100,
    };
  });

  // All steps go by the clock, so that references and invoice numbers rise with time.
  const diary = trades
    .flatMap((trade) => Object.entries(trade.steps).map(([step, days]) => ({ trade, step, days })))
    .filter(({ days }) => days)
    .sort((one, other) => other.days - one.days);
  for (const { trade, step, days } of diary) await world.daysAgo(days, () => STEPS[step](trade));
  for (const name of ['owner', 'crew', 'straits', 'maas', 'jurong']) await readOldNotifications(world[name]);

  world.orders = Object.fromEntries(trades.map(({ name, order }) => [name, order]));
}
