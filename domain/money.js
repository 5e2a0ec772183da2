// All arithmetic on money and quantities. Values are scaled BigInts here and in the database, and decimal strings on
// the wire. An amount of money counts its currency's minor units. Each `parse` gives null for what it cannot hold.
import { currencyDecimals } from './currencies.js';
import { divideRounded, formatDecimal, groupThousands, parseDecimal, powerOfTen, sum } from './decimal.js';
import { LIMITS } from './limits.js';

export const DECIMALS = { quantity: 3, unitPrice: 6, rate: 12, percent: 4, anyCurrency: 3 };

const HUNDRED_PERCENT = 100n * powerOfTen(DECIMALS.percent);
const ONE_UNIT = powerOfTen(DECIMALS.quantity);

export const SAME_CURRENCY_RATE = powerOfTen(DECIMALS.rate);

export const parseQuantity = (value) => parseDecimal(value, DECIMALS.quantity);
export const formatQuantity = (quantity) => formatDecimal(quantity, DECIMALS.quantity);

export const parseUnitPrice = (value) => parseDecimal(value, DECIMALS.unitPrice);
export const formatUnitPrice = (price, currency) =>
  formatDecimal(price, DECIMALS.unitPrice, currencyDecimals(currency));

export const parseRate = (value) => parseDecimal(value, DECIMALS.rate);
export const formatRate = (rate) => formatDecimal(rate, DECIMALS.rate, 2);

export const parsePercent = (value) => parseDecimal(value, DECIMALS.percent);
export const formatPercent = (percent) => formatDecimal(percent, DECIMALS.percent);

export const parseMoney = (value, currency) => parseDecimal(value, currencyDecimals(currency));

export function formatMoney(amount, currency) {
  const decimals = currencyDecimals(currency);
  return formatDecimal(amount, decimals, decimals);
}

/** An amount for a sentence: `USD 1,480.00`. */
export const displayMoney = (amount, currency) => `${currency} ${groupThousands(formatMoney(amount, currency))}`;

/** Unit price × quantity, rounded half up to the currency's minor unit. */
export const lineAmount = (unitPrice, quantity, currency) =>
  divideRounded(unitPrice * quantity, powerOfTen(DECIMALS.unitPrice + DECIMALS.quantity - currencyDecimals(currency)));

/** The sums at the foot of a quote, an order or an invoice. Tax is taken of the total and the charges together. */
export function documentTotals({ amounts, charges = [], taxPercent }) {
  const total = sum(amounts);
  const chargesTotal = sum(charges);
  const tax = divideRounded((total + chargesTotal) * (taxPercent ?? 0n), HUNDRED_PERCENT);
  return { total, chargesTotal, tax, payable: total + chargesTotal + tax };
}

/** Taxes an amount, converts it at `rate` (one `from` in `to`), and only then rounds. */
export const convertMoney = (amount, { from, to, rate, taxPercent }) =>
  divideRounded(
    amount * (HUNDRED_PERCENT + (taxPercent ?? 0n)) * rate * powerOfTen(currencyDecimals(to)),
    HUNDRED_PERCENT * SAME_CURRENCY_RATE * powerOfTen(currencyDecimals(from)),
  );

/** A unit price, taxed and converted, for showing. From one whole unit up it is rounded like an amount. */
export function comparedUnitPrice(price, { to, rate, taxPercent }) {
  if (rate === SAME_CURRENCY_RATE && !taxPercent) return price;
  const exact = price * (HUNDRED_PERCENT + (taxPercent ?? 0n)) * rate;
  const divisor = HUNDRED_PERCENT * SAME_CURRENCY_RATE;
  const isSmall = exact < divisor * powerOfTen(DECIMALS.unitPrice);
  const step = isSmall ? 1n : powerOfTen(DECIMALS.unitPrice - currencyDecimals(to));
  return divideRounded(exact, divisor * step) * step;
}

/** The price of one unit, from the price of a pack of `packSize` units, less a percentage. */
export const netUnitPrice = (price, { packSize, discount }) =>
  divideRounded(price * ONE_UNIT * (HUNDRED_PERCENT - (discount ?? 0n)), (packSize ?? ONE_UNIT) * HUNDRED_PERCENT);

/** The least quantity in whole packs that is not short. */
export const inWholePacks = (quantity, packSize) => ((quantity + packSize - 1n) / packSize) * packSize;

export const isWithinPayableLimit = (amount, currency) =>
  amount < BigInt(LIMITS.payableBelow) * powerOfTen(currencyDecimals(currency));
