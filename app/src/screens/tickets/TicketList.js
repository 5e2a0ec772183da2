import { useTranslation } from 'react-i18next';
import { ageText, Badge, joinFacts, RecordList, Stack } from '../../components';
import { RecordStatus } from '../bids/RecordStatus';

function Standing({ ticket }) {
  const { t } = useTranslation('tickets');
  return (
    <Stack gap={4} align="end">
      <RecordStatus record={ticket} />
      {ticket.unreadMessages > 0 && <Badge tone="navy" label={t('unread', { count: ticket.unreadMessages })} />}
    </Stack>
  );
}

const activityOf = ({ updatedAt }) => updatedAt && ageText(updatedAt);

/** Tickets as their users or staff see them. `about` is a column with what the reader needs to tell them apart. */
export function TicketList({ about, ...list }) {
  const { t } = useTranslation('tickets');
  return (
    <RecordList
      {...list}
      card={(ticket) => ({
        icon: ticket.kind === 'dispute' ? 'flag' : 'help-buoy',
        tone: ticket.kind === 'dispute' && ticket.status !== 'resolved' ? 'red' : undefined,
        overline: ticket.reference,
        title: ticket.subject,
        subtitle: joinFacts(about.render(ticket), about.note(ticket), activityOf(ticket)),
        trailing: <Standing ticket={ticket} />,
      })}
      columns={[
        { title: t('subject'), flex: 3, render: (ticket) => ticket.subject, note: (ticket) => ticket.reference },
        { flex: 2, ...about },
        { title: t('activity'), width: 120, render: activityOf },
        { title: t('statusLabel'), width: 120, align: 'right', render: (ticket) => <Standing ticket={ticket} /> },
      ]}
    />
  );
}
