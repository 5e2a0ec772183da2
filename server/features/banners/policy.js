import { bannerLife, bannerStatus, isInsideItsDates } from '#domain/banners.js';
import { guardDocuments } from '#features/documents/policy.js';
import { Banner } from '#models/banners.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { assertAllowed, conflict, notFound } from '#platform/errors.js';

export const WITH_SUPPLIER = [{ association: 'supplier', attributes: ['id', 'name', 'roles', 'suspendedAt'] }];

/** A banner's plain row, as its state table reads it. */
export const stateOf = (banner) => ({ ...banner, status: bannerStatus(banner) });

export async function findBanner(where, options = { include: WITH_SUPPLIER }) {
  const banner = await Banner.findOne({ where, ...options });
  if (!banner) throw notFound('banner');
  return banner;
}

export const ownBanner = ({ companyId }, id) => ({ id, supplierId: companyId });

export const lockBanner = (where) => findBanner(where, { lock: ROW_LOCK });

export function assertBannerAllows(banner, side, action, { version = banner.version } = {}) {
  assertAllowed(bannerLife, action, side, stateOf(banner.get()));
  if (version !== banner.version) throw conflict('This banner has just been changed. Look at it again first.');
}

export async function lockBannerFor(side, action, where, seen) {
  const banner = await lockBanner(where);
  assertBannerAllows(banner, side, action, seen);
  return banner;
}

/** The one rule for what a buyer gets to see: the strip, the image and the counting all ask it. */
export const showsTo = (actor, banner) =>
  actor.roles.includes('owner') &&
  !actor.isCrew &&
  actor.companyId !== banner.supplierId &&
  banner.status === 'live' &&
  banner.paymentStatus === 'paid' &&
  isInsideItsDates(banner) &&
  banner.supplier.roles.includes('supplier') &&
  !banner.supplier.suspendedAt;

guardDocuments('banner', async (actor, id) => {
  const banner = await findBanner({ id });
  const isItsOffice = actor.companyId === banner.supplierId && !actor.isCrew;
  if (!isItsOffice && !actor.staff && !showsTo(actor, banner)) throw notFound('banner');
  return { cannotRemove: 'A banner needs its image. Edit the banner to replace it.' };
});
