import { ticketLife } from '#domain/tickets.js';
import { creditByRuling } from '#features/invoices/commands/issueCreditNote.js';
import { assertImpartial } from '#features/operator/policy.js';
import { logStaffAction } from '#features/operator/staffLog.js';
import { addMessage } from '#features/threads/commands/addMessage.js';
import { assertAllowed, invalidField } from '#platform/errors.js';
import { LINKED_RECORDS } from '../linkedRecords.js';
import { announceTicket, tellParties } from '../notices.js';
import { findAnyTicket, findTicket, partiesOf } from '../policy.js';
import { lockTicket } from '../threads.js';

/** Ends the freeze, and gives what the ruling's message says besides its words. */
async function applyRuling(actor, { linkedType, linkedId, reference }, { ruling, outcome, invoiceId, amount }) {
  await LINKED_RECORDS[linkedType].rule(actor, linkedId, { outcome, ruling });
  if (!invoiceId) return { outcome };
  const note = await creditByRuling(actor, linkedId, { invoiceId, amount, reason: `Ruling on dispute ${reference}` });
  return { outcome, creditNote: { reference: note.reference, amount: note.amount, currency: note.currency } };
}

async function markResolved(ticket, fields) {
  await ticket.update({ status: 'resolved', resolvedAt: new Date(), ...fields });
  await announceTicket(ticket);
}

export async function resolveAsStaff(actor, id, { ruling, outcome, ...credit }) {
  await lockTicket(id);
  const ticket = await findAnyTicket(id);
  assertAllowed(ticketLife, 'resolve', 'staff', ticket);
  const isDispute = ticket.kind === 'dispute';
  if (isDispute) await assertImpartial(actor, partiesOf(ticket), 'rule on the dispute');
  if (credit.invoiceId && !(isDispute && ticket.linkedType === 'order')) {
    throw invalidField('invoiceId', 'Only a ruling on an order can credit an invoice.');
  }

  const details = isDispute
    ? await applyRuling(actor, ticket, { ruling, outcome: outcome ?? 'resume', ...credit })
    : {};
  await addMessage(id, { actor, author: 'staff', body: ruling, details });
  await markResolved(ticket, { ruling, outcome: details.outcome });
  await tellParties(ticket, isDispute ? `Ruling on ${ticket.linkedReference}` : `${ticket.reference} is resolved`);
  await logStaffAction(actor, isDispute ? `tickets.ruled_${details.outcome}` : 'tickets.resolved', {
    companyId: ticket.companyId,
    subject: ticket.reference,
    note: isDispute ? ruling : null,
  });
}

export async function resolveOwnTicket(actor, id) {
  await lockTicket(id);
  const ticket = await findTicket(actor, id);
  assertAllowed(ticketLife, 'resolve', 'user', ticket);
  await markResolved(ticket);
}
