import { parseRate, SAME_CURRENCY_RATE } from './money.js';

/** What one `currency` is worth in a stored company's own, or null when the company has set no rate for it. */
export const rateFor = (company, currency) =>
  currency === company.currency ? SAME_CURRENCY_RATE : parseRate(company.rates[currency]?.rate);
