import { Op } from 'sequelize';
import { addDays, dayOf, todayIn } from '#domain/days.js';
import { Shipment } from '#models/freight.js';
import { Order } from '#models/orders.js';
import { selectRows, sequelize } from '#platform/database/connection.js';

// A company is judged by what it does now, not by its first year.
const LATEST = { order: [['createdAt', 'DESC']], limit: 200 };

// The ship's own receipt goes before one that the supplier brought back.
const signedShortSql = (orderIds) => `
  SELECT DISTINCT n."orderId" FROM receipts r
  JOIN delivery_notes n ON n.id = r."deliveryNoteId" AND n."voidedAt" IS NULL
  JOIN delivery_lines d ON d."noteId" = n.id
  LEFT JOIN receipt_lines l ON l."receiptId" = r.id AND l.position = d.position
  WHERE r."orderId" IN (${orderIds.map((id) => sequelize.escape(id))}) AND COALESCE(l."qtyReceived", 0) < d."qtyDelivered"
  AND (r.source = 'ship' OR NOT EXISTS (
    SELECT 1 FROM receipts own WHERE own."orderId" = r."orderId" AND own."deliveryNoteId" = n.id AND own.source = 'ship'))`;

const percentOf = (records, passes) => Math.floor((records.filter(passes).length * 100) / records.length);

/**
 * The supplier can move `expectedOn` itself, so that is no measure. It is on time by the latest day that the buyer
 * agreed to: the required-by day, the lead time that it accepted, or the day on which the ship sailed.
 */
function isOnTime({ deliveredOn, createdAt, rfq, quote, portCall }) {
  const agreed = [rfq.requiredBy, addDays(todayIn(rfq.timeZone, createdAt), quote.leadDays)];
  if (portCall) agreed.push(dayOf(portCall.etd));
  return Boolean(deliveredOn) && agreed.some((day) => deliveredOn <= day);
}

/** Of a supplier's latest ended deliveries, the shares that came on time, in full, and both. Null without any. */
export async function deliveryRecord(supplierId) {
  const orders = await Order.findAll({
    where: { supplierId, [Op.or]: [{ deliveredOn: { [Op.ne]: null } }, { closedShortAt: { [Op.ne]: null } }] },
    attributes: ['id', 'deliveredOn', 'closedShortAt', 'createdAt'],
    include: [
      { association: 'rfq', attributes: ['requiredBy', 'timeZone'] },
      { association: 'quote', attributes: ['leadDays'] },
      { association: 'portCall', attributes: ['etd'] },
    ],
    ...LATEST,
  });
  if (orders.length === 0) return null;
  const signedShort = await selectRows(signedShortSql(orders.map(({ id }) => id)));
  const isInFull = ({ id, closedShortAt }) => !closedShortAt && !signedShort.some(({ orderId }) => orderId === id);
  return {
    count: orders.length,
    onTimePercent: percentOf(orders, isOnTime),
    inFullPercent: percentOf(orders, isInFull),
    onTimeInFullPercent: percentOf(orders, (order) => isInFull(order) && isOnTime(order)),
  };
}

/** Of a forwarder's latest delivered shipments, the share that came by the day that its quote promised. */
export async function shipmentRecord(forwarderId) {
  const shipments = await Shipment.findAll({
    where: { forwarderId, deliveredAt: { [Op.ne]: null } },
    attributes: ['id', 'deliveredAt', 'expectedOn'],
    include: [{ association: 'request', attributes: ['timeZone'] }],
    ...LATEST,
  });
  if (shipments.length === 0) return null;
  const keptItsDay = ({ deliveredAt, expectedOn, request }) => todayIn(request.timeZone, deliveredAt) <= expectedOn;
  return { count: shipments.length, onTimePercent: percentOf(shipments, keptItsDay) };
}
