import { Op } from 'sequelize';
import { ACTIVE_RFQ_STATUSES } from '#domain/rfqs.js';
import { rfqsSentTo } from '#features/rfqs/policy.js';
import { presentRfqSummary, RFQ_PARTS } from '#features/rfqs/presenter.js';
import { Rfq } from '#models/rfqs.js';
import { findPage } from '#platform/http/paging.js';

export function listInbox({ companyId }, page) {
  const where = { ...rfqsSentTo(companyId), status: ACTIVE_RFQ_STATUSES, openLineCount: { [Op.gt]: 0 } };
  return findPage(Rfq, page, { where, include: RFQ_PARTS, order: ['requiredBy', ['sentAt', 'DESC'], 'id'] }, (rfqs) =>
    rfqs.map((rfq) => presentRfqSummary(rfq, 'supplier')),
  );
}
