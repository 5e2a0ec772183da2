import { creditNoteReference } from '#domain/invoices.js';
import { formatMoney } from '#domain/money.js';

export const presentCreditNote = (
  { id, number, invoiceId, issuedOn, amount, tax, reason, byRuling, isRefund },
  currency,
) => ({
  ...{ id, invoiceId, issuedOn, reason, byRuling, isRefund, currency },
  number: String(number),
  reference: creditNoteReference(number),
  net: formatMoney(amount - tax, currency),
  tax: formatMoney(tax, currency),
  amount: formatMoney(amount, currency),
});
