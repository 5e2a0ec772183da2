// For the feature that keeps a dispute's ticket, which also notifies the parties.
import { shipmentTable } from '#domain/shipments.js';
import { addToTimeline } from '#features/timeline/timeline.js';
import { Shipment } from '#models/freight.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { assertAllowed, conflict } from '#platform/errors.js';
import { shipmentParties } from '../market.js';
import { findShipment, shipmentSide } from '../policy.js';
import { callOff, lockWithRequest } from './cancelShipment.js';

/** From now until the ruling, only documents can be added. */
export async function freezeShipment(actor, id) {
  const shipment = await findShipment(actor, id, { lock: ROW_LOCK });
  assertAllowed(shipmentTable, 'dispute', shipmentSide(actor, shipment), shipment);
  await shipment.update({ status: 'disputed' });
  await addToTimeline(id, actor, 'disputed');
  await shipmentParties.refresh(shipment);
  return shipment;
}

/** `outcome` is `resume`, `close` or `cancel`. */
export async function ruleOnShipment(actor, id, { outcome, ruling }) {
  const shipment = await Shipment.findByPk(id);
  const request = await lockWithRequest(shipment);
  assertAllowed(shipmentTable, 'rule', 'staff', shipment);
  if (outcome === 'cancel' && shipment.deliveredAt) throw conflict('A delivered shipment cannot be cancelled.');
  await addToTimeline(id, actor, 'ruled', { note: ruling });
  if (outcome === 'cancel') await callOff(actor, shipment, request);
  else {
    const step = outcome === 'close' ? 'closed' : shipment.step;
    if (step !== shipment.step) await addToTimeline(id, actor, step);
    await shipment.update({ status: step, step });
  }
  await shipmentParties.refresh(shipment);
  return shipment;
}
