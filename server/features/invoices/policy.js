import { invoiceLife } from '#domain/invoices.js';
import { findOrder, orderSide, tradedBy } from '#features/orders/policy.js';
import { Invoice } from '#models/invoices.js';
import { findInstance, findRow } from '#platform/database/plainRows.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { assertAllowed, notFound } from '#platform/errors.js';

export async function findInvoiceOrderId(actor, id) {
  const invoice = await findRow(Invoice, { where: { id, ...tradedBy(actor) }, attributes: ['orderId'] });
  if (!invoice) throw notFound('invoice');
  return invoice.orderId;
}

/** Invoices change only under their order's lock. This takes it, and checks that the caller may take `action` now. */
export async function lockInvoice(actor, id, action) {
  const order = await findOrder(actor, await findInvoiceOrderId(actor, id), { lock: ROW_LOCK });
  const invoice = await findInstance(Invoice, { where: { id } });
  assertAllowed(invoiceLife, action, orderSide(actor, order), { orderStatus: order.status, ...invoice.get() });
  return { order, invoice };
}
