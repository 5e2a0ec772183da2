import * as z from 'zod/mini';
import { ETD_BEFORE_ETA } from '../portCalls.js';
import { id, listQuery, localTime, optionalText, text } from './fields.js';

const details = z.object({
  port: text(80),
  eta: localTime,
  etd: localTime,
  berth: optionalText(100),
  agent: optionalText(200),
  agentPhone: optionalText(40),
});

export const portCallSchema = z
  .extend(details, { id: z.optional(id) })
  .check(z.refine(({ eta, etd }) => etd >= eta, { path: ['etd'], message: ETD_BEFORE_ETA }));

export const portCallChangesSchema = z.partial(details);

export const portCallListQuery = listQuery({ when: z.enum(['coming', 'past']) });
