import { displayDay, displayLocalTime } from '#domain/days.js';
import { groupThousands, sum } from '#domain/decimal.js';
import { displayMoney, parseMoney } from '#domain/money.js';

export const MAX_ROWS = 6;

export const formatAmount = (amount, currency) => `${currency} ${groupThousands(amount)}`;

export const formatEnum = (value) => value.replaceAll('_', ' ');

export const capitaliseText = (text) => text.charAt(0).toUpperCase() + text.slice(1);

export const joinTitle = (...parts) => parts.filter(Boolean).join(' · ');

export const joinPhrases = (...phrases) => phrases.filter(Boolean).join(' ');

/** Each truthy clause becomes a sentence. */
export const joinSentences = (...clauses) =>
  clauses
    .filter(Boolean)
    .map((clause) => capitaliseText(clause).replace(/(?<![.?!])$/, '.'))
    .join(' ');

/** The first `limit` of `texts`, and the count of the rest. */
export function joinLimited(texts, limit = 10, separator = '; ') {
  const omittedCount = texts.length - limit;
  return (
    texts.slice(0, limit).join(separator) +
    (omittedCount > 0 ? `${separator}and ${groupThousands(omittedCount)} more` : '')
  );
}

/** Each of `texts` on a line of its own, below the preceding text. */
export const formatLines = (texts, limit) => (texts.length > 0 ? `\n– ${joinLimited(texts, limit, '\n– ')}` : '');

export function formatPeriod({ from, to }) {
  if (from && from === to) return `on ${displayDay(from)}`;
  return joinPhrases(from && `from ${displayDay(from)}`, to && `to ${displayDay(to)}`);
}

/** Sums `[{amount, currency}]` for each currency separately. */
export function formatTotals(amounts) {
  const currencies = [...new Set(amounts.map(({ currency }) => currency))];
  return currencies
    .map((currency) => {
      const inCurrency = amounts.filter((entry) => entry.currency === currency);
      return displayMoney(sum(inCurrency.map(({ amount }) => parseMoney(amount, currency))), currency);
    })
    .join(' and ');
}

export const formatRating = ({ ratingAvg, ratingCount }) =>
  ratingCount > 0 ? `rated ${ratingAvg} of 5 in ${ratingCount} review${ratingCount === 1 ? '' : 's'}` : 'not rated yet';

export const formatParticulars = ({ type, dwt, flagName }) =>
  `${formatEnum(type)}, ${groupThousands(dwt)} DWT, flag ${flagName}`;

export const formatPortCall = ({ portName, eta, etd, berth, agent, agentPhone }) =>
  [
    `${portName}, ETA ${displayLocalTime(eta)}, ETD ${displayLocalTime(etd)}`,
    berth && `berth ${berth}`,
    agent && joinPhrases('agent', agent, agentPhone),
  ]
    .filter(Boolean)
    .join(', ');

export const combineAnswers = (answers) => ({
  source: 'records',
  text: answers.map(({ text }) => text).join(' '),
  rows: answers.flatMap(({ rows }) => rows),
  note: answers.find(({ note }) => note)?.note,
});
