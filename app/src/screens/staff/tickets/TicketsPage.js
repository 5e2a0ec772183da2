import { useTranslation } from 'react-i18next';
import { Chips, Screen, SearchField, Toolbar, useSearch } from '../../../components';
import { useStaffTickets } from '../../../hooks/supportDesk';
import { noMatch } from '../../bids/noMatch';
import { TicketList } from '../../tickets/TicketList';

const FILTERS = { support: ['open', 'answered', 'resolved'], dispute: ['unresolved', 'resolved'] };

function ListPage({ kind, title, about, recordScreen, route, navigation }) {
  const { t } = useTranslation('staff');
  const search = useSearch();
  // Whoever quotes a reference on the phone does not know its status.
  const status = search.query ? undefined : (route.params?.status ?? FILTERS[kind][0]);
  const tickets = useStaffTickets({ kind, status, q: search.query });

  function show(value) {
    search.setText('');
    navigation.setParams({ status: value });
  }

  return (
    <Screen scroll={false} overline={t('frame.group.work')} title={title}>
      <Toolbar search={<SearchField label={t('tickets.search')} value={search.text} onChange={search.setText} />}>
        <Chips
          label={t('tickets:statusLabel')}
          value={status}
          onChange={show}
          options={FILTERS[kind].map((value) => ({ value, label: t(`tickets.filter.${value}`) }))}
        />
      </Toolbar>
      <TicketList
        label={title}
        list={tickets}
        about={about}
        onOpen={({ id }) => navigation.navigate(recordScreen, { id })}
        empty={
          search.query
            ? noMatch(show)
            : { icon: 'checkmark-done', title: t(`tickets.emptyTitle.${status}`), message: t(`tickets.empty.${kind}`) }
        }
      />
    </Screen>
  );
}

export function TicketsPage(screen) {
  const { t } = useTranslation('staff');
  const about = { title: t('tickets.from'), render: (ticket) => ticket.companyName, note: (ticket) => ticket.userName };
  return (
    <ListPage kind="support" title={t('work.ticket_other')} about={about} recordScreen="StaffTicket" {...screen} />
  );
}

export function DisputesPage(screen) {
  const { t } = useTranslation('staff');
  const about = {
    title: t('tickets:about'),
    flex: 3,
    render: (ticket) => ticket.linkedReference,
    note: (ticket) => t('tickets:parties', ticket),
  };
  return (
    <ListPage kind="dispute" title={t('work.dispute_other')} about={about} recordScreen="StaffDispute" {...screen} />
  );
}
