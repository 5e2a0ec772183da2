import * as z from 'zod/mini';
import { BUSINESS_ROLES } from '../roles.js';
import { optional } from './fields.js';

export const homeQuery = z.object({ role: optional(z.enum([...BUSINESS_ROLES, 'crew'])) });
