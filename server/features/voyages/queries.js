import { col, fn, literal } from 'sequelize';
import { normaliseImo } from '#domain/imo.js';
import { LIMITS } from '#domain/limits.js';
import { OPEN_ORDER_STATUSES } from '#domain/orders.js';
import { VESSEL_STATUSES } from '#domain/vessels.js';
import { findVessel, visibleVessels } from '#features/fleet/policy.js';
import { STILL_TO_COME_SQL } from '#features/orders/atRisk.js';
import { orderSide } from '#features/orders/policy.js';
import { ORDER_PARTS, presentOrderSummary } from '#features/orders/presenters/order.js';
import { rfqSide } from '#features/rfqs/policy.js';
import { presentRfqSummary, RFQ_PARTS } from '#features/rfqs/presenter.js';
import { User } from '#models/accounts.js';
import { Vessel } from '#models/fleet.js';
import { Order } from '#models/orders.js';
import { Rfq } from '#models/rfqs.js';
import { containsWords } from '#platform/database/textSearch.js';
import { findPage, givenFilters, NEWEST_FIRST } from '#platform/http/paging.js';
import { OPEN_REQUESTS, presentWithActivity } from './activity.js';

function matching(text) {
  const imo = normaliseImo(text ?? '');
  return containsWords(['name', 'imo'], /^\d+$/.test(imo) ? imo : text);
}

async function countByStatus(actor) {
  const groups = await Vessel.count({ where: visibleVessels(actor), group: ['status'] });
  return Object.fromEntries(
    VESSEL_STATUSES.map((status) => [status, groups.find((group) => group.status === status)?.count ?? 0]),
  );
}

export async function listVessels(actor, { q, status, ...page }) {
  const options = {
    where: [visibleVessels(actor), matching(q), givenFilters({ status })],
    order: [fn('lower', col('name')), 'id'],
    raw: true,
  };
  return {
    ...(await findPage(Vessel, page, options, (vessels) => presentWithActivity(actor, vessels))),
    counts: await countByStatus(actor),
  };
}

export async function readVessel(actor, vesselId) {
  const [vessel] = await presentWithActivity(actor, [await findVessel(actor, vesselId)]);
  const requests = await Rfq.findAll({
    where: { vesselId, ...OPEN_REQUESTS },
    include: RFQ_PARTS,
    order: NEWEST_FIRST,
    limit: LIMITS.pageSize,
  });
  const orders = await Order.findAll({
    where: { vesselId, status: OPEN_ORDER_STATUSES },
    include: ORDER_PARTS,
    order: [[literal(STILL_TO_COME_SQL), 'DESC'], 'expectedOn', 'reference'],
    limit: LIMITS.pageSize,
  });
  return {
    ...vessel,
    crewCount: await User.count({ where: { companyId: actor.companyId, vesselId } }),
    requests: requests.map((rfq) => presentRfqSummary(rfq, rfqSide(actor, rfq))),
    orders: orders.map((order) => presentOrderSummary(order, orderSide(actor, order))),
  };
}
