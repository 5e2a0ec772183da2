import { Op } from 'sequelize';
import { BOOKED } from '#domain/consultations.js';
import { LIMITS } from '#domain/limits.js';
import { Consultation } from '#models/consultations.js';
import { conflict } from '#platform/errors.js';
import { findFreeSlots, lockSchedule } from '../schedule.js';
import { announceBooking, tellStaff } from '../notices.js';

const NOT_FREE = 'This time is not free. Choose another.';

export async function bookConsultation(actor, fields) {
  const { userId, companyId } = actor;
  const operator = await lockSchedule();
  const comingCount = await Consultation.count({ where: { userId, status: BOOKED, slot: { [Op.gt]: new Date() } } });
  if (comingCount >= LIMITS.comingConsultations) {
    throw conflict(`You can have at most ${LIMITS.comingConsultations} consultations booked at a time.`);
  }
  const time = (await findFreeSlots(actor, operator)).find(({ slot }) => slot.getTime() === Date.parse(fields.slot));
  if (!time) throw conflict(NOT_FREE, { fields: { slot: NOT_FREE } });

  const timeZone = fields.timeZone ?? actor.timeZone;
  const booking = await Consultation.create({ ...fields, ...time, timeZone, userId, companyId });
  await tellStaff(actor, operator, booking, 'Consultation requested');
  await announceBooking(booking);
  return booking;
}
