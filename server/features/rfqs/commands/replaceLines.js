import { randomUUID } from 'node:crypto';
import { isImpaCode } from '#domain/itemCodes.js';
import { parseQuantity } from '#domain/money.js';
import { rememberItemCodes } from '#features/catalogue/commands/rememberItemCodes.js';
import { findItems } from '#features/catalogue/queries.js';
import { RfqLine } from '#models/rfqs.js';
import { deleteRows, insertRows } from '#platform/database/rowWrites.js';
import { invalidField } from '#platform/errors.js';
import { rememberMatches } from '../matches.js';

function assertUsableCode({ itemCode, description }, position) {
  if (!isImpaCode(itemCode)) {
    throw invalidField(
      `lines.${position}.itemCode`,
      `The code ${itemCode} is not in the catalogue, and is not a six-digit IMPA code.`,
    );
  }
  if (!description)
    throw invalidField(
      `lines.${position}.description`,
      `IMPA ${itemCode} is not in this catalogue. Add a description.`,
    );
}

/** Each line keeps its own copy of the item's name and unit, so that a catalogue change never alters a document. */
export async function replaceLines(rfq, lines) {
  const items = await findItems(lines.map(({ itemCode }) => itemCode).filter(Boolean), rfq.buyerCompanyId);
  const ids = new Set();
  const rows = lines.map((line, position) => {
    if (line.id && ids.has(line.id)) throw invalidField(`lines.${position}.id`, 'Two lines have this id.');
    ids.add(line.id);
    const item = items.get(line.itemCode);
    if (line.itemCode && !item) assertUsableCode(line, position);
    return {
      id: line.id ?? randomUUID(),
      rfqId: rfq.id,
      position,
      itemCode: line.itemCode ?? null,
      // A company's own code has no name but the description that it was last given.
      name: item && !(item.isOwn && line.description) ? item.name : line.description,
      description: line.description ?? item.name,
      qty: parseQuantity(line.qty),
      unit: line.unit ?? item?.unit ?? 'piece',
      remark: line.remark ?? null,
    };
  });

  await deleteRows(RfqLine, { rfqId: rfq.id });
  await insertRows(RfqLine, rows);
  const coded = rows.filter(({ itemCode }) => itemCode);
  await rememberItemCodes(rfq.buyerCompanyId, coded);
  await rememberMatches(
    rfq.buyerCompanyId,
    coded.filter(({ itemCode, description }) => description !== items.get(itemCode)?.name),
  );
}
