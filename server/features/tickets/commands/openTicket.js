import { kindOf } from '#domain/tickets.js';
import { addMessage } from '#features/threads/commands/addMessage.js';
import { Ticket } from '#models/tickets.js';
import { nextReference } from '#platform/database/counters.js';
import { office } from '#platform/http/policies.js';
import { LINKED_RECORDS } from '../linkedRecords.js';
import { tellParties, tellStaff } from '../notices.js';
import { partiesOf } from '../policy.js';
import { ticketThreads } from '../threads.js';

async function linkRecord(actor, kind, { linkedType, linkedId }) {
  const { find, freeze, partyIds } = LINKED_RECORDS[linkedType];
  if (kind === 'support') return { linkedReference: (await find(actor, linkedId)).reference };
  // Anyone may write to support, but freezing a record is trading.
  office().enforce(actor, { writes: true });
  const record = await freeze(actor, linkedId);
  return { linkedReference: record.reference, respondentId: partyIds(record).find((id) => id !== actor.companyId) };
}

export async function openTicket(actor, { body, ...fields }) {
  const kind = kindOf(fields);
  const ticket = await Ticket.create({
    ...fields,
    ...(fields.linkedType && (await linkRecord(actor, kind, fields))),
    kind,
    userId: actor.userId,
    companyId: actor.companyId,
    // One series for all companies, since staff look a ticket up by it.
    reference: await nextReference('TKT', 'operator'),
    waitingSince: new Date(),
  });
  const { id, reference } = ticket;
  const readers = { ...partiesOf(ticket), staff: true };
  await ticketThreads.open({ id, readers, title: reference, linkedType: 'ticket', linkedId: id });
  await addMessage(id, { actor, body });

  await tellStaff(actor, ticket, `New ${kind === 'dispute' ? 'dispute' : 'ticket'} ${reference}`);
  if (kind === 'dispute') {
    const audience = { ...partiesOf(ticket), except: actor.userId };
    await tellParties(ticket, `${actor.companyName} disputes ${ticket.linkedReference}`, audience);
  }
  return ticket;
}
