import { displayDay, todayIn } from '#domain/days.js';
import { groupThousands } from '#domain/decimal.js';
import { formatPayable, printedTotals } from '#features/quotes/printedTotals.js';
import { getPricedLineColumns, LINE_COLUMNS, printedLine } from '#features/rfqs/printedLines.js';
import { presentPdfPortCall, presentPdfVessel, readPrintedCompany } from '#features/rfqs/printedParts.js';
import { pdfDownload } from '#platform/pdf/index.js';
import { readOrder } from './queries.js';

function buildRow(line) {
  const shortfall = line.qty !== line.qtyOrdered && `${groupThousands(line.qtyOrdered)} ordered`;
  return printedLine({ ...line, note: [line.supplierNote, shortfall].filter(Boolean).join(' · ') });
}

export async function orderPdf(actor, id) {
  const order = await readOrder(actor, id);
  return pdfDownload(order.reference, {
    title: 'Purchase order',
    subtitle: order.title,
    reference: order.reference,
    status: (order.cancelledAt && 'Cancelled') ?? (order.closedShortAt && 'Closed short'),
    parties: [
      await readPrintedCompany('From', order.buyerId),
      await readPrintedCompany('To', order.supplierId),
      presentPdfVessel('Deliver to', order.vessel, order.portName),
    ],
    facts: [
      { label: 'Date', value: displayDay(todayIn(order.timeZone, order.createdAt)) },
      { label: 'Delivery day', value: displayDay(order.expectedOn) },
      { label: 'Request', value: order.rfqReference },
      { label: 'Buyer’s reference', value: order.buyerReference },
      ...presentPdfPortCall(order),
      !actor.isCrew && formatPayable(order),
    ],
    table: {
      columns: actor.isCrew ? LINE_COLUMNS : getPricedLineColumns(order.currency),
      rows: order.lines.map(buildRow),
    },
    totals: actor.isCrew ? [] : printedTotals(order),
    notes: [{ label: 'Delivery terms', text: order.deliveryTerms }],
  });
}
