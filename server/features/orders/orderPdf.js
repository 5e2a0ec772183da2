import { displayDay, todayIn } from '#domain/days.js';
import { groupThousands } from '#domain/decimal.js';
import { printedTotals } from '#features/quotes/printedTotals.js';
import { LINE_COLUMNS, PRICED_LINE_COLUMNS, printedLine } from '#features/rfqs/printedLines.js';
import { pdfDownload } from '#platform/pdf/index.js';
import { printedCall, printedCompany, printedVessel } from './printedParts.js';
import { readOrder } from './queries.js';

const withShortfall = (line) => ({
  ...line,
  note: line.qty !== line.qtyOrdered && `${groupThousands(line.qtyOrdered)} ordered`,
});

export async function orderPdf(actor, id) {
  const order = await readOrder(actor, id);
  return pdfDownload(order.reference, {
    title: 'Purchase order',
    subtitle: order.title,
    reference: order.reference,
    status: (order.cancelledAt && 'Cancelled') ?? (order.closedShortAt && 'Closed short'),
    parties: [
      await printedCompany('From', order.buyerId),
      await printedCompany('To', order.supplierId),
      printedVessel('Deliver to', order.vessel, order.portName),
    ],
    facts: [
      { label: 'Date', value: displayDay(todayIn(order.timeZone, order.createdAt)) },
      { label: 'Delivery day', value: displayDay(order.expectedOn) },
      { label: 'Request', value: order.rfqReference },
      { label: 'Buyer’s reference', value: order.buyerReference },
      ...printedCall(order),
    ],
    table: {
      columns: actor.isCrew ? LINE_COLUMNS : PRICED_LINE_COLUMNS,
      rows: order.lines.map(withShortfall).map(printedLine),
    },
    totals: actor.isCrew ? [] : printedTotals(order),
    notes: [{ label: 'Delivery terms', text: order.deliveryTerms }],
  });
}
