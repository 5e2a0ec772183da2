import { Op } from 'sequelize';
import { Consultation } from '#models/consultations.js';
import { announceChange } from '#platform/realtime/publish.js';
import { lockDiary } from '../diary.js';
import { tellUser } from '../notices.js';

/** A user's bookings go with their account. Those that they were to hold go back to the work queue. */
export async function forgetConsultations(userId) {
  await lockDiary();
  await Consultation.destroy({ where: { userId } });
  const hosted = { status: 'confirmed', hostId: userId, slot: { [Op.gt]: new Date() } };
  for (const booking of await Consultation.findAll({ where: hosted })) {
    await booking.update({ status: 'requested', hostId: null, place: null });
    await tellUser(booking, 'Your consultation needs a new host', 'You will be told when it is confirmed again.');
  }
  await announceChange({ staff: true }, 'user', userId);
}
