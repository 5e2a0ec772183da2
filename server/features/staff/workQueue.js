import { findAwaitedTransfers, findBannersToReview } from '#features/banners/queries.js';
import { findWaitingConsultations } from '#features/consultations/queries.js';
import { findWaitingRedemptions } from '#features/rewards/queries.js';
import { findWaitingDisputes, findWaitingTickets } from '#features/tickets/queries.js';
import { listPage, pageWindow } from '#platform/http/paging.js';

/** Each takes a `limit` and gives `{count, items: [{id, title, companyName, since}]}`, oldest first. */
const SOURCES = {
  dispute: findWaitingDisputes,
  ticket: findWaitingTickets,
  consultation: findWaitingConsultations,
  payment: findAwaitedTransfers,
  banner: findBannersToReview,
  redemption: findWaitingRedemptions,
};

/** All that waits for staff, the longest wait first, with `counts` by type. */
export async function listWork({ type: onlyType, ...page }) {
  const { limit, offset } = pageWindow(page);
  const counts = {};
  const waiting = [];
  let total = 0;
  for (const [type, findWaiting] of Object.entries(SOURCES)) {
    const { count, items } = await findWaiting(offset + limit);
    counts[type] = count;
    if (onlyType && onlyType !== type) continue;
    total += count;
    for (const item of items) waiting.push({ ...item, type });
  }
  waiting.sort((a, b) => new Date(a.since) - new Date(b.since));
  return { ...listPage(page, waiting.slice(offset, offset + limit), total), counts };
}
