import { addDays, dayOf } from './days.js';
import { hasExpired } from './expiry.js';
import { documentTotals, parseMoney } from './money.js';
import { stateTable } from './stateTable.js';

export const INBOX_SCOPES = ['invited', 'my_ports'];

export const INBOX_STATES = ['new', 'quoted', 'won', 'lost', 'declined'];

/** How a stored quote stands now. Expiry is worked out here, on every read, so that it never waits for a job. */
export function quoteStanding({ status, validUntil, withdrawnAt }, timeZone) {
  const expired = hasExpired(validUntil, timeZone);
  return { status: expired && status === 'sent' ? 'expired' : status, expired, withdrawn: Boolean(withdrawnAt) };
}

// A quote that has won some lines reads `accepted`, and stays good for its others until it lapses.
const lapsed = ({ expired, withdrawn }) =>
  (withdrawn && 'This quote has been withdrawn or revised.') || (expired && 'This quote has expired.');

export const quoteLife = stateTable('quote', {
  accept: { by: ['buyer'], from: ['sent', 'accepted'], done: 'accepted', unless: lapsed },
  withdraw: { by: ['supplier'], from: ['sent', 'accepted'], done: 'withdrawn', unless: lapsed },
});

export function storedQuoteStatus({ hasWon, withdrawn, hasOpenLine }) {
  if (hasWon) return 'accepted';
  if (withdrawn) return 'withdrawn';
  return hasOpenLine ? 'sent' : 'rejected';
}

/** Whether an offered line is the thing that was asked for, in full. */
export const coversLine = (offered, requestedQty) =>
  offered.available && !offered.substitute && offered.qty >= requestedQty;

/** Whether goods ordered today would come after they are required, or after the ship has sailed. */
export function arrivesLate(leadDays, { today, requiredBy, etd }) {
  const arrival = addDays(today, leadDays);
  return arrival > requiredBy || (Boolean(etd) && arrival > dayOf(etd));
}

/** The sums of a quote, an order or an invoice with these line `amounts`. */
export const totalsOf = ({ currency, charges, taxPercent }, amounts) =>
  documentTotals({ amounts, taxPercent, charges: charges.map(({ amount }) => parseMoney(amount, currency)) });
