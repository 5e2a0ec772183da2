import { notify } from '#features/notifications/notify.js';
import { announceChange } from '#platform/realtime/publish.js';
import { partiesOf } from './policy.js';

export const tellParties = (ticket, title, audience = partiesOf(ticket)) =>
  notify(audience, { kind: 'support', title, body: ticket.subject, linkedType: 'ticket', linkedId: ticket.id });

/** Without the subject, which must be gone when its writer's account is. */
export const tellStaff = (actor, ticket, title) =>
  notify(
    { staff: true, except: actor.userId },
    {
      kind: 'support',
      title,
      body: `From ${actor.companyName ?? 'a user without a company'}.`,
      linkedType: ticket.kind === 'dispute' ? 'staff_dispute' : 'staff_ticket',
      linkedId: ticket.id,
    },
  );

export const announceTicket = (ticket) => announceChange({ ...partiesOf(ticket), staff: true }, 'ticket', ticket.id);
