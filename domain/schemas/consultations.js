import * as z from 'zod/mini';
import { CONSULTATION_STATUSES, CONSULTATION_TOPICS } from '../consultations.js';
import { companyFields } from './accounts.js';
import { id, listQuery, optional, optionalText, text } from './fields.js';

export const consultationSchema = z.object({
  id: z.optional(id),
  topic: z.enum(Object.keys(CONSULTATION_TOPICS)),
  slot: z.iso.datetime({ offset: true, error: 'Choose a day and a time.' }),
  question: optionalText(2000),
  // The one in which notifications give the time. By default the company's.
  timeZone: optional(companyFields.timeZone),
});

export const confirmationSchema = z.object({ place: text(500), hostId: optional(id) });

export const staffConsultationQuery = listQuery({ status: z.enum(CONSULTATION_STATUSES) });
