// What the tables of a request, a quote, an order, a delivery note and an invoice have in common.
import { groupThousands } from '#domain/decimal.js';
import { itemCodeLabel } from '#domain/itemCodes.js';

export const LINE_COLUMNS = [
  { key: 'number', header: 'No.', type: 'number' },
  { key: 'code', header: 'Code', type: 'code' },
  { key: 'item', header: 'Item', wide: true },
  { key: 'qty', header: 'Quantity', type: 'number' },
  { key: 'unit', header: 'Unit' },
];

export const getPricedLineColumns = (currency) => [
  ...LINE_COLUMNS,
  { key: 'unitPrice', header: 'Unit price', type: 'number' },
  { key: 'amount', header: `Amount ${currency}`, type: 'number' },
];

const figure = (decimal) => (decimal ? groupThousands(decimal) : '');

/** A row from a line as the API gives it. `lineNumber` is the request's on every document; `note` goes below the item. */
export const printedLine = ({ lineNumber, itemCode, name, description, remark, substitute, note, ...line }) => ({
  number: String(lineNumber),
  code: itemCode ? itemCodeLabel(itemCode) : '',
  item: {
    text: name,
    detail: [description !== name && description, remark, substitute && `Substitute: ${substitute}`, note]
      .filter(Boolean)
      .join(' · '),
  },
  qty: figure(line.qty),
  unit: line.unit,
  unitPrice: figure(line.unitPrice),
  amount: figure(line.amount),
});
