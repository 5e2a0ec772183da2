// What the buyer has chosen in a comparison. `picks` holds a quote's id, or null, for each line of the request.
import { sum } from '#domain/decimal.js';
import {
  comparedUnitPrice,
  convertMoney,
  formatUnitPrice,
  lineAmount,
  parseMoney,
  parsePercent,
  parseQuantity,
  parseRate,
  parseUnitPrice,
} from '#domain/money.js';
import { coversLine, totalsOf } from '#domain/quotes.js';

const conversionOf = ({ currency: from, rate, taxPercent }, to) => ({
  ...{ from, to },
  rate: parseRate(rate),
  taxPercent: parsePercent(taxPercent),
});

/** An offer's unit price in the buyer's currency, tax included. */
export const buyerUnitPrice = (quote, { unitPrice }, currency) =>
  formatUnitPrice(comparedUnitPrice(parseUnitPrice(unitPrice), conversionOf(quote, currency)), currency);

export const canAccept = (quote) => quote.actions.includes('accept') && quote.linesPriced > 0;

export const canPick = (quote, line, position) =>
  canAccept(quote) && !line.ordered && Boolean(quote.lines[position].unitPrice);

/** The ids of the quotes that could be in a basket and ask least for a line. One alone is not the lowest of anything. */
export function lowestFor({ quotes, currency }, line, position) {
  const requestedQty = parseQuantity(line.qty);
  const bids = quotes.flatMap(({ id, leftOut, lines: { [position]: offer } }) => {
    const offered = { ...offer, available: Boolean(offer.buyerAmount), qty: parseQuantity(offer.qty) };
    const counts = leftOut.length === 0 && coversLine(offered, requestedQty);
    return counts ? { id, amount: parseMoney(offer.buyerAmount, currency) } : [];
  });
  const lowest = bids.filter(({ amount }) => bids.every((other) => amount <= other.amount));
  return lowest.length < bids.length ? lowest.map(({ id }) => id) : [];
}

function listChosenQuoteIds(comparison, { kind, quoteId, picks }) {
  if (kind === 'own') return picks;
  if (kind === 'quote') return comparison.lines.map(() => quoteId);
  const pairs = comparison[kind]?.picks.flatMap((pick) => pick.lineIds.map((lineId) => [lineId, pick.quoteId]));
  const quoteByLine = new Map(pairs);
  return comparison.lines.map(({ id }) => quoteByLine.get(id));
}

/**
 * The picks of a choice whose `kind` is bestBasket, bestSingle, quote or own. What has since been ordered, revised or
 * withdrawn falls out, so a pick never passes to a price that the buyer has not seen.
 */
export function picksOf(comparison, choice) {
  const quotes = new Map(comparison.quotes.map((quote) => [quote.id, quote]));
  const quoteIds = listChosenQuoteIds(comparison, choice);
  return comparison.lines.map((line, position) => {
    const quote = quotes.get(quoteIds[position]);
    return quote && canPick(quote, line, position) ? quote.id : null;
  });
}

export function isSoundQuantity(typed, offer) {
  const quantity = parseQuantity(typed ?? offer.qty);
  return Boolean(quantity) && quantity <= parseQuantity(offer.qty);
}

function orderFrom(quote, positions, quantities, { lines, currency }) {
  const lowered = positions.filter((position) => quantities[position]);
  const amounts = positions.map((position) => {
    const offer = quote.lines[position];
    const qty = parseQuantity(quantities[position] ?? offer.qty) ?? 0n;
    return lineAmount(parseUnitPrice(offer.unitPrice), qty, quote.currency);
  });
  const conversion = conversionOf(quote, currency);
  const charges = quote.chargesOrdered ? [] : quote.charges;
  const { payable, chargesTotal } = totalsOf({ ...quote, charges, taxPercent: conversion.taxPercent }, amounts);
  return {
    quote,
    payable,
    lineCount: positions.length,
    substituteCount: positions.filter((position) => quote.lines[position].substitute).length,
    faultyPosition: lowered.find((position) => !isSoundQuantity(quantities[position], quote.lines[position])),
    cost: quote.rate && sum([...amounts, chargesTotal].map((amount) => convertMoney(amount, conversion))),
    pick: {
      quoteId: quote.id,
      lineIds: positions.map((position) => lines[position].id),
      quantities: Object.fromEntries(lowered.map((position) => [lines[position].id, quantities[position]])),
    },
  };
}

/** The orders that picks would place, each `payable` in its own currency, and at a `cost` in the buyer's. */
export function ordersOf(comparison, picks, quantities = {}) {
  return comparison.quotes.flatMap((quote) => {
    const positions = [...picks.keys()].filter((position) => picks[position] === quote.id);
    return positions.length > 0 ? orderFrom(quote, positions, quantities, comparison) : [];
  });
}

/** `[currency, amount]` pairs: one in the buyer's currency, and one more for each currency that has no rate. */
export function totalsByCurrency(orders, buyerCurrency) {
  const totals = new Map();
  for (const { quote, cost, payable } of orders) {
    const currency = quote.rate ? buyerCurrency : quote.currency;
    totals.set(currency, (totals.get(currency) ?? 0n) + (cost ?? payable));
  }
  return [...totals];
}
