import { randomUUID } from 'node:crypto';
import { bannerDays, isPriceFixed } from '#domain/banners.js';
import { countOf } from '#domain/countOf.js';
import { todayIn } from '#domain/days.js';
import { normalisePort } from '#domain/ports.js';
import { addDocument } from '#features/documents/commands/addDocument.js';
import { removeDocuments } from '#features/documents/commands/removeDocuments.js';
import { Banner } from '#models/banners.js';
import { invalidField } from '#platform/errors.js';
import { readableCode } from '#platform/readableCode.js';
import { lockBannerFor, ownBanner } from '../policy.js';
import { priceFor } from '../pricing.js';
import { notifyStaff } from './notifyStaff.js';
import { recordBannerStep } from './recordBannerStep.js';

function checkedContent({ timeZone }, { headline, targetType, target, startDate, endDate }) {
  if (startDate < todayIn(timeZone)) throw invalidField('startDate', 'The first day has passed. Choose new days.');
  return {
    headline,
    targetType,
    target: targetType === 'port' ? normalisePort(target) : target,
    startDate,
    endDate,
    timeZone,
  };
}

const addImage = async (actor, image, parentId) =>
  (await addDocument(actor, image, { parentType: 'banner', parentId })).id;

async function newPrice(banner, dates) {
  if (!isPriceFixed(banner)) return priceFor(dates);
  if (bannerDays(dates) <= banner.coveredDays) return {};
  throw invalidField('endDate', `This banner’s payment covers ${countOf(banner.coveredDays, 'day')}.`);
}

export async function createBanner(actor, { id = randomUUID(), ...fields }, image) {
  const banner = await Banner.create({
    ...checkedContent(actor, fields),
    ...(await priceFor(fields)),
    id,
    // Random, because it names a transfer among those of every supplier.
    reference: `BAN-${readableCode()}`,
    supplierId: actor.companyId,
    imageKey: await addImage(actor, image, id),
  });
  await recordBannerStep(banner, 'created', { actor });
  return banner;
}

/** A rejected banner goes back to review, at no cost. */
export async function changeBanner(actor, id, fields, image) {
  const banner = await lockBannerFor('supplier', 'edit', ownBanner(actor, id));
  const isCorrection = banner.status === 'rejected';
  banner.set({ ...checkedContent(actor, fields), ...(await newPrice(banner, fields)), version: banner.version + 1 });
  if (isCorrection) banner.set({ status: 'in_review', reason: null, waitingSince: new Date() });
  if (image) {
    await removeDocuments({ id: banner.imageKey });
    banner.imageKey = await addImage(actor, image, id);
  }
  await banner.save();
  await recordBannerStep(banner, isCorrection ? 'corrected' : 'changed', { actor });
  if (isCorrection) await notifyStaff(banner, 'Corrected banner to review');
}
