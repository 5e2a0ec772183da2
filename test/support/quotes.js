import { createOwner, createSupplier } from './accounts.js';
import { linesOf, sendQuote, sendRequest } from './supply.js';

/**
 * An open request with a quote from a new supplier for each of `offers`, `{name: {prices, changes?, ...terms}}`.
 * `changes` adds fields to the quote's lines, by position.
 */
export async function quotedRequest(quantities, offers, { rates, buyer, request } = {}) {
  const owner = await createOwner(buyer);
  if (rates) await owner.patch('/company', { rates });
  const rfq = await sendRequest(owner, { lines: linesOf(quantities), ...request });
  const [suppliers, quotes] = [{}, {}];
  for (const [name, offer] of Object.entries(offers)) {
    suppliers[name] = await createSupplier({ name });
    quotes[name] = await sendOffer(suppliers[name], rfq, offer);
  }
  const lineIds = rfq.lines.map(({ id }) => id);
  return { owner, rfq, lineIds, suppliers, quotes, compare: () => owner.get(`/rfqs/${rfq.id}/quotes`) };
}

export const sendOffer = (supplier, rfq, { prices, changes = {}, ...terms }) =>
  sendQuote(supplier, rfq, prices, {
    ...terms,
    lines: prices.map((unitPrice, position) => ({
      rfqLineId: rfq.lines[position].id,
      available: unitPrice !== null,
      unitPrice,
      ...changes[position],
    })),
  });

export const launchHire = (amount) => [{ label: 'Launch hire', amount }];
