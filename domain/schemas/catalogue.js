import * as z from 'zod/mini';
import { listQuery, text } from './fields.js';

export const catalogueQuery = listQuery({
  q: text(500),
  category: z.string().check(z.regex(/^\d\d$/, 'Give a section of two digits, such as 23.')),
  bought: z.stringbool(),
});

export const placeQuery = listQuery({ q: text(200) });
