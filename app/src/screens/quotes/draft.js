// A quote as it is typed: its `terms`, and one of `answers` for each line of the request.
import { addDays, todayIn } from '#domain/days.js';
import {
  formatUnitPrice,
  lineAmount,
  netUnitPrice,
  parseMoney,
  parsePercent,
  parseQuantity,
  parseUnitPrice,
} from '#domain/money.js';
import { totalsOf } from '#domain/quotes.js';
import { quoteSchema, typedPriceSchema } from '#domain/schemas/quotes.js';

const USUAL_VALID_DAYS = 7;
const USUAL_LEAD_DAYS = 2;

/** From a line of a sent quote, or a row of a price sheet. */
export const answerOf = ({ available, unitPrice, qty, substitute, note }, line) => ({
  isUnavailable: !available,
  price: unitPrice,
  qty: qty === line.qty ? null : qty,
  substitute,
  note,
});

export function startDraft({ lines, quote, lastTerms, timeZone }, ownCurrency) {
  const today = todayIn(timeZone);
  const { currency = ownCurrency, leadDays = USUAL_LEAD_DAYS, charges = [], ...last } = quote ?? lastTerms ?? {};
  const { validUntil, deliveryTerms, note, taxPercent } = last;
  return {
    terms: {
      ...{ currency, leadDays, charges, deliveryTerms, note, taxPercent },
      validUntil: validUntil >= today ? validUntil : addDays(today, USUAL_VALID_DAYS),
    },
    answers: lines.map((line, position) => (quote ? answerOf(quote.lines[position], line) : {})),
  };
}

export const isOpen = (line, { price, isUnavailable }) => !line.ordered && !isUnavailable && !price;

const errorsOf = ({ error }) =>
  Object.fromEntries(error?.issues.map(({ path, message }) => [path.join('.'), message]) ?? []);

/** The net `unitPrice` and `amount` of an answer, its `errors` by field, or `{}` for a line with no price. */
export function priceLine(line, answer, { currency, discount }) {
  if (line.ordered || answer.isUnavailable) return {};
  const typed = typedPriceSchema.safeParse(answer);
  if (typed.error) return { errors: errorsOf(typed) };
  if (!answer.price) return {};

  const unitPrice = netUnitPrice(parseUnitPrice(answer.price), {
    packSize: parseQuantity(answer.packSize),
    discount: parsePercent(answer.discount ?? typedPriceSchema.safeParse({ discount }).data?.discount),
  });
  return {
    unitPrice: formatUnitPrice(unitPrice, currency),
    amount: lineAmount(unitPrice, parseQuantity(answer.qty ?? line.qty), currency),
  };
}

/** The running sums, which leave out whatever is not yet a number. */
export function sumsOf({ currency, charges: typedCharges, taxPercent: typedTax }, prices) {
  const charges = typedCharges.filter(({ amount }) => parseMoney(amount, currency) !== null);
  const taxPercent = parsePercent(typedTax);
  const totals = totalsOf(
    { currency, charges, taxPercent },
    prices.map(({ amount }) => amount ?? 0n),
  );
  return { ...totals, currency, charges, taxPercent: taxPercent ? typedTax : null };
}

/** The `quote` to send, or the `errors` of the terms by path and the first `faultyLine`. */
export function checkDraft(lines, { terms: { discount, ...terms }, answers }, prices) {
  const checked = quoteSchema.safeParse({
    ...terms,
    lines: lines.map(({ id }, position) => {
      const { qty, substitute, note } = answers[position];
      const { unitPrice } = prices[position];
      return { rfqLineId: id, available: Boolean(unitPrice), unitPrice, qty, substitute, note };
    }),
  });
  const errors = { ...errorsOf(checked), ...errorsOf(typedPriceSchema.safeParse({ discount })) };
  const faults = [
    ...prices.flatMap((price, position) => Object.values(price.errors ?? {}).map((message) => ({ position, message }))),
    ...(checked.error?.issues ?? [])
      .filter(({ path }) => path[0] === 'lines' && path.length > 1)
      .map(({ path, message }) => ({ position: path[1], message })),
  ];
  const isSound = faults.length === 0 && Object.keys(errors).length === 0;
  return { quote: isSound ? checked.data : null, errors, faultyLine: faults[0] };
}
