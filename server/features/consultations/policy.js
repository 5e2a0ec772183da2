import { Consultation } from '#models/consultations.js';
import { notFound } from '#platform/errors.js';

/** A booking is seen by the `user` who made it and, from the `staff` side, by all staff. */
export async function findConsultation({ userId }, side, id, options) {
  const booking = await Consultation.findOne({ where: { id, ...(side === 'user' && { userId }) }, ...options });
  if (!booking) throw notFound('consultation');
  return booking;
}
