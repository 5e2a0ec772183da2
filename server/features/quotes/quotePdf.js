import { countOf } from '#domain/countOf.js';
import { countryName } from '#domain/countries.js';
import { displayDay, todayIn } from '#domain/days.js';
import { groupThousands } from '#domain/decimal.js';
import { itemCodeLabel } from '#domain/itemCodes.js';
import { formatQuantity } from '#domain/money.js';
import { portName } from '#domain/ports.js';
import { findRfqLines } from '#features/rfqs/lines.js';
import { Download } from '#platform/http/Download.js';
import { drawPdf } from '#platform/pdf/index.js';
import { findQuote } from './policy.js';
import { printedTotals } from './printedTotals.js';
import { readQuote } from './queries.js';

const STAMPS = { expired: 'Expired', withdrawn: 'Withdrawn' };

const COLUMNS = [
  { key: 'number', header: 'No.', type: 'number' },
  { key: 'code', header: 'Code', type: 'code' },
  { key: 'item', header: 'Item', wide: true },
  { key: 'qty', header: 'Quantity', type: 'number' },
  { key: 'unit', header: 'Unit' },
  { key: 'unitPrice', header: 'Unit price', type: 'number' },
  { key: 'amount', header: 'Amount', type: 'number' },
];

function printedLine(requested, offered) {
  const asked = formatQuantity(requested.qty);
  const details = [
    requested.remark,
    !offered.available && 'Not available',
    offered.substitute && `Substitute: ${offered.substitute}`,
    offered.available && offered.qty !== asked && `${groupThousands(asked)} asked for`,
    offered.note,
  ];
  return {
    number: String(requested.position + 1),
    code: requested.itemCode && itemCodeLabel(requested.itemCode),
    item: { text: requested.description, detail: details.filter(Boolean).join(' · ') },
    qty: groupThousands(offered.qty ?? asked),
    unit: requested.unit,
    unitPrice: groupThousands(offered.unitPrice ?? '–'),
    amount: groupThousands(offered.amount ?? '–'),
  };
}

export async function drawQuotePdf(actor, id) {
  const stored = await findQuote(actor, id);
  const rfq = await stored.getRfq({ include: ['buyer', 'vessel'] });
  const supplier = await stored.getSupplier();
  const quote = await readQuote(actor, id);
  const lines = await findRfqLines(rfq.id);

  const body = await drawPdf({
    title: 'Quote',
    subtitle: rfq.title,
    reference: rfq.reference,
    status: STAMPS[quote.status],
    parties: [
      { label: 'From', name: supplier.name, lines: [supplier.address, countryName(supplier.countryCode)] },
      { label: 'To', name: rfq.buyer.name, lines: [countryName(rfq.buyer.countryCode)] },
      { label: 'Deliver to', name: rfq.vessel.name, lines: [`IMO ${rfq.vessel.imo}`, portName(rfq.port)] },
    ],
    facts: [
      { label: 'Date', value: displayDay(todayIn(rfq.timeZone, quote.createdAt)) },
      { label: 'Valid until', value: displayDay(quote.validUntil) },
      { label: 'Lead time', value: countOf(quote.leadDays, 'day') },
      { label: 'Buyer’s reference', value: rfq.buyerReference },
      quote.revision > 1 && { label: 'Revision', value: String(quote.revision) },
    ],
    table: { columns: COLUMNS, rows: lines.map((line) => printedLine(line, quote.lines[line.position])) },
    totals: printedTotals(quote),
    notes: [
      { label: 'Delivery terms', text: quote.deliveryTerms },
      { label: 'Note', text: quote.note },
    ],
  });
  return new Download({ name: `Quote ${rfq.reference} ${supplier.name}.pdf`, mime: 'application/pdf', body });
}
