import { todayIn } from '#domain/days.js';
import { callAfter } from '#domain/orders.js';
import { portName } from '#domain/ports.js';
import { documentsOf } from '#features/documents/queries.js';
import { presentPortCall } from '#features/fleet/presenter.js';
import { readRfqThread } from '#features/rfqs/threads.js';
import { readTimeline } from '#features/timeline/timeline.js';
import { Company } from '#models/accounts.js';
import { findRow } from '#platform/database/plainRows.js';
import { findCallToTie, findComingCalls } from './comingCalls.js';
import { findOrderLines } from './lines.js';
import { findDeliveryNotes, findInvoices, findReceipts, findSigners } from './papers.js';
import { findAnyOrder, findOrder, orderSide } from './policy.js';
import { presentDeliveryNote, presentReceipt } from './presenters/deliveryNote.js';
import { presentInvoice } from './presenters/invoice.js';
import { ORDER_PARTS, presentItem, presentOrderLine, presentOrderSummary } from './presenters/order.js';

async function fileOf(order, side, timeZone) {
  const orderId = order.id;
  const lines = await findOrderLines(orderId);
  const linesById = new Map(lines.map((line) => [line.rfqLineId, line]));
  return {
    order,
    side,
    today: todayIn(timeZone),
    lines,
    itemOf: ({ rfqLineId }) => presentItem(linesById.get(rfqLineId)),
    notes: await findDeliveryNotes({ orderId }),
    receipts: await findReceipts({ orderId }),
    invoices: side === 'crew' || order.invoiceCount === 0 ? [] : await findInvoices({ orderId }),
  };
}

/** An order with its lines and all the papers that the caller may see, which is what their presenters draw on. */
export async function openOrderFile(actor, id) {
  const order = await findOrder(actor, id, { include: ORDER_PARTS });
  return fileOf(order, orderSide(actor, order), actor.timeZone);
}

async function timelineFor({ order, side }) {
  const steps = await readTimeline(order.id);
  // The offices give their reasons to each other, and may name a price in them.
  if (side === 'crew') return steps.map(({ reason, ...step }) => step);
  // A draft is the buyer's own business.
  return side === 'supplier' ? steps.filter(({ action }) => action !== 'carried_over') : steps;
}

async function presentFile(file) {
  const summary = presentOrderSummary(file.order, file.side);
  return Object.assign(summary, {
    lines: file.lines.map((line) => presentOrderLine(line, summary.currency)),
    deliveryNotes: file.notes.map((note) => presentDeliveryNote(note, file)),
    receipts: file.receipts.map(presentReceipt),
    invoices: file.invoices.map((invoice) => presentInvoice(invoice, file)),
    timeline: await timelineFor(file),
  });
}

/** The targets of the buyer's `carryOver` and `tieToCall` actions. */
async function readCallOptions(actor, order, actions) {
  const comingCalls = await findComingCalls(actor, order.vesselId);
  const nextCall = callAfter(order, order.portCall, comingCalls);
  const callToTie = actions.includes('tieToCall') && findCallToTie(order, comingCalls);
  return {
    carryOverRfqId: order.carryOverRfqId,
    nextPortName: nextCall ? portName(nextCall.port) : null,
    suggestedPortCall: callToTie ? presentPortCall(callToTie) : null,
  };
}

export async function readOrder(actor, id) {
  const file = await openOrderFile(actor, id);
  const order = await presentFile(file);
  const hasCallOptions = order.actions.includes('tieToCall') || order.actions.includes('carryOver');
  return Object.assign(order, {
    contact: await findRow(Company, {
      where: { id: order.side === 'supplier' ? order.buyerId : order.supplierId },
      attributes: ['email', 'phone'],
    }),
    ...(hasCallOptions && (await readCallOptions(actor, file.order, order.actions))),
    ...(!actor.isCrew && (await readRfqThread(actor, order.rfqId, order.supplierId))),
  });
}

/** An order with all its evidence, for a ruling. The caller has checked that the reader is staff. */
export async function readOrderForStaff(id) {
  const order = await presentFile(await fileOf(await findAnyOrder(id, { include: ORDER_PARTS }), 'staff', 'UTC'));
  const receiptIds = order.receipts.map((receipt) => receipt.id);
  const photos = await documentsOf('receipt', receiptIds);
  const signers = await findSigners(receiptIds);
  for (const receipt of order.receipts) {
    Object.assign(receipt, signers.get(receipt.id), { documents: photos.get(receipt.id) });
  }
  return { ...order, documents: (await documentsOf('order', [id])).get(id) };
}
