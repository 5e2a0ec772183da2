// One trade between the cast's owner and supplier, for the crew's vessel, at each of its stages. The rival is invited too.
import { deliver, invoiceNote, sendQuote, sendRequest } from '#test/supply.js';

export const requested = ({ owner, vessel, supplier, rival }) =>
  sendRequest(owner, { vesselId: vessel.id, invitedSupplierIds: [supplier.company.id, rival.company.id] });

/** `secrets` are the winner's unit price and total, which neither the rival nor the crew may ever read. */
export async function quoted(cast) {
  const rfq = await requested(cast);
  const quote = await sendQuote(cast.supplier, rfq, ['731.37', '2']);
  await sendQuote(cast.rival, rfq, ['847', '3']);
  return { rfq, quote, secrets: ['731.37', quote.total] };
}

export async function ordered(cast) {
  const trade = await quoted(cast);
  return { ...trade, order: await cast.owner.post(`/quotes/${trade.quote.id}/accept`) };
}

/** Seven of the first line's ten have come. */
export async function partDelivered(cast) {
  const trade = await ordered(cast);
  return { ...trade, note: await deliver(cast.supplier, trade.order, ['7', '4']) };
}

export async function invoiced(cast) {
  const trade = await partDelivered(cast);
  return { ...trade, invoice: await invoiceNote(cast.supplier, trade.note) };
}

/** Arranges a call by `who` on the trade's `record` at a `stage`. `extra(trade, cast)` adds a body or other parts. */
export const onTrade = (stage, who, record, extra) => async (cast) => {
  const trade = await stage(cast);
  return { as: cast[who], params: { id: trade[record].id }, secrets: trade.secrets, ...(await extra?.(trade, cast)) };
};
