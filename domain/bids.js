import { hasExpired } from './expiry.js';
import { stateTable } from './stateTable.js';

/**
 * The life of a sealed bid, in its own trade's words. It is `live` until the `bidder` withdraws or revises it, its
 * last day ends, or the `asker` chooses (`take`) one bid, which has then `won` while the others have `lost`.
 */
export function bidLife(words) {
  const { noun, asker, bidder, take, live, won } = words;
  const table = stateTable(noun, {
    [take]: { by: [asker], from: [live], done: won, unless: ({ obstacle }) => obstacle },
    withdraw: { by: [bidder], from: [live], done: 'withdrawn' },
  });
  const statusOf = ({ status, validUntil, timeZone }) =>
    status === live && hasExpired(validUntil, timeZone) ? 'expired' : status;
  return { ...words, table, statusOf, isLive: (bid) => statusOf(bid) === live };
}

/** The bids with the lowest `measure`. One with no measure is not ranked, and there are none unless they beat another. */
export function lowestBids(bids, measure) {
  const ranked = bids.filter((bid) => measure(bid) !== null);
  const lowest = ranked.filter((bid) => ranked.every((other) => measure(bid) <= measure(other)));
  return lowest.length < ranked.length ? lowest : [];
}
