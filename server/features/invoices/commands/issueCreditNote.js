import { describeCurrencyDecimals } from '#domain/currencies.js';
import { todayIn } from '#domain/days.js';
import { creditNoteReference, invoiceReference, taxInCredit } from '#domain/invoices.js';
import { displayMoney, parseMoney } from '#domain/money.js';
import { totalsOf } from '#domain/quotes.js';
import { settleOrder } from '#features/orders/commands/settleOrder.js';
import { findAnyOrder } from '#features/orders/policy.js';
import { CreditNote, Invoice } from '#models/invoices.js';
import { nextNumber } from '#platform/database/counters.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { invalidField } from '#platform/errors.js';
import { lockInvoice } from '../policy.js';
import { presentCreditNote } from '../presenter.js';
import { recordInvoiceStep } from './recordInvoiceStep.js';

function creditableAmount({ currency, payable, credited }, given) {
  const amount = parseMoney(given, currency);
  if (amount === null) throw invalidField('amount', describeCurrencyDecimals(currency));
  if (amount > payable - credited) {
    throw invalidField('amount', `At most ${displayMoney(payable - credited, currency)} can be credited.`);
  }
  return amount;
}

async function credit(actor, order, invoice, fields) {
  const { payable, credited, currency } = invoice;
  const amount = creditableAmount(invoice, fields.amount);
  const creditNote = await CreditNote.create({
    ...fields,
    invoiceId: invoice.id,
    number: await nextNumber(`${order.supplierId}:credit-note`),
    issuedOn: todayIn((await order.getSupplier()).timeZone),
    amount,
    tax: taxInCredit({ payable, credited, tax: totalsOf(invoice, [invoice.total]).tax }, amount),
    isRefund: invoice.status === 'paid',
  });
  // With nothing left to pay there is no payment to wait for.
  await invoice.update({ credited: credited + amount, ...(credited + amount === payable && { status: 'paid' }) });
  await settleOrder(order);

  const reference = creditNoteReference(creditNote.number);
  await recordInvoiceStep(actor, order, invoice, {
    action: 'credited',
    details: { reference },
    title: `Credit note for ${invoiceReference(invoice.number)}`,
    body: `${reference} credits ${displayMoney(amount, currency)} on ${order.reference}.`,
  });
  return presentCreditNote(creditNote, currency);
}

export async function issueCreditNote(actor, invoiceId, fields) {
  const { order, invoice } = await lockInvoice(actor, invoiceId, 'credit');
  return credit(actor, order, invoice, fields);
}

/** Credits an invoice of an order, frozen or not, and tells both parties. The caller has checked that `actor` is staff. */
export async function creditByRuling({ userId }, orderId, { invoiceId, amount, reason }) {
  const order = await findAnyOrder(orderId, { lock: ROW_LOCK });
  const invoice = await Invoice.findOne({ where: { id: invoiceId, orderId } });
  if (!invoice) throw invalidField('invoiceId', 'This order has no such invoice.');
  return credit({ userId }, order, invoice, { amount, reason, byRuling: true });
}
