// What comes next for each role, soonest first, as `{id, linkedType, linkedId, name, place, from}` and what else it has.
import { literal, Op } from 'sequelize';
import { todayIn } from '#domain/days.js';
import { UNDER_WAY } from '#domain/orders.js';
import { portName } from '#domain/ports.js';
import { UNDER_WAY as SHIPMENTS_UNDER_WAY } from '#domain/shipments.js';
import { visibleVessels } from '#features/fleet/policy.js';
import { shipmentParties } from '#features/freight/market.js';
import { AT_RISK_SQL, STILL_TO_COME_SQL } from '#features/orders/atRisk.js';
import { Fixture } from '#models/charter.js';
import { PortCall } from '#models/fleet.js';
import { Shipment } from '#models/freight.js';
import { Order } from '#models/orders.js';
import { counted } from '#platform/database/counted.js';
import { findRows } from '#platform/database/plainRows.js';

const limit = 6;

const nameOf = (association) => ({ association, attributes: ['name'] });
const link = (linkedType, id) => ({ id, linkedType, linkedId: id });

export async function nextPortCalls(actor) {
  const calls = await findRows(PortCall, {
    where: { etd: { [Op.gte]: todayIn(actor.timeZone) } },
    attributes: ['id', 'vesselId', 'port', 'eta', 'etd'],
    include: [{ ...nameOf('vessel'), where: visibleVessels(actor) }],
    order: ['eta', 'id'],
    limit,
  });
  const tallies = await findRows(Order, {
    where: { portCallId: calls.map(({ id }) => id) },
    attributes: ['portCallId', ...counted({ orderCount: STILL_TO_COME_SQL, atRiskCount: AT_RISK_SQL })],
    group: 'portCallId',
  });
  return calls.map(({ id, vesselId, vessel, port, eta, etd }) => {
    const { orderCount = 0, atRiskCount = 0 } = tallies.find(({ portCallId }) => portCallId === id) ?? {};
    return {
      ...link('vessel', vesselId),
      id,
      name: vessel.name,
      place: portName(port),
      from: eta,
      to: etd,
      orderCount,
      atRiskCount,
    };
  });
}

export async function nextDeliveries({ companyId }) {
  const orders = await findRows(Order, {
    where: { supplierId: companyId, status: UNDER_WAY },
    attributes: ['id', 'reference', 'port', 'expectedOn'],
    include: [nameOf('vessel')],
    order: ['expectedOn', 'id'],
    limit,
  });
  return orders.map(({ id, reference, vessel, port, expectedOn }) => ({
    ...link('order', id),
    ...{ reference, name: vessel.name, place: portName(port), from: expectedOn },
  }));
}

export async function nextArrivals({ companyId }) {
  const shipments = await findRows(Shipment, {
    where: { ...shipmentParties.involving(companyId), status: SHIPMENTS_UNDER_WAY },
    attributes: ['id', 'reference', 'eta', 'expectedOn'],
    include: [{ association: 'request', attributes: ['cargo', 'destinationName'] }],
    order: [literal('COALESCE(eta, "expectedOn")'), 'id'],
    limit,
  });
  return shipments.map(({ id, reference, request, eta, expectedOn }) => ({
    ...link('shipment', id),
    ...{ reference, name: request.cargo, place: request.destinationName, from: eta ?? expectedOn },
  }));
}

export async function nextLaycans({ companyId, timeZone }) {
  const fixtures = await findRows(Fixture, {
    where: { chartererId: companyId, status: 'fixed', laycanTo: { [Op.gte]: todayIn(timeZone) } },
    include: [{ association: 'request', attributes: ['loadPort'] }],
    order: ['laycanFrom', 'id'],
    limit,
  });
  return fixtures.map(({ id, reference, vesselParticulars, request, laycanFrom, laycanTo }) => ({
    ...link('fixture', id),
    ...{ reference, name: vesselParticulars.name, place: portName(request.loadPort), from: laycanFrom, to: laycanTo },
  }));
}
