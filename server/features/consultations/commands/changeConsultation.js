import { consultationLife } from '#domain/consultations.js';
import { assertAllowed, conflict, invalidField } from '#platform/errors.js';
import { findHosts, lockSchedule } from '../schedule.js';
import { announceBooking, logBooking, tellStaff, tellUser } from '../notices.js';
import { findConsultation } from '../policy.js';

const BUSY = 'This staff member holds another consultation at that time.';

async function lockBooking(actor, side, id, action) {
  const operator = await lockSchedule();
  const booking = await findConsultation(actor, side, id);
  assertAllowed(consultationLife, action, side, booking);
  await announceBooking(booking);
  return { operator, booking };
}

/** Also changes the place or the host of one that is confirmed already. */
export async function confirmConsultation(actor, id, { place, hostId }) {
  const { operator, booking } = await lockBooking(actor, 'staff', id, 'confirm');
  const host = (await findHosts(booking)).find((member) => member.id === (hostId ?? actor.userId));
  if (!host) throw invalidField('hostId', 'Choose a staff member.');
  if (host.isBusy) throw conflict(BUSY, { fields: { hostId: BUSY } });

  const action = booking.status === 'requested' ? 'confirmed' : 'changed';
  const isNewHost = booking.hostId !== host.id;
  await booking.update({ status: 'confirmed', place, hostId: host.id });
  await tellUser(booking, `Consultation ${action}`, place);
  if (isNewHost) await tellStaff(actor, operator, booking, 'A consultation is yours to hold');
  await logBooking(actor, operator, booking, action);
}

export async function finishConsultation(actor, id) {
  const { operator, booking } = await lockBooking(actor, 'staff', id, 'finish');
  await booking.update({ status: 'done' });
  await logBooking(actor, operator, booking, 'held');
}

export async function cancelAsStaff(actor, id, { reason }) {
  const { operator, booking } = await lockBooking(actor, 'staff', id, 'cancel');
  await booking.update({ status: 'cancelled', cancelReason: reason });
  await tellUser(booking, 'Consultation cancelled', reason);
  await logBooking(actor, operator, booking, 'cancelled');
}

export async function cancelOwnConsultation(actor, id) {
  const { operator, booking } = await lockBooking(actor, 'user', id, 'cancel');
  await booking.update({ status: 'cancelled' });
  if (booking.hostId) await tellStaff(actor, operator, booking, 'Consultation cancelled');
}
