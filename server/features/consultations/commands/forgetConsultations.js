import { Op } from 'sequelize';
import { Consultation } from '#models/consultations.js';
import { announceChange } from '#platform/realtime/publish.js';
import { lockSchedule } from '../schedule.js';
import { tellUser } from '../notices.js';

/** Puts the consultations that a leaving staff member was to hold back in the work queue. */
export async function releaseHostedConsultations(userId) {
  await lockSchedule();
  const hosted = { status: 'confirmed', hostId: userId, slot: { [Op.gt]: new Date() } };
  for (const booking of await Consultation.findAll({ where: hosted })) {
    await booking.update({ status: 'requested', hostId: null, place: null });
    await tellUser(booking, 'Your consultation needs a new host', 'You will be told when it is confirmed again.');
  }
  await announceChange({ staff: true }, 'user', userId);
}

export async function forgetConsultations(userId) {
  await releaseHostedConsultations(userId);
  await Consultation.destroy({ where: { userId } });
}
