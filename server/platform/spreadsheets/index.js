export { cellText, isPlaceholder, readCellText, startsWithDigit } from './cells.js';
export { numberReader } from './numbers.js';
export { readTable } from './readTable.js';
export { sortRows } from './sortRows.js';
export { writeWorkbook, XLSX_TYPE } from './writeWorkbook.js';
