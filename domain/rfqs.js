import { stateTable } from './stateTable.js';

export const RFQ_STATUSES = ['draft', 'sent', 'quoted', 'ordered', 'closed', 'cancelled'];

/** While a request has one of these, its lines that are on no live order can be quoted and accepted. */
export const ACTIVE_RFQ_STATUSES = ['sent', 'quoted', 'ordered'];

const allOrdered = (rfq) => rfq.openLineCount === 0 && 'Every line of this request has been ordered.';

export const rfqLife = stateTable('request', {
  edit: { by: ['buyer', 'crew'], from: ['draft'], done: 'edited' },
  send: { by: ['buyer'], from: ['draft'], done: 'sent' },
  quote: { by: ['supplier'], from: ACTIVE_RFQ_STATUSES, done: 'quoted', unless: allOrdered },
  order: { by: ['buyer'], from: ACTIVE_RFQ_STATUSES, done: 'ordered from', unless: allOrdered },
  cancel: { by: ['buyer'], from: ['draft', 'sent', 'quoted'], done: 'cancelled' },
  close: { by: ['buyer'], from: ACTIVE_RFQ_STATUSES, done: 'closed' },
});

/** A draft may be incomplete. These are the messages, by field, that keep it from being sent `today`. */
export function problemsBeforeSend({ vesselId, port, requiredBy, quoteBy, lines }, today) {
  const problems = {
    vesselId: !vesselId && 'Choose a vessel.',
    port: !port && 'Choose the delivery port.',
    requiredBy: requiredBy ? requiredBy < today && 'The required-by day has passed.' : 'Choose the required-by day.',
    quoteBy: quoteBy && requiredBy && quoteBy > requiredBy && 'Quotes must be due by the required-by day.',
    lines: lines.length === 0 && 'Add at least one line.',
  };
  lines.forEach(({ qty }, index) => (problems[`lines.${index}.qty`] = !qty && `Line ${index + 1} needs a quantity.`));
  return Object.fromEntries(Object.entries(problems).filter(([, message]) => message));
}
