import { t } from 'i18next';
import { parseMoney } from '#domain/money.js';
import { amountText, joinFacts, moneyText, numberText, Rating, Row, shortDayText, Text } from '../../components';
import { buyerUnitPrice } from './choice';

export const leftOutMarks = ({ leftOut }) =>
  leftOut.map((reason) => ({ tone: reason === 'no_rate' ? 'amber' : 'red', label: t(`compare:leftOut.${reason}`) }));

/** A quote's coverage and whatever keeps it out of a basket, as a Badge's props. */
export function quoteMarks(quote, { bestSingle, linesCompared, quotes }) {
  const isComplete = quote.linesCovered === linesCompared;
  const substitutes = quote.lines.filter(({ substitute }) => substitute).length;
  const isLowest = isComplete && quotes.length > 1 && bestSingle?.picks[0].quoteId === quote.id;
  const coverage = t('compare:quote.coverage', {
    covered: numberText(quote.linesCovered),
    of: numberText(linesCompared),
  });
  return [
    quote.status === 'accepted' && { tone: 'green', label: t('status.accepted') },
    isLowest
      ? { tone: 'green', label: t('compare:quote.lowestComplete') }
      : { tone: isComplete ? 'grey' : 'amber', label: coverage },
    ...leftOutMarks(quote),
    substitutes > 0 && { tone: 'amber', label: t('compare:quote.substitutes', { count: substitutes }) },
    quote.note && { tone: 'blue', label: t('quotes:terms.note') },
  ];
}

/** What the best basket gains on the best single supplier, in money only where they cover as much. */
export function gainText({ bestBasket, bestSingle, currency }, wording) {
  const count = bestBasket.linesCovered - bestSingle.linesCovered;
  if (count > 0) return t('compare:gain.moreLines', { count });
  const saving = parseMoney(bestSingle.payable, currency) - parseMoney(bestBasket.payable, currency);
  return saving > 0n ? t(`compare:gain.${wording}`, { amount: amountText(saving, currency) }) : null;
}

/** Says how a quote's own figures became those in the buyer's currency. */
export const conversionText = (quote, currency) =>
  joinFacts(
    quote.currency !== currency && t(quote.rate ? 'compare:quote.atRate' : 'compare:quote.inCurrency', quote),
    quote.rate && Number(quote.taxPercent) > 0 && t('compare:quote.withTax', quote),
  );

export const payableText = (quote, currency) =>
  quote.rate ? amountText(quote.buyerPayable, currency) : moneyText(quote.payable, quote.currency);

/** An offer's `unitPrice` and `amount` in the buyer's currency, and the price `asQuoted` where that is another. */
export function offerTexts(quote, offer, currency) {
  const asQuoted = moneyText(offer.unitPrice, quote.currency);
  if (!quote.rate) return { unitPrice: asQuoted, amount: '–' };
  return {
    unitPrice: amountText(buyerUnitPrice(quote, offer, currency), currency),
    amount: amountText(offer.buyerAmount, currency),
    asQuoted: quote.currency !== currency && asQuoted,
  };
}

export const offerLabel = (quote, line, position, { unitPrice, amount }) =>
  t('compare:line.offer', { number: position + 1, item: line.name, ...quote.supplier, unitPrice, amount });

export const lastPaidText = (price, currency, { withDay = true } = {}) =>
  price &&
  t(withDay ? 'compare:line.lastPaidOn' : 'compare:line.lastPaid', {
    price: (price.currency === currency ? amountText : moneyText)(price.unitPrice, price.currency),
    day: shortDayText(price.day),
  });

export function QuoteTerms({ quote: { supplier, leadDays, validUntil }, ...layout }) {
  const terms = joinFacts(
    t('quotes:days', { count: leadDays }),
    t('quotes:terms.validTo', { day: shortDayText(validUntil) }),
  );
  return (
    <Row gap={0} wrap {...layout}>
      <Rating value={supplier.ratingAvg} count={supplier.ratingCount} />
      <Text variant="small">{` · ${terms}`}</Text>
    </Row>
  );
}

/** Why a quote cannot be accepted. */
export function refusalText({ leftOut }) {
  const lapse = leftOut.find((reason) => reason === 'expired' || reason === 'withdrawn');
  return t(lapse ? `compare:why.${lapse}` : 'compare:why.nothingOpen');
}
