import * as z from 'zod/mini';
import { companyDetailsSchema, ratesSchema, supplyPortsSchema } from './companyDetails.js';
import { port } from './portField.js';

export const companyChangesSchema = z.partial(
  z.extend(companyDetailsSchema, { ...ratesSchema.shape, ...supplyPortsSchema(port).shape }),
);
