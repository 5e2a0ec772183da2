import { displayDay } from '#domain/days.js';
import { groupThousands } from '#domain/decimal.js';
import { SIGNATURE_BOX } from '#domain/deliveries.js';
import { LINE_COLUMNS, printedLine } from '#features/rfqs/printedLines.js';
import { presentPdfPortCall, presentPdfVessel, readPrintedCompany } from '#features/rfqs/printedParts.js';
import { Receipt } from '#models/deliveries.js';
import { pdfDownload } from '#platform/pdf/index.js';
import { readDeliveryNote } from './queries.js';

const HOW_SIGNED = {
  ship: 'Signed by the ship',
  supplier_phone: 'Signed on the supplier’s phone',
  stamped_paper: 'Stamped paper, attached by the supplier',
};

// Until the ship signs, this column is empty, for counting by hand.
const COLUMNS = [...LINE_COLUMNS, { key: 'received', header: 'Received', type: 'number' }];

function signatureImage(path) {
  const { width, height, strokeWidth } = SIGNATURE_BOX;
  const stroke = `fill="none" stroke="black" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round"`;
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><path d="${path}" ${stroke}/></svg>`,
  );
}

const printedSignature = ({ signerName, signature, source, date }) => ({
  name: signerName,
  detail: `${HOW_SIGNED[source]}, ${displayDay(date)}`,
  image: signature && signatureImage(signature),
});

function rowOf({ qtyDelivered, qtyReceived, ...item }) {
  const differs = qtyReceived !== null && qtyReceived !== qtyDelivered;
  return {
    ...printedLine({ ...item, qty: qtyDelivered, note: differs && 'The ship’s count differs' }),
    received: groupThousands(qtyReceived ?? ''),
  };
}

export async function deliveryNotePdf(actor, id) {
  const { order, ...note } = await readDeliveryNote(actor, id);
  const receipt =
    note.signedBy &&
    (await Receipt.findOne({ where: { orderId: order.id, deliveryNoteId: id, source: note.signedBy } }));
  return pdfDownload(note.reference, {
    title: 'Delivery note',
    subtitle: order.title,
    reference: note.reference,
    status: note.voidedAt && 'Void',
    parties: [
      await readPrintedCompany('From', order.supplierId),
      await readPrintedCompany('Buyer', order.buyerId),
      presentPdfVessel('Deliver to', order.vessel, order.portName),
    ],
    facts: [
      { label: 'Date', value: displayDay(note.date) },
      { label: 'Order', value: order.reference },
      { label: 'Buyer’s reference', value: order.buyerReference },
      ...presentPdfPortCall(order),
    ],
    table: { columns: COLUMNS, rows: note.lines.map(rowOf) },
    notes: [
      { label: 'Supplier’s remark', text: note.remark },
      { label: 'Remark on receipt', text: receipt?.remark },
    ],
    signatures: [
      { label: 'Delivered by', name: order.supplier.name },
      {
        label: 'Received on board',
        ...(receipt ? printedSignature(receipt) : { detail: 'Name, rank and ship’s stamp' }),
      },
    ],
  });
}
