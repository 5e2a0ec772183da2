import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { isStarterCode } from '#domain/itemCodes.js';
import { messagesByField } from '#domain/schemas/messages.js';
import { rfqLineSchema } from '#domain/schemas/rfqLine.js';
import { findItems, suggestItems } from '#features/catalogue/queries.js';
import { findMatches } from '../matches.js';
import { readRequisition } from './readRequisition.js';

const ROWS_PER_SLICE = 25;
const MAX_SUGGESTIONS = 3;

const presentItem = ({ code, name, unit }) => ({ code, name, unit });

/** A code that only looks like a starter code is the ship's own, and goes to the remark like any other such. */
function moveUnknownCodeToRemark(row, items) {
  if (!isStarterCode(row.itemCode) || items.has(row.itemCode)) return row;
  return { ...row, itemCode: null, remark: [row.remark, `Code ${row.itemCode}`].filter(Boolean).join('; ') };
}

/** Adds whatever would keep the row from being saved as a line. */
function problemsOf(row, item) {
  const { error } = rfqLineSchema.safeParse(row);
  const messages = error ? messagesByField(error) : {};
  if (row.itemCode && !item && !row.description) {
    messages.description = `IMPA ${row.itemCode} is not in this catalogue. Add a description.`;
  }
  const isNew = ([field]) => !row.problems.some((problem) => problem.field === field);
  const added = Object.entries(messages).filter(isNew);
  return [...row.problems, ...added.map(([field, message]) => ({ field, message }))];
}

async function suggestionsFor(description, chosenBefore) {
  const others = (await suggestItems(description)).filter(({ code }) => code !== chosenBefore?.code).map(presentItem);
  const all = chosenBefore ? [{ ...presentItem(chosenBefore), remembered: true }, ...others] : others;
  return all.slice(0, MAX_SUGGESTIONS);
}

/** A requisition's rows, each with the catalogue's `item` for its code, or with `suggestions` where it has none. */
export async function importRequisition({ companyId }, bytes, choice) {
  const requisition = await readRequisition(bytes, choice);
  const given = (field) => requisition.rows.flatMap((row) => row[field] ?? []);
  const matches = await findMatches(companyId, given('description'));
  const items = await findItems([...given('itemCode'), ...matches.values()].filter(Boolean), companyId);

  const rows = [];
  for (const read of requisition.rows) {
    const row = moveUnknownCodeToRemark(read, items);
    const { itemCode, description } = row;
    const item = items.get(itemCode);
    const isText = description && !itemCode;
    rows.push({
      ...row,
      item: item ? presentItem(item) : null,
      suggestions: isText ? await suggestionsFor(description, items.get(matches.get(description))) : [],
      problems: problemsOf(row, item),
    });
    if (rows.length % ROWS_PER_SLICE === 0) await yieldToEventLoop();
  }
  return { ...requisition, rows };
}
