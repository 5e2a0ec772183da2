import * as z from 'zod/mini';
import { COMPANY_ROLES } from '../roles.js';
import { email } from './accounts.js';
import { id, optional } from './fields.js';

const membership = { companyRole: z.enum(COMPANY_ROLES), vesselId: optional(id) };

const crewHasVessel = z.refine(({ companyRole, vesselId }) => companyRole !== 'crew' || Boolean(vesselId), {
  path: ['vesselId'],
  error: 'Choose the vessel that they work for.',
});

export const membershipSchema = z.object(membership).check(crewHasVessel);

export const invitationSchema = z
  .object({ ...membership, id: z.optional(id), email: optional(email) })
  .check(crewHasVessel);
