import { Consultation } from '#models/consultations.js';
import { inTransaction } from '#platform/database/transaction.js';
import { createColleague } from '#test/accounts.js';
import { bookConsultation, confirmConsultation, consultationFields, freeSlots } from '#test/consultations.js';
import { row } from '../cast.js';
import { staffOnly } from '../staffOnly.js';

const SECRET = 'We may sell the Polar Tern';

const usedSlots = new Set();

// With several staff a slot stays free after a booking, but the cast's one host cannot confirm it twice.
async function pickUnusedSlot(account) {
  const slot = (await freeSlots(account)).findLast((candidate) => !usedSlots.has(candidate));
  usedSlots.add(slot);
  return slot;
}

// A user of its own each time, since one user may have only a few bookings.
async function booked({ owner }) {
  const as = await createColleague(owner, 'member');
  const booking = await bookConsultation(as, { question: SECRET, slot: await pickUnusedSlot(as) });
  return { as, params: booking, secrets: [SECRET] };
}

const onBooking = (body) => staffOnly(async (cast) => ({ params: (await booked(cast)).params, body }));

async function begun(cast) {
  const { id } = await confirmConsultation(cast.staff, (await booked(cast)).params);
  await inTransaction(() => Consultation.update({ slot: new Date(), endsAt: new Date() }, { where: { id } }));
  return { params: { id } };
}

// signed out, stranger, rival supplier, crew, wrong role
export default {
  'GET /consultations/slots': row([401, 200, 200, 200, 200], booked),
  'GET /consultations': row([401, 200, 200, 200, 200], booked),
  'POST /consultations': row([401, 200, 200, 200, 200], async ({ owner }) => ({
    as: owner,
    body: await consultationFields(owner),
  })),
  'GET /consultations/:id': row([401, 404, 404, 404, 404], booked),
  'GET /consultations/:id/calendar': row([401, 404, 404, 404, 404], async (cast) => {
    const call = await booked(cast);
    await confirmConsultation(cast.staff, call.params);
    return call;
  }),
  'POST /consultations/:id/cancel': row([401, 404, 404, 404, 404], booked),
  'GET /staff/consultations': staffOnly(),
  'GET /staff/consultations/:id': onBooking(),
  'POST /staff/consultations/:id/done': staffOnly(begun),
  'POST /staff/consultations/:id/confirm': onBooking({ place: 'By phone' }),
  'POST /staff/consultations/:id/cancel': onBooking({ reason: 'Our office is shut.' }),
};
