import * as z from 'zod/mini';
import { isTimeZone } from '../days.js';
import { LIMITS } from '../limits.js';
import { BUSINESS_ROLES } from '../roles.js';
import { country } from './countryField.js';
import { currency, id, listOf, optionalText, text } from './fields.js';
import { REQUIRED } from './messages.js';

export const typedEmail = text(254).check(z.toLowerCase());

export const email = typedEmail.check(
  z.regex(/^[^\s@,;<>"]+@[^\s@,;<>".]+(\.[^\s@,;<>".]+)+$/, 'Give an address such as name@company.com.'),
);

export const newPassword = z.string().check(z.minLength(LIMITS.passwordCharacters), z.maxLength(1024));

export const typedPassword = z.string().check(z.minLength(1, REQUIRED), z.maxLength(1024));

export const signUpSchema = z.object({ name: text(100), email, password: newPassword });

export const signInSchema = z.object({ email: typedEmail, password: typedPassword });

export const companyFields = {
  name: text(120),
  roles: listOf(z.enum(BUSINESS_ROLES), 50).check(
    z.minLength(1, 'Choose at least one role.'),
    z.overwrite((roles) => [...new Set(roles)]),
  ),
  countryCode: country,
  currency,
  timeZone: text(64).check(z.refine(isTimeZone, 'Give a time zone such as Europe/Oslo.')),
};

export const companySetupSchema = z.object({
  ...companyFields,
  id: z.optional(id),
  currency: z._default(companyFields.currency, 'USD'),
  timeZone: z._default(companyFields.timeZone, 'UTC'),
  quotesFreight: z.optional(z.boolean()),
  referralCode: optionalText(40),
});
