import { hash } from 'node:crypto';
import { todayIn } from '#domain/days.js';
import { foldText } from '#domain/foldText.js';
import { Banner } from '#models/banners.js';
import { selectRows } from '#platform/database/connection.js';
import { showsTo, WITH_SUPPLIER } from './policy.js';
import { presentAdvert } from './presenter.js';
import { stillLive } from './queries.js';

const MAX_SHOWN_BANNERS = 3;
const RECENT_REQUESTS = 10;
const CANDIDATE_BATCH_SIZE = 12;

const PORTS_AHEAD = `
  SELECT c.port AS target FROM vessels v JOIN port_calls c ON c."vesselId" = v.id
  WHERE v."companyId" = $companyId AND v."deletedAt" IS NULL AND c.etd >= $today
  UNION
  SELECT port FROM rfqs
  WHERE "buyerCompanyId" = $companyId AND "requiredBy" >= $today AND status <> 'cancelled' AND port IS NOT NULL`;

const RECENT_CATEGORIES = `
  SELECT DISTINCT substr("itemCode", 1, 2) AS target FROM rfq_lines
  WHERE "itemCode" IS NOT NULL AND "rfqId" IN
    (SELECT id FROM rfqs WHERE "buyerCompanyId" = $companyId ORDER BY "createdAt" DESC LIMIT ${RECENT_REQUESTS})`;

/** A buyer is at the ports of its coming calls and deliveries, and in the categories of its latest requests. */
async function aimedAt({ companyId, timeZone }, banners) {
  async function targetsOf(type, sql, values) {
    const rows = banners.some(({ targetType }) => targetType === type) ? await selectRows(sql, values) : [];
    return new Set(rows.map(({ target }) => foldText(target)));
  }
  const targets = {
    port: await targetsOf('port', PORTS_AHEAD, { companyId, today: todayIn(timeZone) }),
    category: await targetsOf('category', RECENT_CATEGORIES, { companyId }),
  };
  return banners.filter(({ targetType, target }) => targets[targetType].has(foldText(target)));
}

/** Each banner has the same chance to come first, and a user's strip holds still for an hour. */
function rotateBanners({ userId }, banners) {
  const hour = new Date().toISOString().slice(0, 13);
  const lots = new Map(banners.map(({ id }) => [id, hash('sha1', `${hour}${userId}${id}`)]));
  return banners.toSorted((one, other) => (lots.get(one.id) < lots.get(other.id) ? -1 : 1));
}

/** Loads the banners of `orderedIds` in batches, and returns the first ones that `actor` may see. */
async function findFirstVisibleBanners(actor, orderedIds) {
  const visible = [];
  for (let start = 0; start < orderedIds.length && visible.length < MAX_SHOWN_BANNERS; start += CANDIDATE_BATCH_SIZE) {
    const where = { id: orderedIds.slice(start, start + CANDIDATE_BATCH_SIZE) };
    const batch = await Banner.findAll({ where, include: WITH_SUPPLIER });
    visible.push(...rotateBanners(actor, batch).filter((banner) => showsTo(actor, banner)));
  }
  return visible.slice(0, MAX_SHOWN_BANNERS);
}

/** The banners of the `category` that the buyer is looking at or, without one, those aimed at the buyer. */
export async function listShowing(actor, { category }) {
  const where = { ...stillLive(), ...(category && { targetType: 'category', target: category }) };
  const live = await Banner.findAll({ where, attributes: ['id', 'targetType', 'target'], raw: true });
  const candidates = category ? live : await aimedAt(actor, live);
  const orderedIds = rotateBanners(actor, candidates).map(({ id }) => id);
  const banners = await findFirstVisibleBanners(actor, orderedIds);
  return { items: banners.map(presentAdvert) };
}
