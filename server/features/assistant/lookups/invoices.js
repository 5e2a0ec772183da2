import { displayDay, todayIn } from '#domain/days.js';
import { formatAmount, joinSentences, joinTitle } from './format.js';
import { defineListLookup } from './listLookup.js';
import { getCounterparty } from './orders.js';

const BY_DUE_DAY = { label: 'falling due', getDay: ({ dueOn }) => dueOn };
const BY_PAYMENT_DAY = {
  label: 'in full',
  getDay: ({ paidAt, issuedOn }, timeZone) => (paidAt ? todayIn(timeZone, paidAt) : issuedOn),
};

const isCredited = ({ credited }) => Number(credited) > 0;

function describePayment({ status, overdue, amountDue, payable, currency, dueOn, side }) {
  if (status === 'paid') return `Paid, ${formatAmount(payable, currency)}`;
  const debt = `${side === 'supplier' ? 'you are owed' : 'you owe'} ${formatAmount(amountDue, currency)}`;
  return `${overdue ? 'Overdue' : 'Unpaid'}: ${debt}, due ${displayDay(dueOn)}`;
}

export const invoices = defineListLookup({
  description: 'Invoices issued or received: what is unpaid or overdue, due days and amounts.',
  noun: 'invoice',
  path: '/invoices',
  listLink: { screen: 'Invoices' },
  isSearchable: true,
  dating: { label: 'issued', getDay: ({ issuedOn }) => issuedOn },
  defaultStates: ['all'],
  upcomingState: 'unpaid',
  states: {
    all: { getAmount: ({ payable, currency }) => ({ amount: payable, currency }) },
    unpaid: { label: 'not yet paid', query: { state: 'due' }, dating: BY_DUE_DAY, hasTotal: true },
    overdue: { label: 'overdue', query: { state: 'overdue' }, dating: BY_DUE_DAY, hasTotal: true },
    paid: { label: 'paid', query: { state: 'paid' }, dating: BY_PAYMENT_DAY, hasTotal: true },
    credited: {
      label: 'with a credit note',
      includes: isCredited,
      getAmount: ({ credited, currency }) => ({ amount: credited, currency }),
    },
    payment_sent: {
      label: 'with a payment sent and not yet confirmed',
      query: { state: 'due' },
      includes: ({ paymentSentOn }) => Boolean(paymentSentOn),
    },
  },
  listTexts: (invoice) => [
    invoice.reference,
    invoice.orderReference,
    invoice.supplierReference,
    invoice.vessel.name,
    getCounterparty(invoice).name,
  ],
  getAmount: ({ status, payable, amountDue, currency }) => ({
    amount: status === 'paid' ? payable : amountDue,
    currency,
  }),
  presentRow: (invoice) => ({
    title: joinTitle(invoice.reference, getCounterparty(invoice).name),
    text: joinSentences(
      describePayment(invoice),
      isCredited(invoice) && `Credited ${formatAmount(invoice.credited, invoice.currency)}`,
      invoice.status !== 'paid' && invoice.paymentSentOn && `Payment was sent on ${displayDay(invoice.paymentSentOn)}`,
      `Issued ${displayDay(invoice.issuedOn)} for ${invoice.vessel.name}, ${invoice.orderReference}`,
    ),
    link: { screen: 'Invoice', params: { id: invoice.id } },
  }),
});
