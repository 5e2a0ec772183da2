// Each of these takes a request that the caller has locked.
import { notify } from '#features/notifications/notify.js';
import { RfqSupplier } from '#models/rfqs.js';
import { findInstance } from '#platform/database/plainRows.js';
import { announceChange } from '#platform/realtime/publish.js';
import { openRfqThread } from '../threads.js';

/** Saves `changesTo(row)` on where a supplier stands. Once the request is sent, each row has its thread. */
export async function changeStanding(rfq, supplierId, changesTo) {
  const where = { rfqId: rfq.id, supplierId };
  const row = (await findInstance(RfqSupplier, { where })) ?? RfqSupplier.build(where);
  row.set(changesTo(row));
  if (rfq.sentAt && !row.threadId) row.threadId = (await openRfqThread(rfq, supplierId)).id;
  return row.save();
}

async function noteVisit(rfq, supplierId, changes) {
  await changeStanding(rfq, supplierId, ({ openedAt }) => ({ openedAt: openedAt ?? new Date(), ...changes }));
  await announceChange({ companyIds: [rfq.buyerCompanyId, supplierId] }, 'rfq', rfq.id);
}

export const noteOpened = (rfq, supplierId) => noteVisit(rfq, supplierId);

/** A quote takes back an earlier decline. */
export const noteQuoted = (rfq, supplierId) => noteVisit(rfq, supplierId, { declinedAt: null, declineReason: null });

export async function noteDeclined(actor, rfq, reason) {
  await noteVisit(rfq, actor.companyId, { declinedAt: new Date(), declineReason: reason ?? null });
  await notify(
    { companyIds: [rfq.buyerCompanyId] },
    {
      kind: 'quotes',
      title: `${actor.companyName} will not quote`,
      body: reason ? `${rfq.reference}: ${reason}` : `${rfq.reference} was declined.`,
      linkedType: 'rfq',
      linkedId: rfq.id,
    },
  );
}
