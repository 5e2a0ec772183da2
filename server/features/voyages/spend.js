import dayjs from 'dayjs';
import { literal, Op } from 'sequelize';
import { addDays, todayIn } from '#domain/days.js';
import { sum } from '#domain/decimal.js';
import { convertMoney, formatMoney } from '#domain/money.js';
import { rateFor } from '#domain/rates.js';
import { findVessel } from '#features/fleet/policy.js';
import { Company } from '#models/accounts.js';
import { Order, OrderLine } from '#models/orders.js';
import { findRows } from '#platform/database/plainRows.js';

const MONTHS = 12;
const SECTION_SQL = `COALESCE(substr("itemCode", 1, 2), 'uncoded')`;

const monthsUpTo = (today) =>
  Array.from({ length: MONTHS }, (_, index) =>
    dayjs(today)
      .subtract(MONTHS - 1 - index, 'month')
      .format('YYYY-MM'),
  );

/** Each live order of these months, split into what it bought from each section, and its charges with its tax. */
async function findShares(vesselId, months, timeZone) {
  const orders = await findRows(Order, {
    // A day early, because the first month begins in the company's time zone.
    where: { vesselId, cancelledAt: null, createdAt: { [Op.gte]: new Date(addDays(`${months[0]}-01`, -1)) } },
    attributes: ['id', 'currency', 'total', 'payable', 'createdAt'],
  });
  const sections = await findRows(OrderLine, {
    where: { orderId: orders.map(({ id }) => id) },
    attributes: ['orderId', [literal(SECTION_SQL), 'category'], [literal('SUM(amount)'), 'amount']],
    group: ['orderId', literal(SECTION_SQL)],
  });
  const charges = orders.map(({ id, payable, total }) => ({
    orderId: id,
    category: 'charges',
    amount: payable - total,
  }));
  const terms = new Map(
    orders.map(({ id, currency, createdAt }) => [id, { currency, month: todayIn(timeZone, createdAt).slice(0, 7) }]),
  );
  return [...sections, ...charges]
    .map(({ orderId, category, amount }) => {
      const { currency, month } = terms.get(orderId);
      return { category, amount, currency, month };
    })
    .filter(({ amount, month }) => amount > 0n && months.includes(month));
}

function sumBy(shares, field) {
  const sums = new Map();
  for (const share of shares) sums.set(share[field], (sums.get(share[field]) ?? 0n) + share.amount);
  return sums;
}

/** What was ordered for a vessel in twelve months. A currency with no rate stays out of every sum, and is listed apart. */
export async function readSpend(actor, vesselId) {
  await findVessel(actor, vesselId);
  const company = await Company.findByPk(actor.companyId);
  const months = monthsUpTo(todayIn(company.timeZone));
  const converted = [];
  const unconverted = [];
  const shares = await findShares(vesselId, months, company.timeZone);
  const currencies = [...new Set(shares.map(({ currency }) => currency))];
  const conversions = new Map(
    currencies.map((from) => [from, { from, to: company.currency, rate: rateFor(company, from) }]),
  );
  for (const share of shares) {
    const conversion = conversions.get(share.currency);
    if (conversion.rate) converted.push({ ...share, amount: convertMoney(share.amount, conversion) });
    else unconverted.push(share);
  }

  const format = (amount = 0n) => formatMoney(amount, company.currency);
  const byMonth = sumBy(converted, 'month');
  const foreign = [...sumBy(converted, 'currency').keys()].filter((currency) => currency !== company.currency);
  return {
    currency: company.currency,
    total: format(sum([...byMonth.values()])),
    months: months.map((month) => ({ month, amount: format(byMonth.get(month)) })),
    sections: [...sumBy(converted, 'category')]
      .sort(([, one], [, other]) => Number(other - one))
      .map(([category, amount]) => ({ category, amount: format(amount) })),
    rates: Object.fromEntries(foreign.sort().map((currency) => [currency, company.rates[currency].rate])),
    unconverted: [...sumBy(unconverted, 'currency')].map(([currency, amount]) => ({
      currency,
      amount: formatMoney(amount, currency),
    })),
  };
}
