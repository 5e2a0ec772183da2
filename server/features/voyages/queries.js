import { literal } from 'sequelize';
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
import { countByColumn } from '#platform/database/counted.js';
import { countRows, findRows } from '#platform/database/plainRows.js';
import { containsWords } from '#platform/database/textSearch.js';
import { findRowPage, givenFilters, NEWEST_FIRST } from '#platform/http/paging.js';
import { OPEN_REQUESTS, presentWithActivity } from './activity.js';

function matching(text) {
  const imo = normaliseImo(text ?? '');
  return containsWords(['name', 'imo'], /^\d+$/.test(imo) ? imo : text);
}

async function countByStatus(actor) {
  const counts = await countByColumn(Vessel, visibleVessels(actor), 'status');
  return Object.fromEntries(VESSEL_STATUSES.map((status) => [status, counts[status] ?? 0]));
}

export async function listVessels(actor, { q, status, ...page }) {
  const options = {
    where: [visibleVessels(actor), matching(q), givenFilters({ status })],
    order: [literal('lower(name)'), 'id'],
  };
  return {
    ...(await findRowPage(Vessel, page, options, (vessels) => presentWithActivity(actor, vessels))),
    counts: await countByStatus(actor),
  };
}

export async function readVessel(actor, vesselId) {
  const [vessel] = await presentWithActivity(actor, [await findVessel(actor, vesselId)]);
  const requests = await findRows(Rfq, {
    where: { vesselId, ...OPEN_REQUESTS },
    include: RFQ_PARTS,
    order: NEWEST_FIRST,
    limit: LIMITS.pageSize,
  });
  const orders = await findRows(Order, {
    where: { vesselId, status: OPEN_ORDER_STATUSES },
    include: ORDER_PARTS,
    order: [[literal(STILL_TO_COME_SQL), 'DESC'], 'expectedOn', 'reference'],
    limit: LIMITS.pageSize,
  });
  return {
    ...vessel,
    crewCount: await countRows(User, { where: { companyId: actor.companyId, vesselId } }),
    requests: requests.map((rfq) => presentRfqSummary(rfq, rfqSide(actor, rfq))),
    orders: orders.map((order) => presentOrderSummary(order, orderSide(actor, order))),
  };
}
