import { Op } from 'sequelize';
import { findRfq, rfqSide } from '#features/rfqs/policy.js';
import { Quote } from '#models/quotes.js';
import { Rfq } from '#models/rfqs.js';
import { findInstance, findRow } from '#platform/database/plainRows.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { forbidden, notFound } from '#platform/errors.js';

/** A quote's plain row with its `rfq`. Bids are sealed: only its own supplier and the buyer find it. */
export async function findQuote({ companyId }, id) {
  const quote = await findRow(Quote, {
    where: { id, [Op.or]: [{ supplierCompanyId: companyId }, { 'rfq.buyerCompanyId': companyId }] },
    include: 'rfq',
  });
  if (!quote) throw notFound('quote');
  return quote;
}

export async function lockRfqAsSupplier(actor, id) {
  const rfq = await findRfq(actor, id, { lock: ROW_LOCK });
  if (rfqSide(actor, rfq) !== 'supplier') throw forbidden('You cannot quote on your own request.');
  return rfq;
}

/** Quotes change only under their request's lock, so this takes that lock and gives the request. */
export const lockRfqOfQuote = async (actor, quoteId) =>
  findInstance(Rfq, { where: { id: (await findQuote(actor, quoteId)).rfqId }, lock: ROW_LOCK });
