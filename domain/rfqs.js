import { dayOf } from './days.js';
import { stateTable } from './stateTable.js';

export const RFQ_STATUSES = ['draft', 'sent', 'quoted', 'ordered', 'closed', 'cancelled'];

/** While a request has one of these, its lines that are on no live order can be quoted and accepted. */
export const ACTIVE_RFQ_STATUSES = ['sent', 'quoted', 'ordered'];

const UNTIL_ENDED = ['draft', ...ACTIVE_RFQ_STATUSES];

const allOrdered = ({ status, openLineCount }) =>
  status !== 'draft' && openLineCount === 0 && 'Every line of this request has been ordered.';

const handedOver = ({ handedOverAt }) => handedOverAt && 'This draft is already with the office.';

const notTheCrews = (rfq, side) =>
  side === 'crew' && (rfq.draftedByCrew ? handedOver(rfq) : 'Only the office can delete its own draft.');

export const rfqLife = stateTable('request', {
  edit: { by: ['buyer', 'crew'], from: ['draft'], done: 'edited' },
  handOver: { by: ['crew'], from: ['draft'], done: 'sent to the office', unless: handedOver },
  send: { by: ['buyer'], from: ['draft'], done: 'sent' },
  delete: { by: ['buyer', 'crew'], from: ['draft'], done: 'deleted', unless: notTheCrews },
  attach: { by: ['buyer', 'crew'], from: UNTIL_ENDED, done: 'given attachments' },
  invite: { by: ['buyer'], from: ACTIVE_RFQ_STATUSES, done: 'sent to more suppliers', unless: allOrdered },
  share: { by: ['buyer'], from: UNTIL_ENDED, done: 'shared', unless: allOrdered },
  quote: { by: ['supplier'], from: ACTIVE_RFQ_STATUSES, done: 'quoted', unless: allOrdered },
  order: { by: ['buyer'], from: ACTIVE_RFQ_STATUSES, done: 'ordered from', unless: allOrdered },
  cancel: { by: ['buyer'], from: ['draft', 'sent', 'quoted'], done: 'cancelled' },
  close: { by: ['buyer'], from: ACTIVE_RFQ_STATUSES, done: 'closed' },
});

const found = (problems) => Object.fromEntries(Object.entries(problems).filter(([, message]) => message));

/** The crew say what they need, and may leave the port and the day to the office. */
export function problemsBeforeHandOver({ lines }) {
  const problems = { lines: lines.length === 0 && 'Add at least one line.' };
  lines.forEach(({ qty }, index) => (problems[`lines.${index}.qty`] = !qty && `Line ${index + 1} needs a quantity.`));
  return found(problems);
}

function quoteByProblem({ quoteBy, requiredBy }, today) {
  if (quoteBy < today) return 'The quote-by day has passed.';
  return requiredBy && quoteBy > requiredBy && 'Quotes must be due by the required-by day.';
}

/** A draft may be incomplete. These are the messages, by field, that keep it from being sent `today`. */
export function problemsBeforeSend(draft, today) {
  const { vesselId, port, requiredBy, quoteBy } = draft;
  return found({
    vesselId: !vesselId && 'Choose a vessel.',
    port: !port && 'Choose the delivery port.',
    requiredBy: requiredBy ? requiredBy < today && 'The required-by day has passed.' : 'Choose the required-by day.',
    quoteBy: quoteBy && quoteByProblem(draft, today),
    ...problemsBeforeHandOver(draft),
  });
}

/** Stores are needed when the ship arrives or, if she is already alongside, by the day she sails. */
export const requiredByFor = ({ eta, etd }, today) => dayOf(dayOf(eta) < today ? etd : eta);
