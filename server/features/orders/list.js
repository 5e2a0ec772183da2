import { Op } from 'sequelize';
import { ORDER_STATUS_GROUPS, UNDER_WAY } from '#domain/orders.js';
import { normalisePort, portName } from '#domain/ports.js';
import { Vessel } from '#models/fleet.js';
import { Order } from '#models/orders.js';
import { findRows } from '#platform/database/plainRows.js';
import { containsWords } from '#platform/database/textSearch.js';
import { findRowPage, givenFilters, NEWEST_FIRST } from '#platform/http/paging.js';
import { ordersAtRisk } from './atRisk.js';
import { buildPartyFilter, orderSide, visibleOrders } from './policy.js';
import { ORDER_PARTS, presentOrderSummary } from './presenters/order.js';

/** The associations whose `name` a search reads. The caller's own company, when its `side` is known, is not joined. */
const getSearchedAssociations = (side) => ['vessel', 'buyer', 'supplier'].filter((name) => name !== side);

const listedOrders = (actor, side) => (actor.isCrew ? visibleOrders(actor) : buildPartyFilter(actor, side));

function byRisk(atRisk) {
  if (atRisk == null) return [];
  return atRisk ? [{ status: [...UNDER_WAY, 'disputed'] }, ordersAtRisk()] : [{ [Op.not]: [ordersAtRisk()] }];
}

export function listOrders(actor, { q, side, status, atRisk, port, vesselId, portCallId, rfqId, ...page }) {
  const searched = q ? getSearchedAssociations(side) : [];
  const where = [
    listedOrders(actor, side),
    givenFilters({
      ...{ vesselId, portCallId, rfqId },
      status: ORDER_STATUS_GROUPS[status] ?? status,
      port: port && normalisePort(port),
    }),
    ...byRisk(atRisk),
    containsWords(['orders.searchText', ...searched.map((association) => `${association}.name`)], q),
  ];
  const include = searched.map((association) => ({ association, attributes: [], required: true }));
  // The page is found first, so that only its own rows are joined to all their parts.
  const options = { where, attributes: ['id'], include, order: NEWEST_FIRST };
  return findRowPage(Order, page, options, async (found) => {
    const ids = found.map(({ id }) => id);
    const orders = await findRows(Order, { where: { id: ids }, include: ORDER_PARTS, order: NEWEST_FIRST });
    return orders.map((order) => presentOrderSummary(order, orderSide(actor, order)));
  });
}

export async function listOrderFilters(actor, { side }) {
  const columns = ['port', 'vesselId'];
  const pairs = await findRows(Order, {
    where: listedOrders(actor, side),
    attributes: columns,
    group: columns,
  });
  const distinct = (column) => [...new Set(pairs.map((pair) => pair[column]))];
  const where = { id: distinct('vesselId') };
  const ports = distinct('port').map((code) => ({ code, name: portName(code) }));
  return {
    vessels: await findRows(Vessel, { where, attributes: ['id', 'name'], order: ['name'] }),
    ports: ports.sort((one, other) => one.name.localeCompare(other.name)),
  };
}
