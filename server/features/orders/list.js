import { Op } from 'sequelize';
import { ORDER_STATUS_GROUPS, UNDER_WAY } from '#domain/orders.js';
import { normalisePort, portName } from '#domain/ports.js';
import { Vessel } from '#models/fleet.js';
import { Order } from '#models/orders.js';
import { containsWords } from '#platform/database/textSearch.js';
import { findPage, givenFilters, NEWEST_FIRST } from '#platform/http/paging.js';
import { ordersAtRisk } from './atRisk.js';
import { listedFor, orderSide, visibleOrders } from './policy.js';
import { ORDER_PARTS, presentOrderSummary } from './presenters/order.js';

const SEARCHED = ['orders.reference', 'vessel.name', 'buyer.name', 'supplier.name', 'rfq.title', 'rfq.buyerReference'];
const SEARCH_JOINS = ['vessel', 'buyer', 'supplier', 'rfq'].map((association) => ({
  association,
  attributes: [],
  required: true,
}));

const listedOrders = (actor, side) => (actor.isCrew ? visibleOrders(actor) : listedFor(actor, side));

function byRisk(atRisk) {
  if (atRisk == null) return [];
  return atRisk ? [{ status: [...UNDER_WAY, 'disputed'] }, ordersAtRisk()] : [{ [Op.not]: [ordersAtRisk()] }];
}

export function listOrders(actor, { q, side, status, atRisk, port, vesselId, portCallId, rfqId, ...page }) {
  const where = [
    listedOrders(actor, side),
    givenFilters({
      ...{ vesselId, portCallId, rfqId },
      status: ORDER_STATUS_GROUPS[status] ?? status,
      port: port && normalisePort(port),
    }),
    ...byRisk(atRisk),
    containsWords(SEARCHED, q),
  ];
  // The page is found first, so that only its own rows are joined to all their parts.
  const options = { where, attributes: ['id'], include: q ? SEARCH_JOINS : [], order: NEWEST_FIRST, raw: true };
  return findPage(Order, page, options, async (found) => {
    const ids = found.map(({ id }) => id);
    const orders = await Order.findAll({ where: { id: ids }, include: ORDER_PARTS, order: NEWEST_FIRST });
    return orders.map((order) => presentOrderSummary(order, orderSide(actor, order)));
  });
}

export async function listOrderFilters(actor, { side }) {
  const columns = ['port', 'vesselId'];
  const pairs = await Order.findAll({
    where: listedOrders(actor, side),
    attributes: columns,
    group: columns,
    raw: true,
  });
  const distinct = (column) => [...new Set(pairs.map((pair) => pair[column]))];
  const where = { id: distinct('vesselId') };
  const ports = distinct('port').map((code) => ({ code, name: portName(code) }));
  return {
    vessels: await Vessel.findAll({ where, attributes: ['id', 'name'], order: ['name'], raw: true }),
    ports: ports.sort((one, other) => one.name.localeCompare(other.name)),
  };
}
