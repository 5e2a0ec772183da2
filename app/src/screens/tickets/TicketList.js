import { useTranslation } from 'react-i18next';
import { ageText, Badge, joinFacts, RecordList, Row, Text } from '../../components';
import { RecordStatus } from '../../offline/RecordStatus';

function LastActivity({ ticket: { unreadMessages, updatedAt } }) {
  const { t } = useTranslation('tickets');
  if (!updatedAt) return null;
  const hasUnread = unreadMessages > 0;
  return (
    <Row>
      <Text variant="small">{ageText(updatedAt)}</Text>
      {hasUnread && <Badge tone="navy" label={t('unread', { count: unreadMessages })} />}
    </Row>
  );
}

/** Tickets as their users or staff see them. `about` is a column with what the reader needs to tell them apart. */
export function TicketList({ about, ...list }) {
  const { t } = useTranslation('tickets');
  return (
    <RecordList
      {...list}
      card={(ticket) => ({
        icon: ticket.kind === 'dispute' ? 'flag' : 'help-buoy',
        tone: ticket.kind === 'dispute' && ticket.status !== 'resolved' ? 'red' : undefined,
        title: ticket.subject,
        subtitle: joinFacts(about.render(ticket), about.note(ticket)),
        trailing: <RecordStatus record={ticket} />,
        footer: !ticket.isUnsent && (
          <>
            <Text variant="small" mono>
              {ticket.reference}
            </Text>
            <LastActivity ticket={ticket} />
          </>
        ),
      })}
      columns={[
        { title: t('subject'), flex: 3, render: (ticket) => ticket.subject, note: (ticket) => ticket.reference },
        { flex: 2, ...about },
        { title: t('activity'), width: 170, render: (ticket) => <LastActivity ticket={ticket} /> },
        { title: t('statusLabel'), width: 120, align: 'right', render: (ticket) => <RecordStatus record={ticket} /> },
      ]}
    />
  );
}
