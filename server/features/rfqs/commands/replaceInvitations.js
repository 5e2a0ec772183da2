import { tradingAs } from '#features/accounts/queries.js';
import { Company } from '#models/accounts.js';
import { RfqSupplier } from '#models/rfqs.js';
import { invalidField } from '#platform/errors.js';

export async function replaceInvitations(rfq, supplierIds) {
  const ids = [...new Set(supplierIds)];
  if (ids.includes(rfq.buyerCompanyId)) throw invalidField('invitedSupplierIds', 'You cannot invite your own company.');
  if ((await Company.count({ where: { id: ids, ...tradingAs('supplier') } })) < ids.length) {
    throw invalidField('invitedSupplierIds', 'One of the invited companies is not a supplier on Hawser.');
  }
  await RfqSupplier.destroy({ where: { rfqId: rfq.id } });
  await RfqSupplier.bulkCreate(ids.map((supplierId) => ({ rfqId: rfq.id, supplierId, invited: true })));
}
