import { divideRounded } from './decimal.js';
import { lineAmount } from './money.js';
import { whileFrozen } from './orders.js';
import { stateTable } from './stateTable.js';

/** The filters of the list. `due` is all that is unpaid, overdue or not. */
export const INVOICE_STATES = ['due', 'overdue', 'paid'];

/** The record is an invoice with its `orderStatus`. */
export const invoiceLife = stateTable('invoice', {
  markPaid: { by: ['supplier'], from: ['issued'], done: 'marked paid', unless: whileFrozen },
  reportPayment: {
    by: ['buyer'],
    from: ['issued'],
    done: 'marked “payment sent”',
    unless: (invoice) => whileFrozen(invoice) || (invoice.paymentSentOn && 'This payment is already marked as sent.'),
  },
  credit: {
    by: ['supplier'],
    from: ['issued', 'paid'],
    done: 'credited',
    unless: (invoice) =>
      whileFrozen(invoice) || (invoice.credited === invoice.payable && 'This invoice is credited in full.'),
  },
});

/**
 * The rounded value of all that is invoiced so far, less what earlier invoices took.
 * That way the invoices of a line add up to its amount on the order.
 */
export const invoiceLineAmount = ({ unitPrice, qty, qtyInvoicedBefore }, currency) =>
  lineAmount(unitPrice, qtyInvoicedBefore + qty, currency) - lineAmount(unitPrice, qtyInvoicedBefore, currency);

export const amountDue = ({ status, payable, credited }) => (status === 'paid' ? 0n : payable - credited);

export const isOverdue = ({ status, dueOn }, today) => status === 'issued' && dueOn < today;

/** The tax within a further credit of `amount`. Credits for the whole invoice give back exactly its tax. */
export function taxInCredit({ payable, tax, credited }, amount) {
  const taxIn = (gross) => divideRounded(gross * tax, payable);
  return taxIn(credited + amount) - taxIn(credited);
}

const numbered = (prefix) => (number) => `${prefix}-${String(number).padStart(4, '0')}`;

export const invoiceReference = numbered('INV');

export const creditNoteReference = numbered('CN');
