import { Op } from 'sequelize';
import { todayIn } from '#domain/days.js';
import { callAfter } from '#domain/orders.js';
import { PortCall } from '#models/fleet.js';

/** The port call that an order's shortfall would be carried to, if the vessel has one. */
export async function findNextCall({ timeZone }, order, portCall) {
  const coming = await PortCall.findAll({
    where: { vesselId: order.vesselId, etd: { [Op.gte]: todayIn(timeZone) } },
    order: ['eta', 'id'],
    raw: true,
  });
  return callAfter(order, portCall, coming);
}
