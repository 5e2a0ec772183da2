import { countOf } from '#domain/countOf.js';
import { countryName } from '#domain/countries.js';
import { displayDay, todayIn } from '#domain/days.js';
import { groupThousands } from '#domain/decimal.js';
import { formatQuantity } from '#domain/money.js';
import { portName } from '#domain/ports.js';
import { findRfqLines } from '#features/rfqs/lines.js';
import { getPricedLineColumns, printedLine } from '#features/rfqs/printedLines.js';
import { presentPdfVessel, readPrintedCompany } from '#features/rfqs/printedParts.js';
import { Company } from '#models/accounts.js';
import { Rfq } from '#models/rfqs.js';
import { findRow } from '#platform/database/plainRows.js';
import { pdfDownload } from '#platform/pdf/index.js';
import { findQuote } from './policy.js';
import { formatPayable, printedTotals } from './printedTotals.js';
import { readQuote } from './queries.js';

const STAMPS = { expired: 'Expired', withdrawn: 'Withdrawn' };

function printedOffer(requested, offered) {
  const asked = formatQuantity(requested.qty);
  const { qty, available } = offered;
  const difference = available ? qty !== asked && `${groupThousands(asked)} asked for` : 'Not available';
  const note = [difference, offered.note].filter(Boolean).join(' · ');
  return printedLine({ ...requested, ...offered, lineNumber: requested.position + 1, qty: qty ?? asked, note });
}

export async function drawQuotePdf(actor, id) {
  const stored = await findQuote(actor, id);
  const rfq = await findRow(Rfq, { where: { id: stored.rfqId }, include: ['buyer', 'vessel'] });
  const supplier = await findRow(Company, { where: { id: stored.supplierCompanyId } });
  const quote = await readQuote(actor, id);
  const lines = await findRfqLines(rfq.id);

  return pdfDownload(`Quote ${rfq.reference} ${supplier.name}`, {
    title: 'Quote',
    subtitle: rfq.title,
    reference: rfq.reference,
    status: STAMPS[quote.status],
    parties: [
      await readPrintedCompany('From', supplier.id, { withContact: supplier.id === actor.companyId }),
      { label: 'To', name: rfq.buyer.name, lines: [countryName(rfq.buyer.countryCode)] },
      presentPdfVessel('Deliver to', rfq.vessel, portName(rfq.port)),
    ],
    facts: [
      { label: 'Date', value: displayDay(todayIn(rfq.timeZone, quote.createdAt)) },
      { label: 'Valid until', value: displayDay(quote.validUntil) },
      { label: 'Lead time', value: countOf(quote.leadDays, 'day') },
      { label: 'Buyer’s reference', value: rfq.buyerReference },
      quote.revision > 1 && { label: 'Revision', value: String(quote.revision) },
      formatPayable(quote),
    ],
    table: {
      columns: getPricedLineColumns(quote.currency),
      rows: lines.map((line) => printedOffer(line, quote.lines[line.position])),
    },
    totals: printedTotals(quote),
    notes: [
      { label: 'Delivery terms', text: quote.deliveryTerms },
      { label: 'Note', text: quote.note },
    ],
  });
}
