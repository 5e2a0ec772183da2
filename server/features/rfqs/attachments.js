import { rfqLife } from '#domain/rfqs.js';
import { documentRoutes } from '#features/documents/documentRoutes.js';
import { notify } from '#features/notifications/notify.js';
import { officeOrCrew } from '#platform/http/policies.js';
import { findRfq, rfqSide } from './policy.js';
import { everyoneOn, findSupplierIds } from './suppliers.js';

// Every supplier sees these, so none may add to them: its own files go in its thread.
export const attachmentRoutes = documentRoutes('/rfqs/:id/documents', {
  parentType: 'rfq',
  policy: officeOrCrew('owner'),

  async access(actor, id) {
    const rfq = await findRfq(actor, id);
    return {
      rfq,
      audience: await everyoneOn(rfq),
      cannotAdd: rfqLife.refusal('attach', rfqSide(actor, rfq), rfq)?.message,
      cannotRemove: rfq.sentAt && 'Attachments stay once the request is sent, since suppliers quote on them.',
    };
  },

  async onAdded({ actor, access: { rfq } }) {
    if (!rfq.sentAt) return;
    await notify(
      { companyIds: await findSupplierIds({ rfqId: rfq.id, declinedAt: null }) },
      {
        kind: 'requests',
        title: `New attachment from ${actor.companyName}`,
        body: `A file was added to ${rfq.reference}.`,
        linkedType: 'rfq',
        linkedId: rfq.id,
      },
    );
  },
});
