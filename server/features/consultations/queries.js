import { BOOKED, CONSULTATION_TOPICS, consultationLife } from '#domain/consultations.js';
import { findOperator } from '#features/operator/queries.js';
import { Consultation } from '#models/consultations.js';
import { findRowPage, givenFilters } from '#platform/http/paging.js';
import { findFreeSlots, findHosts } from './schedule.js';
import { findConsultation } from './policy.js';

const LATEST_FIRST = ['slot', 'createdAt', 'id'].map((column) => [column, 'DESC']);

const parts = () => [
  { association: 'user', attributes: ['name', 'email', 'phone'] },
  { association: 'host', attributes: ['name'] },
  { association: 'company', attributes: ['name'] },
];

const present = (booking, side) => ({
  id: booking.id,
  userId: booking.userId,
  topic: booking.topic,
  question: booking.question,
  slot: booking.slot,
  endsAt: booking.endsAt,
  status: booking.status,
  hasPassed: booking.endsAt <= new Date(),
  place: booking.place,
  heldBy: booking.host?.name ?? null,
  cancelReason: booking.cancelReason,
  createdAt: booking.createdAt,
  actions: consultationLife.actions(side, booking),
  ...(side === 'staff' && {
    hostId: booking.hostId,
    timeZone: booking.timeZone,
    companyId: booking.companyId,
    companyName: booking.company.name,
    userName: booking.user.name,
    userEmail: booking.user.email,
    userPhone: booking.user.phone,
  }),
});

const pageOfBookings = (side, query, options) =>
  findRowPage(Consultation, query, { include: parts(), ...options }, (rows) => rows.map((row) => present(row, side)));

export const listConsultations = ({ userId }, query) =>
  pageOfBookings('user', query, { where: { userId }, order: LATEST_FIRST });

export const listConsultationsForStaff = ({ status, ...query }) =>
  pageOfBookings('staff', query, {
    where: givenFilters({ status }),
    order: BOOKED.includes(status) ? ['slot', 'id'] : LATEST_FIRST,
  });

export const readConsultation = async (actor, side, id) =>
  present(await findConsultation(actor, side, id, { include: parts() }), side);

export async function readWithHosts(actor, id) {
  const booking = await readConsultation(actor, 'staff', id);
  return { ...booking, hosts: await findHosts(booking) };
}

export async function readSlots(actor) {
  const operator = await findOperator();
  const free = await findFreeSlots(actor, operator);
  return { minutes: operator.consultationMinutes, slots: free.map(({ slot }) => slot) };
}

export async function findWaitingConsultations(limit) {
  const where = { status: 'requested' };
  const bookings = await Consultation.findAll({ where, include: parts(), order: ['createdAt', 'id'], limit });
  return {
    count: await Consultation.count({ where }),
    items: bookings.map(({ id, topic, slot, company, createdAt }) => ({
      id,
      slot,
      title: CONSULTATION_TOPICS[topic],
      companyName: company.name,
      since: createdAt,
    })),
  };
}
