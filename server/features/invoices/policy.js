import { invoiceLife } from '#domain/invoices.js';
import { findOrder, orderSide, tradedBy } from '#features/orders/policy.js';
import { Invoice } from '#models/invoices.js';
import { findInstance } from '#platform/database/plainRows.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { assertAllowed, notFound } from '#platform/errors.js';

export async function findInvoice(actor, id) {
  const invoice = await findInstance(Invoice, { where: { id, ...tradedBy(actor) } });
  if (!invoice) throw notFound('invoice');
  return invoice;
}

/** Invoices change only under their order's lock. This takes it, and checks that the caller may take `action` now. */
export async function lockInvoice(actor, id, action) {
  const { orderId } = await findInvoice(actor, id);
  const order = await findOrder(actor, orderId, { lock: ROW_LOCK });
  const invoice = await findInvoice(actor, id);
  assertAllowed(invoiceLife, action, orderSide(actor, order), { ...invoice.get(), orderStatus: order.status });
  return { order, invoice };
}
