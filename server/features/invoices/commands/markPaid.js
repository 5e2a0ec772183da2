import { invoiceLife, invoiceReference } from '#domain/invoices.js';
import { recordStep } from '#features/orders/commands/recordStep.js';
import { settleOrder } from '#features/orders/commands/settleOrder.js';
import { findOrder, orderSide } from '#features/orders/policy.js';
import { Invoice } from '#models/invoices.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { assertAllowed } from '#platform/errors.js';
import { findInvoice } from '../policy.js';

export async function markPaid(actor, id) {
  // Invoices change only under their order's lock, so the invoice is read again once that is held.
  const order = await findOrder(actor, (await findInvoice(actor, id)).orderId, { lock: ROW_LOCK });
  const invoice = await Invoice.findByPk(id);
  assertAllowed(invoiceLife, 'markPaid', orderSide(actor, order), {
    status: invoice.status,
    orderStatus: order.status,
  });

  await invoice.update({ status: 'paid', paidAt: new Date() });
  await settleOrder(order);
  const reference = invoiceReference(invoice.number);
  await recordStep(actor, order, {
    action: 'paid',
    details: { reference },
    kind: 'invoices',
    title: 'Payment received',
    body: `${actor.companyName} has marked ${reference} as paid.`,
    linkedType: 'invoice',
    linkedId: id,
  });
  return invoice;
}
