import { Op } from 'sequelize';
import { todayIn } from '#domain/days.js';
import { isAtRisk } from '#domain/orders.js';
import { findClosestCall } from '#domain/portCalls.js';
import { PortCall } from '#models/fleet.js';
import { findRows } from '#platform/database/plainRows.js';

/** The vessel's port calls whose ETD is today or later, ordered by ETA. */
export const findComingCalls = ({ timeZone }, vesselId) =>
  findRows(PortCall, { where: { vesselId, etd: { [Op.gte]: todayIn(timeZone) } }, order: ['eta', 'id'] });

/**
 * The call at the order's port to offer for `tieToCall`: any for an order without a call, and for an order at risk
 * only one that its delivery day meets. `order` includes `portCall` and `rfq`.
 */
export function findCallToTie(order, comingCalls) {
  if (!order.portCall) return findClosestCall(comingCalls, order.port, order.rfq.requiredBy);
  if (!isAtRisk(order, order.portCall)) return undefined;
  return comingCalls.find((call) => !isAtRisk(order, call));
}
