import { normaliseItemCode } from '#domain/itemCodes.js';
import { knownUnit } from '#domain/units.js';
import { cellText } from '#platform/spreadsheets/index.js';
import { splitQuantity } from './quantityText.js';

const list = (names) => names.split(',').map((name) => name.trim());

/** "Required" also as "Required qty", "Qty required" and "Quantity required". */
const withQuantityWord = (names) =>
  list(names).flatMap((name) => [
    ...['qty', 'quantity', 'qnty'].flatMap((word) => [`${word} ${name}`, `${name} ${word}`]),
    name,
  ]);

const OTHER_QUANTITY_WORDS =
  /\b(rob|r o b|board|onboard|stock|hand|remain\w*|balance|inventory|last|previous|min\w*|max\w*|receiv\w*|suppl[iy]\w*|deliver\w*|consum\w*|used?|per|pack\w*|price|cost|date|by)\b/;

const isCode = (cell) => normaliseItemCode(cellText(cell)) !== null;
const isUnit = (cell) => knownUnit(cellText(cell)) !== undefined;
const isWords = (cell) => /\p{L}{2}|\p{Script=Han}/u.test(cellText(cell)) && !isQuantity(cell);

function isQuantity(cell) {
  const { number, unit } = splitQuantity(cell);
  return /^\d[\d.,' ]*$/.test(cellText(number)) && (!unit || isUnit(unit));
}

/** Numbers that count the rows, in a first column that is not the only one with numbers. */
function isLineNumber(cell, { index, rows }) {
  const first = rows.slice(0, 30).filter(({ cells }) => /^\d+[.)]?$/.test(cellText(cells[0])));
  return (
    index === 0 &&
    !isCode(cell) &&
    first.every(({ cells }, rowIndex) => parseInt(cells[0]) === parseInt(first[0].cells[0]) + rowIndex) &&
    first.some(({ cells }) => cells.slice(1).some((other) => isQuantity(other) && !isCode(other)))
  );
}

export const REQUISITION_COLUMNS = {
  itemCode: {
    label: 'Code',
    required: 'item',
    names: list(`impa code, impa, impa no, impa number, impa #, impa issa code, impa issa, item code, code, code no,
      catalogue code, catalog code, catalogue no, catalog no, cat no, product code, stores code, article code,
      codigo, kod, код, κωδικός, 编码`),
    like: /\bimpa\b/,
    unlike: /\b(description|name|page|unit)\b/,
    vagueNames: list(
      'item no, item number, item, item #, item id, article no, art no, ref, ref no, reference, stock code, sku, id',
    ),
    holds: isCode,
  },
  description: {
    label: 'Description',
    required: 'item',
    names: list(`description, item description, descriptions, description of goods, desc, descr, item desc, particulars,
      item name, product name, name of item, part name, nomenclature, designation, descripcion, descricao, descrizione,
      bezeichnung, beschreibung, omschrijving, beskrivelse, malzeme, malzeme adi, opis, наименование, περιγραφή, 品名, 名称`),
    like: /\b(d[ei]scription|particulars|name of (the )?(item|article|part|store|material)s?)\b/,
    vagueNames: list(
      'item, items, name, product, article, articles, material, goods, stores, items required, provisions, artikel',
    ),
    holds: isWords,
  },
  qty: {
    label: 'Quantity',
    required: true,
    names: [
      ...withQuantityWord(
        'requested, required, req, reqd, rqd, request, to order, order, ordered, needed, demand, demanded, indent',
      ),
      ...list('qty, quantity, qnty, qnt, quant, quantities, cantidad, quantidade, quantite, quantita, menge, anzahl'),
      ...list('aantal, antall, miktar, ilosc, количество, кол-во, ποσότητα, 数量'),
    ],
    like: /\b(qty|qnty|quantity)\b/,
    unlike: new RegExp(`${OTHER_QUANTITY_WORDS.source}|\\bapp`),
    vagueNames: list('amount, pcs, pieces, nos, count, number, units'),
    holds: isQuantity,
  },
  approvedQty: {
    label: 'Approved quantity',
    required: 'qty',
    names: withQuantityWord(
      'approved, app, appr, appd, apprvd, office approved, approved by office, sanctioned, authorised, authorized',
    ),
    like: /\b(qty|quantity)\b.*\bappr|\bappr.*\b(qty|quantity)\b/,
    unlike: /\b(last|previous|date)\b/,
  },
  unit: {
    label: 'Unit',
    names: list(`unit, uom, unit of measure, unit of measurement, um, unit of issue, order unit, qty unit, measure,
      unidad, unidade, unite, einheit, eenheid, enhet, birim, ед изм, μονάδα, 单位`),
    unlike: /\b(price|cost|rate)\b/,
    vagueNames: list('units, packing, pack, pkg, unit type, unit code'),
    holds: isUnit,
  },
  remark: {
    label: 'Remark',
    names: [
      list(`remark, remarks, note, notes, comment, comments, rmk, rmks, observaciones, remarque, remarques,
      bemerkung, bemerkungen, opmerking, merknad, примечание, παρατηρήσεις, 备注`),
    ],
    like: /\b(remarks?|comments?|notes?)\b/,
  },
  name: {
    label: 'Name before the description',
    vagueNames: list('item name, product name, part name, item, items, name, product, article'),
    holds: isWords,
  },
  details: {
    label: 'Size or specification',
    names: list('specification, specifications, spec, specs, size, sizes, dimensions, size type, type size, 规格'),
  },
  partNumber: {
    label: 'Part number',
    names: list('part no, part number, part #, pn, makers part no, maker part no, makers ref, maker ref, mfr part no'),
    like: /\bpart (no|number)\b/,
  },
  lineNumber: {
    label: 'Line number',
    names: list('s no, sr no, sl no, sn, no, nr, #, line, line no, pos, serial no'),
    vagueNames: list('item, item no, item #'),
    holds: (cell) => /^\d{1,4}\.?$/.test(cellText(cell)),
  },
  onBoard: {
    label: 'Remaining on board',
    names: withQuantityWord('rob, on board, remaining on board, in stock, stock, on hand, in hand, balance'),
  },
};

/** How the columns of rows with no header are told apart, in this order. */
export const REQUISITION_GUESSES = {
  lineNumber: isLineNumber,
  itemCode: isCode,
  unit: isUnit,
  qty: isQuantity,
  // A second column of numbers leaves it open which one is the quantity.
  onBoard: isQuantity,
  description: isWords,
  remark: isWords,
};
