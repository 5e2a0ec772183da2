import { rfqLife } from '#domain/rfqs.js';
import { newLinkCode, Rfq } from '#models/rfqs.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { conflict, forbidden, notFound } from '#platform/errors.js';
import { announceChange } from '#platform/realtime/publish.js';
import { settings } from '#platform/settings.js';
import { lockRfq } from './commands/lockRfq.js';
import { changeStanding } from './commands/supplierStanding.js';
import { buyingSide } from './policy.js';
import { findSupplierIds } from './suppliers.js';

export const takesNewcomers = (rfq) => !rfqLife.refusal('share', 'buyer', rfq);

export const invitationLinkOf = ({ linkCode }) => `${settings.publicUrl}/invited/${linkCode}`;

async function findByLink(linkCode, options) {
  const rfq = await Rfq.findOne({ where: { linkCode }, ...options });
  if (!rfq) throw notFound('invitation');
  return rfq;
}

/** A link may be forwarded, so it names the buyer and nothing of the ship, her port or her needs. */
export async function readInvitation(code) {
  const rfq = await findByLink(code, { include: 'buyer' });
  return { buyerName: rfq.buyer.name, takesQuotes: takesNewcomers(rfq) };
}

async function join({ companyId, roles }, rfq) {
  if (!roles.includes('supplier')) {
    throw forbidden('Only a supplier can quote. Add the role Supplier to your company in Profile, then try again.');
  }
  if (!takesNewcomers(rfq)) throw conflict('This request takes no more quotes.');
  await changeStanding(rfq, companyId, () => ({ invited: true, joinedByLink: true }));
  await announceChange(buyingSide(rfq), 'rfq', rfq.id);
}

/** Gives `rfqId` where the caller can now open the request, which a supplier cannot before it is sent. */
export async function joinByLink(actor, code) {
  const rfq = await findByLink(code, { lock: ROW_LOCK });
  if (rfq.buyerCompanyId === actor.companyId) return { rfqId: rfq.id };
  const canOpen = rfq.sentAt && (await findSupplierIds({ rfqId: rfq.id, invited: true })).includes(actor.companyId);
  if (!canOpen) await join(actor, rfq);
  return { rfqId: rfq.sentAt && rfq.id };
}

export async function renewLink(actor, id) {
  const rfq = await lockRfq(actor, id, 'share');
  await announceChange(buyingSide(rfq), 'rfq', id);
  return rfq.update({ linkCode: newLinkCode() });
}
