import * as z from 'zod/mini';
import { companyFields, email } from './accounts.js';
import { currency, exchangeRate, listOf, optional, optionalText, recordOf, text, wholeNumber } from './fields.js';

export const companyDetailsSchema = z.object({
  ...companyFields,
  quotesFreight: z.boolean(),
  email: optional(email),
  phone: optionalText(40),
  address: optionalText(400),
  taxNumber: optionalText(60),
  bankDetails: optionalText(600),
  paymentDays: wholeNumber(0, 365),
});

// Rates that are not named stay as they are, and null removes one.
export const ratesSchema = z.object({ rates: recordOf(currency, z.nullable(exchangeRate), 500) });

/** The server passes the `port` field. The app's picker has done that work, without a second load of the list. */
export const supplyPortsSchema = (port = text(80)) => z.object({ supplyPorts: listOf(port, 2000) });
