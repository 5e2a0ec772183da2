import { Op } from 'sequelize';
import { todayIn } from '#domain/days.js';
import { amountDue, isOverdue } from '#domain/invoices.js';
import { formatMoney } from '#domain/money.js';
import { buildPartyFilter, orderSide } from '#features/orders/policy.js';
import { presentInvoiceSummary } from '#features/orders/presenters/invoice.js';
import { Invoice } from '#models/invoices.js';
import { findRows } from '#platform/database/plainRows.js';
import { containsWords } from '#platform/database/textSearch.js';
import { findRowPage, NEWEST_FIRST } from '#platform/http/paging.js';

const inState = (state, today) =>
  ({
    due: { status: 'issued' },
    overdue: { status: 'issued', dueOn: { [Op.lt]: today } },
    paid: { status: 'paid' },
  })[state];

export const issuedBetween = ({ from, to }) =>
  [from && { issuedOn: { [Op.gte]: from } }, to && { issuedOn: { [Op.lte]: to } }].filter(Boolean);

/** The options that find the invoices of a list or an export. What is unpaid comes by its due day. */
export function invoiceSelection(actor, { q, side, state, ...period }, tableAlias = Invoice.tableName) {
  const where = [
    buildPartyFilter(actor, side),
    inState(state, todayIn(actor.timeZone)),
    ...issuedBetween(period),
    containsWords([`${tableAlias}.searchText`], q),
  ];
  return {
    where: where.filter(Boolean),
    include: [{ association: 'order', attributes: ['reference', 'status'] }],
    order: state === 'due' || state === 'overdue' ? ['dueOn', 'number', 'id'] : NEWEST_FIRST,
  };
}

export const presentListedInvoice = (actor, invoice) =>
  presentInvoiceSummary(invoice, {
    order: invoice.order,
    side: orderSide(actor, invoice),
    today: todayIn(actor.timeZone),
  });

/** What is unpaid, and how much of that is overdue, for each side and currency. Currencies are never added up. */
async function findBalances(actor, side) {
  const today = todayIn(actor.timeZone);
  const unpaid = await findRows(Invoice, {
    where: { ...buildPartyFilter(actor, side), status: 'issued' },
    attributes: ['supplierId', 'status', 'currency', 'payable', 'credited', 'dueOn'],
    order: ['currency'],
  });
  const balances = {};
  for (const invoice of unpaid) {
    const account = { side: orderSide(actor, invoice), currency: invoice.currency };
    const balance = (balances[account.side + account.currency] ??= {
      ...account,
      count: 0,
      due: 0n,
      overdueCount: 0,
      overdue: 0n,
    });
    balance.count += 1;
    balance.due += amountDue(invoice);
    if (!isOverdue(invoice, today)) continue;
    balance.overdueCount += 1;
    balance.overdue += amountDue(invoice);
  }
  return Object.values(balances).map((balance) => ({
    ...balance,
    due: formatMoney(balance.due, balance.currency),
    overdue: formatMoney(balance.overdue, balance.currency),
  }));
}

export async function listInvoices(actor, query) {
  const page = await findRowPage(Invoice, query, invoiceSelection(actor, query), (invoices) =>
    invoices.map((invoice) => presentListedInvoice(actor, invoice)),
  );
  return { ...page, balances: await findBalances(actor, query.side) };
}
