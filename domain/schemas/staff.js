import * as z from 'zod/mini';
import { listQuery } from './fields.js';

export const WORK_TYPES = ['dispute', 'ticket', 'consultation', 'payment', 'banner', 'redemption'];

export const workQueueQuery = listQuery({ type: z.enum(WORK_TYPES) });
