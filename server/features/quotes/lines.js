import { QuoteLine } from '#models/quotes.js';
import { findRows } from '#platform/database/plainRows.js';

/** One for each line of the request, in the same order. */
export const findQuoteLines = (quoteId) =>
  findRows(QuoteLine, { where: { quoteId }, attributes: { exclude: ['quoteId', 'position'] }, order: ['position'] });
