import * as z from 'zod/mini';
import { companyFields, email } from './accounts.js';
import { currency, exchangeRate, optional, optionalText, wholeNumber } from './fields.js';
import { port } from './portField.js';

export const companyChangesSchema = z.partial(
  z.object({
    ...companyFields,
    supplyPorts: z.array(port).check(z.maxLength(2000)),
    // Rates that are not named stay as they are, and null removes one.
    rates: z.record(currency, z.nullable(exchangeRate)),
    quotesFreight: z.boolean(),
    email: optional(email),
    phone: optionalText(40),
    address: optionalText(400),
    taxNumber: optionalText(60),
    bankDetails: optionalText(600),
    paymentDays: wholeNumber(0, 365),
  }),
);
