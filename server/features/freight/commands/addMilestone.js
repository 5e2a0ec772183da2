import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import { reportableSteps, shipmentTable } from '#domain/shipments.js';
import { earnPoints } from '#features/points/points.js';
import { addToTimeline } from '#features/timeline/timeline.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { assertAllowed, conflict } from '#platform/errors.js';
import { shipmentParties } from '../market.js';
import { findShipment, shipmentSide } from '../policy.js';

dayjs.extend(utc);
dayjs.extend(timezone);

const NEWS = {
  booked: 'is booked',
  picked_up: 'has been picked up',
  in_transit: 'is in transit',
  arrived: 'has arrived',
  delivered: 'has been delivered',
  closed: 'is closed',
};

const HAS_OFFSET = /(Z|[+-]\d\d:\d\d)$/;

/** A time without an offset is read on the clock of the company that reports it. */
const instantOf = (at, timeZone) => (HAS_OFFSET.test(at) ? new Date(at) : dayjs.tz(at, timeZone).toDate());

export async function addMilestone(actor, id, { status, at, place, note }) {
  const shipment = await findShipment(actor, id, { lock: ROW_LOCK });
  const action = status === 'closed' ? 'close' : 'move';
  assertAllowed(shipmentTable, action, shipmentSide(actor, shipment), shipment);
  if (action === 'move' && !reportableSteps(shipment.status).includes(status)) {
    throw conflict(`A shipment moves forward only, and this one ${NEWS[shipment.status]}.`);
  }
  const happenedAt = at ? instantOf(at, actor.timeZone) : new Date();
  await shipment.update({ status, step: status, ...(status === 'delivered' && { deliveredAt: happenedAt }) });
  await addToTimeline(id, actor, status, { happenedAt, place, note });
  if (status === 'delivered') await earnPoints(actor, 'delivery_completed', id);
  await shipmentParties.tellOtherSide(actor, shipment, {
    title: `${shipment.reference} ${NEWS[status]}`,
    body: [place, note].filter(Boolean).join(' · ') || shipment.subject,
  });
}
