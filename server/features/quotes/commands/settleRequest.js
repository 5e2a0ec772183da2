import { storedQuoteStatus } from '#domain/quotes.js';
import { ACTIVE_RFQ_STATUSES } from '#domain/rfqs.js';
import { notify } from '#features/notifications/notify.js';
import { recordProgress } from '#features/rfqs/commands/recordProgress.js';
import { Order } from '#models/orders.js';
import { Quote } from '#models/quotes.js';
import { selectRows } from '#platform/database/connection.js';
import { findRows } from '#platform/database/plainRows.js';
import { updateRows } from '#platform/database/rowWrites.js';
import { announceChange } from '#platform/realtime/publish.js';

const QUOTES_QUERY = `
  SELECT q.id, q.status, q."supplierCompanyId", q."withdrawnAt" IS NOT NULL AS withdrawn, EXISTS (
    SELECT 1 FROM quote_lines l WHERE l."quoteId" = q.id AND l.available AND q."withdrawnAt" IS NULL AND l.position NOT IN (
      SELECT ol.position FROM orders o JOIN order_lines ol ON ol."orderId" = o.id
      WHERE o."rfqId" = $rfqId AND o."cancelledAt" IS NULL)
  ) AS "hasUnorderedLine"
  FROM quotes q WHERE q."rfqId" = $rfqId`;

async function tellLosers(rfq, companyIds) {
  const buyer = await rfq.getBuyer();
  const outcome = ACTIVE_RFQ_STATUSES.includes(rfq.status) ? 'has ordered elsewhere for' : `has ${rfq.status}`;
  await notify(
    { companyIds },
    {
      kind: 'quotes',
      title: 'Your quote was not accepted',
      body: `${buyer.name} ${outcome} ${rfq.reference}.`,
      linkedType: 'rfq',
      linkedId: rfq.id,
    },
  );
}

/** Works out the status of a locked request and of its quotes again, after any quote, order or ending. */
export async function settleRequest(rfq) {
  const orders = await findRows(Order, {
    where: { rfqId: rfq.id, cancelledAt: null },
    attributes: ['quoteId', 'lineCount'],
  });
  const quotes = await selectRows(QUOTES_QUERY, { rfqId: rfq.id });
  await recordProgress(rfq, {
    quoteCount: quotes.filter(({ withdrawn }) => !withdrawn).length,
    orderedLineCount: orders.reduce((count, { lineCount }) => count + lineCount, 0),
  });

  const changed = [];
  for (const quote of quotes) {
    const status = storedQuoteStatus({
      hasWon: orders.some(({ quoteId }) => quoteId === quote.id),
      withdrawn: quote.withdrawn,
      hasOpenLine: quote.hasUnorderedLine && ACTIVE_RFQ_STATUSES.includes(rfq.status),
    });
    if (status === quote.status) continue;
    await updateRows(Quote, { status, updatedAt: new Date() }, { id: quote.id });
    changed.push({ status, supplierId: quote.supplierCompanyId });
  }

  await announceChange({ companyIds: changed.map(({ supplierId }) => supplierId) }, 'rfq', rfq.id);
  const losers = changed.filter(({ status }) => status === 'rejected').map(({ supplierId }) => supplierId);
  if (losers.length > 0) await tellLosers(rfq, losers);
}
