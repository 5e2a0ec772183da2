import { currencies } from 'countries-list/currencies';

// ISO 4217 also lists funds, metals and test codes, in which nobody sells stores.
const NOT_MONEY = /^(BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW|X(?!AF|CD|CG|OF|PF)..)$/;

export const CURRENCY_CODES = Object.keys(currencies).filter(
  (code) => !NOT_MONEY.test(code) && !currencies[code].withdrawn,
);

export const isCurrencyCode = (code) => CURRENCY_CODES.includes(code);

export const currencyName = (code) => currencies[code].name;

export const currencyDecimals = (code) => currencies[code].decimals;

/** The message for an amount that has more decimals than its currency. */
export const describeCurrencyDecimals = (code) => `${code} has ${currencyDecimals(code) || 'no'} decimals.`;
