import { CONSULTATION_TOPICS } from '#domain/consultations.js';
import { conflict } from '#platform/errors.js';
import { Download } from '#platform/http/Download.js';
import { settings } from '#platform/settings.js';
import { findConsultation } from './policy.js';

export async function createCalendarFile(actor, id) {
  const { status, slot, endsAt, topic, question, place } = await findConsultation(actor, 'user', id);
  if (status !== 'confirmed') throw conflict('Only a confirmed consultation can be added to a calendar.');
  const { default: createCalendar } = await import('ical-generator');
  const event = {
    id,
    start: slot,
    end: endsAt,
    summary: `Hawser consultation: ${CONSULTATION_TOPICS[topic]}`,
    description: question,
    location: place,
    url: `${settings.publicUrl}/consultations/${id}`,
  };
  const body = Buffer.from(createCalendar({ events: [event] }).toString());
  return new Download({ name: 'Consultation.ics', mime: 'text/calendar', body });
}
