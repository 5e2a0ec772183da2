import * as z from 'zod/mini';
import { CONSULTATION_LENGTHS, minutesOf } from '../consultations.js';
import { describeCurrencyDecimals } from '../currencies.js';
import { parseMoney } from '../money.js';
import { companyFields, email } from './accounts.js';
import { currency, id, listOf, listQuery, money, optional, optionalText, text, wholeNumber } from './fields.js';

const clockTime = z.string().check(z.regex(/^(([01]\d|2[0-3]):[03]0|24:00)$/, 'Give a time such as 09:00 or 09:30.'));

export const operatorSchema = z
  .object({
    name: text(120),
    email: optional(email),
    phone: optionalText(40),
    address: optionalText(400),
    bankDetails: optionalText(600),
    currency,
    bannerDayPrice: optional(money),
    timeZone: companyFields.timeZone,
    consultationDays: listOf(wholeNumber(0, 6), 7),
    consultationsFrom: clockTime,
    consultationsUntil: clockTime,
    consultationMinutes: z.literal(CONSULTATION_LENGTHS),
  })
  .check(
    z.refine(({ bannerDayPrice: price, currency: code }) => !price || parseMoney(price, code) !== null, {
      path: ['bannerDayPrice'],
      error: ({ input }) => describeCurrencyDecimals(input.currency),
      when: ({ issues }) => issues.length === 0,
    }),
    z.refine(
      (hours) => minutesOf(hours.consultationsFrom) + hours.consultationMinutes <= minutesOf(hours.consultationsUntil),
      { path: ['consultationsUntil'], error: 'Leave room for at least one consultation.' },
    ),
  );

export const operatorChangesSchema = z.partial(z.object(operatorSchema.shape));

export const staffLogQuery = listQuery({ companyId: id });
