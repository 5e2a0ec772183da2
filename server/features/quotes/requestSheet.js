// How a presented request opens a spreadsheet, for the price sheet and the comparison alike.
import { displayDay } from '#domain/days.js';
import { itemCodeLabel } from '#domain/itemCodes.js';

export const LINE_COLUMNS = [
  { key: 'number', header: 'No.', type: 'number' },
  { key: 'code', header: 'Code' },
  { key: 'description', header: 'Description' },
  { key: 'remark', header: 'Buyer’s remark' },
  { key: 'qty', header: 'Quantity', type: 'number' },
  { key: 'unit', header: 'Unit' },
];

/** The catalogue item's `name`, followed by the buyer's own `description` where that differs. */
export const describeItem = ({ name, description }) => (name === description ? name : `${name} (${description})`);

export const lineCells = ({ itemCode, name, description, remark, qty, unit }, position) => ({
  number: position + 1,
  code: itemCode && itemCodeLabel(itemCode),
  description: describeItem({ name, description }),
  remark,
  qty,
  unit,
});

export const describeRequest = ({ buyer, vessel, portName, requiredBy }) =>
  [buyer.name, vessel?.name, portName, requiredBy && `required by ${displayDay(requiredBy)}`]
    .filter(Boolean)
    .join(' · ');
