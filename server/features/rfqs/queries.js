import { Rfq, RfqSupplier } from '#models/rfqs.js';
import { containsWords } from '#platform/database/textSearch.js';
import { findPage, givenFilters, NEWEST_FIRST } from '#platform/http/paging.js';
import { findLinesWithOrders } from './lines.js';
import { findRfq, ownRfqs, rfqSide } from './policy.js';
import { presentRfqLine, presentRfqSummary, RFQ_PARTS } from './presenter.js';

export const findInvitedIds = async (rfqId) =>
  (await RfqSupplier.findAll({ where: { rfqId, invited: true } })).map(({ supplierId }) => supplierId);

export function listRfqs(actor, { q, status, vesselId, ...page }) {
  const where = [
    ownRfqs(actor),
    givenFilters({ status, vesselId }),
    containsWords(['reference', 'title', 'buyerReference'], q),
  ];
  return findPage(Rfq, page, { where, include: RFQ_PARTS, order: NEWEST_FIRST }, (rfqs) =>
    rfqs.map((rfq) => presentRfqSummary(rfq, rfqSide(actor, rfq))),
  );
}

export async function readRfq(actor, id) {
  const rfq = await findRfq(actor, id, { include: RFQ_PARTS });
  const side = rfqSide(actor, rfq);
  return {
    ...presentRfqSummary(rfq, side),
    lines: (await findLinesWithOrders(id)).map(presentRfqLine),
    ...(side !== 'supplier' && { invitedSupplierIds: await findInvitedIds(id) }),
  };
}
