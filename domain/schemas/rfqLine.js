// Apart from the request's schema, so that the editor checks a line without loading the list of ports.
import * as z from 'zod/mini';
import { isImpaCode, normaliseItemCode } from '../itemCodes.js';
import { normaliseUnit } from '../units.js';
import { id, optional, optionalText, quantity, text } from './fields.js';

const MAX_TEXT_LENGTH = 1000;

export const RFQ_TEXT_LENGTHS = { title: 120, buyerReference: 60 };

const itemCode = text(20).check(z.overwrite((typed) => normaliseItemCode(typed) ?? typed));
const unit = text(40).check(z.overwrite(normaliseUnit));
const remark = optionalText(MAX_TEXT_LENGTH);

export const rfqLineSchema = z
  .object({
    id: z.optional(id),
    itemCode: optional(itemCode),
    description: optionalText(MAX_TEXT_LENGTH),
    qty: optional(quantity),
    unit: optional(unit),
    remark,
  })
  .check(
    z.refine((line) => Boolean(line.itemCode || line.description), {
      path: ['description'],
      error: 'Give a code or a description.',
    }),
  );

/** A line as it is typed. Its code is the one that it has, or an IMPA code, since neither needs the catalogue. */
export const typedLineSchema = (presentCode) =>
  z.object({
    description: text(MAX_TEXT_LENGTH),
    qty: quantity,
    unit,
    remark,
    itemCode: optional(
      itemCode.check(z.refine((code) => code === presentCode || isImpaCode(code), 'An IMPA code has six digits.')),
    ),
  });
