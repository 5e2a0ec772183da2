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

export const lineCells = ({ itemCode, description, remark, qty, unit }, position) => ({
  number: position + 1,
  code: itemCode && itemCodeLabel(itemCode),
  ...{ description, remark, qty, unit },
});

export const describeRequest = ({ buyer, vessel, portName, requiredBy }) =>
  [buyer.name, vessel?.name, portName, requiredBy && `required by ${displayDay(requiredBy)}`]
    .filter(Boolean)
    .join(' · ');
