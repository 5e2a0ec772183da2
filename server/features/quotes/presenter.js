import { formatMoney, formatQuantity, formatUnitPrice } from '#domain/money.js';
import { quoteLife, quoteStanding } from '#domain/quotes.js';
import { rfqLife } from '#domain/rfqs.js';
import { presentTotals } from './totals.js';

export function presentQuoteSummary(quote, rfq, side) {
  const standing = quoteStanding(quote, rfq.timeZone);
  const isDecided = rfqLife.refusal('order', 'buyer', rfq);
  return {
    id: quote.id,
    rfqId: quote.rfqId,
    supplierCompanyId: quote.supplierCompanyId,
    revision: quote.revision,
    status: standing.status,
    validUntil: quote.validUntil,
    leadDays: quote.leadDays,
    deliveryTerms: quote.deliveryTerms,
    note: quote.note,
    ...presentTotals(quote),
    createdAt: quote.createdAt,
    actions: isDecided ? [] : quoteLife.actions(side, standing),
  };
}

export const presentQuoteLine = ({ rfqLineId, available, unitPrice, qty, amount, substitute, note }, currency) => ({
  rfqLineId,
  available,
  unitPrice: available ? formatUnitPrice(unitPrice, currency) : null,
  qty: available ? formatQuantity(qty) : null,
  amount: available ? formatMoney(amount, currency) : null,
  substitute,
  note,
});
