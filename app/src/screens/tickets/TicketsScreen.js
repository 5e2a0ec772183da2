import { useTranslation } from 'react-i18next';
import { Chips, joinFacts, Screen, Text } from '../../components';
import { useOperatorContact, useTickets } from '../../hooks/tickets';
import { noMatch } from '../bids/noMatch';
import { SuspendedNotice } from './SuspendedNotice';
import { TicketList } from './TicketList';

function OtherWays() {
  const { t } = useTranslation('tickets');
  const { name, email, phone, address } = useOperatorContact() ?? {};
  if (!email && !phone) return null;
  return (
    <Text variant="small" selectable style={{ paddingBottom: 12 }}>
      {t('list.otherWays', { name, contact: joinFacts(phone, email, address?.replace(/\s*\n\s*/g, ', ')) })}
    </Text>
  );
}

export function TicketsScreen({ route, navigation }) {
  const { t } = useTranslation('tickets');
  const status = route.params?.status;
  const tickets = useTickets(status);
  const show = (value) => navigation.setParams({ status: value });
  const add = { label: t('form.title'), onPress: () => navigation.navigate('NewTicket') };
  const none = {
    icon: 'help-buoy',
    title: t('list.emptyTitle'),
    message: t('list.emptyMessage'),
    action: { ...add, label: t('askSupport') },
  };

  return (
    <Screen
      scroll={false}
      overline={t('list.overline')}
      title={t('menu.Tickets')}
      actions={[{ ...add, icon: 'add', primary: true }]}
    >
      <SuspendedNotice />
      <Chips
        label={t('statusLabel')}
        value={status}
        onChange={show}
        options={[
          { value: undefined, label: t('common:list.all') },
          { value: 'unresolved', label: t('status.open') },
          { value: 'resolved', label: t('status.resolved') },
        ]}
      />
      <TicketList
        label={t('menu.Tickets')}
        list={tickets}
        empty={status ? noMatch(show) : none}
        onOpen={({ id }) => navigation.navigate('Ticket', { id })}
        about={{ title: t('about'), render: ({ kind }) => t(`kind.${kind}`), note: (ticket) => ticket.linkedReference }}
      />
      <OtherWays />
    </Screen>
  );
}
