import { isValidImo } from '#domain/imo.js';
import { messagesByField } from '#domain/schemas/messages.js';
import { vesselSchema } from '#domain/schemas/vessels.js';
import {
  cellText,
  isPlaceholder,
  readCellText,
  readTable,
  sortRows,
  startsWithDigit,
} from '#platform/spreadsheets/index.js';
import { flagOf, FLEET_COLUMNS, FLEET_GUESSES, imoOf, readWholeNumber } from './fleetColumns.js';
import { vesselTypeOf } from './vesselTypeOf.js';

const SUMMARY = /^((sub|grand|fleet)[ -]?)?(total|sum|average)s?\b|^\d+ (vessels|ships)$/i;

const tonnage = (cell) =>
  typeof cell === 'string' ? cell.replace(/^(abt|about|ca)\.? ?| ?(m\/?ts?|t|tons?|tonnes?|dwt)\.?$/gi, '') : cell;

/** A heading fills one cell, and a total has no IMO number. A ship that lacks one still has its particulars. */
function isShip({ name, imo, type, flag, dwt }) {
  if (/^\d{6,8}$/.test(imoOf(imo))) return !SUMMARY.test(cellText(name)) || isValidImo(imoOf(imo));
  if (isPlaceholder(name) || SUMMARY.test(cellText(name))) return false;
  return startsWithDigit(dwt) || /^\d+$/.test(cellText(imo)) || Boolean(vesselTypeOf(cellText(type)) || flagOf(flag));
}

const lacking = (cell, noun) =>
  isPlaceholder(cell) ? `There is no ${noun}.` : `"${cell}" is not a ${noun} that Hawser can read.`;

function imoProblem(cell, imo, earlierRow) {
  if (isPlaceholder(cell)) return 'There is no IMO number.';
  if (!isValidImo(imo)) return `"${cell}" is not a valid IMO number. Check its seven digits.`;
  return earlierRow && `Row ${earlierRow} has the same IMO number.`;
}

/**
 * Reads a fleet list as `{rows: [{row, name, imo, type, flag, dwt, problems}], skipped, layout}`.
 * What a row does not give is null, with a problem on that field.
 */
export async function readFleetList(bytes, choice = {}) {
  const table = await readTable(bytes, { columns: FLEET_COLUMNS, guesses: FLEET_GUESSES, choice });
  const rowByImo = new Map();

  return sortRows(table, 'dwt', ({ row, cells }) => {
    if (!isShip(cells)) return null;
    const ship = {
      name: readCellText(cells.name) || null,
      imo: isPlaceholder(cells.imo) ? null : imoOf(cells.imo),
      type: vesselTypeOf(cellText(cells.type)),
      flag: isPlaceholder(cells.flag) ? null : flagOf(cells.flag),
      dwt: Math.round(readWholeNumber(tonnage(cells.dwt)).value) || null,
    };
    const { error } = vesselSchema.safeParse(ship);
    const schemaMessages = error ? messagesByField(error) : {};
    const messages = {
      name: ship.name ? schemaMessages.name : 'There is no name.',
      imo: imoProblem(cells.imo, ship.imo, rowByImo.get(ship.imo)),
      type: !ship.type && lacking(cells.type, 'ship type'),
      flag: !ship.flag && lacking(cells.flag, 'flag'),
      dwt: ship.dwt ? schemaMessages.dwt : lacking(cells.dwt, 'DWT'),
    };
    if (!rowByImo.has(ship.imo)) rowByImo.set(ship.imo, row);
    return {
      ...ship,
      problems: Object.entries(messages).flatMap(([field, message]) => (message ? { field, message } : [])),
    };
  });
}
