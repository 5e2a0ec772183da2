import { displayDay, todayIn } from '#domain/days.js';
import { amountDue, invoiceReference } from '#domain/invoices.js';
import { displayMoney } from '#domain/money.js';
import { announceOrder } from '#features/orders/commands/settleOrder.js';
import { lockInvoice } from '../policy.js';
import { recordInvoiceStep } from './recordInvoiceStep.js';

export async function reportPayment(actor, id, { sentOn, paymentReference }) {
  const { order, invoice } = await lockInvoice(actor, id, 'reportPayment');
  await invoice.update({ paymentSentOn: sentOn ?? todayIn(actor.timeZone), paymentReference });
  await announceOrder(order);
  const amount = displayMoney(amountDue(invoice), invoice.currency);
  await recordInvoiceStep(actor, order, invoice, {
    action: 'payment_sent',
    title: `Payment sent for ${invoiceReference(invoice.number)}`,
    body: `${actor.companyName} sent ${amount} on ${displayDay(invoice.paymentSentOn)}. Mark it paid when it arrives.`,
  });
  return invoice;
}
