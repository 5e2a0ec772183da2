import { displayDay } from '#domain/days.js';
import { pdfDownload } from '#platform/pdf/index.js';
import { LINE_COLUMNS, printedLine } from './printedLines.js';
import { presentPdfAddressee, presentPdfPortCall, presentPdfVessel, readPrintedCompany } from './printedParts.js';

// The paper goes to chandlers, so it never says that others have quoted.
const PRINTED_STATUSES = { draft: 'Draft', closed: 'Closed', cancelled: 'Cancelled' };

/** Draws a request as its reader was given it. */
export const rfqPdf = async ({ reference, title, status, buyer, vessel, lines, ...rfq }) =>
  pdfDownload(reference, {
    title: 'Request for quotation',
    subtitle: title,
    reference,
    status: PRINTED_STATUSES[status],
    parties: [
      // A supplier gets the buyer's address and contact details only with an order.
      rfq.side === 'supplier' ? presentPdfAddressee('From', buyer) : await readPrintedCompany('From', buyer.id),
      vessel && presentPdfVessel('Vessel', vessel, `Flag: ${vessel.flagName}`),
    ],
    facts: [
      { label: 'Delivery port', value: rfq.portName },
      { label: 'Required by', value: rfq.requiredBy && displayDay(rfq.requiredBy) },
      { label: 'Quote by', value: rfq.quoteBy && displayDay(rfq.quoteBy) },
      { label: 'Buyer’s reference', value: rfq.buyerReference },
      ...presentPdfPortCall(rfq),
    ],
    table: { columns: LINE_COLUMNS, rows: lines.map((line, index) => printedLine({ ...line, lineNumber: index + 1 })) },
  });
