import * as z from 'zod/mini';
import { describeCurrencyDecimals, isCurrencyCode } from '../currencies.js';
import { dayOf, isDay } from '../days.js';
import {
  CONTAINER_TYPES,
  FREIGHT_MODES,
  FREIGHT_REQUEST_STATUSES,
  FREIGHT_SERVICES,
  INBOX_VIEWS,
  INCOTERMS,
  takesContainers,
} from '../freight.js';
import { parseMoney } from '../money.js';
import { SHIPMENT_STATUSES, SHIPMENT_STEPS } from '../shipments.js';
import {
  currency,
  day,
  id,
  listOf,
  listQuery,
  localTime,
  money,
  optional,
  optionalText,
  quantity,
  text,
  wholeNumber,
} from './fields.js';
import { REQUIRED } from './messages.js';

export const freightRequestSchema = z
  .object({
    id: z.optional(id),
    mode: z.enum(FREIGHT_MODES),
    origin: text(120),
    destination: text(120),
    cargo: text(300),
    weightKg: quantity,
    volumeM3: optional(quantity),
    readyDate: day,
    incoterm: optional(z.enum(INCOTERMS)),
    packages: optional(wholeNumber(1, 999_999)),
    containerType: optional(z.enum(CONTAINER_TYPES)),
    containerCount: optional(wholeNumber(1, 999)),
    dangerousGoods: z._default(z.boolean(), false),
    dangerousGoodsDetails: optionalText(200),
    note: optionalText(2000),
  })
  .check(
    z.refine(({ volumeM3, containerType }) => volumeM3 || containerType, {
      path: ['volumeM3'],
      error: REQUIRED,
      // Also while other fields are invalid, so that the form marks every missing field at once.
      when: ({ issues }) => issues.every(({ path }) => path?.length > 0 && path[0] !== 'volumeM3'),
    }),
    z.refine(({ containerType, containerCount }) => !containerType || containerCount, {
      path: ['containerCount'],
      error: REQUIRED,
    }),
    z.refine(({ containerType, containerCount }) => !containerCount || containerType, {
      path: ['containerType'],
      error: REQUIRED,
    }),
    z.refine(({ containerType, mode }) => !containerType || takesContainers(mode), {
      path: ['containerType'],
      error: 'Sea containers do not go by air.',
    }),
  );

export const freightQuoteSchema = z
  .object({
    id: z.optional(id),
    price: money,
    currency,
    transitDays: wholeNumber(0, 365),
    validUntil: day,
    includes: z._default(
      listOf(z.enum(FREIGHT_SERVICES), 50).check(z.minLength(1, 'Choose what the price includes.')),
      ['main_carriage'],
    ),
    carrier: optionalText(100),
    note: optionalText(2000),
  })
  .check(
    z.superRefine((quote, context) => {
      if (!isCurrencyCode(quote.currency) || parseMoney(quote.price, quote.currency) !== null) return;
      const message = describeCurrencyDecimals(quote.currency);
      context.addIssue({ code: 'custom', path: ['price'], message });
    }),
  );

const moment = z.iso
  .datetime({ local: true, offset: true })
  .check(z.refine((value) => isDay(dayOf(value)), 'Give a day and time such as 2027-03-10T06:00.'));

export const milestoneSchema = z.object({
  status: z.enum(SHIPMENT_STEPS),
  at: optional(moment),
  place: optionalText(120),
  note: optionalText(1000),
});

export const shipmentChangesSchema = z.object({
  eta: optional(localTime),
  carrier: optionalText(100),
  documentNumber: optionalText(60),
});

const freightFilters = { q: text(100), mode: z.enum(FREIGHT_MODES) };

export const freightRequestListQuery = listQuery({ ...freightFilters, status: z.enum(FREIGHT_REQUEST_STATUSES) });

export const freightInboxQuery = listQuery({ ...freightFilters, view: z.enum(INBOX_VIEWS) });

export const shipmentListQuery = listQuery({ ...freightFilters, status: z.enum(['under_way', ...SHIPMENT_STATUSES]) });
