import { CONSULTATION_TOPICS } from '#domain/consultations.js';
import { notify } from '#features/notifications/notify.js';
import { logStaffAction } from '#features/operator/staffLog.js';
import { announceChange } from '#platform/realtime/publish.js';

/** `10 Mar 2027, 14:00 (Europe/Oslo)` */
const timeIn = (timeZone, slot) =>
  `${slot.toLocaleString('en-GB', { timeZone, dateStyle: 'medium', timeStyle: 'short' })} (${timeZone.replaceAll('_', ' ')})`;

export const announceBooking = ({ id, userId }) =>
  announceChange({ userIds: [userId], staff: true }, 'consultation', id);

export const tellUser = ({ id, userId, slot, timeZone }, title, more) =>
  notify(
    { userIds: [userId] },
    { kind: 'support', title, body: `${timeIn(timeZone, slot)}. ${more}`, linkedType: 'consultation', linkedId: id },
  );

/** Tells the host, or all staff while there is none. */
export const tellStaff = async (actor, operator, booking, title) =>
  notify(
    { ...(booking.hostId ? { userIds: [booking.hostId] } : { staff: true }), except: actor.userId },
    {
      kind: 'support',
      title,
      body: `${(await booking.getCompany()).name}, ${timeIn(operator.timeZone, booking.slot)}.`,
      linkedType: 'staff_consultation',
      linkedId: booking.id,
    },
  );

export const logBooking = (actor, operator, { companyId, topic, slot }, action) =>
  logStaffAction(actor, `consultations.${action}`, {
    companyId,
    subject: CONSULTATION_TOPICS[topic],
    note: timeIn(operator.timeZone, slot),
  });
