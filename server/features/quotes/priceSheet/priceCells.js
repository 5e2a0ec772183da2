import { isCurrencyCode } from '#domain/currencies.js';
import { divideRounded, formatDecimal, parseDecimal, powerOfTen } from '#domain/decimal.js';
import { DECIMALS } from '#domain/money.js';
import { quantityOrZero, unitPrice } from '#domain/schemas/fields.js';
import { cellText, isPlaceholder, numberReader } from '#platform/spreadsheets/index.js';

const SIGNS = { '€': 'EUR', '£': 'GBP', US$: 'USD', S$: 'SGD' };
const CURRENCY_MARK = /(?<![a-z])(?:US\$|S\$|[a-z]{3}(?![a-z]))|\p{Sc}/giu;
const NOT_AVAILABLE = /^(not? ?(available|avail\.?|in stock|stock|quote|offer)|unavailable|out of stock|n\/?[qs]|x)$/i;
const MAX_DECIMALS = 30;

const currencyOfMark = (mark) => SIGNS[mark.toUpperCase()] ?? [mark.toUpperCase()].find(isCurrencyCode);

/** The currency that a heading or a price names. A bare $ or ¥ names none, since many share them. */
export const currencyNamedIn = (cell) => cellText(cell).match(CURRENCY_MARK)?.map(currencyOfMark).findLast(Boolean);

const withoutCurrency = (cell) =>
  typeof cell === 'string'
    ? cell.replace(CURRENCY_MARK, (mark) => (mark.length === 1 || currencyOfMark(mark) ? '' : mark)).trim()
    : cell;

const signOf = (currency) =>
  new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay: 'narrowSymbol' }).format(0);

// A formula such as =10/3 has more decimals than a price can hold.
function roundedPrice(value) {
  const exact = parseDecimal(value, MAX_DECIMALS);
  const rounded = exact && divideRounded(exact, powerOfTen(MAX_DECIMALS - DECIMALS.unitPrice));
  return rounded ? formatDecimal(rounded, DECIMALS.unitPrice) : value;
}

function checked(cell, { value, choices }, schema) {
  if (choices) return { problem: { message: `“${cell}” can mean ${choices.join(' or ')}.`, choices } };
  if (!value) return { problem: { message: `“${cell}” is not a number above 0.` } };
  const { data, error } = schema.safeParse(value);
  return error ? { problem: { message: `“${cell}”: ${error.issues[0].message}` } } : { value: data };
}

/** Reads a column's cell as `{value}`, `{problem}`, or `{}` for "not available". */
export function priceReader(cells, { currency, decimalMark }) {
  const readNumber = numberReader(cells.map(withoutCurrency), { decimalMark });
  const ownSign = signOf(currency);
  return (cell) => {
    const bare = withoutCurrency(cell);
    if (isPlaceholder(bare) || NOT_AVAILABLE.test(bare)) return {};
    const { value, choices } = readNumber(bare);
    if (value === '0') return {};
    const named = currencyNamedIn(cell) ?? /\p{Sc}/u.exec(cell)?.[0];
    if ((value || choices) && named && named !== currency && !ownSign.includes(named)) {
      return { problem: { message: `“${cell}” is not in ${currency}, the quote’s currency.` } };
    }
    return checked(cell, { value: value && roundedPrice(value), choices }, unitPrice);
  };
}

export function quantityReader(cells, { decimalMark }) {
  const readNumber = numberReader(cells, { decimalMark });
  return (cell) => (isPlaceholder(cell) ? {} : checked(cell, readNumber(cell), quantityOrZero));
}
