import * as z from 'zod/mini';
import { id, listQuery } from './fields.js';

export const notificationListQuery = listQuery({ unread: z.stringbool() });

// A queued "mark all" may arrive days later, and must not take in what came since.
export const readAllSchema = z.object({ upToId: z.optional(id), linkedId: z.optional(id) });
