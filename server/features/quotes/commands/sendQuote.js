import { countOf } from '#domain/countOf.js';
import { LIMITS } from '#domain/limits.js';
import {
  displayMoney,
  formatMoney,
  lineAmount,
  parseMoney,
  parsePercent,
  parseQuantity,
  parseUnitPrice,
} from '#domain/money.js';
import { rfqLife } from '#domain/rfqs.js';
import { notify } from '#features/notifications/notify.js';
import { earnPoints } from '#features/points/points.js';
import { noteQuoted } from '#features/rfqs/commands/supplierStanding.js';
import { findRfqLines } from '#features/rfqs/lines.js';
import { Company } from '#models/accounts.js';
import { Quote, QuoteLine } from '#models/quotes.js';
import { findRow, findRows } from '#platform/database/plainRows.js';
import { insertRows } from '#platform/database/rowWrites.js';
import { assertAllowed, conflict, invalidField } from '#platform/errors.js';
import { lockRfqAsSupplier } from '../policy.js';
import { storedTotals } from '../totals.js';
import { settleRequest } from './settleRequest.js';

const NOT_AVAILABLE = { available: false, unitPrice: null, qty: null, amount: null };

function priced(answer, requested, currency) {
  const unitPrice = parseUnitPrice(answer.unitPrice);
  const qty = parseQuantity(answer.qty) ?? requested.qty;
  return { available: true, unitPrice, qty, amount: lineAmount(unitPrice, qty, currency) };
}

/** A row for each line of the request. One that the quote does not name is not available. */
function offeredLines(requestedLines, { lines, currency }) {
  const answers = new Map(requestedLines.map(({ id }) => [id, null]));
  lines.forEach((line, index) => {
    if (!answers.has(line.rfqLineId))
      throw invalidField(`lines.${index}.rfqLineId`, 'This line is not on the request.');
    if (answers.get(line.rfqLineId)) throw invalidField(`lines.${index}.rfqLineId`, 'This line is quoted twice.');
    answers.set(line.rfqLineId, line);
  });
  return requestedLines.map((requested) => {
    const answer = answers.get(requested.id);
    return {
      position: requested.position,
      rfqLineId: requested.id,
      substitute: answer?.substitute ?? null,
      note: answer?.note ?? null,
      ...(answer?.available ? priced(answer, requested, currency) : NOT_AVAILABLE),
    };
  });
}

/** Withdraws the supplier's last quote, if any, and gives the new one's place among the request's quotes. */
async function makeWay(rfq, supplierId) {
  const latest = await findRows(Quote, { where: { rfqId: rfq.id, isLatest: true }, order: [['arrival', 'DESC']] });
  const previous = latest.find(({ supplierCompanyId }) => supplierCompanyId === supplierId);
  if (!previous && latest.length >= LIMITS.quotingSuppliers) {
    throw conflict(`This request already has quotes from ${LIMITS.quotingSuppliers} suppliers, which is the limit.`);
  }
  if (previous) {
    const withdrawnAt = previous.withdrawnAt ?? new Date();
    await Quote.update({ isLatest: false, withdrawnAt }, { where: { id: previous.id } });
  }
  return { arrival: (latest[0]?.arrival ?? 0) + 1, revision: (previous?.revision ?? 0) + 1 };
}

export async function sendQuote(actor, rfqId, { lines: answers, ...fields }) {
  const rfq = await lockRfqAsSupplier(actor, rfqId);
  assertAllowed(rfqLife, 'quote', 'supplier', rfq);
  const buyer = await findRow(Company, { where: { id: rfq.buyerCompanyId }, attributes: ['suspendedAt'] });
  if (buyer.suspendedAt) throw conflict('This request takes no quotes at the moment.');

  const { currency } = fields;
  const lines = offeredLines(await findRfqLines(rfqId), { lines: answers, currency });
  const terms = {
    ...fields,
    taxPercent: parsePercent(fields.taxPercent),
    charges: fields.charges.map(({ label, amount }) => ({
      label,
      amount: formatMoney(parseMoney(amount, currency), currency),
    })),
  };
  const quote = await Quote.create({
    ...terms,
    ...storedTotals(terms, lines),
    ...(await makeWay(rfq, actor.companyId)),
    rfqId,
    supplierCompanyId: actor.companyId,
  });
  await insertRows(
    QuoteLine,
    lines.map((line) => ({ ...line, quoteId: quote.id })),
  );
  await settleRequest(rfq);
  await noteQuoted(rfq, actor.companyId);

  await earnPoints(actor, 'quote_sent', `${rfqId}:${actor.companyId}`);
  const pricedCount = lines.filter(({ available }) => available).length;
  await notify(
    { companyIds: [rfq.buyerCompanyId] },
    {
      kind: 'quotes',
      title: `${quote.revision > 1 ? 'Revised' : 'New'} quote from ${actor.companyName}`,
      body: `${rfq.reference}: ${displayMoney(quote.payable, currency)} for ${pricedCount} of ${countOf(lines.length, 'line')}.`,
      linkedType: 'rfq',
      linkedId: rfqId,
    },
  );
  return quote;
}
