import { pointsBalance } from '#features/points/points.js';
import { Redemption, Reward } from '#models/rewards.js';
import { findRowPage, givenFilters } from '#platform/http/paging.js';
import { findRedemption } from './policy.js';
import { presentRedemption, presentRedemptionToStaff, presentReward } from './presenter.js';

const byTime = (direction) => ['at', 'id'].map((column) => [column, direction]);

const WHO_REDEEMED = [
  { association: 'user', attributes: ['name', 'email'] },
  { association: 'company', attributes: ['name', 'address'] },
];

export const listRewards = (query, where) =>
  findRowPage(Reward, query, { where, order: [['onOffer', 'DESC'], 'cost', 'name', 'id'] }, (rewards) =>
    rewards.map(presentReward),
  );

export const listOwnRedemptions = ({ userId }, query) =>
  findRowPage(Redemption, query, { where: { userId }, order: byTime('DESC') }, (rows) => rows.map(presentRedemption));

/** Those that wait come oldest first, and all others newest first. */
export function listRedemptionsForStaff({ status, ...page }) {
  const order = byTime(status === 'requested' ? 'ASC' : 'DESC');
  const options = { where: givenFilters({ status }), include: WHO_REDEEMED, order };
  return findRowPage(Redemption, page, options, (rows) => rows.map(presentRedemptionToStaff));
}

export async function readRedemptionForStaff(id) {
  const redemption = await findRedemption({ where: { id }, include: WHO_REDEEMED });
  return { ...presentRedemptionToStaff(redemption), balance: await pointsBalance(redemption.userId) };
}

export async function findWaitingRedemptions(limit) {
  const { items, total } = await listRedemptionsForStaff({ status: 'requested', page: 1, pageSize: limit });
  return {
    count: total,
    items: items.map(({ id, name, companyName, at }) => ({ id, title: name, companyName, since: at })),
  };
}
