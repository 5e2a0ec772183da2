import { Op } from 'sequelize';
import { Banner } from '#models/banners.js';
import { lockBannerFor, ownBanner } from '../policy.js';
import { recordBannerStep } from './recordBannerStep.js';

const ENDED = { status: 'ended', waitingSince: null };

export async function endBanner(actor, id) {
  const banner = await lockBannerFor('supplier', 'end', ownBanner(actor, id));
  await banner.update(ENDED);
  await recordBannerStep(banner, 'ended', { actor });
}

export async function endOpenBanners(supplierId) {
  for (const banner of await Banner.findAll({ where: { supplierId, status: { [Op.ne]: 'ended' } } })) {
    await banner.update(ENDED);
    await recordBannerStep(banner, 'ended');
  }
}
