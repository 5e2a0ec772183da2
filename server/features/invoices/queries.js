import { findOrder, orderSide } from '#features/orders/policy.js';
import { presentInvoice } from '#features/orders/presenters/invoice.js';
import { findInvoice } from './policy.js';

export async function readInvoice(actor, id) {
  const invoice = await findInvoice(actor, id);
  const order = await findOrder(actor, invoice.orderId);
  return presentInvoice(invoice, order, orderSide(actor, order));
}
