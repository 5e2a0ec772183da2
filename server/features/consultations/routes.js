import { confirmationSchema, consultationSchema, staffConsultationQuery } from '#domain/schemas/consultations.js';
import { listQuery, reasonSchema } from '#domain/schemas/fields.js';
import { anyColleague, staff } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { createCalendarFile } from './calendarFile.js';
import { bookConsultation } from './commands/bookConsultation.js';
import {
  cancelAsStaff,
  cancelOwnConsultation,
  confirmConsultation,
  finishConsultation,
} from './commands/changeConsultation.js';
import { listConsultations, listConsultationsForStaff, readConsultation, readSlots, readWithHosts } from './queries.js';

const change = (side, command) => ({
  answer: 'The consultation.',
  policy: side === 'staff' ? staff : anyColleague,
  async handle({ actor, params, body }) {
    await command(actor, params.id, body);
    return readConsultation(actor, side, params.id);
  },
});

export default [
  route('GET /consultations/slots', {
    summary: 'List the times that you can book',
    answer: '`{minutes, slots}`: the length of a consultation, and each free start as an instant.',
    policy: anyColleague,
    handle: ({ actor }) => readSlots(actor),
  }),
  route('GET /consultations', {
    summary: 'List your consultations, the latest first',
    answer: 'A list of consultations.',
    policy: anyColleague,
    query: listQuery(),
    handle: ({ actor, query }) => listConsultations(actor, query),
  }),
  route('POST /consultations', {
    summary: 'Ask for a consultation at a free time',
    answer: 'The consultation.',
    policy: anyColleague,
    body: consultationSchema,
    status: 201,
    handle: async ({ actor, body }) => readConsultation(actor, 'user', (await bookConsultation(actor, body)).id),
  }),
  route('GET /consultations/:id', {
    summary: 'Read a consultation of yours',
    answer: '`{id, topic, question, slot, endsAt, status, hasPassed, place, heldBy, cancelReason, actions}`',
    policy: anyColleague,
    handle: ({ actor, params }) => readConsultation(actor, 'user', params.id),
  }),
  route('GET /consultations/:id/calendar', {
    summary: 'Download a confirmed consultation of yours for your calendar',
    answer: 'An iCalendar file.',
    policy: anyColleague,
    handle: ({ actor, params }) => createCalendarFile(actor, params.id),
  }),
  route('POST /consultations/:id/cancel', {
    summary: 'Cancel a consultation of yours',
    ...change('user', cancelOwnConsultation),
  }),
  route('GET /staff/consultations', {
    summary: 'List all consultations',
    answer: 'A list of consultations: requested or confirmed ones soonest first, and others latest first.',
    policy: staff,
    query: staffConsultationQuery,
    handle: ({ query }) => listConsultationsForStaff(query),
  }),
  route('GET /staff/consultations/:id', {
    summary: 'Read any consultation',
    answer: 'The consultation, with `hosts`: each staff member as `{id, name, isBusy}`.',
    policy: staff,
    handle: ({ actor, params }) => readWithHosts(actor, params.id),
  }),
  route('POST /staff/consultations/:id/confirm', {
    summary: 'Confirm a consultation with its place or link, held by you unless `hostId` is given',
    body: confirmationSchema,
    ...change('staff', confirmConsultation),
  }),
  route('POST /staff/consultations/:id/done', {
    summary: 'Mark a consultation as held',
    ...change('staff', finishConsultation),
  }),
  route('POST /staff/consultations/:id/cancel', {
    summary: 'Cancel a consultation, with a reason for its user',
    body: reasonSchema,
    ...change('staff', cancelAsStaff),
  }),
];
