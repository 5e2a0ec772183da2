import * as z from 'zod/mini';
import { listQuery, text } from './fields.js';

export const WORK_TYPES = ['dispute', 'ticket', 'consultation', 'payment', 'banner', 'redemption'];

export const COMPANY_STANDINGS = ['active', 'suspended', 'closed'];

export const workQueueQuery = listQuery({ type: z.enum(WORK_TYPES) });

export const companyLookUpQuery = listQuery({ q: text(100), status: z.enum(COMPANY_STANDINGS) });

export const consoleCodeSchema = z.object({ code: text(100) });
