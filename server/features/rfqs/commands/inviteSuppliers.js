import { tradingAs } from '#features/accounts/queries.js';
import { Company } from '#models/accounts.js';
import { RfqSupplier } from '#models/rfqs.js';
import { countRows } from '#platform/database/plainRows.js';
import { invalidField } from '#platform/errors.js';
import { announceChange } from '#platform/realtime/publish.js';
import { buyingSide } from '../policy.js';
import { findSupplierIds } from '../suppliers.js';
import { lockRfq } from './lockRfq.js';
import { tellSuppliers } from './sendRfq.js';
import { changeStanding } from './supplierStanding.js';

/** Gives those of `supplierIds` who had nothing to do with the request before. */
async function pick(rfq, supplierIds, field) {
  const known = await findSupplierIds({ rfqId: rfq.id });
  const newcomers = [...new Set(supplierIds)].filter((id) => !known.includes(id));
  if (newcomers.includes(rfq.buyerCompanyId)) throw invalidField(field, 'You cannot invite your own company.');
  if ((await countRows(Company, { where: { id: newcomers, ...tradingAs('supplier') } })) < newcomers.length) {
    throw invalidField(field, 'One of the invited companies is not a supplier on Hawser.');
  }
  for (const id of new Set(supplierIds)) await changeStanding(rfq, id, () => ({ invited: true, picked: true }));
  return newcomers;
}

/** Sets whom a locked draft is for. Those who came by its link stay invited. */
export async function replaceInvitations(rfq, supplierIds) {
  const droppedIds = (await findSupplierIds({ rfqId: rfq.id })).filter((id) => !supplierIds.includes(id));
  if (droppedIds.length > 0) {
    const where = { rfqId: rfq.id, supplierId: droppedIds };
    await RfqSupplier.destroy({ where: { ...where, joinedByLink: false } });
    await RfqSupplier.update({ picked: false }, { where });
  }
  await pick(rfq, supplierIds, 'invitedSupplierIds');
}

/** Adds suppliers after Send. An open request stays open. */
export async function inviteMore(actor, id, { supplierIds }) {
  const rfq = await lockRfq(actor, id, 'invite');
  await tellSuppliers(actor, rfq, await pick(rfq, supplierIds, 'supplierIds'));
  await announceChange(buyingSide(rfq), 'rfq', id);
  return rfq;
}
