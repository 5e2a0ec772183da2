import { CONSULTATION_TOPICS } from '#domain/consultations.js';
import { countOf } from '#domain/countOf.js';
import { displayDay } from '#domain/days.js';
import { readRoute } from './api.js';
import { formatAmount, formatEnum, joinSentences, joinTitle } from './format.js';
import { BY_CREATION_DAY, defineListLookup } from './listLookup.js';

const TICKET_STATUSES = { open: 'Open, waiting for staff', answered: 'Staff have answered', resolved: 'Resolved' };
const QUOTED_MESSAGE_LENGTH = 300;

async function readLastMessage(actor, { threadId }) {
  const { items } = await readRoute(actor, '/threads/:id/messages', { id: threadId, pageSize: 1 });
  const [{ author, companyName, body } = {}] = items;
  const excerpt =
    body?.length > QUOTED_MESSAGE_LENGTH ? `${[...body].slice(0, QUOTED_MESSAGE_LENGTH).join('')}…` : body;
  return body && `Last message, from ${author === 'user' ? companyName : 'staff'}: “${excerpt}”`;
}

export const tickets = defineListLookup({
  description: 'The user’s support tickets and the company’s disputes.',
  noun: 'ticket',
  path: '/tickets',
  listLink: { screen: 'Tickets' },
  dating: BY_CREATION_DAY,
  defaultStates: ['all'],
  states: {
    all: {},
    unresolved: { label: 'not yet resolved', query: { status: 'unresolved' } },
    resolved: { label: 'resolved', query: { status: 'resolved' } },
    dispute: { label: 'about a dispute', query: { kind: 'dispute' } },
  },
  listTexts: (ticket) => [
    ticket.reference,
    ticket.subject,
    ticket.linkedReference,
    ticket.companyName,
    ticket.respondentName,
  ],
  presentRow: (ticket) => ({
    title: joinTitle(ticket.reference, ticket.subject),
    text: joinSentences(
      ticket.kind === 'dispute' &&
        `A dispute on ${ticket.linkedReference}, raised by ${ticket.companyName} with ${ticket.respondentName}`,
      TICKET_STATUSES[ticket.status],
      ticket.kind === 'dispute' && !ticket.ruling && 'There is no ruling yet',
      ticket.unreadMessages > 0 && countOf(ticket.unreadMessages, 'unread message'),
    ),
    link: { screen: 'Ticket', params: { id: ticket.id } },
  }),
  readDetails: readLastMessage,
});

const formatSlot = (slot, timeZone) =>
  `${new Date(slot).toLocaleString('en-GB', { dateStyle: 'medium', timeStyle: 'short', timeZone })} (${timeZone})`;

export const consultations = defineListLookup({
  description: 'The user’s booked consultations with the operator’s team.',
  noun: 'consultation',
  path: '/consultations',
  listLink: { screen: 'Consultations' },
  defaultStates: ['all'],
  states: { all: {} },
  listTexts: ({ topic, question }) => [topic, CONSULTATION_TOPICS[topic], question],
  presentRow: ({ id, topic, status, slot, place }, { timeZone }) => ({
    title: CONSULTATION_TOPICS[topic],
    text: joinSentences(status, formatSlot(slot, timeZone), place && `Place or link: ${place}`),
    link: { screen: 'Consultation', params: { id } },
  }),
});

export const notifications = defineListLookup({
  description: 'The user’s unread notifications.',
  noun: 'unread notification',
  path: '/notifications',
  listLink: { screen: 'Notifications' },
  defaultStates: ['unread'],
  states: { unread: { query: { unread: 'true' } } },
  listTexts: ({ title, body }) => [title, body],
  presentRow: ({ id, title, body }) => ({ title, text: body, link: { screen: 'Notification', params: { id } } }),
});

export const banners = defineListLookup({
  description: 'A supplier’s own banners: status, days, price, views and taps.',
  noun: 'banner',
  path: '/banners',
  listLink: { screen: 'Banners' },
  defaultStates: ['all'],
  states: { all: {} },
  listTexts: ({ headline, targetName }) => [headline, targetName],
  presentRow: (banner) => ({
    title: joinTitle(banner.headline, banner.targetName),
    text: joinSentences(
      banner.isScheduled ? 'Approved, and waiting for its first day' : formatEnum(banner.status),
      banner.reason,
      `${displayDay(banner.startDate)} to ${displayDay(banner.endDate)}`,
      banner.price && formatAmount(banner.price, banner.currency),
      `${countOf(banner.views, 'view')}, ${countOf(banner.taps, 'tap')}`,
    ),
    link: { screen: 'Banner', params: { id: banner.id } },
  }),
});
