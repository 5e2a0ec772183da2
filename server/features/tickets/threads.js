import { logStaffAction } from '#features/operator/staffLog.js';
import { threadKind } from '#features/threads/kinds.js';
import { Message, Thread } from '#models/threads.js';
import { Ticket } from '#models/tickets.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { tellParties, tellStaff } from './notices.js';
import { partiesOf } from './policy.js';

// Through the model, since `updatedAt` must move even when the status does not.
const noteActivity = ({ id }, changes) => Ticket.update(changes, { where: { id } });

/** Five photos after a message are not five more things to be told of. */
const isAttachment = async ({ threadId, position, userId, body }) =>
  !body && (await Message.count({ where: { threadId, position: position - 1, userId } })) > 0;

async function takeAnswer(ticket, message, actor) {
  if (ticket.status !== 'resolved') await noteActivity(ticket, { status: 'answered' });
  if (await isAttachment(message)) return;
  await tellParties(ticket, `Support answered ${ticket.reference}`);
  await logStaffAction(actor, 'tickets.answered', { companyId: ticket.companyId, subject: ticket.reference });
}

async function takeReply(ticket, message, actor) {
  const isDispute = ticket.kind === 'dispute';
  const returnsToStaff = ticket.status !== 'open';
  const newWait = returnsToStaff && !isDispute && { waitingSince: new Date(), ruling: null, resolvedAt: null };
  await noteActivity(ticket, { status: 'open', ...newWait });
  if (returnsToStaff) await tellStaff(actor, ticket, `New message in ${ticket.reference}`);
  if (isDispute && !(await isAttachment(message))) {
    const companyIds = partiesOf(ticket).companyIds.filter((id) => id !== actor.companyId);
    await tellParties(ticket, `New message in the dispute on ${ticket.linkedReference}`, { companyIds });
  }
}

export const ticketThreads = threadKind('ticket', {
  // A reply opens any other resolved ticket again.
  closedReason: async ({ id }) =>
    (await Ticket.count({ where: { id, kind: 'dispute', status: 'resolved' } })) > 0 &&
    'Staff have ruled on this dispute, so nothing more can be added.',
  onMessage: async ({ thread, message, actor }) =>
    (message.author === 'staff' ? takeAnswer : takeReply)(await Ticket.findByPk(thread.id), message, actor),
});

/** A message holds its thread's row, so every other change of a ticket takes that same lock first. */
export const lockTicket = (id) => Thread.findByPk(id, { lock: ROW_LOCK });
