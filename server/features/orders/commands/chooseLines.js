import { formatQuantity, lineAmount, parseQuantity } from '#domain/money.js';
import { findQuoteLines } from '#features/quotes/lines.js';
import { conflict, invalidField } from '#platform/errors.js';

function namedLines(priced, lineIds, path) {
  const pricedIds = new Set(priced.map(({ id }) => id));
  const unknown = lineIds.findIndex((id) => !pricedIds.has(id));
  if (unknown >= 0)
    throw invalidField(`${path}lineIds.${unknown}`, 'One of the chosen lines has no price on this quote.');

  const named = new Set(lineIds);
  const chosen = priced.filter(({ id }) => named.has(id));
  const taken = chosen.find(({ ordered }) => ordered);
  if (taken?.carriedOver) throw conflict(`“${taken.description}” has been carried over to another request.`);
  if (taken) throw conflict(`“${taken.description}” has already been ordered.`);
  return chosen;
}

function orderedQuantity(requested, offered, chosenQty, path) {
  const qty = parseQuantity(chosenQty) ?? offered.qty;
  if (qty > offered.qty) {
    throw invalidField(
      `${path}quantities.${requested.id}`,
      `Only ${formatQuantity(offered.qty)} of “${requested.description}” is offered.`,
    );
  }
  return qty;
}

/**
 * The lines of an order from `quote`: those named, or with none named every priced line that is open.
 * `path` is where the choice lies in the call's body, for the fields of a refusal.
 */
export async function chooseLines(quote, requestedLines, { lineIds, quantities, path = '' }) {
  const offeredLines = await findQuoteLines(quote.id);
  const priced = requestedLines.filter(({ position }) => offeredLines[position].available);
  const chosen = lineIds?.length > 0 ? namedLines(priced, lineIds, path) : priced.filter(({ ordered }) => !ordered);
  if (chosen.length === 0) {
    const state = priced.some(({ carriedOver }) => carriedOver) ? 'ordered or carried over' : 'ordered';
    throw conflict(`Every line of this quote has already been ${state}.`);
  }

  const chosenIds = new Set(chosen.map(({ id }) => id));
  const unchosenId = Object.keys(quantities ?? {}).find((id) => !chosenIds.has(id));
  if (unchosenId)
    throw invalidField(`${path}quantities.${unchosenId}`, 'A quantity is given for a line that is not being ordered.');

  const { currency } = quote;
  return chosen.map((requested) => {
    const { id, position, itemCode, name, description, unit, remark } = requested;
    const offered = offeredLines[position];
    const qty = orderedQuantity(requested, offered, quantities?.[id], path);
    return {
      rfqLineId: id,
      position,
      itemCode,
      name,
      description,
      unit,
      remark,
      substitute: offered.substitute,
      supplierNote: offered.note,
      unitPrice: offered.unitPrice,
      qtyOffered: offered.qty,
      qtyOrdered: qty,
      qty,
      qtyDelivered: 0n,
      amount: lineAmount(offered.unitPrice, qty, currency),
    };
  });
}
