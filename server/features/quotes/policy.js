import { Op } from 'sequelize';
import { Quote } from '#models/quotes.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { notFound } from '#platform/errors.js';

/** A quote with its `rfq`. Bids are sealed: only its own supplier and the buyer find it. */
export async function findQuote({ companyId }, id) {
  const quote = await Quote.findOne({
    where: { id, [Op.or]: [{ supplierCompanyId: companyId }, { '$rfq.buyerCompanyId$': companyId }] },
    include: 'rfq',
  });
  if (!quote) throw notFound('quote');
  return quote;
}

/** Quotes change only under their request's lock, so this takes that lock and gives the request. */
export const lockRfqOfQuote = async (actor, quoteId) => (await findQuote(actor, quoteId)).getRfq({ lock: ROW_LOCK });
