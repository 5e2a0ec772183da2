import { Op } from 'sequelize';
import { Rfq } from '#models/rfqs.js';
import { findInstance, findRow } from '#platform/database/plainRows.js';
import { sql } from '#platform/database/sql.js';
import { notFound } from '#platform/errors.js';

/** A condition on requests: the company's own, or for crew those of their vessel. */
export const ownRfqs = ({ companyId, isCrew, vesselId }) => ({
  buyerCompanyId: companyId,
  ...(isCrew && { vesselId }),
});

/** A condition on requests: those of others that were sent to all suppliers or to this one. */
export const rfqsSentTo = (supplierId) => ({
  buyerCompanyId: { [Op.ne]: supplierId },
  sentAt: { [Op.ne]: null },
  [Op.or]: [
    { openToAll: true },
    sql`EXISTS (SELECT 1 FROM rfq_suppliers s WHERE s."rfqId" = rfqs.id AND s."supplierId" = ${supplierId} AND s.invited)`,
  ],
});

export function rfqSide(actor, rfq) {
  if (rfq.buyerCompanyId !== actor.companyId) return 'supplier';
  return actor.isCrew ? 'crew' : 'buyer';
}

/** Returns a model instance, or with `options.include` a plain row for presenting. */
export async function findRfq(actor, id, options) {
  const sells = actor.roles.includes('supplier') && !actor.isCrew;
  const rfq = await (options?.include ? findRow : findInstance)(Rfq, {
    where: { id, [Op.or]: [ownRfqs(actor), ...(sells ? [rfqsSentTo(actor.companyId)] : [])] },
    ...options,
  });
  if (!rfq) throw notFound('request');
  return rfq;
}

export const buyingSide = (rfq) => ({ companyIds: [rfq.buyerCompanyId], crewOf: rfq.vesselId });
