import { stateTable } from './stateTable.js';

export const CONSULTATION_TOPICS = {
  purchasing: 'Buying stores and spares',
  selling: 'Selling as a supplier',
  freight: 'Freight and customs',
  chartering: 'Chartering',
  compliance: 'Regulations and port calls',
  other: 'Something else',
};

/** A booking in one of these holds its time. */
export const BOOKED = ['requested', 'confirmed'];

export const CONSULTATION_STATUSES = [...BOOKED, 'done', 'cancelled'];

export const CONSULTATION_LENGTHS = [30, 45, 60];

/** `09:30` is minute 570 of its day. */
export const minutesOf = (clockTime) => Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3));

export const clockTimeOf = (minutes) =>
  [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');

const isOver = ({ endsAt }) => endsAt <= new Date() && 'The time of this consultation has passed.';
const isToCome = ({ slot }) => slot > new Date() && 'This consultation has not begun yet.';

export const consultationLife = stateTable('consultation', {
  confirm: { by: ['staff'], from: BOOKED, done: 'confirmed', unless: isOver },
  finish: { by: ['staff'], from: ['confirmed'], done: 'marked as done', unless: isToCome },
  cancel: {
    by: ['user', 'staff'],
    from: BOOKED,
    done: 'cancelled',
    unless: (booking, side) => side === 'user' && booking.status === 'confirmed' && isOver(booking),
  },
});
