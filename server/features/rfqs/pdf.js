import { displayDay } from '#domain/days.js';
import { groupThousands } from '#domain/decimal.js';
import { itemCodeLabel } from '#domain/itemCodes.js';
import { Download } from '#platform/http/Download.js';
import { drawPdf } from '#platform/pdf/index.js';

// The paper goes to chandlers, so it never says that others have quoted.
const PRINTED_STATUSES = { draft: 'Draft', closed: 'Closed', cancelled: 'Cancelled' };

const COLUMNS = [
  { key: 'number', header: 'No.', type: 'number' },
  { key: 'code', header: 'Code', type: 'code' },
  { key: 'item', header: 'Item', wide: true },
  { key: 'qty', header: 'Quantity', type: 'number' },
  { key: 'unit', header: 'Unit' },
];

const rowOf = ({ itemCode, name, description, remark, qty, unit }, index) => ({
  number: String(index + 1),
  code: itemCode ? itemCodeLabel(itemCode) : '',
  item: { text: name, detail: [description !== name && description, remark].filter(Boolean).join(' · ') },
  qty: qty ? groupThousands(qty) : '',
  unit,
});

/** Draws a request as its reader was given it. */
export async function rfqPdf({ reference, title, status, buyer, vessel, lines, ...rfq }) {
  const body = await drawPdf({
    title: 'Request for quotation',
    subtitle: title,
    reference,
    status: PRINTED_STATUSES[status],
    parties: [
      { label: 'From', name: buyer.name, lines: [buyer.countryName] },
      vessel && { label: 'Vessel', name: vessel.name, lines: [`IMO ${vessel.imo}`, vessel.flagName] },
    ],
    facts: [
      { label: 'Delivery port', value: rfq.portName },
      { label: 'Required by', value: rfq.requiredBy && displayDay(rfq.requiredBy) },
      { label: 'Quote by', value: rfq.quoteBy && displayDay(rfq.quoteBy) },
      { label: 'Buyer’s reference', value: rfq.buyerReference },
    ],
    table: { columns: COLUMNS, rows: lines.map(rowOf) },
  });
  return new Download({ name: `${reference}.pdf`, mime: 'application/pdf', body });
}
