import { findCountry } from '#domain/countries.js';
import { isValidImo, normaliseImo } from '#domain/imo.js';
import { cellText, numberReader } from '#platform/spreadsheets/index.js';
import { vesselTypeOf } from './vesselTypeOf.js';

export const readWholeNumber = numberReader([], { wholeNumbers: true });

/** Also as a spreadsheet formats it: `9,074,729`, `9074729.0`. */
export const imoOf = (cell) => readWholeNumber(cell).value ?? normaliseImo(cellText(cell));

/** Also beside a port or a register: "Majuro, Marshall Islands", "Norway (NIS)". */
export function flagOf(cell) {
  const text = cellText(cell).slice(0, 100);
  const named = new Set(
    text
      .split(/[,/()]| - /)
      .map((part) => findCountry(part)?.code)
      .filter(Boolean),
  );
  return findCountry(text)?.code ?? (named.size === 1 ? [...named][0] : null);
}

const isWords = (cell) => /\p{L}{2}/u.test(cellText(cell));
const isType = (cell) => vesselTypeOf(cellText(cell)) !== null;
const isImo = (cell) => isValidImo(imoOf(cell));

export const FLEET_COLUMNS = {
  name: {
    label: 'Name',
    required: true,
    names: [
      'vessel name',
      'ship name',
      'name of vessel',
      'name of ship',
      'ships name',
      'vessels name',
      'vessel',
      'ship',
      'name',
      'vessels',
      'vsl',
      'vsl name',
      'mv',
      'schiff',
      'schiffsname',
      'buque',
      'navire',
      'gemi adi',
      'судно',
      '船名',
    ],
    like: /\b(vessel|ship)s? name\b|\bname of (the )?(vessel|ship)\b/,
    unlike: /\b(ex|former|previous|owner|manager|operator)\b/,
  },
  imo: {
    label: 'IMO number',
    required: true,
    names: ['imo', 'imo number', 'imo no', 'imo nr', 'imo #', 'lr imo', 'lr no', 'lloyds number', 'имо'],
    like: /\bimo\b/,
    unlike: /\b(company|owner|manager|class|type|tier)\b/,
    vagueNames: ['number', 'no', 'id', 'vessel id', 'ship id'],
    holds: isImo,
  },
  type: {
    label: 'Type',
    names: [
      'vessel type',
      'ship type',
      'type of vessel',
      'type of ship',
      'type',
      'typ',
      'schiffstyp',
      'tipo',
      'тип',
      '船型',
    ],
    like: /\btype\b/,
    unlike: /\b(engine|fuel|hull|charter|crane|contract)\b/,
    vagueNames: ['category', 'segment', 'kind', 'class', 'sector', 'description', 'size'],
    holds: isType,
  },
  flag: {
    label: 'Flag',
    names: [
      'flag',
      'flag state',
      'flag country',
      'country of registry',
      'flagge',
      'bandera',
      'pavillon',
      'bayrak',
      'флаг',
      '船旗',
    ],
    like: /\bflag\b/,
    unlike: /\b(ex|former|previous)\b/,
    vagueNames: ['registry', 'register', 'nationality', 'country'],
    holds: flagOf,
  },
  dwt: {
    label: 'DWT',
    names: [
      'dwt',
      'summer dwt',
      'sdwt',
      'deadweight',
      'deadweight tons',
      'deadweight tonnage',
      'dwat',
      'tdw',
      'дедвейт',
      '载重吨',
    ],
    like: /\b(s?dwt|dead ?weight)\b/,
  },
};

/** How the columns of rows with no header are told apart. A bare number is the DWT only where it is the only one. */
export const FLEET_GUESSES = {
  imo: isImo,
  name: isWords,
  type: isType,
  flag: flagOf,
  dwt: (cell, { rows }) => {
    const isTonnage = (other) => /^\d[\d.,' ]{2,}$/.test(cellText(other)) && !isImo(other);
    return isTonnage(cell) && rows[0].cells.filter(isTonnage).length === 1;
  },
};
