import { countOf } from '#domain/countOf.js';
import { addDays, todayIn } from '#domain/days.js';
import { displayMoney } from '#domain/money.js';
import { portName } from '#domain/ports.js';
import { quoteLife, quoteStanding } from '#domain/quotes.js';
import { rfqLife } from '#domain/rfqs.js';
import { findSuppliersCharging } from '#features/quotes/chargesOwed.js';
import { settleRequest } from '#features/quotes/commands/settleRequest.js';
import { lockRfqOfQuote } from '#features/quotes/policy.js';
import { storedTotals } from '#features/quotes/totals.js';
import { findLinesWithOrders } from '#features/rfqs/lines.js';
import { findRfq, rfqSide } from '#features/rfqs/policy.js';
import { Order, OrderLine } from '#models/orders.js';
import { Quote } from '#models/quotes.js';
import { nextReference } from '#platform/database/counters.js';
import { findRow } from '#platform/database/plainRows.js';
import { insertRows } from '#platform/database/rowWrites.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { assertAllowed, notFound } from '#platform/errors.js';
import { chooseLines } from './chooseLines.js';
import { closeCarriedRequest } from './closeCarriedRequest.js';
import { recordStep } from './recordStep.js';
import { announceOrder } from './settleOrder.js';
import { settleOrderPoints } from './settleOrderPoints.js';

async function createOrder({ id, rfq, quote, lines }) {
  const isCharged = (await findSuppliersCharging(rfq.id)).has(quote.supplierCompanyId);
  const terms = { currency: quote.currency, taxPercent: quote.taxPercent, charges: isCharged ? [] : quote.charges };
  const reference = await nextReference('PO', rfq.buyerCompanyId);
  const order = await Order.create({
    id,
    reference,
    searchText: [reference, rfq.reference, rfq.title, rfq.buyerReference].join(' '),
    rfqId: rfq.id,
    quoteId: quote.id,
    buyerId: rfq.buyerCompanyId,
    supplierId: quote.supplierCompanyId,
    vesselId: rfq.vesselId,
    portCallId: rfq.portCallId,
    port: rfq.port,
    expectedOn: addDays(todayIn(rfq.timeZone), quote.leadDays),
    deliveryTerms: quote.deliveryTerms,
    lineCount: lines.length,
    ...terms,
    ...storedTotals(terms, lines),
  });
  await insertRows(
    OrderLine,
    lines.map((line) => ({ ...line, orderId: order.id })),
  );
  return order;
}

async function placeOrder(actor, rfq, requestedLines, { id, quoteId, ...choice }) {
  const quote = await findRow(Quote, { where: { id: quoteId, rfqId: rfq.id } });
  if (!quote) throw notFound('quote');
  assertAllowed(quoteLife, 'accept', 'buyer', quoteStanding(quote, rfq.timeZone));

  const lines = await chooseLines(quote, requestedLines, choice);
  for (const { position } of lines) requestedLines[position].ordered = true;
  const order = await createOrder({ id, rfq, quote, lines });

  await recordStep(actor, order, {
    action: 'placed',
    title: `New order from ${actor.companyName}`,
    body: `${order.reference}: ${countOf(lines.length, 'line')} at ${portName(order.port)}, ${displayMoney(order.payable, order.currency)}.`,
  });
  await announceOrder(order);
  await settleOrderPoints(actor, order);
  return order;
}

/** The request's lock is what keeps a line off two orders, whoever else is accepting at the same instant. */
async function placeOrders(actor, lockedRfq, picks) {
  assertAllowed(rfqLife, 'order', rfqSide(actor, lockedRfq), lockedRfq);
  const requestedLines = await findLinesWithOrders(lockedRfq.id);
  const orders = [];
  for (const pick of picks) orders.push(await placeOrder(actor, lockedRfq, requestedLines, pick));
  await settleRequest(lockedRfq);
  await closeCarriedRequest(actor, lockedRfq, requestedLines);
  return orders;
}

export const awardRfq = async (actor, rfqId, picks) =>
  placeOrders(
    actor,
    await findRfq(actor, rfqId, { lock: ROW_LOCK }),
    picks.map((pick, index) => ({ ...pick, path: `picks.${index}.` })),
  );

export async function acceptQuote(actor, quoteId, choice) {
  const [order] = await placeOrders(actor, await lockRfqOfQuote(actor, quoteId), [{ ...choice, quoteId }]);
  return order;
}
