import { invoiceReference } from '#domain/invoices.js';
import { settleOrder } from '#features/orders/commands/settleOrder.js';
import { lockInvoice } from '../policy.js';
import { recordInvoiceStep } from './recordInvoiceStep.js';

export async function markPaid(actor, id) {
  const { order, invoice } = await lockInvoice(actor, id, 'markPaid');
  await invoice.update({ status: 'paid', paidAt: new Date() });
  await settleOrder(order);
  await recordInvoiceStep(actor, order, invoice, {
    action: 'paid',
    title: 'Payment received',
    body: `${actor.companyName} has marked ${invoiceReference(invoice.number)} as paid.`,
  });
  return invoice;
}
