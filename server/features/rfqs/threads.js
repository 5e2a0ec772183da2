import { notify } from '#features/notifications/notify.js';
import { threadKind } from '#features/threads/kinds.js';
import { unreadCounts } from '#features/threads/queries.js';
import { RfqSupplier } from '#models/rfqs.js';
import { findRow } from '#platform/database/plainRows.js';
import { office } from '#platform/http/policies.js';

const rfqThreads = threadKind('rfq', {
  policy: office(),
  onMessage: ({ thread, actor }) =>
    notify(
      { companyIds: thread.readers.companyIds.filter((id) => id !== actor.companyId) },
      {
        kind: 'messages',
        title: `Message from ${actor.companyName}`,
        body: `About ${thread.title}.`,
        linkedType: 'thread',
        linkedId: thread.id,
      },
    ),
});

/** For the two offices alone: prices are talked about here, and crew see none. */
export const openRfqThread = (rfq, supplierId) =>
  rfqThreads.open({
    title: rfq.reference,
    linkedType: 'rfq',
    linkedId: rfq.id,
    readers: { companyIds: [rfq.buyerCompanyId, supplierId] },
  });

export const presentThread = async (actor, threadId = null) => ({
  threadId,
  unreadMessages: threadId ? (await unreadCounts(actor, [threadId])).get(threadId) : 0,
});

/** `{threadId, unreadMessages}` between a request's buyer and one supplier. The caller checks that `actor` is either. */
export const readRfqThread = async (actor, rfqId, supplierId) =>
  presentThread(actor, (await findRow(RfqSupplier, { where: { rfqId, supplierId } }))?.threadId);
