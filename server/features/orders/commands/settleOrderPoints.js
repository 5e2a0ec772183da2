import { earnPoints, takeBackPoints } from '#features/points/points.js';
import { settleReferral } from '#features/referrals/commands/settleReferral.js';
import { Order } from '#models/orders.js';

const hasLiveOrder = async (where) =>
  Boolean(await Order.findOne({ where: { ...where, cancelledAt: null }, attributes: ['id'], raw: true }));

/** Order and referral points stand while an order that earns them is live: they go with the last, and return with a new one. */
export async function settleOrderPoints(actor, { rfqId, supplierId, buyerId, cancelledAt }) {
  const record = `${rfqId}:${supplierId}`;
  if (!cancelledAt) await earnPoints(actor, 'order_placed', record);
  else if (!(await hasLiveOrder({ rfqId, supplierId }))) await takeBackPoints('order_placed', record);
  await settleReferral(buyerId);
}
