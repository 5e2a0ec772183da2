import { displayLocalTime } from '#domain/days.js';
import { shipmentTable } from '#domain/shipments.js';
import { addToTimeline } from '#features/timeline/timeline.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { assertAllowed } from '#platform/errors.js';
import { shipmentParties } from '../market.js';
import { findShipment, shipmentSide } from '../policy.js';

export async function changeShipment(actor, id, changes) {
  const shipment = await findShipment(actor, id, { lock: ROW_LOCK });
  assertAllowed(shipmentTable, 'edit', shipmentSide(actor, shipment), shipment);
  const hasNewEta = changes.eta && changes.eta !== shipment.eta;
  await shipment.update(changes);
  if (!hasNewEta) return shipmentParties.refresh(shipment);
  await addToTimeline(id, actor, 'eta_changed', { eta: shipment.eta });
  await shipmentParties.tellOtherSide(actor, shipment, {
    title: `New ETA for ${shipment.reference}: ${displayLocalTime(shipment.eta)}`,
    body: shipment.subject,
  });
}
