import { lineAmount } from './money.js';
import { stateTable } from './stateTable.js';

const frozen = ({ orderStatus }) =>
  orderStatus === 'disputed' && 'This order is frozen until staff resolve its dispute.';

/** The record is `{status, orderStatus}`. */
export const invoiceLife = stateTable('invoice', {
  markPaid: { by: ['supplier'], from: ['issued'], done: 'marked paid', unless: frozen },
});

/**
 * The rounded value of all that is invoiced so far, less what earlier invoices took.
 * That way the invoices of a line add up to its amount on the order.
 */
export const invoiceLineAmount = ({ unitPrice, qty, qtyInvoicedBefore }, currency) =>
  lineAmount(unitPrice, qtyInvoicedBefore + qty, currency) - lineAmount(unitPrice, qtyInvoicedBefore, currency);

export const invoiceReference = (number) => `INV-${String(number).padStart(4, '0')}`;
