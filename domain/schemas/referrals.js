import * as z from 'zod/mini';
import { email } from './accounts.js';
import { id } from './fields.js';

export const referralInvitationSchema = z.object({ id: z.optional(id), email });
