import { col, fn, Op } from 'sequelize';
import { addDays, todayIn } from '#domain/days.js';
import { groupThousands } from '#domain/decimal.js';
import { readTimeline } from '#features/timeline/timeline.js';
import { Banner, BannerDay } from '#models/banners.js';
import { findRowPage, NEWEST_FIRST } from '#platform/http/paging.js';
import { findBanner, WITH_SUPPLIER } from './policy.js';
import { presentBanner } from './presenter.js';

const LONGEST_WAIT_FIRST = ['waitingSince', 'id'];

export const AWAITING_PAYMENT = { status: 'pending_payment', paymentStatus: 'pending' };
const AWAITING_TRANSFER = { ...AWAITING_PAYMENT, paymentMethod: 'transfer' };
const AWAITING_REVIEW = { status: 'in_review' };

/** Approved, and with a last day that has not passed everywhere on earth. */
export const stillLive = () => ({ status: 'live', endDate: { [Op.gte]: addDays(todayIn('UTC'), -1) } });

const STAFF_VIEWS = {
  payment: () => ({ where: AWAITING_TRANSFER, order: LONGEST_WAIT_FIRST }),
  review: () => ({ where: AWAITING_REVIEW, order: LONGEST_WAIT_FIRST }),
  live: () => ({ where: stillLive() }),
};

async function withCounts(banners, side) {
  const sums = await BannerDay.findAll({
    where: { bannerId: banners.map(({ id }) => id) },
    attributes: ['bannerId', ...['views', 'taps'].map((counter) => [fn('SUM', col(counter)), counter])],
    group: 'bannerId',
    raw: true,
  });
  const counts = new Map(sums.map((sum) => [sum.bannerId, sum]));
  return banners.map((banner) => presentBanner(banner, side, counts.get(banner.id)));
}

const listFor = (side, query, options) =>
  findRowPage(Banner, query, { include: WITH_SUPPLIER, order: NEWEST_FIRST, ...options }, (rows) =>
    withCounts(rows, side),
  );

export const listOwnBanners = ({ companyId }, query) =>
  listFor('supplier', query, { where: { supplierId: companyId } });

export const listBannersForStaff = (query) => listFor('staff', query, STAFF_VIEWS[query.view]?.());

export async function readBanner(side, where) {
  const [banner] = await withCounts([(await findBanner(where)).get()], side);
  const days = { where: { bannerId: banner.id }, attributes: ['day', 'views', 'taps'], order: ['day'], raw: true };
  return { ...banner, daily: await BannerDay.findAll(days), timeline: await readTimeline(banner.id) };
}

const waitingFor = (view, titleOf) => async (limit) => {
  const { items, total } = await listBannersForStaff({ view, page: 1, pageSize: limit });
  const asWork = (banner) => ({
    id: banner.id,
    title: titleOf(banner),
    companyName: banner.supplierName,
    since: banner.waitingSince,
  });
  return { count: total, items: items.map(asWork) };
};

export const findAwaitedTransfers = waitingFor(
  'payment',
  ({ paymentRef, price, currency }) => `${currency} ${groupThousands(price)} for ${paymentRef}`,
);

export const findBannersToReview = waitingFor('review', ({ headline }) => headline);
