import { ACTIVE_RFQ_STATUSES } from '#domain/rfqs.js';
import { Quote } from '#models/quotes.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { settleRequest } from './settleRequest.js';

/** Withdraws every quote of a company that could still be accepted, or could be again after an order is cancelled. */
export async function endOpenQuotes(companyId) {
  const quotes = await Quote.findAll({
    where: { supplierCompanyId: companyId, withdrawnAt: null },
    include: { association: 'rfq', attributes: [], where: { status: ACTIVE_RFQ_STATUSES } },
    order: ['rfqId'],
  });
  for (const quote of quotes) {
    const rfq = await quote.getRfq({ lock: ROW_LOCK });
    await quote.update({ withdrawnAt: new Date() });
    await settleRequest(rfq);
  }
}
