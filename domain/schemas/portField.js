// Apart from the other fields, so that only the screens that ask for a port load the list of ports.
import * as z from 'zod/mini';
import { normalisePort } from '../ports.js';
import { text } from './fields.js';

/** A UN/LOCODE from the list, or a name as typed. */
export const port = text(80).check(z.overwrite(normalisePort));
