import { displayDay } from '#domain/days.js';
import { groupThousands } from '#domain/decimal.js';
import { tradedBy } from '#features/orders/policy.js';
import { formatPayable, printedTotals } from '#features/quotes/printedTotals.js';
import { getPricedLineColumns, printedLine } from '#features/rfqs/printedLines.js';
import { presentPdfAddressee, presentPdfVessel } from '#features/rfqs/printedParts.js';
import { CreditNote } from '#models/invoices.js';
import { notFound } from '#platform/errors.js';
import { pdfDownload } from '#platform/pdf/index.js';
import { readInvoice } from './queries.js';

const partiesOf = ({ supplier, buyer, vessel, order }) => [
  presentPdfAddressee('From', supplier),
  presentPdfAddressee('To', buyer),
  presentPdfVessel('Delivered to', vessel, order.portName),
];

const printedDifference = ({ name, qtyDelivered, qtyReceived }) =>
  `${name}: ${groupThousands(qtyDelivered)} invoiced, ${groupThousands(qtyReceived)} signed for`;

export async function invoicePdf(actor, id) {
  const invoice = await readInvoice(actor, id);
  return pdfDownload(invoice.reference, {
    title: 'Invoice',
    subtitle: invoice.order.title,
    reference: invoice.reference,
    status: invoice.paidAt && 'Paid',
    parties: partiesOf(invoice),
    facts: [
      { label: 'Issued', value: displayDay(invoice.issuedOn) },
      { label: 'Due', value: displayDay(invoice.dueOn) },
      formatPayable(invoice),
      { label: 'Order', value: invoice.orderReference },
      { label: 'Delivery note', value: invoice.deliveryNote.reference },
      { label: 'Delivered', value: displayDay(invoice.deliveryNote.date) },
      { label: 'Buyer’s reference', value: invoice.order.buyerReference },
      { label: 'Supplier’s reference', value: invoice.supplierReference },
    ],
    table: { columns: getPricedLineColumns(invoice.currency), rows: invoice.lines.map(printedLine) },
    totals: printedTotals(invoice),
    notes: [
      { label: 'Bank details', text: invoice.supplier.bankDetails },
      { label: 'The ship’s count differs', text: invoice.differences.map(printedDifference).join('\n') },
    ],
  });
}

export async function creditNotePdf(actor, id) {
  const stored = await CreditNote.findByPk(id, {
    include: { association: 'invoice', attributes: [], where: tradedBy(actor) },
  });
  if (!stored) throw notFound('credit note');
  const invoice = await readInvoice(actor, stored.invoiceId);
  const credit = invoice.creditNotes.find((each) => each.id === id);
  return pdfDownload(credit.reference, {
    title: 'Credit note',
    subtitle: invoice.order.title,
    reference: credit.reference,
    status: credit.byRuling ? 'By ruling in a dispute' : null,
    parties: partiesOf(invoice),
    facts: [
      { label: 'Issued', value: displayDay(credit.issuedOn) },
      { label: 'For invoice', value: invoice.reference },
      { label: 'Invoice date', value: displayDay(invoice.issuedOn) },
      { label: 'Order', value: invoice.orderReference },
    ],
    table: {
      columns: [
        { key: 'reason', header: 'Reason', wide: true },
        { key: 'net', header: 'Amount', type: 'number' },
      ],
      rows: [{ reason: credit.reason, net: groupThousands(credit.net) }],
    },
    totals: [
      invoice.taxPercent && { label: `Tax ${invoice.taxPercent}%`, value: groupThousands(credit.tax) },
      {
        label: credit.isRefund ? 'To be refunded' : 'Credited',
        value: `${credit.currency} ${groupThousands(credit.amount)}`,
      },
    ],
  });
}
